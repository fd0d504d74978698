import { greatest, group, least } from 'd3-array';
import type { VitalReading } from '../entities';
import { DAY_MS, HOUR_MS } from '../time';

/** More glucose readings than this from one source in one hour come from a continuous sensor. */
const MAX_METER_HOURLY_COUNT = 6;
const MAX_METER_DAILY_COUNT = 24;

/** `readings` are in ascending time order. */
export function hasSensorReadings(readings: readonly VitalReading[]): boolean {
  const timestamps = readings
    .filter(({ kind, externalId }) => kind === 'glucose' && externalId !== null)
    .map(({ measuredAt }) => measuredAt);
  return timestamps.some(
    (timestamp, index) =>
      (timestamps[index + MAX_METER_DAILY_COUNT] ?? Infinity) - timestamp < DAY_MS,
  );
}

/**
 * Reduces each hour of a continuous glucose sensor to its lowest and highest reading, so that
 * ranges stay exact. Also keeps the latest reading, and those with a `glucoseTiming`.
 */
export function downsampleSensorReadings(readings: readonly VitalReading[]): VitalReading[] {
  const candidates = readings.filter(
    ({ kind, glucoseTiming }) => kind === 'glucose' && glucoseTiming === null,
  );
  const latestReading = greatest(candidates, ({ measuredAt }) => measuredAt);
  const hourGroups = group(
    candidates,
    ({ source, measuredAt }) => `${Math.floor(measuredAt / HOUR_MS)} ${source}`,
  );
  const getValue = ({ value }: VitalReading): number => value;
  const omittedReadings = new Set(
    [...hourGroups.values()].flatMap((members) => {
      if (members.length <= MAX_METER_HOURLY_COUNT) return [];
      const retained = [least(members, getValue), greatest(members, getValue), latestReading];
      return members.filter((reading) => !retained.includes(reading));
    }),
  );
  return readings.filter((reading) => !omittedReadings.has(reading));
}
