import { getReadingDate } from '@cairnwell/core/measurements';
import {
  hasWeightSummaryHistory,
  summarizeWeight,
  type WeightSummary,
} from '@cairnwell/core/progress';
import { formatRelativeDate } from '@cairnwell/core/time';
import { formatBodyWeight } from '@cairnwell/core/units';
import { useLatestRecords, useProfile, useToday } from '@/data';
import { commonText } from '@/i18n/common';
import { formatRecentChange, weightText } from '@/i18n/weight';

/** Returns what Home shows about weight, from the newest months. Discreet mode has no `summary`. */
export function useWeightSummary(): {
  summary: WeightSummary | null;
  value: string;
  detail?: string;
} {
  const today = useToday();
  const { weightUnit, discreetMode } = useProfile();
  const { records, isLoading } = useLatestRecords('weightReading', (readings) =>
    hasWeightSummaryHistory(readings, today),
  );
  const summary = summarizeWeight(records, today, weightUnit);
  if (isLoading) return { summary: null, value: commonText.loading };
  if (!summary) return { summary, value: weightText.card.empty, detail: weightText.card.emptyHint };
  const latestDate = formatRelativeDate(getReadingDate(summary.latestReading), today);
  if (discreetMode) return { summary: null, value: weightText.card.lastLogged, detail: latestDate };
  return {
    summary,
    value: formatBodyWeight(summary.latestKg, weightUnit),
    detail: summary.change ? formatRecentChange(summary.change, weightUnit, today) : latestDate,
  };
}
