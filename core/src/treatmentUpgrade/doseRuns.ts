import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { median } from 'es-toolkit/math/median';
import { INTERVAL_DAYS_RANGE, type DoseEntry, type MedicationPlan } from '../entities';
import { getCountedDate, isUnrecordedBreak } from '../medication';
import { countDaysBetween, type LocalDate } from '../time';

/** This many equal gaps in a row show an interval. */
const STREAK_GAP_COUNT = 3;
const MIN_INTERVAL_WITH_TOLERANCE = 5;

/** Consecutive doses at one strength and interval. */
export interface DoseRun {
  doses: [DoseEntry, ...DoseEntry[]];
  doseMg: number;
  intervalDays: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function isBreakUntil({ lastDate, intervalDays }: DoseRun, date: LocalDate): boolean {
  return isUnrecordedBreak(lastDate, date, intervalDays);
}

function matchesInterval(gapDays: number, intervalDays: number): boolean {
  return Math.abs(gapDays - intervalDays) <= (intervalDays >= MIN_INTERVAL_WITH_TOLERANCE ? 1 : 0);
}

/** Returns the interval at each of `dates`, going back from the plan's last `intervalDays`. */
function inferIntervals(dates: readonly LocalDate[], lastIntervalDays: number): number[] {
  const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index] ?? date, date));
  const intervals = dates.map(() => lastIntervalDays);
  for (let endIndex = gaps.length; endIndex >= STREAK_GAP_COUNT; endIndex -= 1) {
    const streak = gaps.slice(endIndex - STREAK_GAP_COUNT, endIndex);
    const streakDays = median(streak);
    const isOtherInterval =
      streakDays >= INTERVAL_DAYS_RANGE.min &&
      streakDays <= INTERVAL_DAYS_RANGE.max &&
      streak.every((gapDays) => matchesInterval(gapDays, streakDays)) &&
      !matchesInterval(streakDays, intervals[endIndex] ?? lastIntervalDays);
    if (isOtherInterval) intervals.fill(streakDays, 0, endIndex + 1);
  }
  return intervals;
}

function isTaken({ status }: DoseEntry): boolean {
  return status === 'taken';
}

/** A skip shows which plan held only if it was planned after a taken dose, and before the next. */
function omitInconclusiveSkips(doses: readonly DoseEntry[]): DoseEntry[] {
  return doses.filter((dose, index) => {
    if (isTaken(dose)) return true;
    const date = getCountedDate(dose);
    const previousDose = doses.slice(0, index).findLast(isTaken);
    const nextDose = doses.slice(index).find(isTaken);
    return (
      previousDose !== undefined &&
      getCountedDate(previousDose) < date &&
      (!nextDose || date < getCountedDate(nextDose))
    );
  });
}

/** `planDoses` are the taken and skipped doses of `plan`, oldest first. */
export function listDoseRuns(plan: MedicationPlan, planDoses: readonly DoseEntry[]): DoseRun[] {
  const doses = omitInconclusiveSkips(planDoses);
  // The schedule applied `plan.intervalDays` from the last taken dose, so later skips have it too.
  const dates = doses.slice(0, doses.findLastIndex(isTaken) + 1).map(getCountedDate);
  const intervals = inferIntervals(dates, plan.intervalDays);
  const runs: DoseRun[] = [];
  doses.forEach((dose, index) => {
    const { doseMg } = dose;
    const date = getCountedDate(dose);
    const intervalDays = intervals[index] ?? plan.intervalDays;
    const run = runs.at(-1);
    if (run?.doseMg === doseMg && run.intervalDays === intervalDays && !isBreakUntil(run, date)) {
      run.doses.push(dose);
      run.lastDate = date;
    } else runs.push({ doses: [dose], doseMg, intervalDays, firstDate: date, lastDate: date });
  });
  // A strength that was replaced before any dose of it was taken is not the one in force.
  return dropRightWhile(runs, (run) => run.doseMg !== plan.doseMg && !run.doses.some(isTaken));
}
