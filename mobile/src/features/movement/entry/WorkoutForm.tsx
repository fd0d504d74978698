import { WORKOUT_TYPES, type Workout } from '@cairnwell/core/entities';
import {
  createWorkoutFields,
  createWorkoutFormInput,
  createWorkoutFormSchema,
} from '@cairnwell/core/movement';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { createRecord, patchRecord, useActiveSession, useToday } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  FormEntryTimeField,
  FormOptionField,
  FormTextField,
  ScreenLayout,
  SurfaceCard,
  Typography,
} from '@/design';
import { EntryDayNotice, useDiscardGuard, useEntryDay, useSaveChanges } from '@/features/common';
import { scheduleWorkoutExport } from '@/features/health';
import { commonText } from '@/i18n/common';
import { movementText, workoutNames } from '@/i18n/movement';
import { useServices } from '@/services';
import { useDistanceUnit } from '../useDistanceUnit';

export function WorkoutForm({ workout }: { workout?: Workout }): ReactElement {
  const text = movementText.entry;
  const session = useActiveSession();
  const services = useServices();
  const today = useToday();
  const unit = useDistanceUnit();
  const { initialEntryTime } = useEntryDay();
  const initialInput = createWorkoutFormInput(unit, workout);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createWorkoutFormSchema(unit, Date.now, workout)),
    defaultValues: { ...initialInput, startTime: initialInput.startTime ?? initialEntryTime },
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  const submitForm = handleSubmit(async (fields) => {
    const id = workout?.id ?? services.system.createId();
    const change = workout
      ? patchRecord('workout', id, fields)
      : createRecord(
          'workout',
          createWorkoutFields({ ...fields, pauses: [] }, fields.utcOffsetMinutes),
          id,
        );
    // Scheduled first, so that termination after the save cannot lose the copy.
    if (!workout) await scheduleWorkoutExport(session, services, id);
    await saveAndClose([change], { message: movementText.formatSaved(fields.type) });
  });

  return (
    <ScreenLayout
      title={workout ? text.editTitle : text.addTitle}
      footer={<ActionButton label={commonText.save} onPress={submitForm} />}
    >
      {!workout && <EntryDayNotice control={control} name="startTime" />}
      <SurfaceCard>
        <FormOptionField
          control={control}
          name="type"
          label={text.type}
          options={WORKOUT_TYPES.map((value) => ({ value, label: workoutNames[value] }))}
        />
        <AdaptiveRow>
          <FormTextField
            control={control}
            name="durationMinutes"
            label={movementText.duration}
            unit={text.minutesUnit}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="distance"
            label={text.distance}
            unit={unit}
            inputMode="decimal"
          />
        </AdaptiveRow>
      </SurfaceCard>
      <SurfaceCard>
        <View>
          <Typography variant="label" role="heading">
            {text.start}
          </Typography>
          {!workout && <Typography variant="caption">{text.startHint}</Typography>}
        </View>
        <FormEntryTimeField control={control} name="startTime" today={today} />
      </SurfaceCard>
    </ScreenLayout>
  );
}
