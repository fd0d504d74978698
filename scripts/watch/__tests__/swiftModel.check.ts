import { watchEventSchema } from '@cairnwell/core/companion';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { ACCOUNT_ID, NOW } from '../../../core/src/companion/__tests__/fixtures';
import { getDoseReminderId } from '../../../core/src/reminders';
import { runStandInSteps } from './standInRunner';
import { buildSwiftRunner, runSwiftSteps } from './swiftRunner';
import { expandSteps, expectResults, WATCH_CASES } from './watchCases';

/** Swift encodes a `Date` as seconds since 2001. */
const toSwiftDate = (time) => (Date.parse(`2027-03-08T${time}Z`) - Date.UTC(2001, 0)) / 1000;

async function expectStandInToAgree(steps, results) {
  const sharedResults = results.map(({ complication, reminderIds, outbox, ...result }) => ({
    ...result,
    outbox: outbox.map((event) => watchEventSchema.parse(event)),
  }));
  expect(sharedResults).toEqual(await runStandInSteps(steps));
}

/** Returns the workout that both models save. */
async function recordWorkout(type, at, fixSource) {
  const steps = expandSteps([
    { at: '11:00', action: 'receiveSnapshot', snapshot: {} },
    { at: '11:00', action: 'startWorkout', type },
    { at, action: 'addFixes', ...fixSource },
    { at, action: 'endWorkout' },
    { at, action: 'saveWorkout' },
  ]);
  const results = runSwiftSteps(steps);
  await expectStandInToAgree(steps, results);
  return results.at(-1).outbox[0].workout;
}

beforeAll(buildSwiftRunner);

test.each(WATCH_CASES)('%s', async (_name, steps) => {
  const results = runSwiftSteps(steps);
  expectResults(steps, results);
  await expectStandInToAgree(steps, results);
  for (const [index, { dose, complication, outbox, reminderIds }] of results.entries()) {
    const { expectedShortText = expect.stringMatching(/^.{1,6}$/) } = steps[index];
    expect(complication).toEqual([expectedShortText, ...dose]);
    expect(reminderIds).toEqual(
      (outbox.at(-1)?.reminderTimes ?? []).map((time) => getDoseReminderId(time)),
    );
  }
});

test.each([
  ['walk', 1.4],
  ['run', 3],
  ['ride', 7],
])('the GPS filter equals the phone’s on a noisy %s', async (type, speedMPerSec) => {
  const noiseArbitrary = fc.noBias(
    fc.record({
      northM: fc.integer({ min: -4, max: 4 }),
      eastM: fc.oneof(
        { weight: 20, arbitrary: fc.integer({ min: -4, max: 4 }) },
        fc.integer({ min: -400, max: 400 }),
      ),
      accuracyM: fc.constantFrom(-1, 4, 5, 5, 8, 8, 12, 30, 65),
    }),
  );
  // The first fix is 500 m out, and the last two minutes are stationary.
  const fixes = fc
    .sample(noiseArbitrary, { seed: 20270308, numRuns: 600 })
    .map(({ northM, eastM, accuracyM }, index) => ({
      latitude: 51.5 + (Math.min(index, 480) * speedMPerSec + (index ? northM : 500)) / 111_195,
      longitude: -0.16 + eastM / 69_220,
      timestamp: NOW + index * 1000,
      accuracyM: index ? accuracyM : 10,
    }));
  // After 100 s without signal, these fixes are misplaced: three are accepted, then retracted.
  for (const [gapIndex, misplacedCount] of [
    [300, 3],
    [100, 1],
  ]) {
    const misplacedFixes = fixes
      .slice(gapIndex + 100, gapIndex + 100 + misplacedCount)
      .map((fix) => ({ ...fix, longitude: -0.16 + (450 * speedMPerSec) / 69_220, accuracyM: 30 }));
    fixes.splice(gapIndex, 100 + misplacedCount, ...misplacedFixes);
  }
  expect((await recordWorkout(type, '11:10', { fixes })).route.length).toBeGreaterThan(10);
});

test('a route above the limit is downsampled as on the phone', async () => {
  const track = { count: 20_001, intervalSec: 2, stepM: 30 };
  expect((await recordWorkout('ride', '23:00', { track })).route).toHaveLength(10_001);
});

test('a draft stored by 1.0.0 is paused at its last point', () => {
  const route = ['11:00', '11:30'].map((time, index) => ({
    latitude: 51.5 + index / 100,
    longitude: -0.16,
    altitude: 20,
    horizontalAccuracy: 5,
    verticalAccuracy: 5,
    date: toSwiftDate(time),
  }));
  const json = JSON.stringify({
    id: crypto.randomUUID(),
    accountId: ACCOUNT_ID,
    type: 'walk',
    startDate: toSwiftDate('11:00'),
    pausedSeconds: 120,
    route,
    routeDistanceM: 1112,
    savedToHealth: false,
  });
  const steps = expandSteps([
    { at: '11:00', action: 'receiveSnapshot', snapshot: '1.0.0' },
    { at: '11:30', action: 'loadDraft', json },
    {
      at: '18:00',
      action: 'relaunch',
      expected: { workout: { status: 'interrupted', activeSec: 1680 } },
    },
    { at: '18:00', action: 'endWorkout' },
    {
      at: '18:00',
      action: 'saveWorkout',
      expected: { outbox: [{ workout: { pausedSec: 120, distanceM: 1112 } }] },
    },
  ]);
  const results = runSwiftSteps(steps);
  expectResults(steps, results);
  expect(results.at(-1).outbox[0].workout).not.toHaveProperty('pauses');
});
