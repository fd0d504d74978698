import type { Locator, Page } from '@playwright/test';
import { DEMO_ACCOUNT } from '../dev/demoAccount';
import { createAccount, expect, test } from './support';
import { pressButton } from './support/accountSteps';

// The tests share the one demo account.
test.describe.configure({ mode: 'default' });

async function openWidePreview(page: Page): Promise<Locator> {
  const { now } = await createAccount({ ...DEMO_ACCOUNT, dayCount: 7 });
  await page.clock.install({ time: now });
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  return page.getByTitle('Cairnwell').contentFrame().locator('body');
}

test(
  'a wide window opens the demo account in a phone-sized frame',
  { tag: '@journey' },
  async ({ page }) => {
    const app = await openWidePreview(page);

    await page.getByRole('switch', { name: 'Offline' }).check();
    await page.getByRole('button', { name: 'Open demo account' }).click();
    await expect(page.getByRole('alert')).toContainText('offline');

    await page.getByRole('switch', { name: 'Offline' }).uncheck();
    await page.getByRole('button', { name: 'Open demo account' }).click();
    await app.getByRole('button', { name: 'Log dose' }).click();
    await expect(page).toHaveURL(/\/medication\/dose/);
    expect(await app.evaluate(() => window.innerWidth)).toBe(390);
  },
);

test('the typed demo login shows steps, and the panel controls the fakes', async ({ page }) => {
  const app = await openWidePreview(page);
  await pressButton(app, 'Sign in');
  await app.getByRole('textbox', { name: 'Email' }).fill(DEMO_ACCOUNT.email);
  await app.getByRole('textbox', { name: 'Password' }).fill(DEMO_ACCOUNT.password);
  await pressButton(app, 'Sign in');
  const movementCard = app.getByRole('group', { name: 'Movement' });
  await expect(movementCard).toContainText('4,180 steps');

  await pressButton(page, 'Add a walk');
  await expect(movementCard).toContainText('8,080 steps');
  await page
    .getByRole('button', { name: /something planned/ })
    .first()
    .click();
  await pressButton(page.getByRole('group', { name: 'Delivered notification' }), 'Open');
  await expect(page).toHaveURL(/\/medication\/dose/);
});

test('a narrow window opens the panel from a toggle and keeps its settings', async ({ page }) => {
  // The fixtures hide the toggle, so it is activated without a visibility check.
  const openPanel = () => page.getByLabel('Open the dev panel').dispatchEvent('click');
  const microphoneSelect = page
    .getByRole('region', { name: 'Permissions' })
    .getByLabel('Microphone');
  await page.goto('/');
  await openPanel();
  await microphoneSelect.selectOption('Denied');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openPanel();
  await expect(microphoneSelect).toHaveValue('denied');
});
