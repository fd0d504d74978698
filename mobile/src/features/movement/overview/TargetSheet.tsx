import { PROFILE_ID } from '@cairnwell/core/entities';
import { createWeeklyTargetFormSchema } from '@cairnwell/core/movement';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { editRecord, useProfile } from '@/data';
import { FormTextField, Typography } from '@/design';
import { FormSheet, useSaveChanges } from '@/features/common';
import { movementText, targetText } from '@/i18n/movement';

export function TargetSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { weeklyExerciseMinutes, weeklyStrengthSessions } = useProfile();
  const [initialTarget] = useState({ weeklyExerciseMinutes, weeklyStrengthSessions });
  const saveAndClose = useSaveChanges({ onSaved: onClose });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createWeeklyTargetFormSchema()),
    defaultValues: {
      weeklyExerciseMinutes: String(weeklyExerciseMinutes ?? ''),
      weeklyStrengthSessions: String(weeklyStrengthSessions ?? ''),
    },
  });
  const submitForm = handleSubmit((target) =>
    saveAndClose([editRecord('profile', PROFILE_ID, initialTarget, target)], {
      message: targetText.saved,
    }),
  );
  return (
    <FormSheet
      title={targetText.title}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Typography variant="caption">{targetText.explanation}</Typography>
      <FormTextField
        control={control}
        name="weeklyExerciseMinutes"
        label={targetText.exercise}
        unit={movementText.entry.minutesUnit}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="weeklyStrengthSessions"
        label={targetText.strength}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
