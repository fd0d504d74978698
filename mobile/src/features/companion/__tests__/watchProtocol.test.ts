import { MINUTE_MS } from '@cairnwell/core/time';
import fc from 'fast-check';
import { commitChanges, patchRecord, putRecord, readRecords } from '@/data';
import { addDeletedAccountId } from '@/data/session/deletedAccounts';
import { exportDueWorkouts } from '@/features/health';
import { createDose, createDrink } from '../../../../../core/src/companion/__tests__/fixtures';
import { createMemoryStateStorage } from '../../../../../dev/fakes/stateStorage';
import { createWatchDevice } from '../../../../../dev/fakes/watch/watchDevice';
import { getDoseTimes, sumWaterMl } from '../../../../../dev/fakes/watch/watchState';
import { companionTask } from '../companionTask';
import { drainInbox } from '../drainInbox';
import { publishSnapshot } from '../publishSnapshot';
import { ACCOUNT_ID, createPhone, NOW, PLAN } from './support';

function createMessage(fields: object): string {
  const header = {
    schemaVersion: 1,
    id: crypto.randomUUID(),
    accountId: ACCOUNT_ID,
    occurredAt: NOW,
    utcOffsetMinutes: 0,
  };
  return JSON.stringify({ ...header, ...fields });
}

afterEach(() => jest.restoreAllMocks());

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'addWater',
    'logDose',
    'undo',
    'wait',
    'resend',
    'deliverEvent',
    'refreshPhone',
    'deliverSnapshot',
  ),
  index: fc.nat(),
  fault: fc.constantFrom('none', 'lose', 'repeat'),
});

async function runSchedule(steps) {
  const { clock, store, watch, refreshPhone } = await createPhone();
  const eventsInTransit = [];
  const snapshotsInTransit = [];
  const device = createWatchDevice(createMemoryStateStorage(), (event) =>
    eventsInTransit.push(JSON.stringify(event)),
  );
  device.receiveSnapshot(JSON.stringify(await refreshPhone()));

  /** What the user has logged and not undone, tracked without the protocol. */
  const expectedEntries = [];
  const countEntries = (action) =>
    expectedEntries.filter((entry) => entry.action === action).length;

  function expectWatchToBeCorrect() {
    const state = device.state.getState();
    expect(sumWaterMl(state, clock.now)).toBe(countEntries('addWater') * 250);
    expect(getDoseTimes(state).dueAt).toBe(
      Date.parse(countEntries('logDose') ? '2027-03-15T20:00' : '2027-03-08T20:00'),
    );
  }

  function deliverMessage(messages, { index, fault }, receiveMessage) {
    if (messages.length === 0) return;
    const messageIndex = index % messages.length;
    if (fault !== 'lose') receiveMessage(messages[messageIndex]);
    if (fault !== 'repeat') messages.splice(messageIndex, 1);
  }

  for (const step of steps) {
    const { action } = step;
    clock.now += action === 'wait' ? 4 * MINUTE_MS : 1000;
    if (action === 'addWater' || action === 'logDose') {
      device[action]();
      expectedEntries.push({ action, time: clock.now });
    } else if (action === 'undo') {
      device.undoLastEntry();
      if (clock.now - expectedEntries.at(-1)?.time <= 10 * MINUTE_MS) expectedEntries.pop();
    }
    if (action === 'resend') device.resendOutbox();
    if (action === 'deliverEvent') deliverMessage(eventsInTransit, step, watch.addInboxMessage);
    if (action === 'refreshPhone') snapshotsInTransit.push(JSON.stringify(await refreshPhone()));
    if (action === 'deliverSnapshot')
      deliverMessage(snapshotsInTransit, step, device.receiveSnapshot);
    expectWatchToBeCorrect();
  }

  device.resendOutbox();
  eventsInTransit.reverse().forEach(watch.addInboxMessage);
  [JSON.stringify(await refreshPhone()), ...snapshotsInTransit].forEach(device.receiveSnapshot);
  expect(device.state.getState().outbox).toEqual([]);
  expectWatchToBeCorrect();
  expect(await readRecords(store, 'waterEntry')).toHaveLength(countEntries('addWater'));
  expect(await readRecords(store, 'doseEntry')).toHaveLength(countEntries('logDose'));
}

test('phone and watch converge when messages are lost, repeated and reordered', async () => {
  const schedules = fc.array(stepArbitrary, { minLength: 20, maxLength: 80 });
  await fc.assert(fc.asyncProperty(schedules, runSchedule), { seed: 20270308, numRuns: 100 });
});

test('malformed events and those of another account block no others', async () => {
  const { store, watch, refreshPhone } = await createPhone();
  [
    '{"type":',
    'null',
    createMessage({ type: 'addWater', ml: 9999 }),
    createMessage({ type: 'addWater', ml: 200, schemaVersion: 2 }),
    createMessage({ type: 'addWater', ml: 300, accountId: crypto.randomUUID() }),
    createMessage({ type: 'addWater', ml: 250 }),
  ].forEach(watch.addInboxMessage);
  expect((await refreshPhone()).acknowledgedEventIds).toHaveLength(3);
  expect(await readRecords(store, 'waterEntry')).toMatchObject([{ ml: 250, source: 'watch' }]);
  expect(await watch.listInboxMessages()).toEqual([]);
});

test('an undo removes no old, imported or other kind of record, whatever time it claims', async () => {
  const { store, watch, refreshPhone } = await createPhone();
  const records = {
    waterEntry: createDrink('2027-03-08T10:49:59', 250),
    doseEntry: createDose('2027-03-08T10:59', { source: 'import' }),
    medicationPlan: PLAN,
  };
  for (const [entity, record] of Object.entries(records)) {
    await commitChanges(store, [putRecord(entity, record.id, record)]);
    watch.addInboxMessage(
      createMessage({ type: 'undoEntry', target: { id: record.id, entity, occurredAt: NOW } }),
    );
    await refreshPhone();
    expect(await readRecords(store, entity)).toHaveLength(1);
  }
});

test('an event stays in the inbox until it can be stored', async () => {
  const { services, store, watch, refreshPhone } = await createPhone();
  watch.device.addWater();
  services.databases.setWriteFailure(true);
  await expect(refreshPhone()).rejects.toThrow('simulated write failure');
  expect(await watch.listInboxMessages()).toHaveLength(1);
  services.databases.setWriteFailure(false);
  await refreshPhone();
  expect(await readRecords(store, 'waterEntry')).toMatchObject([{ ml: 250 }]);
});

test('a dose keeps the strength and time confirmed on the watch', async () => {
  const { clock, store, watch, refreshPhone } = await createPhone();
  watch.setInRange(false);
  watch.device.logDose();
  expect(watch.device.state.getState().outbox[0].reminderTimes[0]).toBe(
    Date.parse('2027-03-15T20:00'),
  );
  clock.now = Date.parse('2027-03-10T09:00');
  await commitChanges(store, [patchRecord('medicationPlan', PLAN.id, { doseMg: 10 })]);
  watch.setInRange(true);
  await refreshPhone();
  expect(await readRecords(store, 'doseEntry')).toMatchObject([
    { doseMg: 7.5, takenAt: NOW, source: 'watch' },
  ]);
});

test('a workout is stored without a route when health and location are denied', async () => {
  const { clock, services, store, watch, refreshPhone } = await createPhone();
  services.permissions.setNextAnswer('denied');
  watch.recorder.startWorkout('ride');
  clock.now += 5 * MINUTE_MS;
  watch.recorder.endWorkout();
  await watch.recorder.saveWorkout();
  watch.device.resendOutbox();
  await refreshPhone();
  expect(await readRecords(store, 'workout')).toMatchObject([
    { type: 'ride', distanceM: null, savedToHealth: false },
  ]);
  expect(await readRecords(store, 'workoutRoute')).toEqual([]);
});

test.each([
  ['its pauses', { pauses: [{ start: NOW - 20 * MINUTE_MS, end: NOW - 18 * MINUTE_MS }] }],
  ['only their total, as in 1.0.0', {}],
])('the phone exports once a workout that the watch could not, given %s', async (_name, fields) => {
  const { services, store, watch, refreshPhone } = await createPhone();
  services.permissions.setStatus('health', 'granted');
  const start = NOW - 30 * MINUTE_MS;
  const route = [
    [51.5, -0.16, start],
    [51.501, -0.16, start + MINUTE_MS],
  ];
  const workout = { type: 'walk', start, end: NOW, pausedSec: 120, route, ...fields };
  const [unsavedMessage, savedMessage] = [false, true].map((savedToHealth) =>
    createMessage({ type: 'saveWorkout', workout: { ...workout, savedToHealth } }),
  );
  for (const message of [unsavedMessage, savedMessage, unsavedMessage]) {
    watch.addInboxMessage(message);
    await refreshPhone();
    await exportDueWorkouts({ store, account: { id: ACCOUNT_ID } }, services);
  }
  const { samples, routes } = services.healthStore.state.getState();
  expect(samples).toMatchObject([{ start, end: NOW, pausedSec: 120 }]);
  expect(routes).toEqual({ [JSON.parse(unsavedMessage).id]: route });
});

test('clearing user data empties the widgets, the inbox and the watch', async () => {
  const { services, watch } = await createPhone();
  watch.device.addWater();
  await companionTask.clearUserData(services);
  const snapshot = { accountId: null, medication: null, water: null };
  expect(services.widgets.state.getState()).toMatchObject({ snapshot });
  expect(watch.device.state.getState()).toMatchObject({ snapshot, outbox: [] });
  expect(await watch.listInboxMessages()).toEqual([]);
});

test.each([true, false])(
  'a dose on the watch at sign-out reaches only its own account, with isInRange=%s',
  async (isInRange) => {
    const { services, store, watch, refreshPhone } = await createPhone();
    const { store: otherStore } = await createPhone();
    const otherAccountId = crypto.randomUUID();
    watch.setInRange(isInRange);
    watch.device.logDose();
    await companionTask.clearUserData(services);
    await publishSnapshot(otherStore, otherAccountId, services);
    watch.setInRange(true);
    await drainInbox(otherStore, otherAccountId, services);
    expect(watch.device.state.getState().outbox).toEqual([]);
    expect(await readRecords(otherStore, 'doseEntry')).toEqual([]);

    await refreshPhone();
    await refreshPhone();
    expect(await readRecords(store, 'doseEntry')).toMatchObject([
      { takenAt: NOW, source: 'watch' },
    ]);
    expect(watch.device.state.getState()).toMatchObject({ outbox: [], heldEvents: [] });
  },
);

test('deleting the account erases its unsent entries from the watch', async () => {
  const { services, watch } = await createPhone();
  watch.setInRange(false);
  watch.device.logDose();
  await addDeletedAccountId(services, ACCOUNT_ID);
  await companionTask.clearUserData(services);
  watch.setInRange(true);
  expect(watch.device.state.getState()).toMatchObject({ outbox: [], heldEvents: [] });
});

test('a watch workout that outlasts a sign-out reaches its account', async () => {
  const { clock, services, store, watch, refreshPhone } = await createPhone();
  watch.recorder.startWorkout('walk');
  await companionTask.clearUserData(services);
  clock.now += 5 * MINUTE_MS;
  watch.recorder.endWorkout();
  await watch.recorder.saveWorkout();
  await refreshPhone();
  expect(await readRecords(store, 'workout')).toMatchObject([{ type: 'walk', start: NOW }]);
});

test('widgets and the watch show no overdue dose while one is dated in the future', async () => {
  const { store, refreshPhone } = await createPhone();
  const dose = createDose('2028-03-08T09:00');
  await commitChanges(store, [putRecord('doseEntry', dose.id, dose)]);
  expect((await refreshPhone()).medication.times).toMatchObject({
    dueAt: Date.parse('2027-03-08T20:00'),
    overdueAt: Date.parse('2028-03-08T09:00'),
  });
});
