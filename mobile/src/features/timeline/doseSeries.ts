import type { DoseEntry } from '@cairnwell/core/entities';
import { listStrengthPeriods } from '@cairnwell/core/measurements';
import { formatMedicine, formatStrength } from '@cairnwell/core/medication';
import { formatEntryTime, getUtcOffsetMinutes, type LocalDate } from '@cairnwell/core/time';
import { toChartTimestamp, type ChartBand, type ChartMarker } from '@/design/charts';
import { timelineText } from '@/i18n/timeline';

export function createDoseMarkers(doses: readonly DoseEntry[], today: LocalDate): ChartMarker[] {
  return doses.map((dose) => ({
    timestamp: toChartTimestamp(dose.takenAt, dose.utcOffsetMinutes),
    isHollow: dose.status === 'skipped',
    getDescription: () => ({
      title: dose.status === 'skipped' ? timelineText.skippedDose : formatMedicine(dose),
      detail: formatEntryTime(dose.takenAt, dose, today),
    }),
  }));
}

export function createStrengthBands(doses: readonly DoseEntry[]): ChartBand[] {
  return listStrengthPeriods(doses).map(({ start, end, doseMg }) => ({
    start: toChartTimestamp(start, getUtcOffsetMinutes(start)),
    end: toChartTimestamp(end, getUtcOffsetMinutes(end)),
    labels: [formatStrength(doseMg), String(doseMg)],
  }));
}
