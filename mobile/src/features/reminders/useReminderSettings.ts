import type { MedicationPlan } from '@cairnwell/core/entities';
import { findCurrentPlan } from '@cairnwell/core/medication';
import { listHabitSettings, type HabitSetting } from '@cairnwell/core/reminders';
import { getReorderLeadDays } from '@cairnwell/core/supply';
import { useProfile, useRecords, useToday } from '@/data';
import { habitNames, remindersText } from '@/i18n/reminders';

interface ReminderSettings {
  isMedicationEnabled: boolean;
  plan: MedicationPlan | undefined;
  reorderLeadDays: number | null;
  habitSettings: HabitSetting[];
  /** Names of the reminders that are on. */
  enabledNames: string[];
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
  const enabledNames = [
    ...(plan?.remindersOn ? [remindersText.dose] : []),
    ...(reorderLeadDays === null ? [] : [remindersText.reorder]),
    ...habitSettings.filter(({ enabled }) => enabled).map(({ kind }) => habitNames[kind]),
  ];
  return { isMedicationEnabled, plan, reorderLeadDays, habitSettings, enabledNames };
}
