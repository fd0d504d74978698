import { createQuestionFormSchema } from '@cairnwell/core/appointments';
import { MAX_NOTE_LENGTH, type Appointment, type ReviewQuestion } from '@cairnwell/core/entities';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { createRecord, deleteRecord, patchRecord, useActiveSession } from '@/data';
import { FormTextField, SwitchRow } from '@/design';
import { FormSheet, useSaveChanges } from '@/features/common';
import { appointmentText } from '@/i18n/appointments';

const text = appointmentText.question;

interface QuestionSheetProps {
  /** Absent for a new one. */
  question?: ReviewQuestion;
  /** The appointment under which the question is listed. */
  appointment: Appointment | undefined;
  onClose: () => void;
}

export function QuestionSheet({
  question,
  appointment,
  onClose,
}: QuestionSheetProps): ReactElement {
  const { getNow } = useActiveSession().store.options;
  const saveChanges = useSaveChanges({ onSaved: onClose });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createQuestionFormSchema()),
    defaultValues: {
      text: question?.text ?? '',
      isAsked: question?.isAsked ?? false,
      appointmentId: appointment?.id ?? question?.appointmentId ?? null,
    },
  });
  const isAsked = useController({ control, name: 'isAsked' }).field;
  const submitForm = handleSubmit((fields) =>
    saveChanges(
      [
        question
          ? patchRecord('reviewQuestion', question.id, fields)
          : createRecord('reviewQuestion', { ...fields, createdAt: getNow() }),
      ],
      { message: text.saved },
    ),
  );
  return (
    <FormSheet
      title={question ? text.edit : text.add}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onRemove={
        question &&
        (() =>
          saveChanges([deleteRecord('reviewQuestion', question.id)], { message: text.removed }))
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={text.label}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {question && (
        <SwitchRow title={text.isAsked} value={isAsked.value} onChange={isAsked.onChange} />
      )}
    </FormSheet>
  );
}
