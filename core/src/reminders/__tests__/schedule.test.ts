import { expect, it } from 'vitest';
import {
  addReminderTime,
  calculateReminders,
  calculateReorderReminderDate,
  canNameMedicines,
  findReminderTopic,
  toggleWeekday,
  type HabitSetting,
  type ReminderSources,
} from '..';
import { DEFAULT_PROFILE, type DoseEntry, type MedicationPlan } from '../../entities';
import { calculateSchedule } from '../../medication';
import {
  createDose,
  createPack,
  createPlan,
  createSkip,
} from '../../medication/__tests__/fixtures';

const NOW = Date.parse('2027-03-01T08:00');
const SIX_WEEKDAYS = [1, 2, 3, 4, 5, 6];
const EIGHT_TIMES = ['08:00', '09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00'];
const LARGEST_SETTINGS: HabitSetting[] = [
  { kind: 'water', enabled: true, times: EIGHT_TIMES, weekdays: [...SIX_WEEKDAYS, 7] },
  { kind: 'weighIn', enabled: true, times: ['07:30'], weekdays: SIX_WEEKDAYS },
  { kind: 'checkIn', enabled: true, times: ['19:00'], weekdays: SIX_WEEKDAYS },
];
const SOURCES: ReminderSources = {
  profile: DEFAULT_PROFILE,
  habitSettings: LARGEST_SETTINGS,
  doseSchedule: calculateSchedule([createPlan({ intervalDays: 1 })], [], '2027-03-01'),
  reorderDate: '2027-03-20',
};
const PACK = createPack();

function listDoseTimes(plan: Partial<MedicationPlan>, doses: DoseEntry[], now: string) {
  const sources = {
    profile: DEFAULT_PROFILE,
    habitSettings: [],
    doseSchedule: calculateSchedule([createPlan(plan)], doses, now.slice(0, 10)),
  };
  return calculateReminders(sources, Date.parse(now))
    .slice(0, 3)
    .map(
      ({ trigger }) =>
        trigger.type === 'date' && new Date(trigger.timestamp).toISOString().slice(5, 16),
    );
}

function countByTopic(overrides: Partial<ReminderSources>) {
  const counts: Record<string, number> = {};
  for (const { topic } of calculateReminders({ ...SOURCES, ...overrides }, NOW))
    counts[topic] = (counts[topic] ?? 0) + 1;
  return counts;
}

it('keeps the dose time across the spring clock change', () => {
  expect(
    listDoseTimes({ doseTime: '20:00' }, [createDose('2027-03-22T20:00')], '2027-03-22T20:05')[0],
  ).toBe('03-29T19:00');
});

it.each([
  ['2027-03-26T12:00', ['03-27T01:30', '03-28T01:30', '03-29T00:30']],
  ['2027-10-29T12:00', ['10-30T00:30', '10-31T00:30', '11-01T01:30']],
])('gives a daily 01:30 plan one reminder a day after %s', (now, expectedUtcTimes) => {
  expect(listDoseTimes({ intervalDays: 1, doseTime: '01:30' }, [], now)).toEqual(expectedUtcTimes);
});

it.each([createDose, createSkip])('drops the reminder of a dose logged early %#', (createEntry) => {
  expect(listDoseTimes({}, [createEntry('2027-03-01T08:30')], '2027-03-01T08:31')).toEqual([
    '03-08T09:00',
    '03-15T09:00',
    '03-22T09:00',
  ]);
});

it('has no dose reminder when the plan has them off', () => {
  expect(listDoseTimes({ remindersOn: false }, [], '2027-03-01T08:00')).toEqual([]);
});

it('fits six weeks of daily doses and the largest habit routines', () => {
  expect(countByTopic({})).toEqual({ dose: 42, reorder: 1, water: 8, weighIn: 6, checkIn: 6 });
});

it('gives doses priority within 64 notifications', () => {
  const habitSettings = LARGEST_SETTINGS.map((setting) => ({ ...setting, weekdays: SIX_WEEKDAYS }));
  expect(countByTopic({ habitSettings })).toEqual({
    dose: 8,
    reorder: 1,
    water: 48,
    weighIn: 6,
    checkIn: 1,
  });
});

it('omits switched-off trackers, disabled habits and a past reorder date', () => {
  expect(countByTopic({ profile: { ...DEFAULT_PROFILE, enabledFeatures: ['weight'] } })).toEqual({
    weighIn: 6,
  });
  const habitSettings = LARGEST_SETTINGS.map((setting) => ({ ...setting, enabled: false }));
  expect(countByTopic({ habitSettings, reorderDate: '2027-02-28' })).toEqual({ dose: 42 });
});

it.each([
  [{}, false],
  [{ showMedicineInReminders: true }, true],
  [{ showMedicineInReminders: true, discreetMode: true }, false],
])('allows medicine names for profile %j: %s', (fields, expected) => {
  expect(canNameMedicines({ ...DEFAULT_PROFILE, ...fields })).toBe(expected);
});

it('gives a dose reminder the strength, and a reorder reminder only the name', () => {
  const names = calculateReminders(SOURCES, NOW).flatMap(({ medicines }) => medicines ?? []);
  expect([...new Set(names)]).toEqual(['Mounjaro 5 mg', 'Mounjaro']);
});

it('gives each reminder a unique id that identifies its topic', () => {
  const reminders = calculateReminders(SOURCES, NOW);
  expect(reminders[0]?.id).toBe('dose-1803891600000');
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(63);
  expect(reminders.filter(({ id, topic }) => findReminderTopic(id) !== topic)).toEqual([]);
  expect(findReminderTopic('unknown-1')).toBeUndefined();
});

it('keeps at least one weekday and adds an unused time', () => {
  expect(toggleWeekday([3], 1)).toEqual([1, 3]);
  expect(toggleWeekday([3], 3)).toEqual([3]);
  expect(addReminderTime(['16:30'])).toEqual(['16:30', '17:00']);
  expect(addReminderTime(['08:00', '22:00'])).toEqual(['08:00', '22:00', '09:00']);
});

it.each([
  ['on time', '2027-03-22T09:00', '2027-03-22'],
  ['after the notification', '2027-03-22T11:00', '2027-03-22'],
  ['the evening before', '2027-03-21T20:00', '2027-03-22'],
  ['three mornings before', '2027-03-19T08:00', '2027-03-19'],
  ['three evenings before', '2027-03-19T20:00', '2027-03-20'],
])('keeps one reorder reminder when the last dose is logged %s', (_, dateTime, expectedDate) => {
  const doses = ['2027-03-01T09:00', '2027-03-08T09:00', '2027-03-15T09:00', dateTime].map((time) =>
    createDose(time, { packId: PACK.id, createdAt: Date.parse(time) }),
  );
  const plans = [createPlan()];
  const schedule = calculateSchedule(plans, doses, '2027-03-22');
  expect(
    calculateReorderReminderDate({ plans, doses, packs: [PACK] }, schedule, '2027-03-22'),
  ).toBe(expectedDate);
});

it.each([
  ['another backdated dose', '2027-03-02T08:00', '2027-03-04T20:01'],
  ['the next morning’s dose', '2027-03-05T08:00', '2027-03-05T08:00'],
])('keeps a postponed reorder reminder after %s', (_, takenAt, createdAt) => {
  const pack = { ...PACK, doseCount: 9 };
  const doses = [
    ['2027-03-01T08:00', '2027-03-01T08:00'],
    ['2027-03-04T08:00', '2027-03-04T08:00'],
    // Moves `reorderDate` from 5 to 4 March, after that day's notification time.
    ['2027-03-03T08:00', '2027-03-04T20:00'],
    [takenAt, createdAt],
  ].map(([doseTime, logTime]) =>
    createDose(doseTime, { packId: PACK.id, createdAt: Date.parse(logTime) }),
  );
  const plans = [createPlan({ intervalDays: 1 })];
  const schedule = calculateSchedule(plans, doses, '2027-03-05');
  expect(
    calculateReorderReminderDate({ plans, doses, packs: [pack] }, schedule, '2027-03-05'),
  ).toBe('2027-03-05');
});
