import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useProfile } from '@/data';
import { ActionButton, IconButton, ScreenLayout, spaces } from '@/design';
import { coachText } from '@/i18n/coach';
import { helpText } from '@/i18n/help';
import { CoachOptionsSheet } from './CoachOptionsSheet';
import { ConsentCard } from './ConsentCard';
import { ConversationView } from './ConversationView';
import { ImportHistoryCard } from './ImportHistoryCard';
import { QuestionComposer } from './QuestionComposer';
import { SafetyHeader } from './SafetyHeader';
import { useConversation } from './useConversation';
import { useIsHeightConstrained } from './useIsHeightConstrained';
import { useQuestionDraft } from './useQuestionDraft';

export function AskScreen(): ReactElement {
  const hasConsent = useProfile().coachConsentAt !== null;
  const conversation = useConversation(hasConsent);
  const draft = useQuestionDraft(conversation);
  const isHeightConstrained = useIsHeightConstrained();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  return (
    <ScreenLayout
      isTab
      isScrollable={false}
      title={isHeightConstrained ? undefined : coachText.title}
      headerTrailing={
        <View style={styles.actions}>
          {hasConsent && conversation.exchanges.length > 0 && (
            <IconButton
              label={coachText.importHistory}
              icon={FileUp}
              onPress={() => router.navigate('/import')}
            />
          )}
          <IconButton
            label={coachText.options.title}
            icon={Ellipsis}
            onPress={() => setIsOptionsOpen(true)}
          />
          <ActionButton
            variant="tonal"
            size="compact"
            label={helpText.title}
            onPress={() => router.navigate('/help')}
          />
        </View>
      }
      footer={hasConsent && <QuestionComposer draft={draft} />}
    >
      <SafetyHeader />
      {hasConsent ? (
        <ConversationView conversation={conversation} draft={draft} />
      ) : (
        <ScrollView contentContainerStyle={styles.consentContent}>
          <ConsentCard />
          <ImportHistoryCard />
        </ScrollView>
      )}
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
  actions: { flexDirection: 'row', alignItems: 'center', gap: spaces.xs },
  consentContent: { gap: spaces.md, padding: spaces.lg, paddingTop: spaces.sm },
});
