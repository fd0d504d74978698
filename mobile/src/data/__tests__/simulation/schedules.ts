import { DAY_MS } from '@cairnwell/core/time';
import fc from 'fast-check';
import { USER_ACTIONS } from './userActions';

export const DEVICE_COUNT = 3;

const NETWORK_FAULTS = [
  'none',
  'heldReply',
  'lostRequest',
  'lostReply',
  'repeatedRequest',
  'delayedRequest',
  'serverError',
];

/** `type` names a method of `Simulation`. */
function defineStep(type: string, weight: number, parameters = {}) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1);
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...parameters }) };
}

const isEnabled = fc.constantFrom(false, false, true);

const stepArbitrary = fc.oneof(
  defineStep('commitAction', 20, {
    action: fc.constantFrom(
      'editEntry',
      'editProfile',
      'toggleSymptom',
      ...Object.keys(USER_ACTIONS),
    ),
    targetIndex: fc.nat(5),
    monthIndex: fc.nat(4),
  }),
  defineStep('completeSync', 5),
  defineStep('transmitRequest', 12, {
    fault: fc.constantFrom('none', 'heldReply', ...NETWORK_FAULTS),
    requestIndex: fc.nat(1),
  }),
  defineStep('deliverDelayedRequest', 2),
  defineStep('setOffline', 2, { isEnabled }),
  defineStep('setStorageFull', 2, { isEnabled }),
  defineStep('scheduleKill', 3, { writeCount: fc.nat(3), isAfterWrite: fc.boolean() }),
  defineStep('restartDevice', 1),
  defineStep('upgradeDevice', 1),
  defineStep('skewClock', 2, { offsetMs: fc.constantFrom(0, -3, 3, -DAY_MS, 400 * DAY_MS) }),
  defineStep('expireToken', 1),
  defineStep('signIn', 2),
  defineStep('backUpOrRestore', 1),
);

/** Leaves the outdated device, index 0, with records that hold values it does not know. */
const SHARED_HISTORY_STEPS = [
  ...['logWater', 'toggleSymptom', 'editProfile'].map((action) => ({
    type: 'commitAction',
    deviceIndex: 1,
    action,
    targetIndex: 5,
    monthIndex: 1,
  })),
  ...[1, 0].map((deviceIndex) => ({ type: 'completeSync', deviceIndex })),
];

export const scheduleArbitrary = fc.noBias(
  fc.record({
    pageSize: fc.constantFrom(2000, 2000, 3),
    steps: fc
      .tuple(
        fc.constantFrom([], SHARED_HISTORY_STEPS),
        fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
      )
      .map((parts) => parts.flat()),
  }),
);
