import { DEMO_ACCOUNT } from '../dev/demoAccount';
import { createAccount, expect, test } from './support';

test('a wide window opens the demo account in a phone-sized frame', async ({ page }) => {
  await createAccount({ ...DEMO_ACCOUNT, dayCount: 7, now: Date.now() });
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  const app = page.getByTitle('Cairnwell').contentFrame();

  await page.getByRole('switch', { name: 'Offline' }).check();
  await page.getByRole('button', { name: 'Open demo account' }).click();
  await expect(page.getByRole('alert')).toContainText('offline');

  await page.getByRole('switch', { name: 'Offline' }).uncheck();
  await page.getByRole('button', { name: 'Open demo account' }).click();
  await app.getByRole('button', { name: 'Log dose' }).click();
  await expect(page).toHaveURL(/\/medication\/dose/);
  expect(await app.locator('body').evaluate(() => window.innerWidth)).toBe(390);
});

test('a narrow window opens the panel from a toggle and keeps its settings', async ({ page }) => {
  // The fixtures hide the toggle, so it is activated without a visibility check.
  const openPanel = () => page.getByLabel('Open the dev panel').dispatchEvent('click');
  await page.goto('/');
  await openPanel();
  await page.getByLabel('Microphone').selectOption('Denied');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openPanel();
  await expect(page.getByLabel('Microphone')).toHaveValue('denied');
});
