import { greatest, group, least } from 'd3-array';
import type { VitalReading } from '../entities';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from '../time';

/** More glucose readings than this from one source come from a continuous sensor. */
const MAX_METER_HOURLY_COUNT = 6;
const MAX_METER_DAILY_COUNT = 24;
const SAMPLING_INTERVAL_MS = 15 * MINUTE_MS;

function listGroups(
  readings: readonly VitalReading[],
  getKey: (reading: VitalReading) => string | number,
): VitalReading[][] {
  return [...group(readings, getKey).values()];
}

function getIntervalIndex({ measuredAt }: VitalReading): number {
  return Math.floor(measuredAt / SAMPLING_INTERVAL_MS);
}

/** Returns all but the first of each sampling interval. `readings` are in ascending time order. */
function listSurplusReadings(readings: readonly VitalReading[]): VitalReading[] {
  return readings.filter((reading, index) => {
    const previous = readings[index - 1];
    return previous !== undefined && getIntervalIndex(previous) === getIntervalIndex(reading);
  });
}

/** Omits what `listOmitted` returns for each source's imported glucose without a `glucoseTiming`. */
function omitBySource(
  readings: readonly VitalReading[],
  listOmitted: (sourceReadings: VitalReading[]) => VitalReading[],
): VitalReading[] {
  const candidates = readings.filter(
    ({ kind, glucoseTiming, externalId }) =>
      kind === 'glucose' && glucoseTiming === null && externalId !== null,
  );
  const omittedReadings = new Set(
    listGroups(candidates, ({ source }) => source).flatMap(listOmitted),
  );
  return readings.filter((reading) => !omittedReadings.has(reading));
}

/**
 * Reduces a continuous glucose sensor to the first reading of each sampling interval, each day's
 * lowest and highest, and the latest. However its samples are divided into imports, these remain.
 */
export function downsampleSensorReadings(readings: readonly VitalReading[]): VitalReading[] {
  const getValue = ({ value }: VitalReading): number => value;
  return omitBySource(readings, (sourceReadings) => {
    sourceReadings.sort((first, second) => first.measuredAt - second.measuredAt);
    const dailyExtremes = listGroups(sourceReadings, ({ measuredAt, utcOffsetMinutes }) =>
      toLocalDate(measuredAt, utcOffsetMinutes),
    ).flatMap((members) => [least(members, getValue), greatest(members, getValue)]);
    const retainedReadings = new Set([...dailyExtremes, sourceReadings.at(-1)]);
    return listGroups(sourceReadings, ({ measuredAt }) => Math.floor(measuredAt / HOUR_MS))
      .filter((members) => members.length > MAX_METER_HOURLY_COUNT)
      .flatMap(listSurplusReadings)
      .filter((reading) => !retainedReadings.has(reading));
  });
}

/**
 * Returns the readings that enter an average: of a sensor, only the evenly spaced ones, because
 * its extremes would bias the result. `readings` are in ascending time order.
 */
export function listAveragedReadings(readings: readonly VitalReading[]): VitalReading[] {
  return omitBySource(readings, (sourceReadings) => {
    const isSensor = sourceReadings.some(
      ({ measuredAt }, index) =>
        (sourceReadings[index + MAX_METER_DAILY_COUNT]?.measuredAt ?? Infinity) - measuredAt <
        DAY_MS,
    );
    return isSensor ? listSurplusReadings(sourceReadings) : [];
  });
}
