import { createAccount, createEmailAddress, expect, resumeApp, test } from './support';
import { pressButton } from './support/accountSteps';
import { signInWithProvider } from './support/providers';
import { addQuickDrink } from './support/water';

test(
  'signing out during a paused walk warns first',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    await openApp({ path: '/movement/record' });
    await pressButton(page, 'Start walk');
    await pressButton(page, 'Pause');
    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
    await page.evaluate(() => window.cairnwellRouter.navigate('/profile'));
    await pressButton(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('Your workout isn’t saved');
    await pressButton(page, 'Stay signed in');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  },
);

test(
  'another Apple identity needs confirmation, and the old records are erased while signed out',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    const account = await openApp();
    const listStoredKeys = () =>
      page.evaluate(
        (name) => window.cairnwellPreview.openDatabase(name).getAllKeys(),
        `cairnwell-user-${account.credentials.account.id}`,
      );
    await account.sendRequest('POST', '/auth/logout-all');
    await addQuickDrink(page);
    await pressButton(page, 'Sign in again to sync');
    await pressButton(page, 'Use a different account');
    await signInWithProvider(page, 'Apple', createEmailAddress());
    await expect(page.getByRole('dialog')).toContainText('1 change can’t sync');
    await pressButton(page, 'Go back');
    await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();

    await signInWithProvider(page, 'Apple', createEmailAddress());
    await pressButton(page, 'Switch account');
    await pressButton(page, 'Sign out');
    await page.waitForURL('/welcome');
    expect(await listStoredKeys()).toContain('records/waterEntry/2027-03');

    await (await createAccount(account)).sendRequest('DELETE', '/account');
    await resumeApp(page);
    await expect.poll(listStoredKeys).toEqual([]);
  },
);

test(
  'signing out with a draft warns first',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    await openApp({ path: '/roadmap/suggest' });
    await page.getByRole('textbox').first().fill('A shopping list');
    await page.evaluate(() => window.cairnwellRouter.navigate('/profile'));
    await pressButton(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('You have an unsaved draft');
  },
);
