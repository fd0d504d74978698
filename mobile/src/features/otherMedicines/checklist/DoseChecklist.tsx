import type { MedicineSchedule } from '@cairnwell/core/entities';
import {
  buildMedicineDoseFields,
  buildUnscheduledDoseFields,
  formatOtherMedicine,
  type ChecklistItem,
  type MedicineDetails,
} from '@cairnwell/core/otherMedicines';
import { createEntryTime } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createRecord,
  deleteRecord,
  putRecord,
  useActiveSession,
  useProfile,
  useToday,
} from '@/data';
import { Typography } from '@/design';
import { ChecklistRow, useSaveChanges } from '@/features/common';
import { joinDetails, preventFigureBreaks } from '@/i18n/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';
import { describeOutcome, getMedicineAlias } from '../descriptions';
import type { Checklist } from './useChecklist';

interface DoseChecklistProps {
  checklist: Checklist;
  /** Names no medicine in its rows. Toasts, which outlast a screen, follow the profile. */
  isDiscreet?: boolean;
  isLarge?: boolean;
}

export function DoseChecklist({
  checklist: { date, schedules, items, asNeededSchedules },
  isDiscreet = false,
  isLarge = false,
}: DoseChecklistProps): ReactElement {
  const isToday = date === useToday();
  const { store } = useActiveSession();
  const saveChanges = useSaveChanges();
  const { discreetMode } = useProfile();
  const getTitle = (medicine: MedicineDetails, usesAlias = isDiscreet): string =>
    usesAlias ? getMedicineAlias(schedules, medicine.medicineId) : formatOtherMedicine(medicine);
  const openForm = (params: { id: string } | { medicineId: string }): void =>
    router.navigate({ pathname: '/medicines/entry', params: { ...params, date } });

  async function toggleDose({ id, medicine, due, dose }: ChecklistItem): Promise<void> {
    if (due) {
      const fields = buildMedicineDoseFields(due, 'taken', store.options.getNow());
      const message = text.dose.formatTaken(getTitle(medicine, discreetMode));
      await saveChanges([putRecord('medicineDose', id, fields)], { message });
    } else if (dose.status === 'skipped' || dose.note) {
      // One tap must not erase what the user entered in the form.
      openForm({ id });
    } else await saveChanges([deleteRecord('medicineDose', id)], { message: text.dose.removed });
  }

  async function addDose(schedule: MedicineSchedule): Promise<void> {
    if (!isToday) return openForm({ medicineId: schedule.medicineId });
    const fields = buildUnscheduledDoseFields(schedule, createEntryTime(store.options.getNow()));
    const message = text.dose.formatTaken(getTitle(schedule, discreetMode));
    await saveChanges([createRecord('medicineDose', fields)], { message });
  }

  if (items.length + asNeededSchedules.length === 0) {
    return (
      <Typography color="textSecondary">
        {isToday ? text.checklist.nothingDueToday : text.checklist.nothingDue}
      </Typography>
    );
  }
  return (
    <View>
      {items.map((item) => (
        <ChecklistRow
          key={item.id}
          title={preventFigureBreaks(getTitle(item.medicine))}
          detail={
            item.dose ? joinDetails(item.dose.scheduledTime, describeOutcome(item.dose)) : item.time
          }
          mark={item.dose?.status ?? 'unlogged'}
          markAction={{
            label: text.checklist.formatCheckbox(getTitle(item.medicine), item.time),
            onPress: () => toggleDose(item),
          }}
          isLarge={isLarge}
          onPress={() => openForm({ id: item.id })}
        />
      ))}
      {asNeededSchedules.map((schedule) => (
        <ChecklistRow
          key={schedule.id}
          title={preventFigureBreaks(getTitle(schedule))}
          detail={text.frequencies.asNeeded}
          mark="add"
          markAction={{
            label: text.checklist.formatLogDose(getTitle(schedule)),
            onPress: () => addDose(schedule),
          }}
          isLarge={isLarge}
          onPress={() => openForm({ medicineId: schedule.medicineId })}
        />
      ))}
    </View>
  );
}
