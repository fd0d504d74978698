import { randomUUID } from 'node:crypto';
import { calculateSchedule, listPlanPeriods } from '@cairnwell/core/medication';
import { pick } from 'es-toolkit/object/pick';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { migrateDatabase } from '../../../../server/src/db/migrate';
import { readTreatmentRecords } from '../treatmentRecords';
import { createClient, openUpgradedClient } from './syncClients';

const server = await createTestServer();

// These records have exactly the fields of schema version 1.
const plan = {
  id: randomUUID(),
  updatedAt: 1000,
  createdAt: 1000,
  drugName: 'Mounjaro',
  doseMg: 5,
  form: 'injection',
  intervalDays: 7,
  startDate: '2027-05-03',
  doseTime: '09:00',
  remindersOn: true,
  active: true,
};
const doses = [
  ['03', 2.5],
  ['10', 2.5],
  ['17', 5],
  ['24', 5],
  ['31', 5, 'Away'],
].map(([day, doseMg, skipReason = null]) => ({
  id: randomUUID(),
  updatedAt: 1000,
  createdAt: 1000,
  planId: plan.id,
  drugName: 'Mounjaro',
  doseMg,
  takenAt: Date.parse(`2027-05-${day}T09:00`),
  utcOffsetMinutes: 60,
  hasTime: true,
  status: skipReason ? 'skipped' : 'taken',
  skipReason,
  injectionSite: null,
  source: 'app',
  importBatchId: null,
}));
const editedPlan = { ...plan, doseMg: 7.5, updatedAt: Date.parse('2027-06-02T12:00') };

test('a plan edit queued before the upgrade keeps its effect offline and on the server', async () => {
  const user = await server.createActiveUser();
  await user.pushRecords('medicationPlan', [plan]);
  await user.pushRecords(
    'doseEntry',
    doses.map((dose) => ({ ...dose, plannedDate: null })),
  );
  const { cursor } = await user.pullChanges();
  await server.queryRows('update sync_state set record_schema_version = 1');
  await migrateDatabase(server.database);
  await migrateDatabase(server.database);
  expect((await user.pullChanges({ cursor })).changes.map(({ record }) => record)).toMatchObject([
    { doseMg: 2.5, startDate: '2027-05-03', endDate: '2027-05-16' },
    { id: plan.id, startDate: '2027-05-17' },
    { status: 'skipped', plannedDate: '2027-05-31' },
  ]);

  const { store, syncStore } = await openUpgradedClient(
    server,
    user.token,
    { 'medicationPlan/all': [editedPlan], 'doseEntry/2027-05': doses },
    [['medicationPlan', editedPlan]],
  );
  const records = await readTreatmentRecords(store);
  expect(calculateSchedule(records.plans, records.doses, '2027-06-03')).toMatchObject({
    plan: { id: plan.id, doseMg: 7.5 },
    dueAt: Date.parse('2027-06-07T09:00'),
    skippedDate: '2027-05-31',
  });

  await syncStore();
  const { changes } = await user.pullChanges();
  const plans = changes
    .filter(({ entity }) => entity === 'medicationPlan')
    .map(({ record }) => record);
  expect(listPlanPeriods(plans).map((period) => [period.plan.doseMg, period.startDate])).toEqual([
    [2.5, '2027-05-03'],
    [5, '2027-05-17'],
    [7.5, '2027-06-02'],
  ]);
});

async function createUpgradedUser(recordsByEntity) {
  const user = await server.createActiveUser();
  for (const [entity, records] of Object.entries(recordsByEntity))
    await user.pushRecords(entity, records);
  await server.queryRows('update sync_state set record_schema_version = 1');
  await migrateDatabase(server.database);
  return user;
}

async function readPeriods(store) {
  return listPlanPeriods((await readTreatmentRecords(store)).plans).map(
    ({ plan: { doseMg }, startDate, endDate }) => `${doseMg} ${startDate} ${endDate}`,
  );
}

test('a queued medicine and pen end the ones that the server converted as current', async () => {
  const pack = {
    id: randomUUID(),
    updatedAt: 1000,
    createdAt: 1000,
    drugName: 'Mounjaro',
    doseCount: 4,
    openedDate: '2027-05-17',
    useByDate: null,
    reorderLeadDays: 7,
  };
  const takenDoses = doses.slice(2, 4);
  const user = await createUpgradedUser({
    medicationPlan: [plan],
    doseEntry: takenDoses,
    supplyPack: [pack],
  });
  const nextFields = { updatedAt: 2000, createdAt: 2000, drugName: 'Wegovy' };
  const nextPlan = { ...plan, ...nextFields, id: randomUUID(), doseMg: 1, startDate: '2027-06-14' };
  const nextPack = { ...pack, ...nextFields, id: randomUUID() };
  const { store, syncStore } = await openUpgradedClient(
    server,
    user.token,
    {
      'medicationPlan/all': [plan, nextPlan],
      'doseEntry/2027-05': takenDoses,
      'supplyPack/all': [pack, nextPack],
    },
    [
      ['medicationPlan', nextPlan],
      ['supplyPack', nextPack],
    ],
  );
  await syncStore();
  expect(await readPeriods(store)).toEqual(['5 2027-05-03 2027-05-24', '1 2027-06-14 null']);
  expect((await readTreatmentRecords(store)).packs).toMatchObject([
    { drugName: 'Mounjaro', isFinished: true },
    { drugName: 'Wegovy', isFinished: false },
  ]);
});

test('periods inferred offline hold until the server’s replace them', async () => {
  const futurePlan = { ...plan, startDate: '2027-06-14' };
  const user = await createUpgradedUser({
    medicationPlan: [futurePlan],
    doseEntry: doses.slice(0, 2),
  });
  // This device lacks the first dose, so it derives another id.
  const { store, syncStore } = await openUpgradedClient(server, user.token, {
    'medicationPlan/all': [futurePlan],
    'doseEntry/2027-05': doses.slice(1, 2),
  });
  expect(await readPeriods(store)).toEqual(['2.5 2027-05-10 2027-06-13', '5 2027-06-14 null']);
  await syncStore();
  expect(await readPeriods(store)).toEqual(['2.5 2027-05-03 2027-06-13', '5 2027-06-14 null']);
});

test.each([
  ['nothing', {}, ['5 2027-05-17 null']],
  ['a strength', { doseMg: 7.5 }, ['5 2027-05-17 2027-06-01', '7.5 2027-06-02 null']],
  ['a stop', { active: false }, ['5 2027-05-17 2027-05-24']],
])('keeps the history when %s was synced between the two upgrades', async (_, fields, expected) => {
  const user = await createUpgradedUser({ medicationPlan: [plan], doseEntry: doses });
  const { id, updatedAt } = editedPlan;
  await user.pushRecords('medicationPlan', [{ id, updatedAt, ...fields }]);
  const pulledPlans = (await user.pullChanges()).changes
    .filter(({ entity }) => entity === 'medicationPlan')
    .map(({ record }) => pick(record, Object.keys(plan)));
  const { store, syncStore } = await openUpgradedClient(server, user.token, {
    'medicationPlan/all': pulledPlans,
    'doseEntry/2027-05': doses,
  });
  const expectedPeriods = ['2.5 2027-05-03 2027-05-16', ...expected];
  expect(await readPeriods(store)).toEqual(expectedPeriods);
  await syncStore();
  expect(await readPeriods(store)).toEqual(expectedPeriods);
  expect(await readPeriods((await createClient(server, user.token)).store)).toEqual(
    expectedPeriods,
  );
});
