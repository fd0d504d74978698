import { buildEmptySnapshot, watchEventSchema } from '@cairnwell/core/companion';
import { expect } from 'vitest';
import {
  createDose,
  createDrink,
  createSnapshot,
  HEADER,
  PLAN,
} from '../../../core/src/companion/__tests__/fixtures';
import releasedSnapshot from '../../../core/src/companion/__tests__/snapshot-1.0.0.json';
import doseCases from './cases/doses.json';
import waterCases from './cases/water.json';
import workoutCases from './cases/workouts.json';

const METRES_PER_LATITUDE_DEGREE = 111_195.08;

/** The id of the event or workout that the step at `index` creates. */
const getStepId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** A case gives London times, on 8 March 2027 unless they have a date. */
const toDateTime = (time) => (time.includes('T') ? time : `2027-03-08T${time}`);

/** Builds a snapshot with the phone's code. Omitted records are those of `createSnapshot`. */
function buildCaseSnapshot(source, now, stepIndex) {
  if (source === '1.0.0') return releasedSnapshot;
  if (source === 'signedOut') return buildEmptySnapshot({ ...HEADER, revision: stepIndex });
  const { plans, doses, drinks, profile, acknowledgedSteps = [], revision = stepIndex } = source;
  const getIdentity = (step) => (step === undefined ? {} : { id: getStepId(step) });
  const snapshot = createSnapshot({
    now,
    profile,
    acknowledgedEventIds: acknowledgedSteps.map(getStepId),
    ...(plans && { plans: plans.map((fields) => ({ ...PLAN, ...fields })) }),
    ...(doses && {
      doses: doses.map(({ at, step, ...fields }) => ({
        ...createDose(toDateTime(at), fields),
        ...getIdentity(step),
      })),
    }),
    ...(drinks && {
      drinks: drinks.map(({ at, step, ml }) => ({
        ...createDrink(toDateTime(at), ml),
        ...getIdentity(step),
      })),
    }),
  });
  return { ...snapshot, revision };
}

/** `count` fixes that end at `now`, starting `northM` north of an origin and `stepM` apart. */
function buildFixes({ count, intervalSec = 20, northM = 0, stepM = 30, accuracyM = 5 }, now) {
  return Array.from({ length: count }, (_, index) => ({
    latitude: 51.5 + (northM + index * stepM) / METRES_PER_LATITUDE_DEGREE,
    longitude: -0.16,
    timestamp: now - (count - 1 - index) * intervalSec * 1000,
    accuracyM,
  }));
}

/** Turns a case's steps into the input of both runners. */
export function expandSteps(steps) {
  return steps.map(({ at, snapshot, track, ...step }, index) => {
    const now = Date.parse(toDateTime(at));
    return {
      id: getStepId(index),
      now,
      type: 'walk',
      json: snapshot ? JSON.stringify(buildCaseSnapshot(snapshot, now, index)) : '',
      fixes: track ? buildFixes(track, now) : [],
      ...step,
    };
  });
}

export const WATCH_CASES = Object.entries({ ...waterCases, ...doseCases, ...workoutCases }).map(
  ([name, steps]) => [name, expandSteps(steps)],
);

export function expectResults(steps, results) {
  expect(results).toMatchObject(steps.map(({ expected = {} }) => expected));
  for (const event of results.flatMap(({ outbox }) => outbox))
    expect(watchEventSchema.parse(event)).toMatchObject(event);
}
