import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE, MAX_TIMESTAMP, PROFILE_ID } from '@cairnwell/core/entities';
import { findGoalOnDate } from '@cairnwell/core/goals';
import { getCheckinId } from '@cairnwell/core/wellbeing';
import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../server/src/__tests__/harness';
import { createSampleRecord } from '../../../../server/src/__tests__/sampleRecords';
import { addGoalHistory } from '../goalHistory';
import { invertChanges } from '../store/commitChanges';
import { deleteRecord, editRecord, patchRecord, retryVersion } from '../store/recordChanges';
import { NOW } from './support';
import { createClientPair } from './syncClients';

const server = await createTestServer();
const CHECKIN_ID = getCheckinId('2027-06-10');

const patchProfile = (fields) => patchRecord('profile', PROFILE_ID, fields);
const saveCheckin = (fields, initialFields = {}) =>
  editRecord('wellbeingCheckin', CHECKIN_ID, initialFields, {
    date: '2027-06-10',
    mood: 3,
    energy: 3,
    ...initialFields,
    ...fields,
  });

/** The tablet's clock is a minute ahead, so its write would win a whole record. */
async function createDevices(profileFields?: object) {
  const pair = await createClientPair(server);
  pair.tablet.clock.now += 60_000;
  if (profileFields)
    await pair.user.pushRecords('profile', [createSampleRecord('profile', profileFields)]);
  await pair.readConvergedRecords('profile');
  const readProfile = async () => (await pair.readConvergedRecords('profile'))[0];
  const readCheckin = async () => (await pair.readConvergedRecords('wellbeingCheckin'))[0];
  return { ...pair, readProfile, readCheckin };
}

describe('profile', () => {
  test('keeps the changes of both devices, and a withdrawn consent', async () => {
    const { phone, tablet, readProfile } = await createDevices({ coachConsentAt: 500 });
    await phone.saveChanges(
      patchProfile({ goalWeightKg: 80, theme: 'dark', coachConsentAt: null }),
    );
    await tablet.saveChanges(patchProfile({ simpleHome: true }));
    expect(await readProfile()).toMatchObject({
      goalWeightKg: 80,
      theme: 'dark',
      coachConsentAt: null,
      simpleHome: true,
    });
  });

  test('keeps the trackers that each device switched', async () => {
    const { phone, tablet, readProfile } = await createDevices({
      enabledFeatures: ['weight', 'water'],
    });
    await phone.saveChanges(patchProfile({ enabledFeatures: ['weight'] }));
    await tablet.saveChanges(patchProfile({ enabledFeatures: ['weight', 'water', 'food'] }));
    expect((await readProfile()).enabledFeatures).toEqual(['weight', 'food']);
  });

  test('merges height, goal weight and maintenance range as one', async () => {
    const { phone, tablet, readProfile } = await createDevices({
      heightCm: 160,
      goalWeightKg: 80,
      maintenanceRange: null,
    });
    await phone.saveChanges(
      patchProfile({
        goalWeightKg: 50,
        maintenanceRange: { minKg: 50, maxKg: 54, startDate: '2027-06-01' },
      }),
    );
    await tablet.saveChanges(patchProfile({ heightCm: 190 }));
    expect(await readProfile()).toMatchObject({
      heightCm: 190,
      goalWeightKg: 80,
      maintenanceRange: null,
    });
  });

  test('is not changed by a setup that is skipped later', async () => {
    const { phone, tablet, readProfile } = await createDevices();
    const details = { displayName: 'Jo', volumeUnit: 'flOz', enabledFeatures: ['water'] };
    await phone.saveChanges(editRecord('profile', PROFILE_ID, DEFAULT_PROFILE, details));
    const regionalProfile = { ...DEFAULT_PROFILE, weightUnit: 'kg' };
    await tablet.saveChanges(editRecord('profile', PROFILE_ID, regionalProfile, regionalProfile));
    expect(await readProfile()).toMatchObject({ ...details, weightUnit: 'stLb' });
  });

  test('is reverted by Undo only in the fields of that save', async () => {
    const { phone, readProfile } = await createDevices({ displayName: 'Sam' });
    const save = await phone.saveChanges(patchProfile({ displayName: 'Jo' }));
    await phone.saveChanges(patchProfile({ simpleHome: true }));
    await phone.saveChanges(...invertChanges(save, randomUUID));
    expect(await readProfile()).toMatchObject({ displayName: 'Sam', simpleHome: true });
  });

  test('takes only the rejected edit when a write is retried', async () => {
    const { phone, tablet, readProfile } = await createDevices({ coachConsentAt: 500 });
    const [{ next }] = await phone.saveChanges(patchProfile({ theme: 'dark' }));
    await tablet.saveChanges(patchProfile({ theme: 'light', coachConsentAt: null }));
    await readProfile();
    await phone.saveChanges(retryVersion(next));
    expect(await readProfile()).toMatchObject({ theme: 'dark', coachConsentAt: null });
  });

  test('takes a new consent from a whole-record write, but not a withdrawn one', async () => {
    const { user, phone, readProfile } = await createDevices({ coachConsentAt: 500 });
    await phone.saveChanges(patchProfile({ coachConsentAt: null }));
    await phone.syncStore();
    const writeWhole = (fields) =>
      user.pushRecords('profile', [createSampleRecord('profile', fields)]);
    await writeWhole({ theme: 'dark', coachConsentAt: 500, updatedAt: NOW + 10 });
    expect(await readProfile()).toMatchObject({ theme: 'dark', coachConsentAt: null });
    await writeWhole({ coachConsentAt: NOW + 20, updatedAt: NOW + 20 });
    expect((await readProfile()).coachConsentAt).toBe(NOW + 20);
  });

  test('keeps each field’s stamp when a restore makes the devices send it again', async () => {
    const { user, phone, tablet, readProfile } = await createDevices({ coachConsentAt: 500 });
    await tablet.saveChanges(patchProfile({ simpleHome: true }));
    await tablet.syncStore();
    await phone.saveChanges(patchProfile({ coachConsentAt: null }));
    await phone.syncStore();
    await server.queryRows('delete from profiles where user_id = $1', user.id);
    await server.queryRows('update sync_state set epoch = gen_random_uuid()');
    await tablet.syncStore();
    expect(await readProfile()).toMatchObject({ simpleHome: true, coachConsentAt: null });
  });
});

describe('check-in', () => {
  test('keeps the symptoms and notes that were entered without seeing each other', async () => {
    const { phone, tablet, readCheckin } = await createDevices();
    await phone.saveChanges(saveCheckin({ symptoms: ['vomiting'], note: 'Sick at 7' }));
    await tablet.saveChanges(saveCheckin({ mood: 5, symptoms: ['fatigue'], note: 'Better now' }));
    expect(await readCheckin()).toMatchObject({
      mood: 5,
      symptoms: ['vomiting', 'fatigue'],
      note: 'Sick at 7\nBetter now',
    });
  });

  test('keeps what arrived while a blank form was open, also after Undo', async () => {
    const { phone, tablet, readCheckin } = await createDevices();
    await phone.saveChanges(saveCheckin({ symptoms: ['vomiting'], note: 'Sick at 7' }));
    await readCheckin();
    const save = await tablet.saveChanges(
      saveCheckin({ mood: 5, symptoms: [], note: 'Better now' }),
    );
    expect(await readCheckin()).toMatchObject({
      mood: 5,
      symptoms: ['vomiting'],
      note: 'Sick at 7\nBetter now',
    });
    await tablet.saveChanges(...invertChanges(save, randomUUID));
    expect(await readCheckin()).toMatchObject({
      mood: 3,
      symptoms: ['vomiting'],
      note: 'Sick at 7',
    });
  });

  test('replaces a note and removes a symptom that were on screen, whatever is sent again', async () => {
    const { user, phone, tablet, readCheckin } = await createDevices();
    const [{ next }] = await phone.saveChanges(saveCheckin({ symptoms: ['nausea'], note: 'Typo' }));
    await tablet.saveChanges(saveCheckin({ symptoms: [], note: 'Fine' }, await readCheckin()));
    await tablet.syncStore();
    const { cursor } = await user.pullChanges();
    await user.pushWrites('wellbeingCheckin', [next]);
    expect((await user.pullChanges({ cursor })).changes).toEqual([]);
    expect(await readCheckin()).toMatchObject({ symptoms: [], note: 'Fine' });
  });

  test('is removed by Undo of its creation, unless another device has written to it', async () => {
    const { phone, tablet, readCheckin } = await createDevices();
    const createAndUndo = async () =>
      tablet.saveChanges(...invertChanges(await tablet.saveChanges(saveCheckin({})), randomUUID));
    await createAndUndo();
    expect(await readCheckin()).toBeUndefined();
    await phone.saveChanges(saveCheckin({ note: 'Sick at 7' }));
    await createAndUndo();
    expect(await readCheckin()).toMatchObject({ note: 'Sick at 7' });
  });

  test('does not regain a deleted note after a later check-in on another device', async () => {
    const { user, phone, tablet, readCheckin } = await createDevices();
    const [{ next }] = await phone.saveChanges(saveCheckin({ note: 'Private' }));
    await phone.saveChanges(deleteRecord('wellbeingCheckin', CHECKIN_ID));
    await tablet.saveChanges(saveCheckin({ mood: 4 }));
    await readCheckin();
    await user.pushWrites('wellbeingCheckin', [next]);
    expect(await readCheckin()).toMatchObject({ mood: 4, note: null });
  });

  test('does not regain a deleted note when it is created again', async () => {
    const { user, phone, readCheckin } = await createDevices();
    const [{ next }] = await phone.saveChanges(saveCheckin({ note: 'Private' }));
    await phone.saveChanges(deleteRecord('wellbeingCheckin', CHECKIN_ID));
    await phone.saveChanges(saveCheckin({ mood: 4 }));
    await phone.syncStore();
    await user.pushWrites('wellbeingCheckin', [next]);
    expect(await readCheckin()).toMatchObject({ mood: 4, note: null });
  });
});

test.each([
  ['waterEntry', [{ ml: 300 }, { ml: 400 }]],
  ['profile', [{ theme: 'dark' }, { theme: 'light', enabledFeatures: ['food'] }]],
  ['wellbeingCheckin', [{ note: 'First' }, { note: 'Second', symptoms: [] }]],
])('a %s with the maximum updatedAt can be edited and deleted', async (entity, edits) => {
  const { user, phone, readConvergedRecords } = await createDevices();
  const record = createSampleRecord(entity, { updatedAt: MAX_TIMESTAMP });
  await user.pushRecords(entity, [record]);
  await phone.syncStore();
  for (const fields of edits) {
    await phone.saveChanges(patchRecord(entity, record.id, fields));
    expect(await readConvergedRecords(entity)).toMatchObject([fields]);
  }
  await phone.saveChanges(deleteRecord(entity, record.id));
  expect(await readConvergedRecords(entity)).toEqual([]);
});

test('two weekly notes of the maximum length are both kept', async () => {
  const { phone, tablet, readConvergedRecords } = await createClientPair(server);
  const id = randomUUID();
  const saveNote = (text) => editRecord('weeklyNote', id, {}, { date: '2027-06-07', text });
  await phone.saveChanges(saveNote('a'.repeat(2000)));
  await tablet.saveChanges(saveNote('b'.repeat(2000)));
  expect((await readConvergedRecords('weeklyNote'))[0].text).toHaveLength(4001);
});

test('a goal changed with the clock a year ahead does not hold back today’s', async () => {
  const { phone, readConvergedRecords } = await createDevices({ waterGoalMl: 2000 });
  phone.clock.now = Date.parse('2028-06-10T12:00:00Z');
  await phone.saveChanges(...addGoalHistory(phone.store, [patchProfile({ waterGoalMl: 2500 })]));
  phone.clock.now = NOW;
  const [profile] = await readConvergedRecords('profile');
  const changes = await readConvergedRecords('goalChange');
  expect(findGoalOnDate(profile, changes, 'waterGoalMl', '2027-06-10')).toBe(2500);
});
