import { expect, test } from 'vitest';
import { DEFAULT_PROFILE, doseEntrySchema, medicationPlanSchema } from '../../entities';
import { createProfileDetailsInput } from '../../profile';
import { calculateTreatmentWeek } from '../../progress';
import { toTimestamp } from '../../time';
import { createWeightInput } from '../../units';
import {
  buildSetupRecords,
  createSetupAnswers,
  createSetupStepSchema,
  listIncompleteSteps,
  listSetupSteps,
} from '..';

const TODAY = '2027-03-08';
const ANSWERS = {
  ...createSetupAnswers(TODAY),
  drugName: 'Mounjaro',
  doseMg: '7.5',
  doseDate: '2027-03-04',
  progressStartDate: '2026-09-10',
  weight: createWeightInput(88),
  startingWeight: createWeightInput(100),
};
const DETAILS = createProfileDetailsInput({
  ...DEFAULT_PROFILE,
  weightUnit: 'kg',
  heightCm: 170,
  goalWeightKg: 75,
});

function buildRecords(answers = {}, draft = {}) {
  return buildSetupRecords(
    {
      step: 'details',
      enabledFeatures: ['medication', 'weight'],
      answers: { ...ANSWERS, ...answers },
      details: DETAILS,
      reminderKinds: ['weighIn', 'water'],
      ...draft,
    },
    toTimestamp(TODAY, '11:00'),
  );
}

test('lists only the steps of enabled trackers', () => {
  expect(listSetupSteps(['water', 'weight'])).toEqual(['features', 'weight', 'details']);
});

test('builds a plan from the last dose, both weights and the reminders of enabled trackers', () => {
  const { plans, doses, ...records } = buildRecords();
  expect(medicationPlanSchema.parse(plans[0])).toMatchObject({
    doseMg: 7.5,
    startDate: '2027-03-04',
  });
  expect(doseEntrySchema.parse(doses[0])).toMatchObject({ planId: plans[0].id, hasTime: false });
  expect(records).toMatchObject({
    profile: { progressStartDate: '2026-09-10', dismissedMilestoneCount: 2 },
    weights: [
      { value: 100, hasTime: false },
      { value: 88, hasTime: true },
    ],
    reminders: [{ kind: 'weighIn', enabled: true }],
  });
});

test.each([
  ['2026-09-10', 26],
  [null, null],
])('with progressStartDate=%s the treatment week is %s', (progressStartDate, expected) => {
  const { plans, doses } = buildRecords({ progressStartDate });
  expect(calculateTreatmentWeek({ plans, doses, progressStartDate }, TODAY)).toBe(expected);
});

test('logs no dose before treatment has started', () => {
  expect(buildRecords({ hasStarted: false, doseDate: '2027-03-11' })).toMatchObject({
    plans: [{ startDate: '2027-03-11' }],
    doses: [],
  });
});

test('the date of a starting weight does not start the weeks of a treatment that is still planned', () => {
  const { plans, doses, profile, weights } = buildRecords({
    hasStarted: false,
    doseDate: '2027-03-11',
  });
  expect(calculateTreatmentWeek({ plans, doses, ...profile }, '2027-03-11')).toBe(1);
  expect(weights).toHaveLength(2);
});

test.each([
  [{}, {}, []],
  [createSetupAnswers(TODAY), {}, []],
  [{ doseDate: null }, {}, ['medication']],
  [{ doseMg: '' }, {}, ['medication']],
  [{ progressStartDate: null }, {}, ['weight']],
  [{ weight: createWeightInput(9) }, {}, ['weight']],
  [{}, { goalWeightKg: createWeightInput(40) }, ['details']],
])('case %#: lists the steps whose input would be omitted', (answers, details, expected) => {
  const draft = { answers: { ...ANSWERS, ...answers }, details: { ...DETAILS, ...details } };
  expect(listIncompleteSteps(draft, listSetupSteps(['medication', 'weight']))).toEqual(expected);
});

test('keeps the valid answers of skipped steps', () => {
  const details = { ...DETAILS, displayName: 'Jo', goalWeightKg: createWeightInput(40) };
  expect(buildRecords({ doseDate: null, progressStartDate: null }, { details })).toMatchObject({
    profile: { displayName: 'Jo', weightUnit: 'kg', heightCm: 170, goalWeightKg: null },
    plans: [],
    weights: [{ value: 88 }],
  });
});

test('ignores the answers of disabled trackers', () => {
  expect(buildRecords({}, { enabledFeatures: ['food'] })).toMatchObject({
    plans: [],
    doses: [],
    weights: [],
    reminders: [],
  });
});

test.each([
  ['medication', { doseMg: '', doseDate: null }, ['doseMg', 'doseDate']],
  ['medication', { progressStartDate: '2027-03-05' }, ['progressStartDate']],
  ['weight', { progressStartDate: null }, ['progressStartDate']],
  ['weight', { weight: createWeightInput(9) }, ['weight']],
  ['weight', createSetupAnswers(TODAY), []],
])('case %#: the %s step reports its own errors', (step, answers, expected) => {
  const { error } = createSetupStepSchema(step, 'kg').safeParse({ ...ANSWERS, ...answers });
  expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expected);
});
