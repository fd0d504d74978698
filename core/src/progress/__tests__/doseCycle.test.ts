import { expect, it } from 'vitest';
import { createDose, createPlan, createSkip } from '../../medication/__tests__/fixtures';
import { addDays } from '../../time';
import { averageRating } from '../../wellbeing';
import { summarizeDoseCycle } from '..';

const doses = [
  createDose('2027-02-01T20:00', { doseMg: 2.5 }),
  createDose('2027-02-08T20:00', { doseMg: 5 }),
  createSkip('2027-02-15T20:00'),
];
const checkins = [-1, 0, 1, 6, 7, 8, 14, 16].map((dayIndex) => ({
  date: addDays('2027-02-01', dayIndex),
  mood: dayIndex === 1 ? 1 : 4,
  symptoms: dayIndex % 7 === 1 ? ['nausea'] : [],
}));
const createEntry = (date) => ({
  symptom: 'nausea',
  customSymptomId: null,
  severity: 'mild',
  at: Date.parse(`${date}T10:00Z`),
  utcOffsetMinutes: 0,
});
const getCycle = (sources = {}) =>
  summarizeDoseCycle(
    { plans: [createPlan()], doses, checkins, symptomEntries: [], ...sources },
    '2027-02-17',
  );

it('counts from the last taken dose and pools the days after a skip', () => {
  const cycle = getCycle({ symptomEntries: ['2027-02-02', '2027-02-03'].map(createEntry) });
  expect(cycle).toMatchObject({ loggedDayCount: 8, doseCount: 2, weeks: [] });
  expect(
    cycle.days.map((day) => [
      day.dayOffset,
      day.includesLaterDays,
      day.dayCount,
      day.symptoms.length,
      averageRating(day.checkins, 'mood')?.average,
    ]),
  ).toEqual([
    [0, false, 2, 0, 4],
    [1, false, 2, 2, 2.5],
    [2, false, 2, 1, undefined],
    [3, false, 2, 0, undefined],
    [4, false, 2, 0, undefined],
    [5, false, 2, 0, undefined],
    [6, false, 2, 0, 4],
    [7, true, 3, 0, 4],
  ]);
});

it('gives a strength only the days within an interval of its doses', () => {
  expect(getCycle().strengths).toMatchObject([
    { doseMg: 2.5, dayCount: 7, symptoms: [{ date: '2027-02-02' }] },
    { doseMg: 5, dayCount: 7, symptoms: [{ date: '2027-02-09' }] },
  ]);
});

it('needs no check-in', () => {
  const symptomEntries = checkins.map(({ date }) => createEntry(date));
  expect(getCycle({ checkins: [], symptomEntries })).toMatchObject({
    loggedDayCount: 7,
    doseCount: 2,
  });
});

it('groups a daily plan by week, and leaves its days out of a later cycle', () => {
  const dailyPlan = createPlan({ intervalDays: 1 });
  expect(getCycle({ plans: [dailyPlan] })).toMatchObject({
    days: [],
    weeks: [
      { weekStart: '2027-02-15', dayCount: 3 },
      { weekStart: '2027-02-08', dayCount: 7 },
      { weekStart: '2027-02-01', dayCount: 7 },
    ],
  });
  expect(getCycle({ plans: [dailyPlan, createPlan({ id: 'plan-2', createdAt: 2 })] }).days).toEqual(
    [],
  );
});

it.each([
  ['Saxenda', 3],
  ['Victoza', 3],
  ['Liraglutide', 3],
  ['Rybelsus', 3],
  ['Semaglutide', 0],
  ['Unlisted', 0],
])('for imported doses of %s, has %i weeks', (drugName, expectedCount) => {
  const importedDoses = doses.map((dose) => ({ ...dose, drugName, planId: null }));
  expect(getCycle({ plans: [], doses: importedDoses }).weeks).toHaveLength(expectedCount);
});

it('is null with too few logged days or doses', () => {
  expect(getCycle({ checkins: checkins.slice(0, -1) })).toBeNull();
  expect(getCycle({ doses: doses.slice(0, 1) })).toBeNull();
});
