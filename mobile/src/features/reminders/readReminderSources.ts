import { calculateSchedule, hasScheduleHistory } from '@cairnwell/core/medication';
import { calculateReorderReminderDate, type ReminderSources } from '@cairnwell/core/reminders';
import { getStockStartDate } from '@cairnwell/core/supply';
import { toLocalDate } from '@cairnwell/core/time';
import { readLatestRecords, readRecords, selectProfile, type LocalStore } from '@/data';

/** Reads doses only as far back as the schedule and the open packs need. */
export async function readReminderSources(store: LocalStore): Promise<ReminderSources> {
  const profile = selectProfile(store.state.getState());
  const habitSettings = await readRecords(store, 'reminderSetting');
  const appointments = await readRecords(store, 'appointment');
  const today = toLocalDate(store.options.getNow());
  const plans = await readRecords(store, 'medicationPlan');
  const latestDoses = await readLatestRecords(store, 'doseEntry', (doses) =>
    hasScheduleHistory(plans, doses, today),
  );
  const doseSchedule = calculateSchedule(plans, latestDoses, today);
  if (!doseSchedule) return { profile, habitSettings, appointments };

  const packs = await readRecords(store, 'supplyPack');
  const doses = await readRecords(store, 'doseEntry', {
    startDate: getStockStartDate(packs, today),
  });
  const reorderDate = calculateReorderReminderDate({ plans, doses, packs }, doseSchedule, today);
  return { profile, habitSettings, appointments, doseSchedule, reorderDate };
}
