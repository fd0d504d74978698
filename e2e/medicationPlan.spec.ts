import { expect, test } from './support';
import {
  fillPickerField,
  getNextDoseCard,
  WEEKLY_PLAN,
  WEEKLY_PLAN_RECORDS as records,
} from './support/medication';

test(
  'a dose on 1 March makes the next one 8 March',
  { tag: '@acceptance-03' },
  async ({ page, openApp }) => {
    await openApp({ now: '2027-03-02T11:00' });
    await getNextDoseCard(page).getByRole('button', { name: 'Set up plan' }).click();
    await expect(page.getByText("Follow your clinician's instructions.")).toBeVisible();
    await page.getByRole('radio', { name: 'Mounjaro' }).click();
    await page.getByRole('radio', { name: '2.5 mg', exact: true }).click();
    await expect(page.getByRole('textbox', { name: 'Days between doses' })).toHaveValue('7');
    await page.getByRole('button', { name: 'Save plan' }).click();

    await getNextDoseCard(page).getByRole('button', { name: 'Log dose' }).click();
    await page.getByRole('button', { name: 'Change' }).click();
    await fillPickerField(page, 'Date', '2027-03-01');
    await fillPickerField(page, 'Time', '09:00');
    await page.getByRole('button', { name: 'Save dose' }).click();

    await expect(getNextDoseCard(page)).toContainText('Monday 8 March, 09:00');
    await expect(getNextDoseCard(page)).toContainText('Mounjaro 2.5 mg · in 6 days');
  },
);

test('logging without a plan leads through setting up a daily tablet', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/medication/dose' });
  await page.getByRole('button', { name: 'Set up plan' }).click();
  await page.getByRole('radio', { name: 'Rybelsus' }).click();
  await page.getByRole('radio', { name: '4 mg' }).click();
  await fillPickerField(page, 'Dose time', '07:00');
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(page.getByRole('button', { name: 'Save dose' })).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Injection site' })).toBeHidden();
  await page.getByRole('button', { name: 'Save dose' }).click();
  await expect(getNextDoseCard(page)).toContainText('next dose tomorrow, 07:00');
});

test('invalid values are explained and an unlisted strength is confirmed', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/medication/plan' });
  const doseField = page.getByRole('textbox', { name: 'Dose', exact: true });
  await doseField.fill('250');
  await page.getByRole('textbox', { name: 'Days between doses' }).fill('91');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the name of your medicine.',
    'Enter a number above 0 and no more than 100.',
    'Enter a whole number of days from 1 to 90.',
  ]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('textbox', { name: 'Medicine name' }).fill('Wegovy');
  await doseField.fill('2,5');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await page.getByRole('button', { name: 'Keep 2.5 mg' }).click();
  await expect
    .poll(() => account.listRecords('medicationPlan'))
    .toMatchObject([{ drugName: 'Wegovy', doseMg: 2.5, intervalDays: 7 }]);
});

test('a new medicine starts a new plan even when the clock is behind', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    now: '2027-03-02T11:00',
    records: { ...records, medicationPlan: [{ ...WEEKLY_PLAN, createdAt: 1_900_000_000_000 }] },
    path: '/medication/plan',
  });
  await page.getByRole('radio', { name: 'Wegovy', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Dose', exact: true })).toHaveValue('');
  await page.getByRole('radio', { name: '1.7 mg' }).click();
  await expect(page.getByText('Last dose: Mounjaro 7.5 mg, Monday 1 March')).toBeVisible();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose the date that your prescriber gave you.',
  );
  await fillPickerField(page, 'Start date', '2027-03-08');
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(getNextDoseCard(page)).toContainText('Monday 8 March, 09:00');
  await expect(getNextDoseCard(page)).toContainText('Wegovy 1.7 mg');
  await expect
    .poll(() => account.listRecords('medicationPlan'))
    .toMatchObject([
      { drugName: 'Mounjaro' },
      { drugName: 'Wegovy', startDate: '2027-03-08', createdAt: 1_900_000_000_001 },
    ]);
});

test('editing and stopping a plan leave logged doses unchanged', async ({ page, openApp }) => {
  const account = await openApp({ records, path: '/medication' });
  await page.getByRole('button', { name: 'Edit plan' }).click();
  await page.getByRole('radio', { name: '10 mg' }).click();
  await fillPickerField(page, 'Dose time', '20:00');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(getNextDoseCard(page)).toContainText('Mounjaro 10 mg · in 9 hours');

  await page.getByRole('button', { name: 'Pause or finish' }).click();
  await page.getByRole('radio', { name: 'Finish' }).click();
  await page.getByRole('button', { name: 'Finish treatment' }).click();
  await expect(getNextDoseCard(page)).toContainText('Treatment finished');
  await expect(
    page.getByRole('button', { name: 'Monday 1 March, 09:00, Mounjaro 7.5 mg' }),
  ).toBeVisible();
  await expect
    .poll(() => account.listRecords('medicationPlan'))
    .toMatchObject([{ doseMg: 7.5, active: false, endDate: '2027-03-07' }]);
});

test('a refused save scrolls to a date field that is out of view', async ({ page, openApp }) => {
  await openApp({ records, path: '/medication/plan', profile: { textSize: 4 } });
  for (const name of ['Ozempic', '1 mg'])
    await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByText('Choose the date that your prescriber gave you.')).toBeInViewport({
    ratio: 1,
  });
});
