import { DEFAULT_PROFILE, RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { listChangesEndpoint } from '@cairnwell/core/sync';
import { setTimeZoneOverride } from '@cairnwell/core/time';
import {
  commitChanges,
  createRecord,
  deleteRecord,
  patchRecord,
  readRecords,
  SessionManager,
} from '@/data';
import { writeCredentials } from '@/data/session/credentialStorage';
import { ACCOUNT_ID, PLAN } from '../../../../../core/src/companion/__tests__/fixtures';
import { createSchedule } from '../../../../../core/src/otherMedicines/__tests__/fixtures';
import { createContractFetch } from '../../../../../dev/fakes/contractFetch';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { backgroundRefreshTask, runInBackground } from '../backgroundRuns';

const DUE_AT = Date.parse('2027-03-08T09:00Z');
const TAKEN = { id: `dose-${DUE_AT}`, action: 'taken', deliveryId: '1', isForeground: false };
const RECORDS = {
  profile: DEFAULT_PROFILE,
  medicationPlan: { ...PLAN, startDate: '2027-03-08', doseTime: '09:00', remindersOn: true },
};
const fetchChanges = createContractFetch([
  [
    listChangesEndpoint,
    () => ({
      schemaVersion: RECORD_SCHEMA_VERSION,
      changes: Object.entries(RECORDS).map(([entity, record]) => ({
        entity,
        id: record.id,
        updatedAt: record.updatedAt,
        record,
      })),
      cursor: `${ACCOUNT_ID}:1`,
      hasMore: false,
    }),
  ],
]);
const fetchOffline = () => Promise.reject(new TypeError('Network request failed'));
const neverSettle = () => new Promise(() => undefined);

/** A signed-in phone whose app is closed. `launchProcess` does what the entry module does. */
async function createPhone() {
  const transport = { fetch: fetchChanges };
  const services = createMemoryServices({ fetch: (url, init) => transport.fetch(url, init) });
  const account = { id: ACCOUNT_ID, email: 'sam@cairnwell.test', stage: 'active' };
  await writeCredentials(services.secureStorage, { token: 'token', account });

  function launchProcess() {
    const sessionManager = new SessionManager(services);
    void sessionManager.restoreSession();
    const getStore = () => sessionManager.state.getState().store;
    return {
      sessionManager,
      getStore,
      runTask: (response?) => runInBackground(sessionManager, services, response),
      readDoses: () => readRecords(getStore(), 'doseEntry'),
    };
  }
  const listPendingIds = () => services.notifications.state.getState().pending.map(({ id }) => id);
  services.permissions.setStatus('notifications', 'granted');
  return { services, transport, launchProcess, listPendingIds };
}

async function createOfflinePhone() {
  const phone = await createPhone();
  await phone.launchProcess().runTask();
  jest.clearAllTimers();
  phone.transport.fetch = fetchOffline;
  return phone;
}

beforeEach(() =>
  jest.useFakeTimers({
    now: DUE_AT + 60_000,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => {
  jest.useRealTimers();
  setTimeZoneOverride(() => undefined);
});

test('concurrent runs share one store, and a repeated Taken stores one dose', async () => {
  const { services, launchProcess } = await createOfflinePhone();
  const openDatabase = jest.spyOn(services, 'openDatabase');
  const { runTask, readDoses, getStore } = launchProcess();
  await Promise.all([
    runTask(TAKEN),
    runTask(TAKEN),
    runTask({ ...TAKEN, deliveryId: '2' }),
    runTask(),
  ]);
  const doses = await readDoses();
  expect(doses).toMatchObject([{ planId: PLAN.id, takenAt: DUE_AT + 60_000 }]);
  expect(openDatabase.mock.calls.filter(([name]) => name.includes(ACCOUNT_ID))).toHaveLength(1);

  await commitChanges(getStore(), [deleteRecord('doseEntry', doses[0].id)]);
  const nextProcess = launchProcess();
  await nextProcess.runTask(TAKEN);
  expect(await nextProcess.readDoses()).toEqual([]);
  expect(services.notifications.state.getState().delivered).toEqual([]);
});

test('Taken logs no medicine from a reminder that was scheduled in another time zone', async () => {
  const { services, launchProcess } = await createOfflinePhone();
  const { runTask, getStore } = launchProcess();
  const buildScheduleChange = (name: string, time: string) =>
    createRecord(
      'medicineSchedule',
      createSchedule({ medicineId: services.system.createId(), name, times: [time] }),
    );
  async function answerMedicineReminder(dueTime: string) {
    const id = `medicine-${Date.parse(dueTime)}`;
    jest.setSystemTime(Date.parse(dueTime) + 60_000);
    await runTask({ ...TAKEN, id, deliveryId: id });
    return readRecords(getStore(), 'medicineDose');
  }
  await runTask();
  await commitChanges(getStore(), [
    patchRecord('profile', DEFAULT_PROFILE.id, { enabledFeatures: ['otherMedicines'] }),
    buildScheduleChange('Levothyroxine', '07:00'),
    buildScheduleChange('Metformin', '08:00'),
  ]);
  await runTask();

  // 07:00 in London is 08:00 in Paris.
  setTimeZoneOverride(() => () => 60);
  expect(await answerMedicineReminder('2027-03-09T07:00Z')).toEqual([]);
  expect(services.notifications.state.getState().delivered).toMatchObject([
    { body: 'That isn’t saved yet. Tap to check the details.' },
  ]);
  expect(await answerMedicineReminder('2027-03-10T06:00Z')).toMatchObject([
    { name: 'Levothyroxine' },
  ]);
});

test('a refresh renews reminders offline', async () => {
  const { launchProcess, listPendingIds } = await createOfflinePhone();
  jest.setSystemTime(Date.parse('2027-12-01T12:00Z'));
  await expect(launchProcess().runTask()).resolves.toBe(true);
  expect(listPendingIds()[0]).toBe(`dose-${Date.parse('2027-12-06T09:00Z')}`);
});

test('nothing is scheduled or published until the first pull has ended', async () => {
  const { services, transport, launchProcess, listPendingIds } = await createPhone();
  transport.fetch = fetchOffline;
  const { runTask } = launchProcess();
  await runTask();
  expect([listPendingIds(), services.widgets.state.getState().snapshot]).toEqual([[], null]);
  transport.fetch = fetchChanges;
  await runTask();
  expect(listPendingIds()).toHaveLength(26);
});

test('an unreadable token ends the run without signing out', async () => {
  const { services, launchProcess, listPendingIds } = await createOfflinePhone();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  const { runTask, sessionManager } = launchProcess();
  await expect(runTask()).resolves.toBe(false);
  expect(listPendingIds()).toHaveLength(26);
  await expect(runTask()).resolves.toBe(true);
  expect(sessionManager.state.getState().status).toBe('active');
});

test('Taken is stored and the run ends when the server, the watch and scheduling hang', async () => {
  const { services, transport, launchProcess } = await createOfflinePhone();
  transport.fetch = neverSettle;
  // Settled at the end, because the queues of these calls outlive the test.
  let resolveCalls;
  const pendingCall = new Promise((resolve) => (resolveCalls = resolve));
  jest.spyOn(services.watch, 'listInboxMessages').mockReturnValue(pendingCall);
  jest.spyOn(services.notifications, 'listPending').mockReturnValue(pendingCall);
  const { runTask, readDoses } = launchProcess();
  const result = runTask(TAKEN);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await readDoses()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(60_000);
  await expect(result).resolves.toBe(false);
  resolveCalls([]);
});

test('a Taken that cannot be stored leaves a notification that says so', async () => {
  const { services, launchProcess } = await createOfflinePhone();
  const { runTask, readDoses } = launchProcess();
  await runTask();
  services.databases.setWriteFailure(true);
  await runTask(TAKEN);
  expect(await readDoses()).toEqual([]);
  expect(services.notifications.state.getState().delivered).toMatchObject([
    { body: 'That isn’t saved yet. Tap to check the details.' },
  ]);
});

test('a run fails when scheduling does, and the next one recovers', async () => {
  const { services, launchProcess, listPendingIds } = await createPhone();
  const { runTask } = launchProcess();
  services.notifications.state.setState({ schedulingBehavior: 'fail' });
  await expect(runTask()).resolves.toBe(false);
  services.notifications.state.setState({ schedulingBehavior: 'succeed' });
  await runTask();
  expect(listPendingIds()).toHaveLength(26);
});

test('a refresh keeps a reminder that an inexact alarm has yet to deliver', async () => {
  jest.setSystemTime(DUE_AT - 60_000);
  const { services, launchProcess, listPendingIds } = await createOfflinePhone();
  services.notifications.state.setState({ hasExactTiming: false });
  jest.setSystemTime(DUE_AT + 60_000);
  const { runTask } = launchProcess();
  await runTask();
  expect(listPendingIds()).toContain(TAKEN.id);
  await runTask(TAKEN);
  expect(listPendingIds()).not.toContain(TAKEN.id);
});

test.each([
  [{}, true, 0],
  [{ isRestricted: true }, false, 0],
  [{ behavior: 'fail' }, false, 1],
  [{ behavior: 'hang' }, false, 0],
])('registers the refresh on a system with %j', async (systemState, isEnabled, errorCount) => {
  const { services } = await createPhone();
  const reportError = jest.spyOn(services.crashReporter, 'reportError');
  services.backgroundRefresh.state.setState(systemState);
  backgroundRefreshTask.startTask(undefined, services);
  await jest.advanceTimersByTimeAsync(0);
  expect(services.backgroundRefresh.state.getState().isEnabled).toBe(isEnabled);
  expect(reportError).toHaveBeenCalledTimes(errorCount);
});
