import {
  createImportedDose,
  createPlan,
} from '../../../../../core/src/medication/__tests__/fixtures';
import { createPlanSection } from '../document/medicationSections';

const EARLIER_DOSES = [
  createImportedDose('2027-01-04T09:00', 'Mounjaro'),
  createImportedDose('2027-02-01T09:00', 'Wegovy'),
];

function listFacts(doses) {
  return createPlanSection({ plans: [createPlan()], doses, today: '2027-03-08' }).facts;
}

test('the last dose is the latest of any medicine', () => {
  const [, planFact, lastDoseFact] = listFacts(EARLIER_DOSES);
  expect(lastDoseFact.value).toContain('Wegovy');
  expect(lastDoseFact.detail).toBe('1 Feb 2027, 09:00');
  expect(planFact.detail).not.toContain('since');
});

test('another medicine in between restarts the strength period', () => {
  const [, planFact] = listFacts([
    ...EARLIER_DOSES,
    createImportedDose('2027-03-01T09:00', 'Mounjaro'),
  ]);
  expect(planFact.detail).toContain('since 1 Mar 2027');
});

test('the plan history begins with the strengths logged before the first plan', () => {
  const doses = [createImportedDose('2026-12-28T09:00', 'Mounjaro'), ...EARLIER_DOSES];
  expect(
    createPlanSection({ plans: [createPlan()], doses, today: '2027-03-08' }).table.rows,
  ).toEqual([
    ['From 1 Mar 2027', 'Mounjaro 5 mg', 'Weekly'],
    ['1 Feb 2027', 'Wegovy 5 mg', 'from your logged doses'],
    ['28 Dec 2026 to 4 Jan 2027', 'Mounjaro 5 mg', 'from your logged doses'],
  ]);
});
