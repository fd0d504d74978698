import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { getField, pressButton } from './support/accountSteps';
import { emulateNotch } from './support/notch';

async function dragSheetDown(page: Page) {
  await page.getByRole('dialog').getByRole('heading').first().hover();
  await page.mouse.down();
  await page.mouse.move(60, 840, { steps: 8 });
  await page.mouse.up();
}

function openScreen(page: Page, path: string) {
  return page.evaluate((href) => window.cairnwellRouter.push(href), path);
}

test('a drag closes a sheet, and asks first when it holds input', async ({ page, openApp }) => {
  await openApp({ path: '/food/search' });
  await pressButton(page, /^Quick add/);
  await dragSheetDown(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await pressButton(page, /^Create a food/);
  await getField(page, 'Name').fill('Oat bar');
  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport({ ratio: 1 });
  await dragSheetDown(page);
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Name')).toBeInViewport();
  await expect(getField(page, 'Name')).toHaveValue('Oat bar');
});

test('another screen cancels a dialog and hides a sheet, which returns with its input', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/food/search' });
  await pressButton(page, /^Create a food/);
  await getField(page, 'Name').fill('Oat bar');
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();

  await openScreen(page, '/water');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(getField(page, 'Name')).toHaveValue('Oat bar');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toHaveCount(0);
});

test('controls stay clear of the notch and the home indicator', async ({ page, openApp }) => {
  await emulateNotch(page);
  await openApp({ path: '/weight/entry' });
  const backButton = page.getByRole('button', { name: 'Back' });
  await expect.poll(async () => (await backButton.boundingBox())?.y).toBeGreaterThanOrEqual(47);
  const saveBox = await page.getByRole('button', { name: 'Save weight' }).boundingBox();
  expect(saveBox!.y + saveBox!.height).toBeLessThanOrEqual(810);
});
