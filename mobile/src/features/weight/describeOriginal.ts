import type { WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { formatMeasurement } from '@cairnwell/core/measurements';
import { formatFullDate, toLocalDate, toLocalTime, type LocalDate } from '@cairnwell/core/time';
import { joinLabelParts } from '@/i18n/common';

/** Returns the value and time that corrections replaced. Empty for an uncorrected reading. */
export function describeOriginal(
  { kind, value, correctedValue, originalMeasuredAt }: WeightReading,
  weightUnit: WeightUnit,
  today: LocalDate,
): string {
  const timeParts =
    originalMeasuredAt === null
      ? []
      : [formatFullDate(toLocalDate(originalMeasuredAt), today), toLocalTime(originalMeasuredAt)];
  return joinLabelParts(
    correctedValue === null ? null : formatMeasurement(kind, value, weightUnit),
    ...timeParts,
  );
}
