import { expect, it } from 'vitest';
import {
  calculateDoseNumber,
  calculateSpend,
  createPackFormSchema,
  createPackFormValues,
  findEarlierDoseDate,
  findOpenItem,
  findShortfall,
  formatPrice,
  isPastUseBy,
  listStock,
  openPack,
} from '..';
import { calculateSchedule, proposeDoseLinks } from '../../medication';
import {
  createDose,
  createImportedDose,
  createPack,
  createPlan,
  createSkip,
} from '../../medication/__tests__/fixtures';
import { addDays } from '../../time';

const PACK = createPack({ reorderLeadDays: 10 });
const createSpare = (overrides = {}) => ({ ...PACK, id: 'spare', openedDate: null, ...overrides });

function createWeeklyDoses(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createDose(`${addDays('2027-03-01', 7 * index)}T09:00`, { packId: PACK.id }),
  );
}

function getShortfall(packs, doses, today, plans = [createPlan()]) {
  return findShortfall(listStock(packs, doses), calculateSchedule(plans, doses, today), today);
}

it('counts only the taken doses that name the pack', () => {
  const doses = [
    createDose('2027-02-22T09:00'),
    ...createWeeklyDoses(2),
    createImportedDose('2027-03-09T09:00', 'Wegovy'),
    createSkip('2027-03-15T09:00'),
  ];
  expect(listStock([PACK], doses)).toMatchObject([{ remainingCount: 2, status: 'open' }]);
  expect(getShortfall([PACK], doses, '2027-03-16')).toMatchObject({
    date: '2027-04-05',
    reorderDate: '2027-03-26',
  });
});

it.each(['2027-02-15T09:00', '2027-01-04T09:00'])(
  'takes no missed dose from the pack after a last dose at %s',
  (lastTakenAt) => {
    expect(getShortfall([PACK], [createDose(lastTakenAt)], '2027-03-01')).toMatchObject({
      date: '2027-03-29',
      reorderDate: '2027-03-19',
    });
  },
);

it('keeps asking for a pack after a dose that came from none', () => {
  const doses = [...createWeeklyDoses(4), createDose('2027-03-29T09:00')];
  expect(getShortfall([PACK], doses, '2027-03-29')).toMatchObject({
    date: '2027-04-05',
    reorderDate: '2027-03-26',
  });
});

it.each([
  ['no spare', [PACK], '2027-03-29'],
  ['a spare', [PACK, createSpare()], '2027-04-26'],
  ['a spare of another strength', [PACK, createSpare({ doseMg: 7.5 })], '2027-03-29'],
  ['a spare that expires', [PACK, createSpare({ expiryDate: '2027-04-05' })], '2027-04-12'],
  ['a use-by date and three doses left', [{ ...PACK, useByDate: '2027-03-12' }], '2027-03-15'],
])('with %s, needs the next pack for the right dose', (_, packs, expected) => {
  expect(getShortfall(packs, createWeeklyDoses(1), '2027-03-02').date).toBe(expected);
});

it('needs a pack for a planned strength, and none when treatment ends first', () => {
  const change = createPlan({ id: 'plan-2', doseMg: 7.5, startDate: '2027-03-15' });
  expect(
    getShortfall([PACK], createWeeklyDoses(1), '2027-03-02', [createPlan(), change]),
  ).toMatchObject({ date: '2027-03-15', plan: { doseMg: 7.5 } });
  expect(
    getShortfall([PACK], [], '2027-03-01', [createPlan({ active: false, endDate: '2027-03-22' })]),
  ).toBeUndefined();
});

it.each([
  ['unsaved', '2027-03-22T09:00', 4],
  ['unsaved', '2027-03-04T09:00', 2],
  ['2027-03-08T09:00', '2027-03-09T09:00', 2],
])('numbers dose id=%s at %s as %d', (id, dateTime, expectedNumber) => {
  expect(
    calculateDoseNumber(createWeeklyDoses(3), {
      id,
      takenAt: Date.parse(dateTime),
      packId: PACK.id,
    }),
  ).toBe(expectedNumber);
});

it('opens a spare or adds a pack, and finishes the empty one', () => {
  const stock = listStock(
    [{ ...PACK, useByDate: '2027-03-31' }, createSpare()],
    createWeeklyDoses(4),
  );
  const listWrites = (packId) =>
    openPack(stock, { packId, drugName: 'Mounjaro', doseMg: 7.5, openedDate: '2027-03-29' }, 5).map(
      ({ id, fields }) => [id, fields],
    );
  expect(listWrites('spare')).toEqual([
    ['pack-1', { isFinished: true }],
    ['spare', { openedDate: '2027-03-29' }],
  ]);
  expect(listWrites('new')[1]).toEqual([
    'new',
    {
      drugName: 'Mounjaro',
      doseMg: 7.5,
      doseCount: 4,
      reorderLeadDays: 10,
      openedDate: '2027-03-29',
      useByDate: null,
      createdAt: 11,
    },
  ]);
  expect(listWrites('pack-1')).toEqual([]);
});

it.each([
  ['2027-06-06', ['spare']],
  ['2027-06-07', ['pack-1', 'spare']],
])('finishes a pen last used on 8 March only after 90 days: %s', (openedDate, expectedIds) => {
  const stock = listStock([PACK, createSpare({ doseMg: 7.5 })], createWeeklyDoses(2));
  const writes = openPack(
    stock,
    { packId: 'spare', drugName: 'Mounjaro', doseMg: 7.5, openedDate },
    5,
  );
  expect(writes.map(({ id }) => id)).toEqual(expectedIds);
});

it('prefers an open pen that is in date to an older one that is not', () => {
  const packs = [
    { ...PACK, useByDate: '2027-03-07' },
    createPack({ id: 'pack-2', createdAt: 11, openedDate: '2027-03-08' }),
  ];
  const records = { plans: [createPlan()], doses: [], packs };
  expect(proposeDoseLinks(records, createDose('2027-03-08T09:00')).packId).toBe('pack-2');
  expect(findOpenItem(listStock(packs, []), createPlan(), '2027-03-08').pack.id).toBe('pack-2');
});

it('includes the use-by date in the life of the pack', () => {
  const pack = { ...PACK, useByDate: '2027-03-31' };
  expect([isPastUseBy(pack, '2027-03-31'), isPastUseBy(pack, '2027-04-01')]).toEqual([false, true]);
});

const parseForm = (overrides) =>
  createPackFormSchema().safeParse({
    ...createPackFormValues(createPlan(), [], undefined, '2027-03-01'),
    ...overrides,
  });

it('adds up prices exactly, and counts the packs that have one', () => {
  const packs = ['£149.99', '1,100.1', ''].map((price) => parseForm({ price }).data);
  const { totalPence, pricedCount } = calculateSpend(packs);
  expect([formatPrice(totalPence), pricedCount]).toEqual(['£1,250.09', 2]);
});

it.each([
  [{ doseCount: '4.5' }, 'Enter a whole number from 1 to 365.'],
  [{ doseCount: '0' }, 'Enter a whole number from 1 to 365.'],
  [{ price: '-1' }, 'Enter a price in pounds, such as 149.99.'],
  [{ useByDate: '2027-02-28' }, 'This is before the opened date. Check both dates.'],
])('explains invalid values %j', (overrides, expectedMessage) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ message: expectedMessage }]);
});

it.each([
  ['of the planned strength', {}, true],
  ['of another strength', { doseMg: 7.5 }, false],
  ['that expires before it is needed', { expiryDate: '2027-03-20' }, false],
])('reports whether a spare %s is counted', (_, overrides, expected) => {
  const packs = [PACK, createSpare(overrides)];
  expect(getShortfall(packs, createWeeklyDoses(1), '2027-03-02').usesSpares).toBe(expected);
});

it.each([
  ['the last dose', { openedDate: '2027-03-24' }, {}, '2027-03-22'],
  ['a third dose', { openedDate: '2027-03-15' }, {}, '2027-03-08'],
  ['no dose that would empty the pack', { openedDate: '2027-03-08' }, {}, undefined],
  ['no dose over two intervals old', { openedDate: '2027-04-06' }, {}, undefined],
  ['no dose of another strength', { openedDate: '2027-03-24', doseMg: 15 }, {}, undefined],
  ['no dose of another pack', { openedDate: '2027-03-24' }, { packId: 'other' }, undefined],
])('offers a new pack %s', (_, packOverrides, doseOverrides, expected) => {
  const doses = createWeeklyDoses(4).map((dose) => ({ ...dose, packId: null, ...doseOverrides }));
  expect(findEarlierDoseDate({ ...PACK, ...packOverrides }, doses, 7)).toBe(expected);
});
