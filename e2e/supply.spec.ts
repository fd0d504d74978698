import type { EntityFields } from '@cairnwell/core/entities';
import { expect, test } from './support';
import { pressButton } from './support/accountSteps';
import { fillPickerField, WEEKLY_PLAN, WEEKLY_PLAN_RECORDS } from './support/medication';
import { listReminders } from './support/reminders';

const PACK: EntityFields<'supplyPack'> = {
  drugName: 'Mounjaro',
  doseCount: 4,
  openedDate: '2027-03-01',
  useByDate: null,
  reorderLeadDays: null,
  createdAt: 1,
};

test(
  'doses left and the reorder reminder follow the dose log',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    await openApp({ records: WEEKLY_PLAN_RECORDS, path: '/medication' });
    await pressButton(page, /^Track your pen/);
    await fillPickerField(page, 'Opened', '2027-03-01');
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

test('the next pen starts with one tap while logging a dose', async ({ page, openApp }) => {
  await openApp({
    records: { ...WEEKLY_PLAN_RECORDS, supplyPack: [{ ...PACK, doseCount: 1 }] },
    path: '/medication/dose',
  });
  await pressButton(page, 'Start next pen');
  await expect(page.getByText('dose 1 of 1 in this pen')).toBeVisible();
});

test('a use-by date before the next dose shows a notice until the pen is replaced', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: '2027-03-03T11:00',
    records: { ...WEEKLY_PLAN_RECORDS, supplyPack: [{ ...PACK, useByDate: '2027-03-07' }] },
  });
  await expect(page.getByRole('group', { name: 'Next dose' })).toContainText(
    'use-by date, 7 March',
  );
  await pressButton(page, 'Next dose');
  const card = page.getByRole('group', { name: 'Your pen' });
  await expect(card).toContainText('This pen’s use-by date, 7 March, is before your next dose.');
  await pressButton(card, 'Start next pen');
  await pressButton(
    page.getByRole('dialog', { name: 'This pen has 3 doses left' }),
    'Start next pen',
  );
  await expect(card).toContainText('4 doses left');
  await expect(card).not.toContainText('use-by date');

  await pressButton(card, 'Edit pen');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden({ timeout: 3000 });
  await pressButton(page, 'Stop tracking supply');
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
});

test('two years of history end on dose 3 of 4', async ({ page, openApp }) => {
  await openApp({ dayCount: 730, path: '/medication/dose' });
  await expect(page.getByText('dose 3 of 4 in this pen')).toBeVisible();
});
