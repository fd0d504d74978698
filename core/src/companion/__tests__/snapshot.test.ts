import { sumBy } from 'es-toolkit/math/sumBy';
import { expect, test } from 'vitest';
import { appendAcknowledgements, buildEmptySnapshot, companionSnapshotSchema } from '..';
import { formatDrinkVolume } from '../../units';
import { createDose, createDrink, createSnapshot, HEADER, PLAN } from './fixtures';

test('full and empty snapshots survive JSON and match the schema', () => {
  for (const snapshot of [createSnapshot(), buildEmptySnapshot(HEADER)])
    expect(companionSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
});

test('a switched-off tracker leaves no data in the snapshot', () => {
  const snapshot = createSnapshot({
    profile: { enabledFeatures: ['food'] },
    doses: [createDose('2027-03-08T10:58')],
    drinks: [createDrink('2027-03-08T10:59', 250)],
  });
  expect(snapshot).toMatchObject({
    medication: null,
    water: null,
    weight: null,
    activity: null,
    undoTargets: [],
  });
});

test('a stopped plan and a summary without figures are left out', () => {
  const activity = { date: '2027-03-08', steps: null, activeKcal: null };
  expect(createSnapshot({ plans: [{ ...PLAN, active: false }], activity })).toMatchObject({
    medication: null,
    activity: null,
  });
});

test('a dose on 22 March projects to 20:00 BST on 29 March', () => {
  const times = createSnapshot().medication?.timesByLogDate['2027-03-22'];
  expect(times?.dueAt).toBe(Date.parse('2027-03-29T19:00Z'));
  expect(times?.reminderTimes[0]).toBe(Date.parse('2027-03-29T19:00Z'));
});

test('250 ml at 00:30 BST counts on 10 June', () => {
  const snapshot = createSnapshot({
    now: Date.parse('2027-06-10T08:00'),
    drinks: [createDrink('2027-06-09T23:30Z', 250)],
  });
  expect(snapshot.water?.drinks).toMatchObject([{ ml: 250, date: '2027-06-10' }]);
});

test('a drink logged as food counts towards water, and is no undo target', () => {
  const foods = [{ ...createDrink('2027-03-08T10:59', 1), name: 'Tea', fluidMl: 260 }];
  expect(createSnapshot({ drinks: [], doses: [], foods })).toMatchObject({
    water: { drinks: [{ ml: 260 }] },
    undoTargets: [],
  });
});

test('eight drinks of 8 fl oz add up to 64 fl oz', () => {
  const drinks = Array.from({ length: 8 }, () => createDrink('2027-03-08T09:00', 227));
  const { water } = createSnapshot({ drinks, profile: { volumeUnit: 'flOz' } });
  const totalMl = sumBy(water?.drinks ?? [], ({ ml }) => ml);
  expect(formatDrinkVolume(totalMl, 'flOz')).toBe('64 fl\u00A0oz');
});

test('only own entries of the last 10 minutes are undo targets', () => {
  const drinks = [createDrink('2027-03-08T10:49:59', 200), createDrink('2027-03-08T10:50', 300)];
  const doses = [createDose('2027-03-08T10:55', { source: 'import' })];
  expect(createSnapshot({ drinks, doses }).undoTargets.map(({ id }) => id)).toEqual([drinks[1].id]);
});

test('the snapshot has the schedule to return to if a recent dose is undone', () => {
  const doses = [createDose('2027-03-01T20:00'), createDose('2027-03-08T10:55')];
  expect(createSnapshot({ doses }).medication).toMatchObject({
    times: { dueAt: Date.parse('2027-03-15T20:00') },
    recentDoses: [{ id: doses[1].id, date: '2027-03-08' }],
    timesWithoutRecentDoses: { dueAt: Date.parse('2027-03-08T20:00') },
  });
});

test('acknowledgements keep the newest 300, and the snapshot stays under 32 KB', () => {
  const ids = Array.from({ length: 300 }, () => crypto.randomUUID());
  const acknowledgedEventIds = appendAcknowledgements(ids, [ids[0], 'new']);
  expect(acknowledgedEventIds).toEqual([...ids.slice(2), ids[0], 'new']);
  expect(JSON.stringify(createSnapshot({ acknowledgedEventIds })).length).toBeLessThan(32_000);
});
