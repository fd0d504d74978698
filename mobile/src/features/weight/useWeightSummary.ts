import {
  getReadingDate,
  hasWeightReading,
  summarizeWeight,
  WEIGHT_SUMMARY_DAY_COUNT,
  type WeightSummary,
} from '@cairnwell/core/measurements';
import { formatRelativeDate } from '@cairnwell/core/time';
import { formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import { useLatestRecords, useProfile, useToday } from '@/data';
import { commonText } from '@/i18n/common';
import { weightText } from '@/i18n/weight';

/** Returns what Home shows about weight, without loading the whole history. */
export function useWeightSummary(): {
  summary: WeightSummary | null;
  value: string;
  detail?: string;
} {
  const today = useToday();
  const { weightUnit } = useProfile();
  const { records, isLoading } = useLatestRecords('weightReading', hasWeightReading);
  const summary = summarizeWeight(records, today);
  if (isLoading) return { summary, value: commonText.loading };
  if (!summary) return { summary, value: weightText.card.empty, detail: weightText.card.emptyHint };
  return {
    summary,
    value: formatBodyWeight(summary.latestKg, weightUnit),
    detail:
      summary.changeKg === null
        ? formatRelativeDate(getReadingDate(summary.latestReading), today)
        : weightText.card.formatChange(
            formatWeightChange(summary.changeKg, weightUnit),
            WEIGHT_SUMMARY_DAY_COUNT,
          ),
  };
}
