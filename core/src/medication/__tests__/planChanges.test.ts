import { expect, it } from 'vitest';
import {
  calculateSchedule,
  cancelStop,
  changePlan,
  correctPlan,
  createCorrectionFormValues,
  createPlanFormSchema,
  createPlanFormValues,
  findPlannedStop,
  isStartDateUnconfirmed,
  listMisnamedPacks,
  listPlanPeriods,
  removePlan,
  stopTreatment,
} from '..';
import {
  applyPlanWrites,
  createDose,
  createImportedDose,
  createPack,
  createPlan,
} from './fixtures';

const NOW = Date.parse('2027-03-10T12:00');
const plan = createPlan();
const applyChange = (plans, settings) =>
  applyPlanWrites(plans, changePlan(plans, { ...plan, ...settings }, NOW));
const applyStop = (plans, date, reason) =>
  applyPlanWrites(plans, stopTreatment(plans, date, reason));
const describePeriods = (plans) =>
  listPlanPeriods(plans).map(({ plan: { drugName, doseMg, doseTime }, startDate, endDate }) =>
    `${drugName} ${doseMg} ${doseTime} ${startDate.slice(5)} ${endDate?.slice(5) ?? ''}`.trim(),
  );

it('keeps a future change, which follows a new dose time', () => {
  const plans = applyChange([plan], { doseMg: 7.5, startDate: '2027-03-29' });
  expect(
    describePeriods(applyChange(plans, { doseTime: '20:00', startDate: '2027-03-10' })),
  ).toEqual([
    'Mounjaro 5 09:00 03-01 03-09',
    'Mounjaro 5 20:00 03-10 03-28',
    'Mounjaro 7.5 20:00 03-29',
  ]);
});

it('adds no period for the reminder switch, and replaces the changes after a backdated one', () => {
  expect(applyChange([plan], { remindersOn: false, startDate: '2027-03-10' })).toEqual([
    { ...plan, remindersOn: false },
  ]);
  const plans = applyChange([plan], { doseMg: 7.5, startDate: '2027-03-09' });
  expect(describePeriods(applyChange(plans, { doseMg: 10, startDate: '2027-03-05' }))).toEqual([
    'Mounjaro 5 09:00 03-01 03-04',
    'Mounjaro 10 09:00 03-05',
  ]);
});

it('keeps a planned pause through a change, and its date when it becomes a finish', () => {
  const plans = applyChange(applyStop([plan], '2027-03-20', 'paused'), {
    doseMg: 7.5,
    startDate: '2027-03-10',
  });
  const finishedPlans = applyStop(plans, '2027-04-20', 'finished');
  expect(describePeriods(finishedPlans)).toEqual([
    'Mounjaro 5 09:00 03-01 03-09',
    'Mounjaro 7.5 09:00 03-10 03-19',
  ]);
  expect(finishedPlans.at(-1).endReason).toBe('finished');
});

it('corrects a name across its course, and continues the previous period after a removal', () => {
  const plans = [
    createPlan({ active: false, endDate: '2027-03-08' }),
    createPlan({ id: 'plan-2', doseMg: 7.5, startDate: '2027-03-09' }),
  ];
  const writes = correctPlan(plans, 'plan-2', {
    ...plans[1],
    drugName: 'Zepbound',
    startDate: '2027-03-15',
  });
  expect(describePeriods(applyPlanWrites(plans, writes))).toEqual([
    'Zepbound 5 09:00 03-01 03-14',
    'Zepbound 7.5 09:00 03-15',
  ]);
  expect(describePeriods(applyPlanWrites(plans, removePlan(plans, 'plan-2')))).toEqual([
    'Mounjaro 5 09:00 03-01',
  ]);
});

it('asks again for a new medicine’s start date only after a later dose', () => {
  const [seenDose, laterDose] = [createDose('2027-03-01T09:00'), createDose('2027-03-08T09:00')];
  const plans = applyChange([plan], {
    drugName: 'Wegovy',
    startDate: '2027-03-12',
    precedingDoseAt: seenDose.takenAt,
  });
  const schedule = calculateSchedule(plans, [seenDose, laterDose], '2027-03-10');
  expect([seenDose, laterDose].map((dose) => isStartDateUnconfirmed(schedule, dose))).toEqual([
    false,
    true,
  ]);
});

it('prefills a first plan from the latest run of imported doses', () => {
  const doses = [
    { ...createImportedDose('2027-03-01T07:00', 'Rybelsus'), doseMg: 1.5 },
    ...['02', '03'].map((day) => ({
      ...createImportedDose(`2027-03-${day}T07:15`, 'Rybelsus'),
      doseMg: 4,
    })),
  ];
  expect(createPlanFormValues([], doses, '2027-03-10')).toMatchObject({
    drugName: 'Rybelsus',
    doseMg: '4',
    form: 'tablet',
    intervalDays: '1',
    startDate: '2027-03-02',
    doseTime: '07:15',
  });
});

it('cancels a pause that has not started', () => {
  const plans = applyStop([plan], '2027-03-20', 'paused');
  expect(findPlannedStop(plans, '2027-03-19').startDate).toBe('2027-03-20');
  expect(findPlannedStop(plans, '2027-03-20')).toBeUndefined();
  expect(applyPlanWrites(plans, cancelStop(plans))).toEqual([plan]);
});

const inferredPlans = [
  createPlan({
    id: 'plan-0',
    doseMg: 2.5,
    active: false,
    endDate: '2027-03-08',
    splitFromPlanId: 'plan-1',
  }),
  createPlan({ startDate: '2027-06-07' }),
];

it.each([
  ['2027-05-01', ['Mounjaro 2.5 09:00 03-01 03-08', 'Mounjaro 5 09:00 05-01']],
  ['2027-03-05', ['Mounjaro 2.5 09:00 03-01 03-04', 'Mounjaro 5 09:00 03-05']],
])('corrects the start after an inferred break to %s', (startDate, expected) => {
  const writes = correctPlan(inferredPlans, 'plan-1', { ...plan, startDate });
  expect(describePeriods(applyPlanWrites(inferredPlans, writes))).toEqual(expected);
});

it.each([
  [1, { startDate: '2027-03-01' }, 'startDate'],
  [0, { startDate: '2027-06-07', endDate: null }, 'startDate'],
  [0, { endDate: '2027-06-07' }, 'endDate'],
])('refuses to move period index=%d past its neighbour with %j', (index, values, fieldName) => {
  const period = listPlanPeriods(inferredPlans)[index];
  const result = createPlanFormSchema(inferredPlans, period.plan.id).safeParse({
    ...createCorrectionFormValues(period),
    ...values,
  });
  expect(result.error.issues).toMatchObject([{ path: [fieldName] }]);
});

it('renames the packs of a corrected name, unless another course has that name', () => {
  const packs = [createPack(), createPack({ drugName: 'Wegovy' })];
  expect(listMisnamedPacks([plan], packs, plan, 'Zepbound')).toEqual([packs[0]]);
  expect(listMisnamedPacks([plan], packs, plan, 'mounjaro')).toEqual([]);
  expect(listMisnamedPacks(inferredPlans, packs, inferredPlans[1], 'Zepbound')).toEqual([]);
});
