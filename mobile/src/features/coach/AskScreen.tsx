import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/data';
import {
  ActionButton,
  IconButton,
  ScreenLayout,
  spaces,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { coachText } from '@/i18n/coach';
import { CoachOptionsSheet } from './CoachOptionsSheet';
import { ConversationView } from './ConversationView';
import { QuestionComposer } from './QuestionComposer';
import { useConversation } from './useConversation';
import { useIsHeightConstrained } from './useIsHeightConstrained';
import { useQuestionDraft } from './useQuestionDraft';

/** The disclaimer never scrolls, so its growth is limited to leave room for the conversation. */
const MAX_DISCLAIMER_FONT_SIZE_MULTIPLIER = 1.15;

export function AskScreen(): ReactElement {
  const hasConsent = useProfile().coachConsentAt !== null;
  const conversation = useConversation(hasConsent);
  const draft = useQuestionDraft(conversation);
  const isHeightConstrained = useIsHeightConstrained();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const isStacked = useIsStackedLayout();
  const optionsButton = (
    <IconButton
      label={coachText.options.title}
      icon={Ellipsis}
      onPress={() => setIsOptionsOpen(true)}
    />
  );
  const urgentHelpButton = (
    <ActionButton
      variant="tonal"
      size="compact"
      label={coachText.urgentHelp}
      onPress={() => router.navigate('/help')}
    />
  );
  return (
    <ScreenLayout
      isTab
      isScrollable={false}
      title={isHeightConstrained ? undefined : coachText.title}
      headerTrailing={
        <View style={styles.row}>
          {!isStacked && optionsButton}
          {urgentHelpButton}
        </View>
      }
      footer={hasConsent && <QuestionComposer draft={draft} />}
    >
      <View style={[styles.row, styles.disclaimer, !isHeightConstrained && styles.subtitle]}>
        <Typography variant="caption" maxFontSizeMultiplier={MAX_DISCLAIMER_FONT_SIZE_MULTIPLIER}>
          {coachText.disclaimer}
        </Typography>
        <View>{isHeightConstrained ? urgentHelpButton : isStacked && optionsButton}</View>
      </View>
      <ConversationView
        key={String(hasConsent)}
        conversation={conversation}
        draft={draft}
        hasConsent={hasConsent}
      />
      {isOptionsOpen && (
        <CoachOptionsSheet
          onCleared={conversation.removeExchanges}
          onClose={() => setIsOptionsOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spaces.xs },
  disclaimer: {
    justifyContent: 'space-between',
    marginHorizontal: spaces.lg,
    paddingLeft: spaces.xs,
    paddingVertical: spaces.xs,
  },
  subtitle: { marginTop: -spaces.sm },
});
