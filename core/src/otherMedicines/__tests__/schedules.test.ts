import { describe, expect, it } from 'vitest';
import {
  changeSchedule,
  createMedicineDoseFormSchema,
  createMedicineDoseFormValues,
  createScheduleFormSchema,
  createScheduleFormValues,
  listChecklistItems,
  listOtherMedicines,
  stopMedicine,
  summarizeMedicinePeriods,
} from '..';
import { createDoses, createSchedule } from './fixtures';

const TODAY = '2027-03-10';
const NOW = Date.parse('2027-03-10T12:00Z');
const current = createSchedule({ id: 'current' });
const planned = createSchedule({ id: 'planned', startDate: '2027-03-20', amount: 1000 });

function parseForm(values: object, period = current) {
  return createScheduleFormSchema('metformin').safeParse({
    ...createScheduleFormValues(period, TODAY),
    ...values,
  });
}

describe('the schedule form', () => {
  it.each([
    [{ name: ' ' }, 'name'],
    [{ amount: '0' }, 'amount'],
    [{ amount: 'two' }, 'amount'],
    [{ times: ['08:00', '08:00'] }, 'times'],
    [{ frequency: 'weekdays', weekdays: [] }, 'weekdays'],
    [{ frequency: 'interval', intervalDays: '1.5' }, 'intervalDays'],
    [{ endDate: '2027-03-09' }, 'endDate'],
  ])('refuses %j', (values, field) => {
    expect(parseForm(values).error?.issues.map(({ path }) => path)).toEqual([[field]]);
  });

  it('ignores the fields that the frequency hides', () => {
    const values = { frequency: 'asNeeded', intervalDays: 'x', times: ['08:00', '08:00'] };
    expect(parseForm(values).data).toMatchObject({
      times: [],
      weekdays: [],
      intervalDays: null,
      remindersOn: false,
    });
  });
});

describe('changeSchedule', () => {
  it('starts a period for a new amount and leaves the earlier one', () => {
    expect(changeSchedule([current], parseForm({ amount: '1,000' }).data, NOW)).toMatchObject([
      { type: 'create', fields: { medicineId: 'metformin', amount: 1000, startDate: TODAY } },
    ]);
  });

  it('starts no period for an end date or the reminder switch', () => {
    const fields = { endDate: '2027-04-01', remindersOn: false };
    expect(changeSchedule([current], parseForm(fields).data, NOW)).toMatchObject([
      { type: 'patch', id: 'current', fields },
    ]);
  });

  it('replaces a planned change, and switches reminders off at once', () => {
    const settings = parseForm({ amount: '850', remindersOn: false }, planned).data;
    expect(changeSchedule([current, planned], settings, NOW)).toMatchObject([
      { type: 'patch', id: 'current', fields: { remindersOn: false } },
      { type: 'delete', id: 'planned' },
      { type: 'create', fields: { amount: 850, startDate: '2027-03-20' } },
    ]);
  });

  it('keeps the creation time when the only period is replaced', () => {
    const settings = parseForm({ startDate: '2027-02-01' }).data;
    expect(changeSchedule([current], settings, NOW)).toMatchObject([
      { type: 'delete', id: 'current' },
      { type: 'create', fields: { startDate: '2027-02-01', createdAt: 0 } },
    ]);
  });

  it('postpones a period that has not begun', () => {
    const settings = parseForm({ startDate: '2027-03-25' }, planned).data;
    expect(changeSchedule([current, planned], settings, NOW)).toMatchObject([
      { type: 'delete', id: 'planned' },
      { type: 'create', fields: { amount: 1000, startDate: '2027-03-25' } },
    ]);
  });

  it('keeps the dose dates of an interval when the amount changes', () => {
    const period = createSchedule({ frequency: 'interval', weekdays: [], intervalDays: 4 });
    expect(changeSchedule([period], parseForm({ amount: '850' }, period).data, NOW)).toMatchObject([
      { type: 'create', fields: { startDate: TODAY, anchorDate: '2027-03-13' } },
    ]);
  });

  it('keeps the break when a stopped medicine starts again', () => {
    const period = createSchedule({ endDate: '2027-03-04' });
    expect(changeSchedule([period], parseForm({}, period).data, NOW)).toMatchObject([
      { type: 'create', fields: { startDate: TODAY, endDate: null } },
    ]);
  });
});

it('cancels a planned change when a medicine stops', () => {
  expect(stopMedicine([current, planned], TODAY)).toMatchObject([
    { type: 'patch', id: 'current', fields: { endDate: TODAY } },
    { type: 'delete', id: 'planned' },
  ]);
});

it.each([
  ['2027-02-28', 'upcoming'],
  ['2027-03-04', 'current'],
  ['2027-03-05', 'stopped'],
])('on %s a medicine from 1 to 4 March is %s', (date, status) => {
  const schedules = [createSchedule({ endDate: '2027-03-04' })];
  expect(listOtherMedicines(schedules, date)).toMatchObject([{ status }]);
});

it('lists a dose taken after midnight on the day that it was due', () => {
  const dose = { ...createDoses(current, '2027-03-09')[1], at: Date.parse('2027-03-10T00:20Z') };
  const listStatuses = (date: string) =>
    listChecklistItems([current], [dose], date).map((item) => item.dose?.status);
  expect(listStatuses('2027-03-09')).toEqual([undefined, 'taken']);
  expect(listStatuses(TODAY)).toEqual([undefined, undefined]);
});

it('counts the doses of each period within a range', () => {
  const doses = [
    ...createDoses(current, '2027-03-02'),
    ...createDoses(current, '2027-03-19', 'skipped'),
    ...createDoses(planned, '2027-03-20'),
  ];
  const range = { startDate: TODAY, endDate: '2027-03-21' };
  expect(summarizeMedicinePeriods([current, planned], doses, range)).toMatchObject([
    { period: { amount: 1000, endDate: null }, takenCount: 2, skippedCount: 0 },
    { period: { amount: 500, endDate: '2027-03-19' }, takenCount: 0, skippedCount: 2 },
  ]);
});

describe('the dose form', () => {
  const [dose] = createDoses(current, '2027-03-08');
  const parseDose = (values: object) =>
    createMedicineDoseFormSchema(dose, () => NOW).safeParse({
      ...createMedicineDoseFormValues(dose),
      ...values,
    });

  it('refuses a time more than a day from the scheduled date', () => {
    expect(parseDose({ entryTime: null }).error?.issues).toMatchObject([{ path: ['entryTime'] }]);
  });

  it('ignores the hidden amount and time of a skip', () => {
    expect(parseDose({ status: 'skipped', amount: 'x', entryTime: null }).data).toMatchObject({
      amount: 500,
      at: Date.parse('2027-03-08T08:00Z'),
    });
  });
});
