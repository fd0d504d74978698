import { randomUUID } from 'node:crypto';
import { calculateSchedule, listPlanPeriods } from '@cairnwell/core/medication';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { migrateDatabase } from '../../../../server/src/db/migrate';
import { listPendingWrites } from '../store/outbox';
import { readTreatmentRecords } from '../treatmentRecords';
import { createDevice } from './support';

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

  const { database, openStore } = await createDevice();
  const { id, updatedAt } = editedPlan;
  await database.setMany({
    schemaVersion: '[{"value":1}]',
    'records/medicationPlan/all': JSON.stringify([editedPlan]),
    'records/doseEntry/2027-05': JSON.stringify(doses),
    'outbox/000000000001': JSON.stringify([
      { entity: 'medicationPlan', id, updatedAt, record: editedPlan },
    ]),
  });
  const store = await openStore();
  const records = await readTreatmentRecords(store);
  expect(calculateSchedule(records.plans, records.doses, '2027-06-03')).toMatchObject({
    plan: { id, doseMg: 7.5 },
    dueAt: Date.parse('2027-06-07T09:00'),
    skippedDate: '2027-05-31',
  });

  await user.pushWrites('medicationPlan', await store.runTransaction(listPendingWrites));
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
