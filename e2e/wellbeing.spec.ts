import type { WellbeingCheckin } from '@cairnwell/core/entities';
import { getCheckinId } from '@cairnwell/core/wellbeing';
import { choosePickerValue, expect, goOffline, goOnline, resumeApp, test } from './support';
import { pressButton } from './support/accountSteps';
import { chooseRatings, getRating } from './support/wellbeing';

const SATURDAY_CHECKIN: WellbeingCheckin = {
  id: getCheckinId('2027-03-06'),
  updatedAt: 1,
  date: '2027-03-06',
  mood: 2,
  energy: 1,
  symptoms: ['headache'],
  note: 'Slept badly',
};
const records = { wellbeingCheckin: [SATURDAY_CHECKIN] };

test(
  'a check-in is edited, removed and restored from the history',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    await openApp({ records, path: '/wellbeing' });
    const row = page.getByRole('button', { name: /^Saturday 6 March, / });
    await row.click();
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Slept badly');
    await getRating(page, 'Mood', 3).click();
    await pressButton(page, 'Save check-in');
    await expect(row).toContainText('OK mood · Very low energy');

    await row.click();
    await pressButton(page, 'Remove check-in');
    await expect(page.getByText('No check-ins yet')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(row).toContainText('Headache');
  },
);

test('answers move to an empty earlier day but never over a stored one', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ records, path: '/wellbeing/check-in?date=2072-01-01' });
  await pressButton(page, 'Save check-in');
  await expect(page.getByText('Answer at least one question')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill('Long walk');
  await chooseRatings(page, 5, 5);
  await pressButton(page, 'Previous day');
  await page.getByRole('button', { name: 'Choose a day, Yesterday' }).click();
  await choosePickerValue(page, '2027-03-06');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save check-in');
  await expect
    .poll(() => account.listRecords('wellbeingCheckin'))
    .toMatchObject([SATURDAY_CHECKIN, { date: '2027-03-07', mood: 5, note: 'Long walk' }]);
});

test('two devices that check in on one day leave one check-in', async ({
  page,
  openApp,
  openSecondBrowser,
}) => {
  const account = await openApp();
  const secondPage = await openSecondBrowser(account);
  await goOffline(secondPage);
  await secondPage.clock.fastForward('10:00');
  for (const [devicePage, mood] of [
    [page, 2],
    [secondPage, 5],
  ] as const) {
    await pressButton(devicePage, 'Check in');
    await chooseRatings(devicePage, mood, 3);
    await pressButton(devicePage, 'Save check-in');
  }
  await goOnline(secondPage);
  await expect.poll(() => account.listRecords('wellbeingCheckin')).toMatchObject([{ mood: 5 }]);
});

test('an untouched form follows the date and a started one keeps it', async ({ page, openApp }) => {
  const account = await openApp({ path: '/wellbeing/check-in' });
  await expect(getRating(page, 'Mood', 1)).toBeVisible();
  await page.clock.setSystemTime('2027-03-10T23:58Z');
  await resumeApp(page);
  await chooseRatings(page, 3, 3);
  await page.clock.setSystemTime('2027-03-11T00:01Z');
  await resumeApp(page);
  await pressButton(page, 'Save check-in');
  await expect
    .poll(() => account.listRecords('wellbeingCheckin'))
    .toMatchObject([{ date: '2027-03-10' }]);
});
