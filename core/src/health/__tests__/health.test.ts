import { expect, it } from 'vitest';
import { listConnectedSources, normalizeRoute, planSampleImport, switchSourceSetting } from '..';

const TIME = Date.parse('2027-06-10T07:00:00Z');
const ORIGIN = { externalId: 'a', source: 'com.scales', sourceLabel: 'Scales' };
const WEIGHT = { ...ORIGIN, kind: 'weight', value: 88.4, measuredAt: TIME } as const;
const BODY_FAT = { ...WEIGHT, kind: 'bodyFat', value: 0.29 * 100 } as const;
const WALK = {
  ...ORIGIN,
  kind: 'workout',
  type: 'walk',
  start: TIME,
  end: TIME + 60_000,
  pausedSec: 0,
  distanceM: null,
} as const;
const DISABLED_SETTING = {
  ...ORIGIN,
  id: 'setting',
  updatedAt: 0,
  kind: 'bodyFat',
  importEnabled: false,
} as const;

it('keeps the source and original time, and marks body composition as an estimate', () => {
  expect(
    planSampleImport([WEIGHT, { ...BODY_FAT, utcOffsetMinutes: 240 }], []).readings,
  ).toMatchObject([
    {
      value: 88.4,
      unit: 'kg',
      sourceLabel: 'Scales',
      measuredAt: TIME,
      utcOffsetMinutes: 60,
      isEstimate: false,
    },
    { value: 29, unit: '%', utcOffsetMinutes: 240, isEstimate: true },
  ]);
});

it('derives the id from source, kind and externalId only', () => {
  const { readings } = planSampleImport(
    [
      WEIGHT,
      { ...WEIGHT, value: 90, sourceLabel: 'Renamed' },
      BODY_FAT,
      { ...WEIGHT, source: 'other' },
      { ...WEIGHT, externalId: 'b' },
    ],
    [],
  );
  expect(readings.map(({ id }) => id === readings[0]?.id)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

it('gives a sample that its source rewrote the same id', () => {
  const { workouts } = planSampleImport(
    [
      { ...WALK, stableId: 'walk-1' },
      { ...WALK, stableId: 'walk-1', externalId: 'b' },
      { ...WALK, stableId: 'walk-2', externalId: 'c' },
    ],
    [],
  );
  expect(workouts.map(({ id }) => id === workouts[0]?.id)).toEqual([true, true, false]);
});

it('counts invalid samples and imports the rest', () => {
  const plan = planSampleImport(
    [{ ...WEIGHT, value: 4 }, { ...WEIGHT, value: NaN }, { ...WALK, end: 0 }, WEIGHT],
    [],
  );
  expect([plan.skippedCount, plan.readings.length, plan.workouts.length]).toEqual([3, 1, 0]);
});

it('omits only the disabled kind of the disabled source', () => {
  const plan = planSampleImport(
    [WEIGHT, BODY_FAT, { ...BODY_FAT, source: 'other' }],
    [DISABLED_SETTING],
  );
  expect(plan.readings.map(({ source, kind }) => [source, kind])).toEqual([
    ['com.scales', 'weight'],
    ['other', 'bodyFat'],
  ]);
  expect(plan.skippedCount).toBe(0);
});

it('excludes the samples of a disabled period from a later full read', () => {
  const samples = [-5, -2, 3, 12].map((offsetMs) => ({ ...BODY_FAT, measuredAt: TIME + offsetMs }));
  const disabled = { ...DISABLED_SETTING, ...switchSourceSetting(undefined, false, TIME) };
  const { earliestExcludedTimes } = planSampleImport(samples.slice(1, 3), [disabled]);
  const enabled = {
    ...disabled,
    ...switchSourceSetting(disabled, true, TIME + 10, earliestExcludedTimes.setting),
  };
  expect(
    planSampleImport(samples, [enabled]).readings.map(({ measuredAt }) => measuredAt - TIME),
  ).toEqual([-5, 12]);
});

it('starts the period of a setting from release 1.0.0 at its last update', () => {
  expect(
    switchSourceSetting({ ...DISABLED_SETTING, updatedAt: 5, disabledPeriods: [] }, true, 9)
      .disabledPeriods,
  ).toEqual([{ start: 5, end: 9 }]);
});

it('imports two walks on one day and none that the phone or watch app wrote', () => {
  const { workouts } = planSampleImport(
    [
      WALK,
      { ...WALK, externalId: 'b' },
      { ...WALK, source: 'uk.cairnwell.app' },
      { ...WALK, source: 'uk.cairnwell.app.watchkitapp' },
    ],
    [],
  );
  expect(workouts.map(({ externalId }) => externalId)).toEqual(['a', 'b']);
});

it('lists a disabled kind that has no records, and no manual source', () => {
  const { readings, workouts } = planSampleImport([WEIGHT, WALK], []);
  const manualReadings = readings.map((reading) => ({
    ...reading,
    source: 'app',
    externalId: null,
  }));
  expect(
    listConnectedSources([...readings, ...manualReadings, ...workouts], [DISABLED_SETTING]),
  ).toEqual([
    {
      source: 'com.scales',
      label: 'Scales',
      kinds: [
        { kind: 'weight', isEnabled: true, recordCount: 1 },
        { kind: 'bodyFat', isEnabled: false, recordCount: 0 },
        { kind: 'workout', isEnabled: true, recordCount: 1 },
      ],
    },
  ]);
});

it('sorts a route and drops invalid points', () => {
  expect(
    normalizeRoute([
      [51, 0, 2],
      [91, 0, 3],
      [52, 0, 1],
    ]),
  ).toEqual([
    [52, 0, 1],
    [51, 0, 2],
  ]);
});
