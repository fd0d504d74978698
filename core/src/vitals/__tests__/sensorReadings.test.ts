import { mean } from 'd3-array';
import { chunk } from 'es-toolkit/array/chunk';
import { expect, it } from 'vitest';
import { summarizeVitals } from '..';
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

it('imports a sensor reading per quarter-hour, the day’s extremes and the latest', () => {
  const samples = createSamples([...HOUR_VALUES, ...HOUR_VALUES], 5);
  expect(listImportedValues(samples)).toEqual([6, 3.4, 4, 7, 9.8, 8, 6, 4, 7, 8, 6.5]);
  expect(planSampleImport(samples, []).skippedCount).toBe(0);
});

it('imports every retest of a meter that is used beside a sensor', () => {
  const retests = createSamples([3.1, 3.5, 3.9, 4.4, 5.2, 5.9], 10, { source: 'com.meter' });
  expect(listImportedValues([...retests, ...createSamples(HOUR_VALUES, 5)])).toEqual([
    3.1, 3.5, 3.9, 4.4, 5.2, 5.9, 6, 3.4, 4, 7, 9.8, 8, 6.5,
  ]);
});

it.each([{ glucoseTiming: 'fasting' }, { kind: 'bloodPressure', value: 128, diastolicMmHg: 82 }])(
  'imports every sample with %o',
  (fields) => {
    expect(listImportedValues(createSamples(HOUR_VALUES, 5, fields))).toHaveLength(12);
  },
);

// A flat 6.0 with one brief low and one brief peak, each between two quarter-hours.
const DAY_VALUES = Array.from({ length: 144 }, (_, index) => ({ 31: 2.9, 94: 16.2 })[index] ?? 6);

it.each([144, 50, 7, 1])('gives one summary for imports of %i sensor samples', (pageSize) => {
  const readings = chunk(createSamples(DAY_VALUES, 5), pageSize).flatMap(
    (samples) => planSampleImport(samples, []).vitals,
  );
  expect(summarizeVitals(readings)).toMatchObject({
    average: { value: 6 },
    averagedCount: 48,
    lowest: { value: 2.9 },
    highest: { value: 16.2 },
    latest: { externalId: '143' },
  });
});

it('averages a week of samples with meal peaks as the whole series does', () => {
  const values = Array.from({ length: 7 * 288 }, (_, index) => 5 + 8 * Math.sin(index / 29) ** 8);
  const { vitals } = planSampleImport(createSamples(values, 5), []);
  expect(vitals.length).toBeLessThan(7 * 100);
  expect(summarizeVitals(vitals).average.value).toBeCloseTo(mean(values), 2);
});

it('averages every retest of a meter', () => {
  const { vitals } = planSampleImport(createSamples([3, 4, 8], 5), []);
  expect(summarizeVitals(vitals)).toMatchObject({ average: { value: 5 }, averagedCount: 3 });
});
