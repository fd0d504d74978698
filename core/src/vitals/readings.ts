import { max, mean, min } from 'd3-array';
import { pick } from 'es-toolkit/object/pick';
import type { EntityFields, VitalReading } from '../entities';
import type { VitalValues } from './display';
import { listAveragedReadings } from './sensorReadings';

/** From glucose's molar mass, 180.156 g/mol. */
const GLUCOSE_MG_PER_DL_PER_MMOL_PER_L = 18.0156;
const MEASURED_FIELDS = [
  'value',
  'diastolicMmHg',
  'pulseBpm',
  'measuredAt',
  'utcOffsetMinutes',
] as const;

/** The fields of a reading that its form supplies. */
export type VitalEntry = Pick<
  VitalReading,
  (typeof MEASURED_FIELDS)[number] | 'kind' | 'glucoseTiming' | 'note'
>;

export function convertGlucoseToMmolPerL(mgPerDl: number): number {
  return mgPerDl / GLUCOSE_MG_PER_DL_PER_MMOL_PER_L;
}

export function createManualVital(entry: VitalEntry): EntityFields<'vitalReading'> {
  return { ...entry, source: 'app', sourceLabel: null, externalId: null };
}

/** An imported reading keeps its source's values in `original` for as long as they differ. */
export function correctVital(
  reading: VitalReading,
  entry: VitalEntry,
): Partial<EntityFields<'vitalReading'>> {
  if (reading.externalId === null) return entry;
  const original = reading.original ?? pick(reading, MEASURED_FIELDS);
  const isUnchanged = MEASURED_FIELDS.every((field) => original[field] === entry[field]);
  return { ...entry, original: isUnchanged ? null : original };
}

/** Systolic and diastolic pressure are summarised separately. */
export interface VitalSummary extends Record<'lowest' | 'highest', VitalValues> {
  /** Null for HbA1c, each result of which already covers months. */
  average: VitalValues | null;
  /** The number of readings in `average`. */
  averagedCount: number;
  count: number;
  latest: VitalReading;
}

/** `readings` are of one kind, oldest first. */
export function summarizeVitals(readings: readonly VitalReading[]): VitalSummary | undefined {
  const latest = readings.at(-1);
  if (!latest) return undefined;
  const averagedReadings = listAveragedReadings(readings);
  const aggregateValues = (
    members: readonly VitalReading[],
    reduceValues: (items: number[]) => number | undefined,
  ): VitalValues => ({
    value: reduceValues(members.map(({ value }) => value)) ?? latest.value,
    diastolicMmHg:
      reduceValues(members.flatMap(({ diastolicMmHg }) => diastolicMmHg ?? [])) ?? null,
  });
  return {
    count: readings.length,
    latest,
    average: latest.kind === 'hba1c' ? null : aggregateValues(averagedReadings, mean),
    averagedCount: averagedReadings.length,
    lowest: aggregateValues(readings, (items) => min(items)),
    highest: aggregateValues(readings, (items) => max(items)),
  };
}
