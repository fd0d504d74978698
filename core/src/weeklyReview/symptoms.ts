import { SYMPTOM_SEVERITIES, type SymptomSeverity } from '../entities';
import { countDaysBetween, type LocalDate } from '../time';
import {
  countSymptomDays,
  getSymptomKey,
  type DaySymptom,
  type SymptomReference,
} from '../wellbeing';

interface WeekSymptom extends SymptomReference {
  dayCount: number;
  severities: SymptomSeverity[];
  /** Days after the week's dose; 0 is its own day. Empty without one. */
  dayOffsets: number[];
}

/** `daySymptoms` are those of one week. The most frequent comes first. */
export function summarizeWeekSymptoms(
  daySymptoms: readonly DaySymptom[],
  doseDate: LocalDate | undefined,
): WeekSymptom[] {
  return countSymptomDays(daySymptoms).map((count) => {
    const days = daySymptoms.filter((day) => getSymptomKey(day) === getSymptomKey(count));
    return {
      ...count,
      severities: SYMPTOM_SEVERITIES.filter((severity) =>
        days.some(({ severities }) => severities.includes(severity)),
      ),
      dayOffsets: doseDate ? days.map(({ date }) => countDaysBetween(doseDate, date)) : [],
    };
  });
}
