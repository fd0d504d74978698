import { roundTo } from '@cairnwell/core/numbers';
import type { RecordVersion } from '@cairnwell/core/sync';
import { getUtcOffsetMinutes, toTimestamp } from '@cairnwell/core/time';
import type { VitalEntry } from '@cairnwell/core/vitals';
import { createVersion, listSeedDates, type SeedContext } from './context';

/** Returns a value that moves from `first` to `last` over the history, within `noise` either way. */
type ValueSampler = (first: number, last: number, noise: number) => number;

interface VitalSeries {
  time: string;
  intervalDays: number;
  /** Days from the last reading to today. */
  offsetDays: number;
  createValues: (
    sampleValue: ValueSampler,
  ) => Pick<VitalEntry, 'kind' | 'value'> & Partial<VitalEntry>;
}

const VITAL_SERIES: readonly VitalSeries[] = [
  {
    time: '07:40',
    intervalDays: 4,
    offsetDays: 0,
    createValues: (sampleValue) => ({
      kind: 'bloodPressure',
      value: Math.round(sampleValue(141, 127, 6)),
      diastolicMmHg: Math.round(sampleValue(90, 81, 4)),
      pulseBpm: Math.round(sampleValue(74, 76, 6)),
    }),
  },
  {
    time: '07:05',
    intervalDays: 5,
    offsetDays: 1,
    createValues: (sampleValue) => ({
      kind: 'glucose',
      value: roundTo(sampleValue(7.9, 6, 0.5), 1),
      glucoseTiming: 'fasting',
    }),
  },
  {
    time: '09:20',
    intervalDays: 140,
    offsetDays: 40,
    createValues: (sampleValue) => ({ kind: 'hba1c', value: Math.round(sampleValue(58, 43, 0)) }),
  },
];

export function generateVitals(context: SeedContext): RecordVersion[] {
  const { dayCount, now, createId, getRandom } = context;
  return listSeedDates(context).flatMap((date, dayIndex) => {
    const sampleValue: ValueSampler = (first, last, noise) =>
      first + ((last - first) * dayIndex) / dayCount + (2 * getRandom() - 1) * noise;
    return VITAL_SERIES.flatMap(({ time, intervalDays, offsetDays, createValues }) => {
      const measuredAt = toTimestamp(date, time);
      if ((dayCount - dayIndex) % intervalDays !== offsetDays || measuredAt > now) return [];
      return createVersion('vitalReading', {
        ...createValues(sampleValue),
        id: createId(),
        updatedAt: measuredAt,
        measuredAt,
        utcOffsetMinutes: getUtcOffsetMinutes(measuredAt),
        source: 'app',
        sourceLabel: null,
        externalId: null,
      });
    });
  });
}
