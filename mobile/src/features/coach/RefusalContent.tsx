import type { CoachExchange } from '@cairnwell/core/coach';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTrackerEnabled } from '@/data';
import { ActionButton, spaces } from '@/design';
import { coachText } from '@/i18n/coach';
import { OfficialPagesSheet } from './OfficialPagesSheet';
import { ReplyMarkdown } from './ReplyMarkdown';
import { SaveQuestionButton } from './SaveQuestionButton';

/** The actions go between the refusal and its closing line of helplines, which is a block quote. */
export function RefusalContent({
  exchange: { question, reply },
}: {
  exchange: CoachExchange;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasMedication = useIsTrackerEnabled('medication');
  const [refusal = '', helplines] = reply.text.split(/\n\n(?=> )/);
  return (
    <>
      <ReplyMarkdown text={refusal} />
      <View style={styles.actions}>
        <ActionButton
          variant="tonal"
          size="compact"
          icon={BookOpen}
          label={coachText.refusal.findLeaflet}
          onPress={() => setIsSheetOpen(true)}
        />
        {hasMedication && <SaveQuestionButton text={question.text} />}
      </View>
      {helplines ? <ReplyMarkdown text={helplines} /> : null}
      {isSheetOpen && (
        <OfficialPagesSheet questionText={question.text} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spaces.sm } });
