import { expect, it } from 'vitest';
import { buildUnscheduledDoseFields, summarizeChecklists } from '..';
import { createDoses, createSchedule } from './fixtures';

const schedule = createSchedule({ startDate: '2027-03-05' });
const unscheduledDose = {
  id: 'unscheduled',
  updatedAt: 0,
  ...buildUnscheduledDoseFields(schedule, {
    timestamp: Date.parse('2027-03-09T12:00Z'),
    utcOffsetMinutes: 0,
  }),
};
const doses = [
  ...createDoses(schedule, '2027-03-05'),
  createDoses(schedule, '2027-03-06')[0],
  createDoses(schedule, '2027-03-07', 'skipped')[1],
  unscheduledDose,
  { ...createDoses(schedule, '2027-03-10')[1], at: Date.parse('2027-03-11T00:20Z') },
  ...createDoses(schedule, '2027-03-11'),
];

it.each(['2027-03-04', undefined])(
  'counts scheduled doses on logged days only, with startDate=%s',
  (startDate) => {
    expect(summarizeChecklists([schedule], doses, { startDate, endDate: '2027-03-10' })).toEqual({
      scheduledCount: 8,
      takenCount: 4,
      skippedCount: 1,
      unscheduledCount: 1,
      loggedDayCount: 4,
      unloggedDayCount: 2,
    });
  },
);

it('counts no unlogged day on which nothing was scheduled', () => {
  const schedules = [
    createSchedule({ weekdays: [1, 4] }),
    createSchedule({ medicineId: 'antacid', frequency: 'asNeeded', times: [] }),
  ];
  expect(
    summarizeChecklists(schedules, [], { startDate: '2027-03-04', endDate: '2027-03-10' }),
  ).toMatchObject({ scheduledCount: 0, loggedDayCount: 0, unloggedDayCount: 2 });
});
