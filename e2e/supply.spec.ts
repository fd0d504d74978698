import { expect, extendTimeouts, test } from './support';
import { pressButton } from './support/accountSteps';
import { buildDose, fillPickerField, WEEKLY_PLAN, WEEKLY_PLAN_RECORDS } from './support/medication';
import { listReminders } from './support/reminders';

const PACK = {
  id: '6f1c2f0e-5b1d-4c55-9a53-0d7f3f6f7a02',
  drugName: 'Mounjaro',
  doseCount: 4,
  openedDate: '2027-03-01',
  useByDate: null,
  reorderLeadDays: null,
  createdAt: 1,
};
const RECORDS = {
  medicationPlan: [WEEKLY_PLAN],
  doseEntry: [buildDose('2027-03-01T09:00', { packId: PACK.id })],
};

test(
  'doses left and the reorder reminder follow the dose log',
  { tag: ['@journey', '@treatment-history'] },
  async ({ page, openApp }) => {
    await openApp({ records: WEEKLY_PLAN_RECORDS, path: '/medication' });
    await pressButton(page, /^Track your pen/);
    await expect(page.getByText('Was your dose on 1 March from this pen?')).toBeVisible();
    await pressButton(page, 'Yes, count it');
    await page.getByRole('radio', { name: '10 days' }).click();
    await pressButton(page, 'Save pen');
    const card = page.getByRole('group', { name: 'Your pen' });
    await expect(card).toContainText('3 doses left');
    await expect(card).toContainText('Next pen needed for 29 March');
    await expect.poll(() => listReminders(page, 'reorder')).toEqual(['2027-03-19T10:00']);

    await pressButton(page, 'Log dose');
    await expect(page.getByText('dose 2 of 4 in this pen')).toBeVisible();
    await pressButton(page, 'Save dose');
    await expect(card).toContainText('2 doses left');
    await pressButton(page, 'Undo');
    await expect(card).toContainText('3 doses left');
  },
);

for (const [cause, fields] of [
  ['an empty pen', { doseCount: 1 }],
  ['a pen of another strength', { doseMg: 5 }],
] as const) {
  test(
    `a dose after ${cause} asks which pen it is from`,
    { tag: '@treatment-history' },
    async ({ page, openApp }) => {
      const spare = { ...PACK, id: crypto.randomUUID(), doseMg: 7.5, openedDate: null };
      await openApp({
        records: { ...RECORDS, supplyPack: [{ ...PACK, ...fields }, spare] },
        path: '/medication',
      });
      await pressButton(page, 'Log dose');
      await pressButton(page, 'Save dose');
      const sheet = page.getByRole('dialog', { name: 'Which pen?' });
      await expect(sheet.getByRole('button', { name: /^A new pen/ })).toBeVisible();
      await pressButton(sheet, /Unopened/);
      await expect(page.getByRole('group', { name: 'Your pen' })).toContainText(
        '3 doses left1 of 4 used · Opened 8 March',
      );
    },
  );
}

test('a use-by date before the next dose shows a notice until the pen is replaced', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: '2027-03-03T11:00',
    records: { ...RECORDS, supplyPack: [{ ...PACK, useByDate: '2027-03-07' }] },
  });
  await expect(page.getByRole('group', { name: 'Next dose' })).toContainText(
    'use-by date, 7 March',
  );
  await pressButton(page, 'Next dose');
  const card = page.getByRole('group', { name: 'Your pen' });
  await expect(card).toContainText('This pen’s use-by date, 7 March, is before your next dose.');
  await extendTimeouts(page);
  await pressButton(card, 'Start next pen');
  await pressButton(
    page.getByRole('dialog', { name: 'This pen has 3 doses left' }),
    'Start next pen',
  );
  await expect(card).toContainText('4 doses left');
  await expect(card).not.toContainText('use-by date');

  await pressButton(page, /^Stock/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await pressButton(page, 'Stop tracking stock');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Track your pen/ })).toBeVisible();
});

test('a pack of daily tablets needs its dose count', async ({ page, openApp }) => {
  await openApp({
    records: {
      medicationPlan: [
        {
          ...WEEKLY_PLAN,
          drugName: 'Rybelsus',
          doseMg: 4,
          form: 'tablet',
          intervalDays: 1,
          startDate: '2027-03-08',
        },
      ],
    },
    path: '/medication',
  });
  await pressButton(page, /^Track your pack/);
  await pressButton(page, 'Save pack');
  await expect(page.getByText('Enter a whole number from 1 to 365.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Doses when new' }).fill('30');
  await fillPickerField(page, 'Use by', '2028-01-31');
  await pressButton(page, 'Save pack');
  await expect(page.getByRole('group', { name: 'Your pack' })).toContainText(
    'Next pack needed for 7 April',
  );
  for (const name of ['Edit pack', 'Clear “Use by”']) await pressButton(page, name);
  await expect(page.getByRole('button', { name: 'Use by, Choose' })).toBeVisible();
});

test('two years of history end on dose 3 of 4', async ({ page, openApp }) => {
  await openApp({ dayCount: 730, path: '/medication/dose' });
  await expect(page.getByText('dose 3 of 4 in this pen')).toBeVisible();
});
