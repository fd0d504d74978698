import { meanBy } from 'es-toolkit/math/meanBy';
import type { WeightReading, WeightUnit } from '../entities';
import { filterReadingsByKind, getReadingDate, getReadingValue } from '../measurements';
import { calculateDisplayedChangeKg, isDateInRange } from '../progress';
import { countDaysBetween } from '../time';
import type { ReviewWeek } from './weeks';

const RATE_WEEK_COUNT = 4;
const COMPARED_WEEK_COUNT = 8;

interface WeekAverage {
  week: ReviewWeek;
  averageKg: number;
  readingCount: number;
  dayCount: number;
}

export interface WeekWeight extends WeekAverage {
  /** The weeks that have a weight, oldest first, ending with this one. */
  averages: WeekAverage[];
  /** Against the latest earlier week that has a weight. */
  change: { week: ReviewWeek; changeKg: number } | undefined;
  /** Measured between the averages of two to four weeks ago and of this week. */
  rate: { weekCount: number; kgPerWeek: number } | undefined;
}

/** Returns the earlier weeks with which the weight of `week` is compared, and then `week`. */
export function listComparedWeeks(weeks: readonly ReviewWeek[], week: ReviewWeek): ReviewWeek[] {
  const earlierWeeks = weeks.filter(({ endDate }) => endDate < week.startDate);
  return [...earlierWeeks, week].slice(-COMPARED_WEEK_COUNT);
}

/** Summarises the last of `weeks` against the others. Returns undefined if it has no weight. */
export function summarizeWeekWeight(
  readings: readonly WeightReading[],
  weeks: readonly ReviewWeek[],
  unit: WeightUnit,
): WeekWeight | undefined {
  const weights = filterReadingsByKind(readings, 'weight').map((reading) => ({
    date: getReadingDate(reading),
    kg: getReadingValue(reading),
  }));
  const averages = weeks.flatMap((week): WeekAverage | [] => {
    const weekWeights = weights.filter(({ date }) => isDateInRange(date, week));
    if (weekWeights.length === 0) return [];
    const dayCount = new Set(weekWeights.map(({ date }) => date)).size;
    return {
      week,
      averageKg: meanBy(weekWeights, ({ kg }) => kg),
      readingCount: weekWeights.length,
      dayCount,
    };
  });
  const [previous, current] = [averages.at(-2), averages.at(-1)];
  if (!current || current.week !== weeks.at(-1)) return undefined;

  const getChangeKg = ({ averageKg }: WeekAverage): number =>
    calculateDisplayedChangeKg(averageKg, current.averageKg, unit);
  const countWeeksSince = ({ week }: WeekAverage): number =>
    countDaysBetween(week.startDate, current.week.startDate) / 7;
  const base =
    averages.find((average) => Math.round(countWeeksSince(average)) <= RATE_WEEK_COUNT) ?? current;
  const weekCount = Math.round(countWeeksSince(base));
  return {
    ...current,
    averages,
    change: previous && { week: previous.week, changeKg: getChangeKg(previous) },
    rate:
      weekCount > 1
        ? { weekCount, kgPerWeek: getChangeKg(base) / countWeeksSince(base) }
        : undefined,
  };
}
