import { median } from 'es-toolkit/math/median';
import { INTERVAL_DAYS_RANGE, type DoseEntry } from '../entities';
import { getCountedDate, isUnrecordedBreak } from '../medication';
import { countDaysBetween, type LocalDate } from '../time';

/** This many equal gaps in a row show an interval. */
const STREAK_GAP_COUNT = 3;
const MIN_INTERVAL_WITH_TOLERANCE = 5;

/** Consecutive doses at one strength and interval. */
export interface DoseRun {
  firstDoseId: string;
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

/** `doses` are the taken and skipped doses of one plan, oldest first. */
export function listDoseRuns(doses: readonly DoseEntry[], lastIntervalDays: number): DoseRun[] {
  const intervals = inferIntervals(doses.map(getCountedDate), lastIntervalDays);
  const runs: DoseRun[] = [];
  doses.forEach((dose, index) => {
    const { id, doseMg } = dose;
    const date = getCountedDate(dose);
    const intervalDays = intervals[index] ?? lastIntervalDays;
    const run = runs.at(-1);
    if (run?.doseMg === doseMg && run.intervalDays === intervalDays && !isBreakUntil(run, date))
      run.lastDate = date;
    else runs.push({ firstDoseId: id, doseMg, intervalDays, firstDate: date, lastDate: date });
  });
  return runs;
}
