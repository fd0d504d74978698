import { PROFILE_ID } from '@cairnwell/core/entities';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { createSampleRecord } from '../../../../server/src/__tests__/sampleRecords';
import { commitChanges } from '../store/commitChanges';
import { patchRecord } from '../store/recordChanges';
import { NOW } from './support';
import { createClientPair, openUpgradedClient } from './syncClients';

const server = await createTestServer();

/** Another phone saves `otherFields` at `NOW`. `queuedEdits` wait as whole records. */
async function createConflict(entity, partition, fields, otherFields, queuedEdits) {
  const { user, phone, readConvergedRecords } = await createClientPair(server);
  const record = createSampleRecord(entity, fields);
  await user.pushRecords(entity, [record]);
  await phone.syncStore();
  await phone.saveChanges(patchRecord(entity, record.id, otherFields));
  await phone.syncStore();
  const queuedRecords = queuedEdits.map((_, index) =>
    Object.assign({}, record, ...queuedEdits.slice(0, index + 1)),
  );
  const { store, syncStore } = await openUpgradedClient(
    server,
    user.token,
    { [`${entity}/${partition}`]: queuedRecords.slice(-1) },
    queuedRecords.map((queuedRecord) => [entity, queuedRecord]),
  );
  async function readMergedRecord() {
    await syncStore();
    return (await readConvergedRecords(entity))[0];
  }
  return { store, readMergedRecord };
}

test('queued settings keep an edit made after the first of them', async () => {
  const { store, readMergedRecord } = await createConflict(
    'profile',
    'all',
    { theme: 'system', simpleHome: false },
    { theme: 'dark' },
    [
      { updatedAt: NOW - 1000, simpleHome: true },
      { updatedAt: NOW + 1000, waterGoalMl: 2750 },
    ],
  );
  await commitChanges(store, [patchRecord('profile', PROFILE_ID, { displayName: 'Jo' })]);
  expect(await readMergedRecord()).toMatchObject({
    theme: 'dark',
    simpleHome: true,
    waterGoalMl: 2750,
    displayName: 'Jo',
  });
});

test('settings queued after a withdrawal do not restore the consent', async () => {
  const { readMergedRecord } = await createConflict(
    'profile',
    'all',
    { coachConsentAt: 500, simpleHome: false },
    { coachConsentAt: null },
    [
      { updatedAt: NOW + 1000, simpleHome: true },
      { updatedAt: NOW + 2000, waterGoalMl: 2750 },
    ],
  );
  expect(await readMergedRecord()).toMatchObject({
    coachConsentAt: null,
    simpleHome: true,
    waterGoalMl: 2750,
  });
});

test('queued check-ins keep a symptom and note added after the first of them', async () => {
  const { readMergedRecord } = await createConflict(
    'wellbeingCheckin',
    '2027-06',
    { date: '2027-06-10', mood: 3, symptoms: ['headache'], note: null },
    { symptoms: ['headache', 'vomiting'], note: 'After lunch' },
    [
      { updatedAt: NOW - 1000, mood: 2 },
      { updatedAt: NOW + 1000, symptoms: ['nausea'], note: 'Slept badly' },
    ],
  );
  expect(await readMergedRecord()).toMatchObject({
    mood: 2,
    symptoms: ['vomiting', 'nausea'],
    note: 'After lunch\nSlept badly',
  });
});
