import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import { listStrengthPeriods } from '@cairnwell/core/measurements';
import {
  formatMedicine,
  formatStrength,
  getCountedDate,
  getDoseDate,
  isSameMedicine,
} from '@cairnwell/core/medication';
import {
  countDaysBetween,
  DAY_MS,
  formatDayAndMonth,
  formatEntryTime,
  formatRelativeDate,
  getUtcOffsetMinutes,
  type LocalDate,
} from '@cairnwell/core/time';
import { toChartTimestamp, type ChartBand, type ChartMarker } from '@/design/charts';
import { timelineText } from '@/i18n/timeline';

export function createDoseMarkers(doses: readonly DoseEntry[], today: LocalDate): ChartMarker[] {
  return doses
    .map((dose) => {
      const isSkipped = dose.status === 'skipped';
      // A skip is drawn at the dose that it cancels.
      const shiftMs = isSkipped
        ? countDaysBetween(getDoseDate(dose), getCountedDate(dose)) * DAY_MS
        : 0;
      return {
        timestamp: toChartTimestamp(dose.takenAt + shiftMs, dose.utcOffsetMinutes),
        isHollow: isSkipped,
        getDescription: () =>
          isSkipped
            ? {
                title: timelineText.skippedDose,
                detail: formatRelativeDate(getCountedDate(dose), today),
              }
            : { title: formatMedicine(dose), detail: formatEntryTime(dose.takenAt, dose, today) },
      };
    })
    .sort((first, second) => first.timestamp - second.timestamp);
}

export function createStrengthBands(
  doses: readonly DoseEntry[],
  plans: readonly MedicationPlan[],
): ChartBand[] {
  return listStrengthPeriods(doses, plans).map(({ start, end, doseMg, firstDose }) => ({
    start: toChartTimestamp(start, getUtcOffsetMinutes(start)),
    end: toChartTimestamp(end, getUtcOffsetMinutes(end)),
    labels: [formatMedicine(firstDose), formatStrength(doseMg), String(doseMg)],
  }));
}

/** Returns "Mounjaro, then Wegovy from 8 March", for bands that are too narrow to hold a name. */
export function describeMedicines(doses: readonly DoseEntry[], today: LocalDate): string {
  return doses
    .filter(({ status }) => status === 'taken')
    .filter(
      ({ drugName }, index, takenDoses) =>
        !isSameMedicine(drugName, takenDoses[index - 1]?.drugName ?? ''),
    )
    .map((dose, index) =>
      index === 0
        ? dose.drugName
        : timelineText.formatLaterMedicine(
            dose.drugName,
            formatDayAndMonth(getDoseDate(dose), today),
          ),
    )
    .join(', ');
}
