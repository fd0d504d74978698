import type { Page } from '@playwright/test';
import { UNKNOWN_BARCODE } from '../dev/demoProducts';
import {
  API_URL,
  doubleTap,
  expect,
  goOffline,
  goOnline,
  test,
  waitForBackgroundWork,
} from './support';
import { getField } from './support/accountSteps';
import { expectServerFoods, getButton, getSearchField } from './support/food';
import { getDemoBarcode, scanCode, showBarcodeImage } from './support/scanner';

const YOGHURT_NAME = 'High protein strawberry yoghurt';
const YOGHURT_BARCODE = getDemoBarcode('yoghurt');
const GRANOLA_BARCODE = getDemoBarcode('granola');

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function openScanner(page: Page) {
  await getButton(page, 'Scan a barcode').click();
  await getButton(page, 'Continue').click();
}

/** Delays product requests until the returned function is called. */
async function suspendProductRequests(page: Page) {
  let resumeRequests = () => {};
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(new RegExp(`^${API_URL}/products`), (route) =>
    resumption.then(() => route.continue()),
  );
  return resumeRequests;
}

test.describe('packaged foods', { tag: '@packaged-food' }, () => {
  test(
    'a barcode image is logged in three taps, then scans offline on another phone',
    { tag: '@journey' },
    async ({ page, openApp, openSecondBrowser }) => {
      const hostnames = new Set<string>();
      page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
      const account = await openApp();
      await showBarcodeImage(page, YOGHURT_BARCODE);
      await openScanner(page);
      await expect(getHeading(page, YOGHURT_NAME)).toBeVisible();
      await expect(page.getByRole('link', { name: 'From Open Food Facts' })).toBeVisible();
      await doubleTap(getButton(page, 'Add to lunch'));
      await expect(page.getByRole('group', { name: 'Food' })).toContainText('142 kcal');
      const expectedEntry = { name: YOGHURT_NAME, kcal: 142, proteinG: 20, fibreG: null };
      await expectServerFoods(account, [expectedEntry]);
      expect([...hostnames].filter((name) => !/^(127\.0\.0\.1|localhost|)$/.test(name))).toEqual(
        [],
      );
      await expect.poll(() => account.listRecords('customFood')).toHaveLength(1);

      const secondPage = await openSecondBrowser(account);
      await goOffline(secondPage);
      await openScanner(secondPage);
      await scanCode(secondPage, YOGHURT_BARCODE);
      await secondPage.getByRole('radio', { name: 'Half' }).click();
      await getButton(secondPage, 'Add to lunch').click();
      await expect(secondPage.getByRole('group', { name: 'Food' })).toContainText('213 kcal');
    },
  );

  test('several products are scanned in a row, and one is undone and scanned again', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/food' });
    await openScanner(page);
    await scanCode(page, YOGHURT_BARCODE, 0);
    await expect(getHeading(page, YOGHURT_NAME)).toBeVisible();
    await scanCode(page, YOGHURT_BARCODE, 1000);
    await getButton(page, 'Add and scan another').click();
    await expect(getButton(page, 'Undo')).toBeVisible();
    await scanCode(page, YOGHURT_BARCODE, 2000);
    await waitForBackgroundWork(page);
    await expect(getHeading(page, YOGHURT_NAME)).toBeHidden();
    await scanCode(page, GRANOLA_BARCODE, 3000);
    await getButton(page, 'Add and scan another').click();
    await expect(page.getByText('Added Honey and almond granola to lunch')).toBeVisible();
    await getButton(page, 'Undo').click();
    await scanCode(page, `https://example.test/01/0${GRANOLA_BARCODE}`, 5000);
    await page.getByRole('radio', { name: 'Grams' }).click();
    await expect(getField(page, 'Amount')).toHaveValue('45');
    await getField(page, 'Amount').fill('50');
    await getButton(page, 'Add and scan another').click();
    await expectServerFoods(account, [
      { portionLabel: '1 pack', kcal: 142 },
      { portionLabel: '50 g', kcal: 221 },
    ]);
  });

  test('an unknown number is typed without the camera, and its label is questioned', async ({
    page,
    openApp,
  }) => {
    const account = await openApp();
    await page.evaluate(() => window.cairnwellPreview.permissions.setNextAnswer('denied'));
    await openScanner(page);
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await getButton(page, 'Type the number').click();
    await getField(page, 'Barcode number').fill('12345678');
    await getButton(page, 'Find it').click();
    await expect(page.getByText('Check the number.')).toBeVisible();
    await getField(page, 'Barcode number').fill(UNKNOWN_BARCODE);
    await getButton(page, 'Find it').click();

    await getField(page, 'Name').fill('Lemonade');
    await page.getByRole('radio', { name: 'Drink' }).click();
    const figures = {
      'Whole pack': '330',
      Calories: '176',
      Fat: '0',
      Carbohydrate: '10.5',
      Protein: '0',
    };
    for (const [name, value] of Object.entries(figures)) await getField(page, name).fill(value);
    await getButton(page, 'Save').click();
    await expect(page.getByText('these nutrients come to about 42 kcal')).toBeVisible();
    await getButton(page, 'Check them').click();
    await getField(page, 'Calories').fill('');
    await getField(page, 'Or kilojoules').fill('176');
    await getButton(page, 'Save').click();
    await getButton(page, 'Add to lunch').click();
    await expectServerFoods(account, [{ name: 'Lemonade', grams: 330, kcal: 139 }]);
    await expect
      .poll(() => account.listRecords('customFood'))
      .toMatchObject([{ barcode: UNKNOWN_BARCODE, isDrink: true }]);
  });

  test('a failed lookup is retried, and a corrected label wins for its barcode', async ({
    page,
    openApp,
  }) => {
    const account = await openApp();
    await openScanner(page);
    await goOffline(page);
    await scanCode(page, YOGHURT_BARCODE);
    await expect(getHeading(page, 'Create a food')).toBeVisible();
    await goOnline(page);
    await getButton(page, 'Try again').click();
    await getButton(page, 'Doesn’t match the label?').click();
    await expect(getField(page, 'Brand')).toHaveValue('Meadow Farm');
    await getField(page, 'Calories').fill('65');
    await getButton(page, 'Save').click();
    await getButton(page, 'Add to lunch').click();

    await getButton(page, 'Scan a barcode').click();
    await scanCode(page, YOGHURT_BARCODE);
    await expect(page.getByText('Your figures')).toBeVisible();
    await getButton(page, 'Add to lunch').click();
    await expectServerFoods(account, [{ kcal: 130 }, { kcal: 130 }]);
    await expect.poll(() => account.listRecords('customFood')).toMatchObject([{ origin: 'user' }]);
  });

  test('a late lookup does not replace a label that is being typed', async ({ page, openApp }) => {
    await openApp();
    const resumeRequests = await suspendProductRequests(page);
    await openScanner(page);
    await scanCode(page, YOGHURT_BARCODE);
    await getButton(page, 'Enter the label instead').click();
    await getField(page, 'Name').fill('My yoghurt');
    await Promise.all([page.waitForResponse(/products/), resumeRequests()]);
    await getField(page, 'Calories').fill('70');
    await getButton(page, 'Save').click();
    await expect(getHeading(page, 'My yoghurt')).toBeVisible();
  });

  test('branded results arrive beneath local ones and move no control', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/food/search' });
    const resumeRequests = await suspendProductRequests(page);
    await getSearchField(page).fill('cheddar');
    await expect(getHeading(page, 'Results')).toBeVisible();
    const listOffsets = () =>
      page
        .getByRole('button')
        .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().top));
    const initialOffsets = await listOffsets();
    resumeRequests();
    await expect(
      getButton(page, 'Mature cheddar, Meadow Farm · 1 serving · 125 kcal · 8 g protein'),
    ).toBeVisible();
    expect((await listOffsets()).slice(0, initialOffsets.length)).toEqual(initialOffsets);

    await getButton(page, 'Add Mature cheddar').click();
    await getSearchField(page).fill('larkfeild soup');
    await getButton(page, /^Red lentil and carrot soup/).click();
    await page.getByRole('radio', { name: 'Whole pack' }).click();
    await getButton(page, 'Add').click();
    await getButton(page, 'Save to lunch').click();
    await expect
      .poll(async () => (await account.listRecords('foodEntry')).map(({ kcal }) => kcal).sort())
      .toEqual([125, 312]);
  });

  test('a query typed while a branded result is being stored is kept', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/food/search' });
    await getSearchField(page).fill('cheddar');
    const searchInput = await getSearchField(page).evaluateHandle(
      (input: HTMLInputElement) => input,
    );
    // Both events occur in one task, which React can render but a database write cannot complete in.
    await getButton(page, 'Add Mature cheddar').evaluate(async (button: HTMLElement, input) => {
      button.click();
      await Promise.resolve();
      input.setRangeText('larkfield soup', 0, input.value.length);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    }, searchInput);
    await expect.poll(() => account.listRecords('customFood')).toHaveLength(1);
    await expect(getSearchField(page)).toHaveValue('larkfield soup');

    await getButton(page, 'Add Red lentil and carrot soup').click();
    await getButton(page, 'Save to lunch').click();
    await expect
      .poll(async () => (await account.listRecords('foodEntry')).map(({ kcal }) => kcal).sort())
      .toEqual([125, 156]);
    await expect.poll(() => account.listRecords('customFood')).toHaveLength(2);
  });
});
