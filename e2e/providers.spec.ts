import { createAccount, createEmailAddress, expect, test } from './support';
import { getField, pressButton, skipSetupSteps, submitAge } from './support/accountSteps';
import { openProviderPage, signInWithProvider } from './support/providers';

for (const providerName of ['Apple', 'Google']) {
  test(`a new ${providerName} user passes the Age Gate and consent, then returns to Home`, async ({
    page,
  }) => {
    const email = createEmailAddress();
    await page.goto('/');
    await signInWithProvider(page, providerName, email);
    await submitAge(page, 50);
    await pressButton(page, 'I agree');
    await pressButton(page, 'Continue');
    await skipSetupSteps(page);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

    await page.goto('/profile/security');
    await expect(page.getByText(`With ${providerName}`)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Change password' })).toBeHidden();
    await pressButton(page, 'Sign out of all devices');
    await pressButton(page, 'Sign out');

    await signInWithProvider(page, providerName, email);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
}

test('cancelling is quiet, and a registered email is told how it signed up', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/');
  const button = page.getByRole('button', { name: 'Continue with Google' });
  await pressButton(await openProviderPage(page, 'Apple'), 'Cancel');
  await expect(button).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await (await openProviderPage(page, 'Google')).close();
  await expect(button).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await signInWithProvider(page, 'Google', email);
  await expect(page.getByRole('alert')).toContainText('Sign in with your email and password');
  await signInWithProvider(page, 'Google', createEmailAddress());
  await expect(getField(page, 'Year')).toBeVisible();
});
