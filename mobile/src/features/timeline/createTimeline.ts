import type { DoseEntry, MedicationPlan, Profile, WeightReading } from '@cairnwell/core/entities';
import { getCountedDate, listCountedDoses } from '@cairnwell/core/medication';
import type { LocalDate } from '@cairnwell/core/time';
import type { ChartDescription, TimeSeriesChartProps } from '@/design/charts';
import { createMeasurementSeries, describeReadings } from '@/features/weight';
import { createDoseMarkers, createStrengthBands } from './doseSeries';
import { createDoseHeadline, createWeightHeadline } from './headlines';

export interface TimelineSources {
  weights: readonly WeightReading[];
  /** Those before `startDate` only set the strength in force at the start. */
  doses: readonly DoseEntry[];
  plans: readonly MedicationPlan[];
  startDate: LocalDate | undefined;
  today: LocalDate;
}

export function listDosesInRange({
  plans,
  doses,
  startDate = '',
  today,
}: TimelineSources): readonly DoseEntry[] {
  return listCountedDoses(plans, doses).filter((dose) => {
    const date = getCountedDate(dose);
    return date >= startDate && (date <= today || dose.status === 'taken');
  });
}

/** Returns "25 doses taken. 1 skipped.", or an empty string without `doses`. */
export function describeDoses(doses: readonly DoseEntry[]): string {
  const headline = createDoseHeadline(doses);
  return headline ? `${headline.title}. ${headline.detail}.` : '';
}

/** Returns null when the range has neither a weight nor a dose. */
export function createTimeline(
  sources: TimelineSources,
  profile: Profile,
): { headline: ChartDescription; chart: TimeSeriesChartProps } | null {
  const { weights, doses, startDate, today } = sources;
  const dosesInRange = listDosesInRange(sources);
  const headline =
    createWeightHeadline(weights, profile.weightUnit, today) ?? createDoseHeadline(dosesInRange);
  if (!headline) return null;
  const weightSummary = describeReadings(weights, profile.weightUnit, today);
  return {
    headline,
    chart: {
      data: {
        startDate,
        endDate: today,
        series: createMeasurementSeries('weight', weights, profile, today),
        markers: createDoseMarkers(dosesInRange, today),
        bands: createStrengthBands(doses, sources.plans),
      },
      summary: `${weightSummary} ${describeDoses(dosesInRange)}`.trim(),
    },
  };
}
