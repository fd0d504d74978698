import type { Page } from '@playwright/test';
import { expect, extendTimeouts, test } from './support';
import { getField, pressButton } from './support/accountSteps';
import { WEEKLY_PLAN_RECORDS } from './support/medication';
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

test('the last row of a list scrolls clear of a toast', async ({ page, openApp }) => {
  await openApp({ records: WEEKLY_PLAN_RECORDS, path: '/medication' });
  await extendTimeouts(page);
  for (const name of ['Log dose', 'Save dose']) await pressButton(page, name);
  await expect(page.getByRole('heading', { name: 'Medication' })).toBeVisible();
  const toastBox = await page.getByRole('status').filter({ hasText: 'Dose logged' }).boundingBox();
  const lastRow = page.getByRole('button', { name: /^Monday 1 March/ });
  await page.getByRole('heading', { name: 'Dose log' }).scrollIntoViewIfNeeded();
  const getRowBottom = () =>
    lastRow.evaluate((row) => {
      row.scrollIntoView();
      return row.getBoundingClientRect().bottom;
    });
  await expect.poll(getRowBottom).toBeLessThan(toastBox!.y);
});

test('a toast closes when it is tapped, and when a sheet opens', async ({ page, openApp }) => {
  await openApp({ path: '/water', profile: { textSize: 4 } });
  await extendTimeouts(page);
  const message = page.getByRole('status').getByText('Added 250 ml');
  for (const target of [message, page.getByRole('button', { name: 'Your own drink' })]) {
    await pressButton(page, 'Add 250 ml');
    await expect(message).toBeVisible();
    await target.click();
    await expect(message).toBeHidden();
  }
});
