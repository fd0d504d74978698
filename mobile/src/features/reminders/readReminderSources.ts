import { calculateSchedule, hasScheduleHistory } from '@cairnwell/core/medication';
import { calculateReorderReminderDate, type ReminderSources } from '@cairnwell/core/reminders';
import { findPack } from '@cairnwell/core/supply';
import { toLocalDate } from '@cairnwell/core/time';
import { readLatestRecords, readRecords, selectProfile, type LocalStore } from '@/data';

/** Reads doses back to the last taken one and to the current pack's opened date only. */
export async function readReminderSources(store: LocalStore): Promise<ReminderSources> {
  const profile = selectProfile(store.state.getState());
  const habitSettings = await readRecords(store, 'reminderSetting');
  const today = toLocalDate(store.options.getNow());
  const plans = await readRecords(store, 'medicationPlan');
  const latestDoses = await readLatestRecords(store, 'doseEntry', (doses) =>
    hasScheduleHistory(plans, doses, today),
  );
  const doseSchedule = calculateSchedule(plans, latestDoses, today);
  if (!doseSchedule) return { profile, habitSettings };

  const pack = findPack(await readRecords(store, 'supplyPack'), doseSchedule.plan.drugName);
  if (!pack?.openedDate) return { profile, habitSettings, doseSchedule };

  const packDoses = await readRecords(store, 'doseEntry', { startDate: pack.openedDate });
  const reorderDate = calculateReorderReminderDate(pack, packDoses, doseSchedule, plans);
  return { profile, habitSettings, doseSchedule, reorderDate };
}
