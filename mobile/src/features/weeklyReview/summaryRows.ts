import {
  getRecordDate,
  VITAL_KINDS,
  type Tracker,
  type VitalReading,
} from '@cairnwell/core/entities';
import { summarizeChecklists, type ChecklistSummary } from '@cairnwell/core/otherMedicines';
import type { SummaryRange } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import { formatVital, summarizeVitals } from '@cairnwell/core/vitals';
import { useProfile, useRecords } from '@/data';
import { joinDetails, trackerNames } from '@/i18n/common';
import { progressText } from '@/i18n/progress';
import { vitalNames } from '@/i18n/readings';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';

export interface SummaryRow {
  tracker: Tracker;
  title: string;
  subtitle: string;
}

export function createEmptyRow(tracker: Tracker): SummaryRow {
  return { tracker, title: trackerNames[tracker], subtitle: progressText.weekly.notLogged };
}

/** Returns undefined while loading. */
export function useChecklistSummary(range: SummaryRange): ChecklistSummary | undefined {
  const schedules = useRecords('medicineSchedule');
  const doses = useRecords('medicineDose', {
    startDate: range.startDate && addDays(range.startDate, -1),
    endDate: addDays(range.endDate, 1),
  });
  if (schedules.isLoading || doses.isLoading) return undefined;
  return summarizeChecklists(schedules.records, doses.records, range);
}

/** Returns undefined when nothing was logged. */
export function describeChecklistSummary(
  summary: ChecklistSummary,
): { title: string; detail?: string } | undefined {
  const { takenCount, scheduledCount, skippedCount, unscheduledCount, unloggedDayCount } = summary;
  const unscheduled = unscheduledCount > 0 && text.medicines.formatUnscheduled(unscheduledCount);
  if (scheduledCount === 0) return unscheduled ? { title: unscheduled } : undefined;
  return {
    title: text.medicines.formatTicked(takenCount, scheduledCount),
    detail: joinDetails(
      progressText.weekly.formatLoggedDays(summary.loggedDayCount),
      unloggedDayCount > 0 && text.medicines.formatUnloggedDays(unloggedDayCount),
      skippedCount > 0 && text.medicines.formatSkipped(skippedCount),
      unscheduled,
    ),
  };
}

/** `readings` are of one kind. */
function createReadingRows(readings: readonly VitalReading[]): SummaryRow[] {
  const summary = summarizeVitals(readings);
  if (!summary) return [];
  const { latest, count, average, averagedCount } = summary;
  const figure = formatVital(latest.kind, average ?? latest);
  const dates = new Set(readings.map((reading) => getRecordDate('vitalReading', reading)));
  const formatTitle = average ? text.formatAverage : text.readings.formatLatest;
  const subtitle = joinDetails(
    vitalNames[latest.kind],
    text.readings.formatBasis(averagedCount, dates.size),
  );
  return [{ tracker: 'readings', title: count > 1 ? formatTitle(figure) : figure, subtitle }];
}

/** Returns the rows of whichever of the two trackers is on, or undefined while loading. */
export function useMedicineAndReadingRows(range: SummaryRange): SummaryRow[] | undefined {
  const { enabledFeatures } = useProfile();
  const checklistSummary = useChecklistSummary(range);
  const { records: readings, isLoading } = useRecords('vitalReading', range);
  if (!checklistSummary || isLoading) return undefined;
  const doses = describeChecklistSummary(checklistSummary);
  const readingRows = VITAL_KINDS.flatMap((kind) =>
    createReadingRows(readings.filter((reading) => reading.kind === kind)),
  );
  const rows: SummaryRow[] = [
    doses
      ? {
          tracker: 'otherMedicines',
          title: doses.title,
          subtitle: joinDetails(trackerNames.otherMedicines, doses.detail),
        }
      : createEmptyRow('otherMedicines'),
    ...(readingRows.length > 0 ? readingRows : [createEmptyRow('readings')]),
  ];
  return rows.filter(({ tracker }) => enabledFeatures.includes(tracker));
}
