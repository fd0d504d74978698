import type { MedicationPlan, MedicineSchedule } from '@cairnwell/core/entities';
import { findCurrentPlan, formatMedicine } from '@cairnwell/core/medication';
import { formatOtherMedicine, listOtherMedicines } from '@cairnwell/core/otherMedicines';
import { listHabitSettings, type HabitSetting } from '@cairnwell/core/reminders';
import { getReorderLeadDays } from '@cairnwell/core/supply';
import { useProfile, useRecords, useToday } from '@/data';
import { trackerNames } from '@/i18n/common';
import { habitNames, remindersText } from '@/i18n/reminders';
import type { ReminderSubject } from './describeReminder';

interface ReminderSettings {
  isMedicationEnabled: boolean;
  plan: MedicationPlan | undefined;
  reorderLeadDays: number | null;
  /** How many other medicines have reminders. Null while their tracker is off. */
  otherMedicineCount: number | null;
  /** Undefined without a medicine. */
  exampleReminder: ReminderSubject | undefined;
  habitSettings: HabitSetting[];
  /** Names of the reminders that are on. */
  enabledNames: string[];
}

function buildExampleReminder(
  plan: MedicationPlan | undefined,
  schedule: MedicineSchedule | undefined,
): ReminderSubject | undefined {
  if (plan) return { topic: 'dose', medicines: [formatMedicine(plan)] };
  return schedule && { topic: 'medicine', medicines: [formatOtherMedicine(schedule)] };
}

/** Omits the reminders of trackers that are switched off. */
export function useReminderSettings(): ReminderSettings {
  const { enabledFeatures } = useProfile();
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const packs = useRecords('supplyPack').records;
  const habitSettings = listHabitSettings(useRecords('reminderSetting').records, enabledFeatures);
  const isMedicationEnabled = enabledFeatures.includes('medication');
  const plan = isMedicationEnabled ? findCurrentPlan(plans, today) : undefined;
  const reorderLeadDays = plan ? getReorderLeadDays(packs) : null;
  const schedules = useRecords('medicineSchedule').records;
  const hasOtherMedicines = enabledFeatures.includes('otherMedicines');
  const remindedMedicines = listOtherMedicines(hasOtherMedicines ? schedules : [], today).filter(
    ({ status, schedule }) =>
      status !== 'stopped' && schedule.remindersOn && schedule.times.length > 0,
  );
  const enabledNames = [
    ...(plan?.remindersOn ? [remindersText.dose] : []),
    ...(reorderLeadDays === null ? [] : [remindersText.reorder]),
    ...(remindedMedicines.length > 0 ? [trackerNames.otherMedicines] : []),
    ...habitSettings.filter(({ enabled }) => enabled).map(({ kind }) => habitNames[kind]),
  ];
  return {
    isMedicationEnabled,
    plan,
    reorderLeadDays,
    otherMedicineCount: hasOtherMedicines ? remindedMedicines.length : null,
    exampleReminder: buildExampleReminder(plan, remindedMedicines[0]?.schedule),
    habitSettings,
    enabledNames,
  };
}
