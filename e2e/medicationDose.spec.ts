import { expect, goOffline, goOnline, resumeApp, test, waitForBackgroundWork } from './support';
import {
  buildDose,
  fillPickerField,
  getNextDoseCard,
  WEEKLY_PLAN,
  WEEKLY_PLAN_RECORDS as records,
} from './support/medication';

test('a double tap on Save stores one dose with its site', async ({ page, openApp }) => {
  const account = await openApp({ records, path: '/medication/dose' });
  await expect(page.getByText('Last time: stomach, left (1 March)')).toBeVisible();
  await page.getByRole('radio', { name: 'Thigh, right' }).click();
  await page.getByRole('button', { name: 'Save dose' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(page.getByText('Dose logged')).toBeVisible();
  await expect
    .poll(() => account.listRecords('doseEntry'))
    .toMatchObject([{}, { injectionSite: 'thighRight' }]);
});

test('a dose becomes overdue after 24 hours, and a skip clears that', async ({ page, openApp }) => {
  await openApp({ records });
  await expect(getNextDoseCard(page)).toContainText('due, not logged');
  await page.clock.setSystemTime(new Date('2027-03-09T09:01'));
  await resumeApp(page);
  await expect(getNextDoseCard(page)).toContainText('Overdue');
  await expect(getNextDoseCard(page)).toContainText(
    'The dose planned for Monday 8 March, 09:00 is not logged.',
  );

  await page.getByRole('button', { name: 'Log dose' }).click();
  await page.getByRole('button', { name: 'I skipped this dose' }).click();
  await page.getByRole('button', { name: 'Save as skipped' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose a reason or write your own.');
  await page.getByRole('radio', { name: 'Unwell' }).click();
  await page.getByRole('button', { name: 'Save as skipped' }).click();
  await expect(getNextDoseCard(page)).toContainText(
    'Skipped on 8 March. Next reminder 15 March, 09:00',
  );

  await page.getByRole('button', { name: 'Next dose' }).click();
  await expect(
    page.getByRole('button', { name: 'Yesterday, Mounjaro 7.5 mg, Unwell, Skipped' }),
  ).toBeVisible();
});

test('a backdated dose is listed and leaves the next dose unchanged', async ({ page, openApp }) => {
  await openApp({ records, path: '/medication' });
  await page.getByRole('button', { name: 'Log dose' }).click();
  await page.getByRole('button', { name: 'Change' }).click();
  await fillPickerField(page, 'Date', '2027-02-15');
  await fillPickerField(page, 'Time', '18:30');
  await page.getByRole('radio', { name: '5 mg', exact: true }).click();
  await page.getByRole('button', { name: 'Save dose' }).click();
  await expect(
    page.getByRole('button', { name: 'Monday 15 February, 18:30, Mounjaro 5 mg' }),
  ).toBeVisible();
  await expect(getNextDoseCard(page)).toContainText('Today, 09:00');
});

test('an invalid strength and a future time are refused', async ({ page, openApp }) => {
  const account = await openApp({ records, path: '/medication/dose' });
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('textbox', { name: 'Dose' }).fill('250');
  await fillPickerField(page, 'Time', '23:00');
  await page.getByRole('button', { name: 'Save dose' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a time that is not in the future.',
    'Enter a number above 0 and no more than 100.',
  ]);
  await waitForBackgroundWork(page);
  expect(await account.listRecords('doseEntry')).toHaveLength(1);
});

test('a dose is edited, removed and restored by Undo', async ({ page, openApp }) => {
  const account = await openApp({ records, path: '/medication' });
  await page.getByRole('button', { name: 'Monday 1 March, 09:00' }).click();
  await fillPickerField(page, 'Date', '2027-03-02');
  await page.getByRole('radio', { name: 'Upper arm, left' }).click();
  await page.getByRole('button', { name: 'Save dose' }).click();
  await expect(getNextDoseCard(page)).toContainText('Tomorrow, 09:00');
  await page.getByRole('button', { name: 'Dismiss' }).click();

  const row = page.getByRole('button', {
    name: 'Tuesday 2 March, 09:00, Mounjaro 7.5 mg, Upper arm, left',
  });
  await row.click();
  await page.getByRole('button', { name: 'Remove dose' }).click();
  await expect(page.getByRole('heading', { name: 'No doses yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
  await expect
    .poll(() => account.listRecords('doseEntry'))
    .toMatchObject([{ injectionSite: 'armLeft' }]);
});

test('a second dose within half the interval shows the first and asks', async ({
  page,
  openApp,
}) => {
  await openApp({ now: '2027-03-03T11:00', records, path: '/medication/dose' });
  await page.getByRole('button', { name: 'Save dose' }).click();
  await expect(page.getByRole('dialog')).toContainText('Mounjaro 7.5 mg Monday 1 March, 09:00');
  await page.getByRole('button', { name: 'Keep both' }).click();
  await expect(getNextDoseCard(page)).toContainText('Wednesday 10 March, 09:00');
});

test('doses from two devices are both kept and flagged', async ({ page, openApp }) => {
  const account = await openApp({ records, path: '/medication' });
  await page.getByRole('button', { name: 'Log dose' }).click();
  await goOffline(page);
  await account.putRecords({ doseEntry: [buildDose('2027-03-08T09:00', { source: 'watch' })] });
  await page.getByRole('button', { name: 'Save dose' }).click();
  await expect(page.getByText('Dose logged')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Your last two doses are logged close together.')).toBeVisible();
  await page.getByRole('heading', { name: 'Dose log' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Close to another dose' })).toHaveCount(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByText('Your two latest doses are logged close together. Check them'),
  ).toBeVisible();
});

test('a dose logged in London keeps its date and time in Dubai', async ({
  openApp,
  openSecondBrowser,
}) => {
  const account = await openApp({
    records: { medicationPlan: [WEEKLY_PLAN], doseEntry: [buildDose('2027-03-01T22:00')] },
  });
  const dubaiPage = await openSecondBrowser(account, { timezoneId: 'Asia/Dubai' });
  await dubaiPage.getByRole('button', { name: 'Next dose' }).click();
  await expect(dubaiPage.getByRole('button', { name: 'Monday 1 March, 22:00' })).toBeVisible();
});
