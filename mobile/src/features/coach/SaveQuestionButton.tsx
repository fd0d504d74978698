import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRecord, useRecords } from '@/data';
import { ActionButton, MIN_TARGET_SIZE, spaces, Typography, useAppTheme } from '@/design';
import { useSaveChanges } from '@/features/common';
import { coachText } from '@/i18n/coach';

const { saveQuestion, questionSaved, questionListed } = coachText.refusal;

/** It unmounts once the question is saved, so Undo gives a button that can save again. */
function SaveButton({ text }: { text: string }): ReactElement {
  const saveChanges = useSaveChanges({ once: true });
  function storeQuestion(): Promise<boolean> {
    const fields = { text, appointmentId: null, isAsked: false, createdAt: Date.now() };
    return saveChanges([createRecord('reviewQuestion', fields)], { message: questionSaved });
  }
  return (
    <ActionButton
      variant="tonal"
      size="compact"
      icon={ListPlus}
      label={saveQuestion}
      onPress={storeQuestion}
    />
  );
}

export function SaveQuestionButton({ text }: { text: string }): ReactElement {
  const { colors } = useAppTheme();
  const { records } = useRecords('reviewQuestion');
  const isListed = records.some((question) => question.text === text && !question.isAsked);
  if (!isListed) return <SaveButton text={text} />;
  return (
    <View style={styles.status}>
      <Check size={18} color={colors.accent} />
      <Typography variant="label" color="accent">
        {questionListed}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.sm,
    minHeight: MIN_TARGET_SIZE,
  },
});
