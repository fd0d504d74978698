import { restartApp, setReadFailure } from './screens/steps';
import { expect, goOffline, test } from './support';
import { pressButton } from './support/accountSteps';
import { expectWaterProgress } from './support/water';

test('a tab that crashes leaves the other tabs usable, and recovers on retry', async ({
  page,
  openApp,
}) => {
  // Progress reads older check-ins, which neither launch nor a background task loads.
  await openApp({ dayCount: 90 });
  await restartApp(page);
  await setReadFailure(true)(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Help, Urgent care' })).toBeVisible();

  await setReadFailure(false)(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await pressButton(page, 'Try again');
  await expect(page.getByText('Week by week')).toBeVisible();
});

test('a launch that cannot read storage names 999, and a retry finds the unsynced entry', async ({
  page,
  openApp,
}) => {
  await openApp();
  await goOffline(page);
  await pressButton(page, /250 ml/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await setReadFailure(true)(page);
  await restartApp(page);
  await expect(page.getByRole('heading')).toHaveText('Cairnwell couldn’t open your records');
  await expect(page.getByText('In an emergency, call 999.')).toBeVisible();

  await setReadFailure(false)(page);
  await pressButton(page, 'Try again');
  await expectWaterProgress(page, '250 of 2,000 ml');
});
