import type { ReviewQuestion } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { patchRecord } from '@/data';
import { ChecklistRow, useSaveChanges } from '@/features/common';
import { appointmentText } from '@/i18n/appointments';

const text = appointmentText.question;

interface QuestionRowProps {
  question: ReviewQuestion;
  onEdit: () => void;
}

export function QuestionRow({ question, onEdit }: QuestionRowProps): ReactElement {
  const saveChanges = useSaveChanges();
  const { id, isAsked } = question;
  const toggleAsked = (): Promise<boolean> =>
    saveChanges([patchRecord('reviewQuestion', id, { isAsked: !isAsked })], {
      message: isAsked ? text.unmarked : text.marked,
    });
  return (
    <ChecklistRow
      title={question.text}
      mark={isAsked ? 'taken' : 'unlogged'}
      markAction={{ label: text.formatMarkLabel(question.text), onPress: toggleAsked }}
      onPress={onEdit}
    />
  );
}
