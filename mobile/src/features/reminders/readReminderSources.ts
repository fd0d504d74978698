import { calculateSchedule, findCurrentPlan, findLastTakenDose } from '@cairnwell/core/medication';
import { calculateReorderReminderDate, type ReminderSources } from '@cairnwell/core/reminders';
import { findPack } from '@cairnwell/core/supply';
import { readLatestRecords, readRecords, selectProfile, type LocalStore } from '@/data';

/** Reads doses back to the last taken one and to the current pack's opened date only. */
export async function readReminderSources(store: LocalStore): Promise<ReminderSources> {
  const profile = selectProfile(store.state.getState());
  const habitSettings = await readRecords(store, 'reminderSetting');
  const plan = findCurrentPlan(await readRecords(store, 'medicationPlan'));
  if (!plan) return { profile, habitSettings };

  const latestDoses = await readLatestRecords(
    store,
    'doseEntry',
    (doses) => findLastTakenDose(plan, doses) !== undefined,
  );
  const doseSchedule = calculateSchedule(plan, latestDoses);
  const pack = findPack(await readRecords(store, 'supplyPack'), plan.drugName);
  if (!pack) return { profile, habitSettings, doseSchedule };

  const packDoses = await readRecords(store, 'doseEntry', { startDate: pack.openedDate });
  const reorderDate = calculateReorderReminderDate(pack, packDoses, doseSchedule);
  return { profile, habitSettings, doseSchedule, reorderDate };
}
