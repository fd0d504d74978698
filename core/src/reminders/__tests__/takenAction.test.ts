import { expect, it } from 'vitest';
import { parseDoseNotificationId, resolveTakenDose, resolveTakenMedicines } from '..';
import { createDose, createPlan, createSkip } from '../../medication/__tests__/fixtures';
import { createDoses, createSchedule } from '../../otherMedicines/__tests__/fixtures';

const DOSE_NOTIFICATION = parseDoseNotificationId(`dose-${Date.parse('2027-03-08T09:00')}`);
const PLANS = [createPlan(), createPlan({ id: 'next', startDate: '2027-03-08', doseMg: 7.5 })];
const METFORMIN = createSchedule({ times: ['08:00', '22:00'] });
const RAMIPRIL = createSchedule({ medicineId: 'ramipril', name: 'Ramipril', times: ['08:00'] });

it.each([
  ['on time', [], '03-08T09:05', false, [7.5]],
  ['already taken', [createDose('2027-03-08T08:00')], '03-08T09:05', false, []],
  ['already skipped', [createSkip('2027-03-08T08:00')], '03-08T09:05', false, []],
  ['taken the day before', [createDose('2027-03-07T20:00')], '03-08T09:05', true, []],
  [
    'close to another medicine',
    [createDose('2027-03-07T20:00', { drugName: 'Wegovy', planId: null })],
    '03-08T09:05',
    true,
    [],
  ],
  ['a day late', [], '03-09T09:05', true, []],
])(
  'resolves Taken for a GLP-1 dose %s',
  (_, laterDoses, now, expectedReview, expectedStrengths) => {
    const doses = [createDose('2027-03-01T09:00'), ...laterDoses];
    const { needsReview, records } = resolveTakenDose(
      DOSE_NOTIFICATION,
      { plans: PLANS, doses, packs: [] },
      Date.parse(`2027-${now}`),
    );
    expect([needsReview, records.map(({ fields }) => fields.doseMg)]).toEqual([
      expectedReview,
      expectedStrengths,
    ]);
  },
);

it.each([
  ['both due', '08:00', [], '03-08T08:05', false, ['Metformin', 'Ramipril']],
  ['one logged', '08:00', [METFORMIN], '03-08T08:05', false, ['Ramipril']],
  ['both logged', '08:00', [METFORMIN, RAMIPRIL], '03-10T08:05', false, []],
  ['after the next dose is due', '08:00', [], '03-08T22:05', true, []],
  ['just after midnight', '22:00', [], '03-09T00:30', false, ['Metformin']],
  ['the next morning', '22:00', [], '03-09T07:00', true, []],
  ['at a time no longer scheduled', '09:00', [], '03-08T09:05', true, []],
])(
  'resolves Taken for other medicines: %s',
  (_, time, loggedSchedules, now, expectedReview, expectedNames) => {
    const { needsReview, records } = resolveTakenMedicines(
      parseDoseNotificationId(`medicine-${Date.parse(`2027-03-08T${time}`)}`),
      {
        schedules: [METFORMIN, RAMIPRIL],
        doses: loggedSchedules.flatMap((schedule) => createDoses(schedule, '2027-03-08')),
      },
      Date.parse(`2027-${now}`),
    );
    expect([needsReview, records.map(({ fields }) => fields.name)]).toEqual([
      expectedReview,
      expectedNames,
    ]);
  },
);

it('does not log a medicine that was added after the notification', () => {
  const schedules = [METFORMIN, { ...RAMIPRIL, createdAt: Date.parse('2027-03-08T08:03') }];
  const notification = parseDoseNotificationId(`medicine-${Date.parse('2027-03-08T08:00')}`);
  expect(
    resolveTakenMedicines(notification, { schedules, doses: [] }, Date.parse('2027-03-08T08:05')),
  ).toEqual({ needsReview: true, records: [] });
});

it('needs review after midnight when the medicine was due again before it', () => {
  const schedules = [createSchedule({ times: ['21:00', '23:30'] })];
  const notification = parseDoseNotificationId(`medicine-${Date.parse('2027-03-08T21:00')}`);
  expect(
    resolveTakenMedicines(notification, { schedules, doses: [] }, Date.parse('2027-03-09T00:10')),
  ).toEqual({ needsReview: true, records: [] });
});
