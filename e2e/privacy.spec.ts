import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { API_URL, createAccount, expect, goOffline, readEmailedCode, test } from './support';
import { completeRegistration, getField, pressButton, submitAge } from './support/accountSteps';
import { queryDatabase } from './support/database';

async function downloadExport(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

test('the policies open before sign-up and offline, and the form keeps its input', async ({
  page,
}) => {
  await page.goto('/sign-up');
  await getField(page, 'Email').fill('sam@cairnwell.test');
  await pressButton(page, 'Privacy policy');
  await expect(page.getByText('Cairnwell is run by Example Operator Ltd')).toBeVisible();
  await pressButton(page, 'Close');
  await goOffline(page);
  await pressButton(page, 'Terms of use');
  await expect(page.getByRole('heading', { name: 'What you share' })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getField(page, 'Email')).toHaveValue('sam@cairnwell.test');
});

test('an export sends queued entries first, and says so when it cannot', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.route('**/water-entries/**', (route) => route.abort());
  await pressButton(page, /250 ml/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.goto('/profile/export');
  await pressButton(page, 'Export as JSON');
  await expect(page.getByText('1 change hasn’t synced from this phone')).toBeVisible();
  expect(JSON.parse(await downloadExport(page, 'Export anyway'))).toMatchObject({
    waterEntries: [],
  });

  await page.unroute('**/water-entries/**');
  expect(JSON.parse(await downloadExport(page, 'Export as JSON'))).toMatchObject({
    waterEntries: [{ ml: 250 }],
  });
});

test(
  'withdrawing consent offers an export, then deletion erases the device and the server',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const { id } = (await openApp({ dayCount: 14, path: '/profile' })).credentials.account;
    await pressButton(page, /^Legal & policies/);
    await pressButton(page, /^Your consents/);
    await pressButton(page, 'Withdraw consent');
    expect(await downloadExport(page, 'Export as CSV')).toContain(',mg,Mounjaro,taken');
    await pressButton(page, 'Continue to deletion');
    await pressButton(page, 'Delete my account');
    await expect(page.getByText('Type DELETE in capital letters.')).toBeVisible();
    await getField(page, 'Type DELETE to confirm').pressSequentially('DELETE', { delay: 20 });
    await pressButton(page, 'Delete my account');

    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    const listDeviceData = () =>
      page.evaluate(async (databaseName) => {
        const services = window.cairnwellPreview;
        return [
          ...(await services.openDatabase(databaseName).getAllKeys()),
          ...services.fileSharing.sharedFiles,
        ];
      }, `cairnwell-user-${id}`);
    await expect.poll(listDeviceData).toEqual([]);
    await expect
      .poll(() => queryDatabase('select from users where id = $1', [id]), { timeout: 30_000 })
      .toEqual([]);
  },
);

test('the public page deletes an account by emailed code', async ({ page }) => {
  const account = await createAccount();
  await page.goto(`${API_URL}/legal/privacy`);
  await page.getByRole('link', { name: 'Delete account' }).click();
  await getField(page, 'Email').fill(account.email);
  await pressButton(page, 'Email me a code');
  await getField(page, 'Six-digit code').fill(await readEmailedCode(account.email));
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
  await expect(account.sendRequest('GET', '/account')).rejects.toThrow('account_deleted');
});

test('declining consent keeps an account that has since consented on another device', async ({
  page,
}) => {
  const { email } = await completeRegistration(page);
  await submitAge(page, 50);
  await pressButton(page, 'I don’t agree');
  await queryDatabase('update users set consented_at = now() where email = $1', [email]);
  await pressButton(page, 'Delete account');
  await expect(page.getByText('What would you like to track?')).toBeVisible();
  await expect(page.getByText('your account was kept')).toBeVisible();
});

test('a screen that crashes is reported and offers a way Home', async ({ page, openApp }) => {
  await openApp({ path: '/medication/plan' });
  await page.evaluate(() => {
    window.cairnwellPreview.DateTimePicker = () => {
      throw new Error('simulated picker failure');
    };
  });
  await pressButton(page, /^Start date/);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => window.cairnwellPreview.crashReporter.reportedErrors.map(String)),
    )
    .toEqual(['Error: simulated picker failure']);
  await pressButton(page, 'Go to Home');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a failure to open the system settings is shown', async ({ page, openApp }) => {
  await openApp({ path: '/profile/consents' });
  await page.evaluate(() => {
    window.cairnwellPreview.system.openAppSettings = () =>
      Promise.reject(new Error('simulated settings failure'));
  });
  await pressButton(page, 'Open settings');
  await expect(page.getByText('Something went wrong. Please try again.')).toBeVisible();
});
