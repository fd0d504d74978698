import { expect, it } from 'vitest';
import {
  buildNextPackFields,
  calculateDoseNumber,
  calculateSupply,
  createPackFormSchema,
  findPack,
  isPastUseBy,
} from '..';
import type { DoseEntry, SupplyPack } from '../../entities';
import { calculateSchedule } from '../../medication';
import {
  createDose,
  createImportedDose,
  createPlan,
  createSkip,
} from '../../medication/__tests__/fixtures';
import { addDays } from '../../time';

const PACK: SupplyPack = {
  id: 'pack-1',
  updatedAt: 1,
  createdAt: 10,
  drugName: 'Mounjaro',
  doseCount: 4,
  openedDate: '2027-03-01',
  useByDate: '2027-03-31',
  reorderLeadDays: 10,
};

function createWeeklyDoses(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createDose(`${addDays('2027-03-01', 7 * index)}T09:00`),
  );
}

function getSupply(doses: DoseEntry[]) {
  return calculateSupply(PACK, doses, calculateSchedule([createPlan()], doses, '2027-03-20'));
}

it('counts only taken doses of the medicine from the opened date on', () => {
  const doses = [
    createDose('2027-02-22T09:00'),
    createDose('2027-03-01T00:10'),
    createImportedDose('2027-03-08T09:00', 'tirzepatide'),
    createImportedDose('2027-03-09T09:00', 'Wegovy'),
    createSkip('2027-03-15T09:00'),
  ];
  expect(getSupply(doses)).toMatchObject({
    remainingCount: 2,
    runOutDate: '2027-04-05',
    reorderDate: '2027-03-26',
  });
});

it.each([
  ['after the next dose', '2027-02-15T09:00'],
  ['after a break', '2027-01-04T09:00'],
])('counts the run-out date of a pack opened %s from its opened date', (_, lastTakenAt) => {
  expect(getSupply([createDose(lastTakenAt)])).toMatchObject({
    remainingCount: 4,
    runOutDate: '2027-03-29',
    reorderDate: '2027-03-19',
  });
});

it('stops the reorder reminder once more doses are logged than the pack held', () => {
  expect(getSupply(createWeeklyDoses(4))).toMatchObject({
    remainingCount: 0,
    reorderDate: '2027-03-19',
  });
  expect(getSupply(createWeeklyDoses(5))).toMatchObject({ remainingCount: 0, reorderDate: null });
});

it.each([
  ['unsaved', '2027-03-22T09:00', 4],
  ['unsaved', '2027-03-04T09:00', 2],
  ['2027-03-08T09:00', '2027-03-09T09:00', 2],
])('numbers dose id=%s at %s as %d', (id, dateTime, expectedNumber) => {
  expect(
    calculateDoseNumber(PACK, createWeeklyDoses(3), { id, takenAt: Date.parse(dateTime) }),
  ).toBe(expectedNumber);
});

it.each([
  [4, '2027-03-22', '2027-03-23'],
  [4, '2027-03-29', '2027-03-29'],
  [2, '2027-03-10', '2027-03-10'],
  [5, '2027-04-01', '2027-03-29'],
  [8, '2027-04-20', '2027-04-20'],
  [10, '2027-05-04', '2027-04-26'],
])('after %d doses, a pack started on %s opens on %s', (doseCount, date, openedDate) => {
  expect(buildNextPackFields(PACK, createWeeklyDoses(doseCount), date, 5)).toEqual({
    drugName: 'Mounjaro',
    doseCount: 4,
    reorderLeadDays: 10,
    openedDate,
    useByDate: null,
    createdAt: 11,
  });
});

it('finds the pack of a medicine and date', () => {
  const packs = [{ ...PACK, id: 'pack-2', createdAt: 20, openedDate: '2027-03-29' }, PACK];
  expect(findPack(packs, 'mounjaro®')?.id).toBe('pack-2');
  expect(findPack(packs, 'Mounjaro', '2027-03-28')?.id).toBe('pack-1');
  expect(findPack(packs, 'Mounjaro', '2027-02-28')).toBeUndefined();
  expect(findPack(packs, 'Wegovy')).toBeUndefined();
});

it('includes the use-by date in the life of the pack', () => {
  expect(isPastUseBy(PACK, '2027-03-31')).toBe(false);
  expect(isPastUseBy(PACK, '2027-04-01')).toBe(true);
});

it.each([
  [{ doseCount: '4.5' }, 'Enter a whole number from 1 to 365.'],
  [{ doseCount: '0' }, 'Enter a whole number from 1 to 365.'],
  [
    { doseCount: '4', useByDate: '2027-02-28' },
    'This is before the opened date. Check both dates.',
  ],
])('explains invalid values %j', (overrides, expectedMessage) => {
  expect(createPackFormSchema().safeParse({ ...PACK, ...overrides }).error?.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
