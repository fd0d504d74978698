import { expect, it } from 'vitest';
import { hasSensorReadings } from '..';
import { planSampleImport } from '../../health';

const START = Date.parse('2027-06-10T07:00:00Z');
const HOUR_VALUES = [6, 5.5, 3.4, 4, 5, 6, 7, 9.8, 9, 8, 7, 6.5];

function createSamples(values, intervalMinutes, fields = {}) {
  return values.map((value, index) => ({
    kind: 'glucose',
    source: 'com.sensor',
    sourceLabel: 'Sensor',
    externalId: String(index),
    value,
    measuredAt: START + index * intervalMinutes * 60_000,
    ...fields,
  }));
}

const listImportedValues = (samples) =>
  planSampleImport(samples, []).vitals.map(({ value }) => value);

it('imports the lowest and highest sensor reading of each hour, and the latest', () => {
  const samples = createSamples([...HOUR_VALUES, ...HOUR_VALUES], 5);
  expect(listImportedValues(samples)).toEqual([3.4, 9.8, 3.4, 9.8, 6.5]);
  expect(planSampleImport(samples, []).skippedCount).toBe(0);
});

it('imports every retest of a meter that is used beside a sensor', () => {
  const retests = createSamples([3.1, 3.5, 3.9, 4.4, 5.2, 5.9], 10, { source: 'com.meter' });
  expect(listImportedValues([...retests, ...createSamples(HOUR_VALUES, 5)])).toEqual([
    3.1, 3.5, 3.9, 4.4, 5.2, 5.9, 3.4, 9.8, 6.5,
  ]);
});

it.each([{ glucoseTiming: 'fasting' }, { kind: 'bloodPressure', value: 128, diastolicMmHg: 82 }])(
  'imports every sample with %o',
  (fields) => {
    expect(listImportedValues(createSamples(HOUR_VALUES, 5, fields))).toHaveLength(12);
  },
);

it.each([
  [5, true],
  [120, false],
])('detects a sensor after importing samples %i minutes apart: %s', (intervalMinutes, expected) => {
  const values = Array.from({ length: 24 }, () => HOUR_VALUES).flat();
  const { vitals } = planSampleImport(createSamples(values, intervalMinutes), []);
  expect(hasSensorReadings(vitals)).toBe(expected);
});
