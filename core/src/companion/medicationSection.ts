import type { DoseEntry, MedicationPlan, Profile } from '../entities';
import {
  buildDoseFields,
  calculateSchedule,
  findCurrentPlan,
  getDoseDate,
  listReminderTimes,
  type DoseSchedule,
} from '../medication';
import {
  addDays,
  createEntryTime,
  DAY_MS,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '../time';
import { getFirstRecentDate, isUndoableEntry } from './protocol';
import type { DoseTimes, MedicationSection } from './snapshot';
import { toPlannedMedicine } from './treatmentSection';

/** For this many days without a new snapshot, the watch knows the dose after one that it logs. */
const PROJECTED_DAY_COUNT = 35;
const REMINDER_COUNT = 7;

function toDoseTimes(schedule: DoseSchedule, now: Timestamp, earliestOverdueAt = 0): DoseTimes {
  return {
    dueAt: schedule.dueAt,
    overdueAt: Math.max(schedule.overdueAt, earliestOverdueAt),
    skippedDate: schedule.skippedDate,
    lastTakenAt: schedule.lastTakenDose?.takenAt ?? null,
    reminderTimes: listReminderTimes(schedule, now, REMINDER_COUNT),
  };
}

/** Returns null when no dose is planned. None is overdue before `futureDoseAt`, which may be its log. */
export function buildMedicationSection(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  profile: Profile,
  now: Timestamp,
  futureDoseAt?: Timestamp,
): MedicationSection | null {
  const today = toLocalDate(now);
  const schedule = calculateSchedule(plans, doses, today);
  if (!schedule) return null;
  const getPlan = (date: LocalDate): MedicationPlan =>
    findCurrentPlan(plans, date) ?? schedule.plan;
  const plan = getPlan(today);
  const skips = doses.filter(({ status }) => status === 'skipped');

  /** The watch supplies `lastTakenAt`: only the date of a dose affects the other fields. */
  function projectDoseTimes(logDate: LocalDate): [LocalDate, DoseTimes][] {
    const entryTime = createEntryTime(toTimestamp(logDate, '12:00'));
    const fields = buildDoseFields(
      { plans, doses: [], packs: [] },
      { ...getPlan(logDate), entryTime },
      now,
    );
    const nextSchedule = calculateSchedule(
      plans,
      [...skips, { ...fields, id: '', updatedAt: now }],
      logDate,
    );
    return nextSchedule
      ? [[logDate, { ...toDoseTimes(nextSchedule, now), lastTakenAt: null }]]
      : [];
  }

  const firstDate = getFirstRecentDate(now);
  const logDates = Array.from({ length: PROJECTED_DAY_COUNT + 1 }, (_, index) =>
    addDays(firstDate, index),
  );
  const recentDoses = doses.filter(
    (dose) => isUndoableEntry(dose) && getDoseDate(dose) >= firstDate,
  );
  const otherDoses = doses.filter((dose) => !recentDoses.includes(dose));
  return {
    ...toPlannedMedicine(plan),
    isMedicineVisible: profile.showMedicineInReminders && !profile.discreetMode,
    nearbyDoseWindowMs: (plan.intervalDays * DAY_MS) / 2,
    times: toDoseTimes(schedule, now, futureDoseAt),
    timesByLogDate: Object.fromEntries(logDates.flatMap(projectDoseTimes)),
    recentDoses: recentDoses.map((dose) => ({
      id: dose.id,
      takenAt: dose.takenAt,
      date: getDoseDate(dose),
    })),
    timesWithoutRecentDoses: toDoseTimes(
      calculateSchedule(plans, otherDoses, today) ?? schedule,
      now,
      futureDoseAt,
    ),
  };
}
