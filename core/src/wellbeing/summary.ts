import { group } from 'd3-array';
import { mean } from 'es-toolkit/math/mean';
import type { WellbeingCheckin } from '../entities';
import type { LocalDate } from '../time';
import type { CheckinScale } from './checkins';
import { getSymptomKey, type DaySymptom, type SymptomReference } from './symptoms';

export interface SymptomCount extends SymptomReference {
  dayCount: number;
  lastDate: LocalDate;
}

/** Returns the days on which each symptom was logged, most frequent first. */
export function countSymptomDays(daySymptoms: readonly DaySymptom[]): SymptomCount[] {
  return [...group(daySymptoms, getSymptomKey).values()]
    .flatMap((days) => {
      const lastDay = days.at(-1);
      if (!lastDay) return [];
      const { symptom, customSymptomId, date } = lastDay;
      return { symptom, customSymptomId, dayCount: days.length, lastDate: date };
    })
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** Averages the check-ins that answer `scale`. Returns null when none does. */
export function averageRating(
  checkins: readonly WellbeingCheckin[],
  scale: CheckinScale,
): { average: number; checkinCount: number } | null {
  const ratings = checkins.flatMap((checkin) => checkin[scale] ?? []);
  return ratings.length === 0 ? null : { average: mean(ratings), checkinCount: ratings.length };
}
