import { expect, it } from 'vitest';
import { addSnooze, calculateReminders, isObsoleteReminder } from '..';
import { DEFAULT_PROFILE, TRACKERS } from '../../entities';
import { calculateSchedule } from '../../medication';
import { createPlan } from '../../medication/__tests__/fixtures';
import { createDoses, createSchedule } from '../../otherMedicines/__tests__/fixtures';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const PROFILE = { ...DEFAULT_PROFILE, enabledFeatures: [...TRACKERS] };
const REPEATING_PROFILE = { ...PROFILE, reminderRepeatMinutes: 30 };
const METFORMIN = createSchedule();
const RAMIPRIL = createSchedule({
  medicineId: 'ramipril',
  name: 'Ramipril',
  amount: 5,
  times: ['08:00'],
});
const MORNING_DOSE = { topic: 'medicine', dueAt: Date.parse('2027-03-01T08:00') } as const;
const CHECK_IN = { kind: 'checkIn', enabled: true, times: ['19:00'], weekdays: EVERY_DAY };

function listReminders(sources, now = '2027-03-01T07:00') {
  return calculateReminders({ profile: PROFILE, habitSettings: [], ...sources }, Date.parse(now));
}

function formatTrigger({ id, trigger }) {
  return trigger.type === 'date' ? new Date(trigger.timestamp).toISOString().slice(5, 16) : id;
}

it('shares one notification between medicines due together, until each is logged', () => {
  const schedules = [
    METFORMIN,
    RAMIPRIL,
    createSchedule({ medicineId: 'off', remindersOn: false }),
  ];
  const results = [[], [METFORMIN], [METFORMIN, RAMIPRIL]].map((loggedSchedules) => {
    const doses = loggedSchedules.flatMap((schedule) => createDoses(schedule, '2027-03-01'));
    const sources = { otherMedicines: { schedules, doses } };
    const id = 'medicine-1803888000000';
    return [
      listReminders(sources).find((reminder) => reminder.id === id)?.medicines,
      isObsoleteReminder(id, sources, MORNING_DOSE.dueAt),
    ];
  });
  expect(results).toEqual([
    [['Metformin 500 mg', 'Ramipril 5 mg'], false],
    [['Ramipril 5 mg'], false],
    [undefined, true],
  ]);
});

it('repeats an unlogged dose once, also across midnight', () => {
  const sources = {
    profile: REPEATING_PROFILE,
    doseSchedule: calculateSchedule([createPlan({ doseTime: '23:50' })], [], '2027-03-02'),
    otherMedicines: { schedules: [createSchedule({ times: ['23:45'] })], doses: [] },
  };
  const reminders = listReminders(sources, '2027-03-02T00:05');
  const listTimes = (topic) =>
    reminders
      .filter((item) => item.topic === topic)
      .slice(0, 3)
      .map(formatTrigger);
  expect(listTimes('dose')).toEqual(['03-02T00:20', '03-08T23:50', '03-09T00:20']);
  expect(listTimes('medicine')).toEqual(['03-02T00:15', '03-02T23:45', '03-03T00:15']);
});

it('replaces the repeat with the latest snooze, and drops it once the dose is logged', () => {
  const firstSnoozes = addSnooze([], MORNING_DOSE, Date.parse('2027-03-01T08:01'));
  const snoozes = addSnooze(firstSnoozes, MORNING_DOSE, Date.parse('2027-03-01T08:05'));
  const listTimes = (doses) =>
    listReminders(
      { profile: REPEATING_PROFILE, snoozes, otherMedicines: { schedules: [RAMIPRIL], doses } },
      '2027-03-01T08:05',
    )
      .slice(0, 2)
      .map(formatTrigger);
  expect(listTimes([])).toEqual(['03-01T08:20', '03-02T08:00']);
  expect(listTimes(createDoses(RAMIPRIL, '2027-03-01'))).toEqual(['03-02T08:00', '03-02T08:30']);
});

it('keeps every topic within 64 for ten medicines, and marks the last of each cut topic', () => {
  const hours = Array.from({ length: 10 }, (_, index) => 10 + index);
  const reminders = listReminders({
    profile: REPEATING_PROFILE,
    doseSchedule: calculateSchedule([createPlan()], [], '2027-03-01'),
    reorderDate: '2027-03-20',
    appointments: [{ date: '2027-06-01', reminderLeadDays: 1 }],
    otherMedicines: {
      schedules: hours.map((hour) =>
        createSchedule({ medicineId: `${hour}`, times: [`${hour}:00`, `${hour}:10`] }),
      ),
      doses: [],
    },
    habitSettings: [
      { ...CHECK_IN, kind: 'water', times: hours.slice(2).map((hour) => `${hour}:00`) },
      { ...CHECK_IN, kind: 'weighIn', weekdays: EVERY_DAY.slice(1) },
      { ...CHECK_IN, weekdays: EVERY_DAY.slice(1) },
    ],
  });
  const counts = {};
  for (const { topic } of reminders) counts[topic] = (counts[topic] ?? 0) + 1;
  expect(counts).toEqual({
    dose: 16,
    reorder: 1,
    appointment: 1,
    medicine: 26,
    water: 8,
    weighIn: 6,
    checkIn: 6,
  });
  expect(reminders.filter(({ isLastScheduled }) => isLastScheduled).map(formatTrigger)).toEqual([
    '04-19T08:00',
    '04-19T08:30',
    '03-01T16:00',
    '03-01T16:30',
  ]);
});

it('marks no reminder when the medicine itself ends, and has none with the tracker off', () => {
  const otherMedicines = { schedules: [{ ...RAMIPRIL, endDate: '2027-03-02' }], doses: [] };
  expect(listReminders({ otherMedicines }).map(({ isLastScheduled }) => isLastScheduled)).toEqual([
    undefined,
    undefined,
  ]);
  expect(listReminders({ otherMedicines, profile: DEFAULT_PROFILE })).toEqual([]);
});

it('omits only today’s reminder of a logged habit', () => {
  const sources = { habitSettings: [CHECK_IN], loggedHabits: ['checkIn'] };
  expect(listReminders(sources).slice(0, 8).map(formatTrigger)).toEqual([
    ...[2, 3, 4, 5, 6, 7].map((weekday) => `checkIn-${weekday}-19:00`),
    '03-08T19:00',
    '03-15T19:00',
  ]);
  expect(listReminders(sources, '2027-03-01T19:01').map(formatTrigger)).toEqual(['checkIn-19:00']);
});
