import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import type { WeekWeight } from '@cairnwell/core/weeklyReview';
import { useProfile, useToday } from '@/data';
import { joinDetails } from '@/i18n/common';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';
import { useWeekNumbers } from './useReviewWeeks';

const text = weeklyReviewText.weight;

/** Returns "14 st 0 lb" and "1.2 lb down on week 25 · from 5 weigh-ins". */
export function useWeightHeadline({
  week,
  averageKg,
  readingCount,
  dayCount,
  change,
}: WeekWeight): { title: string; detail: string } {
  const today = useToday();
  const { weightUnit } = useProfile();
  const getWeekNumber = useWeekNumbers();
  const comparedNumber = change && getWeekNumber(change.week);
  const comparison =
    change &&
    text.formatChange(
      formatWeightChange(change.changeKg, weightUnit),
      // A short week can share its number with the next one.
      comparedNumber && comparedNumber !== getWeekNumber(week)
        ? text.formatWeekNumber(comparedNumber)
        : formatWeekDates(change.week, today),
    );
  return {
    title: formatBodyWeight(averageKg, weightUnit),
    detail: joinDetails(comparison, text.formatBasis(readingCount, dayCount)),
  };
}
