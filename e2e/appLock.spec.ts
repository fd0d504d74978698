import type { Page } from '@playwright/test';
import { expect, goOffline, test, waitForBackgroundWork } from './support';
import { getField, pressButton, submitLogin } from './support/accountSteps';
import { leaveApp, setAppVisibility, setDeviceSecurity } from './support/appLock';
import { getNextDoseCard, WEEKLY_PLAN_RECORDS as records } from './support/medication';
import { tapReminder } from './support/reminders';
import { scanCode } from './support/scanner';

const tag = '@privacy';

async function enableLock(page: Page) {
  await page.getByRole('switch', { name: 'App lock' }).click();
  await pressButton(page, 'Not now');
}

async function expectOnlyLockScreen(page: Page) {
  await expect(page.locator('body')).toHaveText(/^Cairnwell is locked\s+Unlock$/, {
    useInnerText: true,
  });
}

async function unlockApp(page: Page) {
  await setDeviceSecurity(page, { response: 'confirm' });
  await pressButton(page, 'Unlock');
}

test(
  'the lock is offered after the first plan, and is set on this phone only',
  { tag: [tag, '@journey'] },
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp();
    const offer = page.getByRole('group', { name: 'Keep this to yourself?' });
    await expect(offer).toBeHidden();
    await pressButton(page, 'Set up plan');
    await page.getByRole('radio', { name: 'Mounjaro' }).click();
    await page.getByRole('radio', { name: '2.5 mg', exact: true }).click();
    await pressButton(page, 'Save plan');
    await pressButton(offer, 'Lock the app');
    await pressButton(page, 'Turn on discreet mode');
    await expect(getNextDoseCard(page)).not.toContainText('Mounjaro');

    await leaveApp(page, '00:10');
    await expect(getNextDoseCard(page)).toBeVisible();
    await leaveApp(page, '01:00');
    await expectOnlyLockScreen(page);
    await unlockApp(page);
    await page.reload();
    await expect(getNextDoseCard(page)).toBeVisible();
    await expect(offer).toBeHidden();

    await expect
      .poll(async () => (await account.listRecords('profile'))[0]?.discreetMode)
      .toBe(true);
    const secondPage = await openSecondBrowser(account);
    await secondPage.getByRole('tab', { name: 'Settings' }).click();
    await expect(secondPage.getByText('App lock off · Discreet mode on')).toBeVisible();
  },
);

test(
  'no record shows in any frame of a locked launch, link or notification',
  { tag },
  async ({ page, openApp }) => {
    await openApp({ records, path: '/settings/privacy' });
    await enableLock(page);
    await setDeviceSecurity(page, { response: 'hang' });
    await goOffline(page);
    await page.addInitScript(() => {
      new MutationObserver(() => {
        if (/Mounjaro|dose/.test(document.body?.innerText ?? ''))
          sessionStorage.hasShownRecord = 'true';
      }).observe(document, { subtree: true, childList: true, attributes: true });
    });
    await page.goto('/medication');
    await expect(page.getByText(/Mounjaro/).first()).toBeAttached();
    await tapReminder(page, 'dose');
    await page.waitForURL(/medication\/dose/);
    await expectOnlyLockScreen(page);
    expect(await page.evaluate(() => sessionStorage.hasShownRecord)).toBeUndefined();

    await setDeviceSecurity(page, { response: 'refuse' });
    await pressButton(page, 'Unlock');
    await expect(page.getByRole('alert')).toContainText('couldn’t confirm that it’s you');
    await unlockApp(page);
    await expect(page.getByRole('button', { name: 'Save dose' })).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.hasShownRecord)).toBe('true');
  },
);

test(
  'a recording, a sheet’s input and a dialog survive the lock',
  { tag },
  async ({ page, openApp }) => {
    await openApp({ path: '/settings/privacy' });
    await enableLock(page);
    await page.getByRole('radio', { name: 'At once' }).click();
    await page.evaluate(() => window.cairnwellRouter.push('/movement/record'));
    await pressButton(page, 'Start walk');
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
    await page.evaluate(() => window.cairnwellRouter.push('/food/search'));
    await pressButton(page, /^Create a food/);
    await getField(page, 'Name').fill('Oat bar');
    const nameInput = await getField(page, 'Name').elementHandle();
    await pressButton(page, 'Close');

    await setAppVisibility(page, false);
    await expect(page.locator('body')).toHaveText('', { useInnerText: true });
    const device = await page.evaluate(() =>
      window.cairnwellPreview.deviceSecurity.state.getState(),
    );
    expect(device.isAppSwitcherProtected).toBe(true);
    await leaveApp(page, '00:01');
    await expectOnlyLockScreen(page);

    await unlockApp(page);
    await pressButton(page, 'Keep editing');
    await expect(getField(page, 'Name')).toHaveValue('Oat bar');
    expect(await nameInput?.isVisible()).toBe(true);
    await page.evaluate(() => window.cairnwellRouter.push('/movement/record'));
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  },
);

test(
  'the lock outlasts a refusal and a sign-out, and a removed passcode loses nothing',
  { tag },
  async ({ page, openApp }) => {
    const account = await openApp({ records, path: '/settings/privacy' });
    await enableLock(page);
    await setDeviceSecurity(page, { response: 'cancel' });
    await page.getByRole('switch', { name: 'App lock' }).click();
    await page.evaluate(() => window.cairnwellRouter.push('/profile'));
    await pressButton(page, 'Sign out');
    await pressButton(page.getByRole('dialog'), 'Sign out');
    await page.waitForURL('/welcome');
    await page.reload();
    await pressButton(page, 'Sign in');
    await submitLogin(page, account);
    await expectOnlyLockScreen(page);

    await setDeviceSecurity(page, { method: 'none' });
    await pressButton(page, 'Unlock');
    await pressButton(page, 'Turn off app lock and open');
    await expect(getNextDoseCard(page)).toContainText('Mounjaro');
  },
);

test(
  'the camera stops under the lock, and the Undo of a reminder’s Taken appears after it',
  { tag },
  async ({ page, openApp }) => {
    const account = await openApp({ records, now: '2027-03-08T09:05', path: '/settings/privacy' });
    await enableLock(page);
    await page.evaluate(() => window.cairnwellRouter.push('/food/scan'));
    await pressButton(page, 'Continue');
    await scanCode(page, 'no barcode');
    await leaveApp(page, '01:00');
    await expectOnlyLockScreen(page);
    expect(await page.evaluate(() => window.cairnwellPreview.barcodeScanner.emitCode(''))).toBe(
      false,
    );

    await page.evaluate(() =>
      window.cairnwellPreview.notifications.sendResponse({
        id: `dose-${Date.parse('2027-03-08T09:00Z')}`,
        action: 'taken',
        isForeground: true,
        deliveryId: 'delivery',
      }),
    );
    await expect.poll(() => account.listRecords('doseEntry')).toHaveLength(2);
    await waitForBackgroundWork(page);
    await page.clock.fastForward('00:20');
    await unlockApp(page);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await scanCode(page, 'no barcode');
  },
);
