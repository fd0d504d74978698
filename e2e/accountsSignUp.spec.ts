import { expect, goOffline, goOnline, listEmails, readEmailedCode, test } from './support';
import {
  completeRegistration,
  getField,
  pressButton,
  skipSetupSteps,
  startRegistration,
  submitAge,
  submitLogin,
} from './support/accountSteps';
import { expireResendGap, queryDatabase } from './support/database';

function findUsers(email: string) {
  return queryDatabase('select id from users where email = $1', [email]);
}

function findProfiles(userId: unknown) {
  return queryDatabase('select display_name from profiles where user_id = $1', [userId]);
}

test(
  'five wrong codes lock the code until a new one is sent',
  { tag: '@acceptance-01' },
  async ({ page }) => {
    await page.clock.install();
    const { email } = await startRegistration(page);
    const wrongCode = (await readEmailedCode(email)) === '000000' ? '111111' : '000000';
    const codeField = getField(page, 'Six-digit code');

    for (const remaining of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
      await codeField.pressSequentially(wrongCode);
      await expect(page.getByRole('alert')).toContainText(`${remaining} left`);
      await expect(codeField).toHaveValue('');
      await expect(codeField).toBeEditable();
    }
    await codeField.pressSequentially(wrongCode);
    await expect(page.getByRole('alert')).toHaveText(
      'Too many wrong attempts. Ask for a new code.',
    );
    await expect(codeField).toBeDisabled();
    await expect(page.getByText(/Send a new code in \d+ s/)).toBeVisible();
    expect(await findUsers(email)).toEqual([]);

    await expireResendGap(email);
    await page.clock.fastForward('01:00');
    await pressButton(page, 'Send a new code');
    await codeField.fill(await readEmailedCode(email, 2));
    await expect(page.getByRole('heading', { name: 'When were you born?' })).toBeVisible();
  },
);

test(
  'a 17-year-old is blocked, and no account or profile remains',
  { tag: '@acceptance-02' },
  async ({ page }) => {
    const login = await completeRegistration(page);
    const [user] = await findUsers(login.email);

    await submitAge(page, 17);
    await pressButton(page, 'Change the date');
    expect(await findUsers(login.email)).toHaveLength(1);
    await submitAge(page, 17);
    await pressButton(page, 'Yes, that’s right');

    await expect(page.getByRole('heading', { name: 'Cairnwell is for adults' })).toBeVisible();
    expect(await findUsers(login.email)).toEqual([]);
    expect(await findProfiles(user?.id)).toEqual([]);
    await pressButton(page, 'Close');
    await pressButton(page, 'Sign in');
    await submitLogin(page, login);
    await expect(page.getByRole('alert')).toHaveText('That email or password isn’t right.');
  },
);

test(
  'a new user reaches Home, and a second browser shows the same profile',
  { tag: '@journey' },
  async ({ page, openSecondBrowser }) => {
    const login = await completeRegistration(page);
    const [user] = await findUsers(login.email);
    await submitAge(page, 18);
    await pressButton(page, 'I agree');
    await page.getByRole('switch', { name: 'Medication' }).click();
    await pressButton(page, 'Continue');
    await skipSetupSteps(page, 1);
    await getField(page, 'Name').fill('Priya');
    await getField(page, 'Height, feet').fill('5.6');
    await getField(page, 'Goal weight, stones').fill('11');
    await pressButton(page, 'Finish');
    await expect(page.getByRole('alert')).toHaveText('Enter whole feet, and the rest in inches.');
    await getField(page, 'Height, feet').fill('5');
    await getField(page, 'Height, inches').pressSequentially('6', { delay: 100 });
    await pressButton(page, 'Finish');
    await expect(page.getByRole('heading', { name: /Priya/ })).toBeVisible();
    await expect.poll(() => findProfiles(user?.id)).toEqual([{ display_name: 'Priya' }]);

    const secondPage = await openSecondBrowser();
    await secondPage.goto('/sign-in');
    await submitLogin(secondPage, login);
    await secondPage.getByRole('tab', { name: 'Settings' }).click();
    await expect(secondPage.getByRole('button', { name: 'Trackers, 5 of 8 on' })).toBeVisible();
    await pressButton(secondPage, /^Profile, Priya/);
    await expect(secondPage.getByRole('button', { name: 'Height, 5 ft 6 in' })).toBeVisible();
    await expect(secondPage.getByRole('button', { name: 'Goal weight, 11 st 0 lb' })).toBeVisible();
  },
);

test('a link cannot skip the Age Gate or consent, and details can be skipped', async ({ page }) => {
  await completeRegistration(page);
  await page.goto('/profile');
  await submitAge(page, 50);
  await expect(page.getByRole('heading', { name: 'Your health information' })).toBeVisible();
  await page.goto('/profile');
  await pressButton(page, 'I agree');
  await pressButton(page, 'Continue');
  await skipSetupSteps(page);
  await expect(page.getByRole('button', { name: 'Name, Not set' })).toBeVisible();
});

test('declining consent deletes the account', async ({ page }) => {
  const { email } = await completeRegistration(page);
  await submitAge(page, 50);
  await pressButton(page, 'I don’t agree');
  await pressButton(page, 'Delete account');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await findUsers(email)).toEqual([]);
});

test('the emailed code survives going back and a lost connection', async ({ page }) => {
  const { email } = await startRegistration(page);
  await pressButton(page, 'Back');
  await expect(getField(page, 'Email')).toHaveValue(email);
  await pressButton(page, 'Create account');
  await goOffline(page);
  await getField(page, 'Six-digit code').fill(await readEmailedCode(email));
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await goOnline(page);
  await pressButton(page, 'Try again');
  await expect(getField(page, 'Year')).toBeVisible();
  expect(await listEmails(email)).toHaveLength(1);
});
