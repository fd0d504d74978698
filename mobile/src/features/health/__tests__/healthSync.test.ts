import { createWorkoutFields } from '@cairnwell/core/movement';
import { commitChanges, deleteRecord, insertRecord, readRecords } from '@/data';
import { LocalStore } from '@/data/store/localStore';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { importDailySteps } from '../importDailySteps';
import { importSamples } from '../importSamples';
import { exportDueWorkouts, queueWorkoutExport } from '../pendingExports';
import { upgradeImports } from '../upgradeImports';

const NOW = Date.parse('2027-03-08T12:00:00Z');
const INTERVAL = { start: NOW - 1_800_000, end: NOW };
const SAMPLE = {
  ...INTERVAL,
  source: 'com.band',
  sourceLabel: 'Band',
  kind: 'workout',
  pausedSec: 0,
  distanceM: null,
};

async function createDevice() {
  const services = createMemoryServices();
  services.permissions.setStatus('health', 'granted');
  const store = await LocalStore.open({
    database: services.openDatabase('user'),
    createId: () => services.system.createId(),
    getNow: () => NOW,
    reportError: jest.fn(),
  });
  return { services, store, healthStore: services.healthStore };
}

test('an upgraded device imports only the types that release 1.0.0 dropped, once', async () => {
  const { store, healthStore } = await createDevice();
  healthStore.addSamples([
    { ...SAMPLE, externalId: 'a', type: 'walk' },
    { ...SAMPLE, externalId: 'b', type: 'other', activityName: 'Tennis' },
  ]);
  await commitChanges(store, [], { deviceValues: { 'healthCursor.workout': '2' } });
  await upgradeImports(store, healthStore, true);
  expect(await readRecords(store, 'workout')).toMatchObject([{ activityName: 'Tennis' }]);

  const readSamples = jest.spyOn(healthStore, 'readSamples');
  await upgradeImports(store, healthStore, true);
  expect(readSamples).not.toHaveBeenCalled();
});

test('a source keeps its setting after its only record is deleted', async () => {
  const { store, healthStore } = await createDevice();
  healthStore.addSamples([{ ...SAMPLE, externalId: 'a', type: 'yoga' }]);
  await importSamples(store, healthStore, 'workout');
  const [workout] = await readRecords(store, 'workout');
  await commitChanges(store, [deleteRecord('workout', workout.id)]);
  expect(await readRecords(store, 'sourceSetting')).toMatchObject([
    { sourceLabel: 'Band', kind: 'workout', importEnabled: true },
  ]);
});

test('a day keeps its highest step count', async () => {
  const { store, healthStore } = await createDevice();
  for (const stepCount of [5000, 7000, 300]) {
    healthStore.state.setState({ stepHistory: [{ date: '2027-03-07', stepCount }] });
    await importDailySteps(store, healthStore);
  }
  expect(await readRecords(store, 'dailySteps')).toMatchObject([
    { date: '2027-03-07', stepCount: 7000 },
    { date: '2027-03-08', stepCount: 4180 },
  ]);
});

test('a failed or refused copy is retried, and omits a partial distance', async () => {
  const { services, store, healthStore } = await createDevice();
  const id = services.system.createId();
  const workout = {
    ...INTERVAL,
    type: 'walk',
    pauses: [],
    distanceM: 1000,
    isDistancePartial: true,
  };
  await commitChanges(store, [insertRecord('workout', id, createWorkoutFields(workout, 0))]);
  await queueWorkoutExport(store, id, []);
  const saveWorkout = jest
    .spyOn(healthStore, 'saveWorkout')
    .mockRejectedValueOnce(new Error('Protected health data is inaccessible'))
    .mockResolvedValueOnce(false);
  for (let attempt = 0; attempt < 4; attempt++)
    await exportDueWorkouts({ account: { id: 'account' }, store }, services);

  expect(saveWorkout).toHaveBeenCalledTimes(3);
  expect(healthStore.state.getState().samples).toMatchObject([{ externalId: id, distanceM: null }]);
  expect(await readRecords(store, 'workout')).toMatchObject([{ savedToHealth: true }]);
});
