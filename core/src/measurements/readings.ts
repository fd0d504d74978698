import {
  MEASUREMENT_RANGES,
  type EntityFields,
  type MeasurementKind,
  type WeightReading,
  type WeightUnit,
} from '../entities';
import { getUtcOffsetMinutes, toLocalDate, type EntryTime, type LocalDate } from '../time';
import { formatMeasurement } from './display';

const BODY_COMPOSITION_KINDS: readonly MeasurementKind[] = ['bodyFat', 'muscleMass', 'leanMass'];

/** What the entry form yields. `value` is in the kind's storage unit. */
export interface MeasurementEntry {
  value: number;
  entryTime: EntryTime;
}

/** Returns the value that every chart and summary uses: the correction, if there is one. */
export function getReadingValue(reading: WeightReading): number {
  return reading.correctedValue ?? reading.value;
}

export function getReadingDate(reading: WeightReading): LocalDate {
  return toLocalDate(reading.measuredAt, reading.utcOffsetMinutes);
}

export function filterReadingsByKind(
  readings: readonly WeightReading[],
  kind: MeasurementKind,
): WeightReading[] {
  return readings.filter((reading) => reading.kind === kind);
}

/** Body composition is estimated by a scale, whoever enters it. */
export function isEstimatedKind(kind: MeasurementKind): boolean {
  return BODY_COMPOSITION_KINDS.includes(kind);
}

export function isManualReading(reading: WeightReading): boolean {
  return reading.source === 'app';
}

export function createManualReading(
  kind: MeasurementKind,
  { value, entryTime }: MeasurementEntry,
): EntityFields<'weightReading'> {
  return {
    kind,
    value,
    correctedValue: null,
    unit: MEASUREMENT_RANGES[kind].unit,
    measuredAt: entryTime.timestamp,
    utcOffsetMinutes: entryTime.utcOffsetMinutes,
    hasTime: true,
    isEstimate: isEstimatedKind(kind),
    source: 'app',
    sourceLabel: null,
    externalId: null,
    importBatchId: null,
  };
}

/**
 * Returns the fields that an edit changes. `value` never changes, and only a manual reading's time
 * does. Values compare as displayed, so that unit rounding alone makes no correction.
 */
export function createCorrection(
  reading: WeightReading,
  { value, entryTime }: MeasurementEntry,
  weightUnit: WeightUnit,
): Partial<EntityFields<'weightReading'>> {
  const formatValue = (item: number): string => formatMeasurement(reading.kind, item, weightUnit);
  const fields: Partial<EntityFields<'weightReading'>> = {};
  if (formatValue(value) !== formatValue(getReadingValue(reading))) {
    fields.correctedValue = formatValue(value) === formatValue(reading.value) ? null : value;
  }
  if (isManualReading(reading) && entryTime.timestamp !== reading.measuredAt) {
    const originalMeasuredAt = reading.originalMeasuredAt ?? reading.measuredAt;
    fields.originalMeasuredAt =
      originalMeasuredAt === entryTime.timestamp ? null : originalMeasuredAt;
    fields.measuredAt = entryTime.timestamp;
    fields.utcOffsetMinutes = entryTime.utcOffsetMinutes;
  }
  return fields;
}

/** Returns the fields that undo every correction of `reading`. */
export function revertCorrection({
  originalMeasuredAt: measuredAt,
}: WeightReading): Partial<EntityFields<'weightReading'>> {
  return {
    correctedValue: null,
    originalMeasuredAt: null,
    ...(measuredAt !== null && { measuredAt, utcOffsetMinutes: getUtcOffsetMinutes(measuredAt) }),
  };
}
