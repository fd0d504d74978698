import type { DoseEntry, MedicationPlan, Profile } from '../entities';
import {
  buildDoseFields,
  calculateSchedule,
  findLastTakenDose,
  formatMedicine,
  getDoseDate,
  listReminderTimes,
} from '../medication';
import {
  addDays,
  createEntryTime,
  DAY_MS,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '../time';
import { getFirstRecentDate, isUndoableEntry } from './protocol';
import type { DoseTimes, MedicationSection } from './snapshot';

/** For this many days without a new snapshot, the watch knows the dose after one that it logs. */
const PROJECTED_DAY_COUNT = 35;
const REMINDER_COUNT = 7;

function calculateDoseTimes(
  plan: MedicationPlan,
  doses: readonly DoseEntry[],
  now: Timestamp,
): DoseTimes {
  const schedule = calculateSchedule(plan, doses);
  return {
    dueAt: schedule.dueAt,
    overdueAt: schedule.overdueAt,
    skippedDate: schedule.skippedDate,
    lastTakenAt: findLastTakenDose(plan, doses)?.takenAt ?? null,
    reminderTimes: listReminderTimes(schedule, now, REMINDER_COUNT),
  };
}

/** The watch supplies `lastTakenAt`: only the date of a dose affects the other fields. */
function projectDoseTimes(plan: MedicationPlan, logDate: LocalDate, now: Timestamp): DoseTimes {
  const entryTime = createEntryTime(toTimestamp(logDate, '12:00'));
  const dose = { ...buildDoseFields(plan, { entryTime }, now), id: '', updatedAt: now };
  return { ...calculateDoseTimes(plan, [dose], now), lastTakenAt: null };
}

export function buildMedicationSection(
  plan: MedicationPlan,
  doses: readonly DoseEntry[],
  profile: Profile,
  now: Timestamp,
): MedicationSection {
  const firstDate = getFirstRecentDate(now);
  const logDates = Array.from({ length: PROJECTED_DAY_COUNT + 1 }, (_, index) =>
    addDays(firstDate, index),
  );
  const recentDoses = doses.filter(
    (dose) => isUndoableEntry(dose) && getDoseDate(dose) >= firstDate,
  );
  const otherDoses = doses.filter((dose) => !recentDoses.includes(dose));
  return {
    planId: plan.id,
    drugName: plan.drugName,
    doseMg: plan.doseMg,
    medicineLabel: formatMedicine(plan),
    isMedicineVisible: profile.showMedicineInReminders,
    nearbyDoseWindowMs: (plan.intervalDays * DAY_MS) / 2,
    times: calculateDoseTimes(plan, doses, now),
    timesByLogDate: Object.fromEntries(
      logDates.map((date) => [date, projectDoseTimes(plan, date, now)]),
    ),
    recentDoses: recentDoses.map((dose) => ({
      id: dose.id,
      takenAt: dose.takenAt,
      date: getDoseDate(dose),
    })),
    timesWithoutRecentDoses: calculateDoseTimes(plan, otherDoses, now),
  };
}
