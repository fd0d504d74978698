import { WORKOUT_TYPES } from '@cairnwell/core/entities';
import {
  createWorkoutCorrection,
  createWorkoutFormInput,
  createWorkoutFormSchema,
  isDistanceActivity,
  type MergedWorkout,
  type WorkoutFormOutput,
} from '@cairnwell/core/movement';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { patchRecord, useToday, type RecordChange } from '@/data';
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
import { commonText } from '@/i18n/common';
import { getWorkoutName, movementText, workoutNames } from '@/i18n/movement';
import { strengthText } from '@/i18n/strength';
import { useDistanceUnit } from '../useDistanceUnit';
import { workoutIcons } from '../workoutTypes';
import { confirmWorkout } from './confirmWorkout';
import { useWorkoutCreation } from './useWorkoutCreation';

export function WorkoutForm({ workout }: { workout?: MergedWorkout }): ReactElement {
  const text = movementText.entry;
  const today = useToday();
  const unit = useDistanceUnit();
  const { earlierDate, initialEntryTime } = useEntryDay();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createWorkoutFormSchema(unit, Date.now, workout)),
    defaultValues: {
      ...createWorkoutFormInput(unit, workout),
      ...(!workout && { startTime: initialEntryTime }),
    },
  });
  const [type, distance] = useWatch({ control, name: ['type', 'distance'] });
  // In a new workout, the choice of a type alone is no input to lose.
  const closeForm = useDiscardGuard(
    Object.keys(formState.dirtyFields).some((name) => workout !== undefined || name !== 'type'),
  );
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const prepareWorkout = useWorkoutCreation();

  async function prepareChange(fields: WorkoutFormOutput): Promise<RecordChange | null> {
    if (!workout) return prepareWorkout(fields);
    if (!(await confirmWorkout({ ...workout, ...fields }, unit))) return null;
    return patchRecord('workout', workout.id, createWorkoutCorrection(workout, fields));
  }

  const submitForm = handleSubmit(async (fields) => {
    const change = await prepareChange(fields);
    if (change)
      await saveAndClose([change], { message: movementText.formatSaved(getWorkoutName(fields)) });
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
        {type === 'other' && (
          <FormTextField control={control} name="activityName" label={text.activityName} />
        )}
        {type === 'strength' && !workout && (
          <ActionButton
            label={strengthText.logSets}
            icon={workoutIcons.strength}
            variant="tonal"
            size="compact"
            onPress={() =>
              router.replace({ pathname: '/movement/strength', params: { date: earlierDate } })
            }
          />
        )}
        <AdaptiveRow>
          <FormTextField
            control={control}
            name="durationMinutes"
            label={movementText.duration}
            unit={text.minutesUnit}
            inputMode="numeric"
          />
          {(isDistanceActivity(type) || distance !== '') && (
            <FormTextField
              control={control}
              name="distance"
              label={text.distance}
              unit={unit}
              inputMode="decimal"
            />
          )}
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
