import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '../dev/testPasswords';
import {
  createAccount,
  expect,
  extendTimeouts,
  goOffline,
  goOnline,
  readEmailedCode,
  resumeApp,
  test,
  waitForBackgroundWork,
  type TestAccount,
} from './support';
import { getField, pressButton, submitAge, submitLogin } from './support/accountSteps';
import { queryDatabase } from './support/database';
import { changeDeviceEpoch } from './support/device';

function listDrinks({ credentials }: TestAccount) {
  return queryDatabase('select ml from water_entries where user_id = $1', [credentials.account.id]);
}

function listStoredKeys(page: Page, { credentials }: TestAccount) {
  return page.evaluate(
    (id) => window.cairnwellPreview.openDatabase(`cairnwell-user-${id}`).getAllKeys(),
    credentials.account.id,
  );
}

async function queueDrink(page: Page) {
  await goOffline(page);
  await pressButton(page, /250 ml/);
  await expect(page.getByText('Added 250 ml')).toBeVisible();
}

async function openExpiredSignIn(page: Page, account: TestAccount) {
  await queueDrink(page);
  await account.sendRequest('POST', '/auth/logout');
  await goOnline(page);
  await page.goto('/sync');
  await pressButton(page, 'Sign in again');
  await expect(getField(page, 'Email')).toHaveValue(account.email);
}

test('sign-in keeps the form when offline and after a 15 s timeout', async ({ page }) => {
  const account = await createAccount();
  await page.clock.install();
  await page.goto('/sign-in');
  await goOffline(page);
  await submitLogin(page, account);
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await goOnline(page);
  let isRequestHeld = false;
  await page.route('**/auth/login', () => (isRequestHeld = true), { times: 1 });
  await getField(page, 'Password').press('Enter');
  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveAttribute('aria-busy', 'true');
  await expect.poll(() => isRequestHeld).toBe(true);
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('That took too long');
  await expect(getField(page, 'Password')).toHaveValue(account.password);

  await pressButton(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a failed first pull offers a retry, not the Feature Picker', async ({ page }) => {
  await page.route('**/changes*', (route) => route.abort());
  await page.goto('/sign-in');
  await submitLogin(page, await createAccount());
  await pressButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'We couldn’t fetch your records' })).toBeVisible();
  await page.unroute('**/changes*');
  await resumeApp(page);
  await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
});

test('a link opened while signed out resumes after sign-in, above Home', async ({ page }) => {
  await page.goto('/settings/units?source=link');
  await pressButton(page, 'Sign in');
  await submitLogin(page, await createAccount());
  await expect(page.getByRole('heading', { name: 'Units' })).toBeVisible();
  await expect(page).toHaveURL('/settings/units?source=link');
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
});

test('signing out warns about an unsynced entry, then erases the device', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await queueDrink(page);
  await page.goto('/profile');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change is only on this phone');
  expect(await listStoredKeys(page, account)).not.toEqual([]);
  await pressButton(page, 'Sign out anyway');
  await pressButton(page, 'Sign in');
  expect(await listStoredKeys(page, account)).toEqual([]);

  await goOnline(page);
  await submitLogin(page, account);
  await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
  await waitForBackgroundWork(page);
  expect(await listDrinks(account)).toEqual([]);
});

test('signing out sends queued entries first', async ({ page, openApp }) => {
  const account = await openApp();
  await extendTimeouts(page);
  let releasePush = () => {};
  const pushGate = new Promise<void>((resolve) => (releasePush = resolve));
  await page.route('**/batch', (route) => pushGate.then(() => route.continue()));
  await pressButton(page, /250 ml/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Profile/);
  await pressButton(page, 'Sign out');
  releasePush();
  await pressButton(page.getByRole('dialog', { name: 'Sign out?' }), 'Sign out');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  expect(await listDrinks(account)).toEqual([{ ml: 250 }]);
});

test('signing in again after expiry resumes the outbox', async ({ page, openApp }) => {
  const account = await openApp();
  await openExpiredSignIn(page, account);
  await submitLogin(page, account);
  await expect(page).toHaveURL('/sync');
  await expect.poll(() => listDrinks(account)).toEqual([{ ml: 250 }]);
});

test('another user who signs in after expiry receives none of the outbox', async ({
  page,
  openApp,
}) => {
  await openExpiredSignIn(page, await openApp());
  const otherAccount = await createAccount({ profile: { displayName: 'Alex' } });
  await submitLogin(page, otherAccount);
  await pressButton(page, 'Switch account');
  await expect(page).not.toHaveURL('/sign-in-again');
  await page.goto('/');
  await expect(page.getByRole('heading', { name: /Alex/ })).toBeVisible();
  await waitForBackgroundWork(page);
  expect(await listDrinks(otherAccount)).toEqual([]);
});

test('an account that a restore lost is set up again with its entries', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const { id } = account.credentials.account;
  await openExpiredSignIn(page, account);
  await queryDatabase('delete from users where id = $1', [id]);
  await changeDeviceEpoch(page, id);

  await pressButton(page, 'Still can’t sign in?');
  await getField(page, 'New password').fill(TEST_PASSWORD);
  await getField(page, 'New password').press('Enter');
  await getField(page, 'Six-digit code').fill(await readEmailedCode(account.email));
  await submitAge(page, 40);
  await pressButton(page, 'I agree');
  await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
  const statement =
    'select ml from water_entries join users on users.id = user_id where email = $1';
  await expect.poll(() => queryDatabase(statement, [account.email])).toEqual([{ ml: 250 }]);
});

test('an account deleted elsewhere is erased here, and Welcome says so', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await account.sendRequest('DELETE', '/account');
  await resumeApp(page);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await listStoredKeys(page, account)).toEqual([]);
});
