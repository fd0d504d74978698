import {
  createWorkoutFormInput,
  createWorkoutFormSchema,
  type WorkoutFormOutput,
} from '@cairnwell/core/movement';
import { proposeSessionTime, type SessionDraft } from '@cairnwell/core/strength';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '@/data';
import { FieldFrame, FormEntryTimeField, FormTextField, NoticeBanner } from '@/design';
import { FormSheet } from '@/features/common';
import { movementText } from '@/i18n/movement';
import { strengthText } from '@/i18n/strength';
import { useDistanceUnit } from '../useDistanceUnit';

interface FinishSessionSheetProps {
  draft: SessionDraft;
  omittedSetCount: number;
  onSubmit: (fields: WorkoutFormOutput) => Promise<void>;
  onClose: () => void;
}

export function FinishSessionSheet({
  draft,
  omittedSetCount,
  onSubmit,
  onClose,
}: FinishSessionSheetProps): ReactElement {
  const text = movementText.entry;
  const today = useToday();
  const unit = useDistanceUnit();
  const [time] = useState(() => proposeSessionTime(draft, Date.now()));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createWorkoutFormSchema(unit, Date.now)),
    defaultValues: { ...createWorkoutFormInput(unit), type: 'strength' as const, ...time },
  });
  return (
    <FormSheet
      title={strengthText.finishTitle}
      submitLabel={strengthText.saveSession}
      onSubmit={handleSubmit(onSubmit)}
      onClose={onClose}
    >
      {omittedSetCount > 0 && (
        <NoticeBanner message={strengthText.formatOmittedSets(omittedSetCount)} />
      )}
      <FormTextField
        control={control}
        name="durationMinutes"
        label={movementText.duration}
        unit={text.minutesUnit}
        inputMode="numeric"
      />
      <FieldFrame label={text.start} hint={time.startTime ? undefined : text.startHint}>
        <FormEntryTimeField control={control} name="startTime" today={today} />
      </FieldFrame>
    </FormSheet>
  );
}
