import { OTHER_TEST_PASSWORD } from '../dev/testPasswords';
import { createAccount, expect, readEmailedCode, test } from './support';
import { getField, pressButton, startRegistration } from './support/accountSteps';

test(
  'a forgotten password is reset by code, across a restart of the app',
  { tag: '@journey' },
  async ({ page }) => {
    const account = await createAccount();
    await page.goto('/sign-in');
    await getField(page, 'Email').fill(account.email);
    await pressButton(page, 'Forgotten your password?');
    await getField(page, 'New password').fill(OTHER_TEST_PASSWORD);
    await pressButton(page, 'Email me a code');
    await expect(getField(page, 'Six-digit code')).toBeEditable();

    await page.goto('/');
    await getField(page, 'Six-digit code').fill(await readEmailedCode(account.email));
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(account.sendRequest('GET', '/account')).rejects.toThrow('unauthorized');
  },
);

test('a sign-up code is asked for again after a restart, until it expires', async ({ page }) => {
  await page.clock.install();
  const { email } = await startRegistration(page);
  await page.goto('/');
  await expect(page.getByText(email)).toBeVisible();

  await page.clock.fastForward('10:00');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});

test('a signed-in user changes the password with the current one, or resets it', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/profile/security' });
  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill('incorrect');
  await getField(page, 'New password').fill(OTHER_TEST_PASSWORD);
  await pressButton(page, 'Change password');
  await expect(page.getByText('That password isn’t right.')).toBeVisible();
  await getField(page, 'Current password').fill(account.password);
  await getField(page, 'New password').press('Enter');
  await expect(page.getByText('Password changed.')).toBeVisible();

  await pressButton(page, 'Change password');
  await pressButton(page, 'Forgotten your password?');
  await expect(getField(page, 'Current password')).toBeHidden();
  await getField(page, 'New password').fill(account.password);
  await pressButton(page, 'Email me a code');
  await getField(page, 'Six-digit code').fill(await readEmailedCode(account.email));
  await expect(page.getByText('With your email and password')).toBeVisible();
  await expect(account.sendRequest('GET', '/account')).rejects.toThrow('unauthorized');
});

test('a signed-in reset survives a restart, and leaves no email after signing out', async ({
  page,
  openApp,
}) => {
  const { email } = await openApp({ path: '/profile/reset-password' });
  await getField(page, 'New password').fill(OTHER_TEST_PASSWORD);
  await pressButton(page, 'Email me a code');
  await expect(getField(page, 'Six-digit code')).toBeEditable();
  await page.reload();
  await expect(getField(page, 'Six-digit code')).toBeEditable();

  await page.goto('/profile');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});
