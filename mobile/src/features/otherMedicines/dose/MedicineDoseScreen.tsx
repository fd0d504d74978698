import type { MedicineSchedule } from '@cairnwell/core/entities';
import {
  buildMedicineDoseFields,
  buildUnscheduledDoseFields,
  listDueMedicineDoses,
  listOtherMedicines,
  type MedicineDoseFields,
} from '@cairnwell/core/otherMedicines';
import { createEntryTime, toLocalDate, type EntryTime } from '@cairnwell/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIsHistoryComplete, useRecord, useRecords } from '@/data';
import { LoadingIndicator, ScreenLayout, StatusMessage, trackerIcons } from '@/design';
import { useEntryDay } from '@/features/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import { MedicineDoseForm, type MedicineDoseFormProps } from './MedicineDoseForm';

const text = otherMedicinesText.dose;

type DoseParams = Partial<Record<'id' | 'medicineId', string>>;

/** `earlierTime` is on the date for which the form was opened, and null for today. */
function proposeDose(
  schedules: readonly MedicineSchedule[],
  { id, medicineId }: DoseParams,
  earlierTime: EntryTime | null,
): MedicineDoseFields | undefined {
  const now = Date.now();
  const entryTime = earlierTime ?? createEntryTime(now);
  const date = toLocalDate(entryTime.timestamp);
  const due = listDueMedicineDoses(schedules, date).find((item) => item.id === id);
  if (id) return due && buildMedicineDoseFields(due, 'taken', now);
  const medicine = listOtherMedicines(schedules, date).find((item) => item.id === medicineId);
  return medicine && buildUnscheduledDoseFields(medicine.schedule, entryTime);
}

function MedicineDoseLoader(params: DoseParams): ReactElement {
  const { initialEntryTime } = useEntryDay();
  const isHistoryComplete = useIsHistoryComplete();
  const storedDose = useRecord('medicineDose', params.id);
  const schedules = useRecords('medicineSchedule');
  const isLoading = storedDose.isLoading || schedules.isLoading;
  // Set once, so that the form does not change while it closes.
  const [formProps, setFormProps] = useState<MedicineDoseFormProps>();
  if (formProps) return <MedicineDoseForm {...formProps} />;

  const dose = storedDose.record ?? proposeDose(schedules.records, params, initialEntryTime);
  if (dose && !isLoading)
    setFormProps({ id: params.id, dose, isStored: storedDose.record !== undefined });
  return (
    <ScreenLayout title={text.addTitle}>
      {isLoading || !isHistoryComplete ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage
          icon={trackerIcons.otherMedicines}
          color="otherMedicines"
          {...text.missing}
          action={{ label: text.openList, onPress: () => router.replace('/medicines') }}
        />
      )}
    </ScreenLayout>
  );
}

/** `id` is a stored dose, or one that is due on `date`. `medicineId` adds an unscheduled dose. */
export function MedicineDoseScreen(): ReactElement {
  const { id, medicineId } = useLocalSearchParams<DoseParams>();
  return <MedicineDoseLoader key={id ?? medicineId} id={id} medicineId={medicineId} />;
}
