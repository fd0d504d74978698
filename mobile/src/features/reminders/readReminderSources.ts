import type { ReminderKind } from '@cairnwell/core/entities';
import { calculateSchedule, hasScheduleHistory } from '@cairnwell/core/medication';
import {
  calculateReorderReminderDate,
  getFollowUpStartDate,
  type HabitSetting,
  type OtherMedicineRecords,
  type ReminderSources,
  type ReminderZone,
  type Snooze,
} from '@cairnwell/core/reminders';
import { getStockStartDate } from '@cairnwell/core/supply';
import { addDays, toLocalDate, type LocalDate } from '@cairnwell/core/time';
import {
  readLatestRecords,
  readRecords,
  selectDeviceValue,
  selectProfile,
  type LocalStore,
} from '@/data';

export const SNOOZES_KEY = 'reminderSnoozes';
export const ZONE_KEY = 'reminderZone';

export function getReminderZone(store: LocalStore): ReminderZone | undefined {
  return selectDeviceValue<ReminderZone>(store.state.getState(), ZONE_KEY);
}

export function getSnoozes(store: LocalStore): Snooze[] {
  return selectDeviceValue<Snooze[]>(store.state.getState(), SNOOZES_KEY) ?? [];
}

/** Includes every dose that was scheduled from `startDate` on, also one logged the day before. */
export async function readOtherMedicines(
  store: LocalStore,
  startDate: LocalDate,
): Promise<OtherMedicineRecords> {
  return {
    schedules: await readRecords(store, 'medicineSchedule'),
    doses: await readRecords(store, 'medicineDose', { startDate: addDays(startDate, -1) }),
  };
}

async function readLoggedHabits(
  store: LocalStore,
  settings: readonly HabitSetting[],
  today: LocalDate,
): Promise<ReminderKind[]> {
  if (!settings.some(({ enabled }) => enabled)) return [];
  const range = { startDate: today, endDate: today };
  const readings = await readRecords(store, 'weightReading', range);
  const checkins = await readRecords(store, 'wellbeingCheckin', range);
  const kinds: ReminderKind[] = [];
  if (readings.some(({ kind }) => kind === 'weight')) kinds.push('weighIn');
  if (checkins.length > 0) kinds.push('checkIn');
  return kinds;
}

/** Reads doses only as far back as the schedule and the open packs need. */
async function readTreatmentSources(
  store: LocalStore,
  today: LocalDate,
): Promise<Pick<ReminderSources, 'doseSchedule' | 'reorderDate'>> {
  const plans = await readRecords(store, 'medicationPlan');
  const latestDoses = await readLatestRecords(store, 'doseEntry', (doses) =>
    hasScheduleHistory(plans, doses, today),
  );
  const doseSchedule = calculateSchedule(plans, latestDoses, today);
  if (!doseSchedule) return {};

  const packs = await readRecords(store, 'supplyPack');
  const doses = await readRecords(store, 'doseEntry', {
    startDate: getStockStartDate(packs, today),
  });
  const reorderDate = calculateReorderReminderDate({ plans, doses, packs }, doseSchedule, today);
  return { doseSchedule, reorderDate };
}

export async function readReminderSources(store: LocalStore): Promise<ReminderSources> {
  const now = store.options.getNow();
  const today = toLocalDate(now);
  const habitSettings = await readRecords(store, 'reminderSetting');
  return {
    habitSettings,
    loggedHabits: await readLoggedHabits(store, habitSettings, today),
    appointments: await readRecords(store, 'appointment'),
    otherMedicines: await readOtherMedicines(store, getFollowUpStartDate(now)),
    ...(await readTreatmentSources(store, today)),
    snoozes: getSnoozes(store),
    profile: selectProfile(store.state.getState()),
  };
}
