import type { Page } from '@playwright/test';
import { OTHER_TEST_PASSWORD } from '../dev/testPasswords';
import {
  API_URL,
  createAccount,
  createEmailAddress,
  expect,
  goOffline,
  goOnline,
  listEmails,
  readEmailedCode,
  test,
} from './support';
import {
  completeRegistration,
  getField,
  pressButton,
  skipSetupSteps,
  submitAge,
} from './support/accountSteps';
import { queryDatabase } from './support/database';
import { signInWithProvider } from './support/providers';

const tag = '@privacy';

async function requestReset(page: Page, email: string, password = OTHER_TEST_PASSWORD) {
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgotten your password?');
  await getField(page, 'New password').fill(password);
  await pressButton(page, 'Email me a code');
}

async function expectCodeToSignIn(page: Page, email: string) {
  await expect(page.getByText(`code we sent to ${email}`)).toBeVisible();
  await getField(page, 'Six-digit code').fill(await readEmailedCode(email));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test('a failed provider list gives its reason and a retry', { tag }, async ({ page }) => {
  await page.route(`${API_URL}/auth/providers`, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(page.getByText(/Apple or Google isn’t available just now\. .+/)).toBeVisible();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test(
  'a reset refuses a common password, and returns to its code after Back',
  { tag },
  async ({ page }) => {
    const { email } = await createAccount();
    await page.goto('/');
    await requestReset(page, email, '1234567890');
    await expect(page.getByText('That password is too easy to guess.')).toBeVisible();
    await getField(page, 'New password').fill(OTHER_TEST_PASSWORD);
    await pressButton(page, 'Email me a code');
    await expect(getField(page, 'Six-digit code')).toBeEditable();
    await pressButton(page, 'Back');
    await pressButton(page, 'Email me a code');
    await expectCodeToSignIn(page, email);
    expect(await listEmails(email)).toHaveLength(1);
  },
);

test(
  'a mistyped reset gives way to the right address after a restart',
  { tag },
  async ({ page }) => {
    const { email } = await createAccount();
    await page.goto('/');
    await requestReset(page, createEmailAddress());
    await expect(getField(page, 'Six-digit code')).toBeEditable();
    await page.goto('/');
    await pressButton(page, 'Back');
    await requestReset(page, email);
    await expectCodeToSignIn(page, email);
  },
);

test('an expired Google session offers Google on Export and Delete', { tag }, async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await signInWithProvider(page, 'Google', email);
  await submitAge(page, 50);
  await pressButton(page, 'I agree');
  await pressButton(page, 'Continue');
  await skipSetupSteps(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await queryDatabase(
    'delete from sessions where user_id = (select id from users where email = $1)',
    [email],
  );

  await page.goto('/profile/delete');
  await page.getByRole('textbox').fill('DELETE');
  await pressButton(page, /^Delete/);
  await expect(page.getByRole('button', { name: 'Sign in again', exact: true })).toBeVisible();

  await page.goto('/profile/export');
  await pressButton(page, /JSON/);
  await pressButton(page, 'Sign in again');
  await expect(page.getByRole('button', { name: /^Continue with/ })).toHaveText([
    'Continue with Google',
  ]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await signInWithProvider(page, 'Google', email);
  const download = page.waitForEvent('download');
  await pressButton(page, /JSON/);
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
});

test(
  'an offline sign-out revokes its token on reconnection',
  { tag },
  async ({ page, openApp }) => {
    const { credentials } = await openApp({ path: '/profile' });
    const headers = { authorization: `Bearer ${credentials.token}` };
    const getTokenStatus = async () => (await fetch(`${API_URL}/account`, { headers })).status;
    await goOffline(page);
    await pressButton(page, 'Sign out');
    await pressButton(page.getByRole('dialog'), 'Sign out');
    await page.waitForURL('/welcome');
    expect(await getTokenStatus()).toBe(200);
    await goOnline(page);
    await expect.poll(getTokenStatus).toBe(401);
  },
);

test('a phone that gave an age of 17 is refused for 24 hours', { tag }, async ({ page }) => {
  const refusal = page.getByRole('heading', { name: 'Cairnwell is for adults' });
  await page.clock.install();
  await completeRegistration(page);
  await submitAge(page, 17);
  await pressButton(page, 'Yes, that’s right');
  await expect(refusal).toBeVisible();

  await page.clock.fastForward('23:00:00');
  const { email } = await completeRegistration(page);
  await submitAge(page, 30);
  await expect(refusal).toBeVisible();
  expect(await queryDatabase('select from users where email = $1', [email])).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('@');

  await page.clock.fastForward('01:00:00');
  await completeRegistration(page);
  await submitAge(page, 30);
  await expect(page.getByRole('button', { name: 'I agree' })).toBeVisible();
});
