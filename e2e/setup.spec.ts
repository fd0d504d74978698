import type { Page } from '@playwright/test';
import {
  choosePickerValue,
  createAccount,
  doubleTap,
  expect,
  goOffline,
  goOnline,
  test,
} from './support';
import { getField, pressButton, skipSetupSteps } from './support/accountSteps';
import { queryDatabase } from './support/database';
import { readStoredValue } from './support/device';
import { getNextDoseCard } from './support/medication';
import { openSession } from './support/session';
import { startTapCounter } from './support/taps';
import { typeKeys } from './support/keyboard';

const MAX_SETUP_TAP_COUNT = 12;

/** Opens the Feature Picker on Monday 8 March 2027. */
async function openSetup(page: Page) {
  const account = await createAccount();
  await queryDatabase('delete from profiles where user_id = $1', [account.credentials.account.id]);
  await openSession(page, account);
  return account;
}

async function chooseOptions(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

test.describe('setup', { tag: '@weekly-review' }, () => {
  test(
    'someone in treatment reaches their next dose and total change within 12 taps',
    { tag: '@journey' },
    async ({ page, openSecondBrowser }) => {
      const account = await openSetup(page);
      await goOffline(page);
      const getTapCount = await startTapCounter(page);
      await pressButton(page, 'Continue');
      await chooseOptions(page, 'Mounjaro', '7.5 mg', 'Thursday');
      await pressButton(page, 'Continue');
      await expect(getField(page, 'Weight today, stones')).toBeFocused();
      await typeKeys(page, '1313');
      await getField(page, 'Starting weight, stones').click();
      await typeKeys(page, '1612');
      await pressButton(page, /^Start date/);
      await choosePickerValue(page, '2026-09-10');
      await pressButton(page, 'Continue');
      await pressButton(page, 'Finish');
      await expect(getNextDoseCard(page)).toContainText('Thursday 11 March, 09:00Mounjaro 7.5 mg');
      // A device's calendar takes one more tap than the preview's typed date.
      expect((await getTapCount()) + 1).toBeLessThanOrEqual(MAX_SETUP_TAP_COUNT);

      await goOnline(page);
      await expect.poll(() => account.listRecords('weightReading')).toHaveLength(2);
      for (const device of [page, await openSecondBrowser(account)]) {
        await expect(device.getByText('Monday 8 March · Week 26')).toBeVisible();
        await expect(device.getByRole('heading', { name: '2 st 13 lb down' })).toBeVisible();
        await expect(device.getByText('From 16 st 12 lb on 10 September 2026')).toBeVisible();
      }
    },
  );

  test('answers survive a restart and Skip', async ({ page }) => {
    const account = await openSetup(page);
    await pressButton(page, 'Continue');
    await chooseOptions(page, 'Rybelsus', '4 mg', 'Today');
    await doubleTap(page.getByRole('button', { name: 'Skip for now' }));
    await chooseOptions(page, 'Kilos and cm');
    await getField(page, 'Weight today').fill('93.5');
    await expect
      .poll(() => readStoredValue(page, account.credentials.account.id, 'device/setupDraft'))
      .toContain('93.5');
    await page.reload();
    await expect(getField(page, 'Weight today')).toHaveValue('93.5');
    await skipSetupSteps(page, 2);
    await expect(page.getByRole('group', { name: 'Weight' })).toContainText('93.5 kg');
    await expect(page.getByText('Taken today')).toBeVisible();
    await expect.poll(() => account.listRecords('profile')).toMatchObject([{ weightUnit: 'kg' }]);
  });

  test('Skip asks before it omits an incomplete answer', async ({ page }) => {
    await openSetup(page);
    await pressButton(page, 'Continue');
    await chooseOptions(page, 'Mounjaro', '5 mg');
    await skipSetupSteps(page, 1);
    await pressButton(page, 'Complete it');
    await expect(page.getByText('Choose the date of your dose.')).toBeInViewport();
    await chooseOptions(page, 'Thursday');
    await skipSetupSteps(page, 1);
    await getField(page, 'Starting weight, stones').fill('16');
    await skipSetupSteps(page, 1);
    await pressButton(page, 'Leave it out');
    await skipSetupSteps(page, 1);
    await expect(getNextDoseCard(page)).toContainText('Mounjaro 5 mg');
  });

  test('Import my history opens the import above Home', async ({ page }) => {
    await openSetup(page);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Import my history');
    await expect(page.getByText('Bring your history with you')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('group', { name: 'Weight' })).toBeVisible();
  });
});
