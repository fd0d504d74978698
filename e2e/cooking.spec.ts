import type { Page } from '@playwright/test';
import {
  doubleTap,
  expect,
  goOffline,
  goOnline,
  resumeApp,
  test,
  waitForBackgroundWork,
} from './support';
import { getField, pressButton } from './support/accountSteps';
import { createFoodEntry, expectServerFoods, getButton, getSearchField } from './support/food';
import { getDemoBarcode, scanCode } from './support/scanner';
import { createDrink, expectServerDrinks, expectWaterProgress } from './support/water';

const TAGS = { tag: '@packaged-food' };

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function createOwnFood(page: Page, name: string, grams: string, kcal: string) {
  await getSearchField(page).fill(name);
  await pressButton(page, 'Create a food');
  await page.getByRole('textbox', { name: 'One serving' }).fill(grams);
  await page.getByRole('textbox', { name: 'Calories' }).fill(kcal);
  await pressButton(page, 'Save');
}

test(
  'a private recipe is written offline, logged by search, shared, and spoken on another phone',
  { tag: ['@packaged-food', '@journey'] },
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp({ path: '/food' });
    await goOffline(page);
    await pressButton(page, 'My recipes');
    await pressButton(page, 'New recipe');
    await getField(page, 'Recipe name').fill('Zorblat stew');
    await getField(page, 'Servings').fill('4');
    await page.getByRole('textbox', { name: 'Cooked weight' }).fill('800');
    await getField(page, 'Other ingredients').fill('A bay leaf');
    await pressButton(page, 'Add ingredients');
    await createOwnFood(page, 'Quibble mince', '1000', '160');
    await pressButton(page, 'Done · 1 ingredient');
    await pressButton(page, 'Save recipe');
    await expect(page.getByRole('heading', { name: 'Zorblat stew' })).toBeVisible();
    await expect(getVisibleText(page, '400 kcal')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getButton(page, /^Zorblat stew, 400 kcal/)).toBeVisible();
    await pressButton(page, 'Back');

    await pressButton(page, 'Search foods');
    await getSearchField(page).fill('zorblat');
    await pressButton(page, /^Zorblat stew/);
    await getField(page, 'Amount').fill('150');
    await page.getByRole('radio', { name: 'g', exact: true }).click();
    await pressButton(page, 'Add');
    await pressButton(page, /^Save to/);
    await goOnline(page);
    await expectServerFoods(account, [{ name: 'Zorblat stew', kcal: 300, servingGrams: 200 }]);

    await pressButton(page, 'My recipes');
    await pressButton(page, /^Zorblat stew, 400 kcal/);
    await pressButton(page, /^Share a copy/);
    await getField(page, 'Method').fill('Simmer.');
    await pressButton(page, 'Share recipe');
    await expect(getButton(page, 'Options')).toBeVisible();
    for (const text of ['400 kcal', 'Quibble mince', 'A bay leaf'])
      await expect(getVisibleText(page, text)).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getButton(page, /^Your shared copy/)).toBeVisible();

    await waitForBackgroundWork(page);
    const secondPage = await openSecondBrowser(account);
    await goOffline(secondPage);
    await pressButton(secondPage, 'Speak a meal');
    await pressButton(secondPage, 'Type instead');
    await getField(secondPage, 'What you had').fill('two servings of zorblat stew');
    await pressButton(secondPage, 'Find foods');
    await pressButton(secondPage, /^Save to/);
    await expect(secondPage.getByRole('group', { name: 'Food' })).toContainText('1,100 kcal');
  },
);

test('a drink is one entry in Water, Food and the Diary', TAGS, async ({ page, openApp }) => {
  const account = await openApp({ path: '/water' });
  await pressButton(page, 'Add Tea, 260 ml');
  await expectWaterProgress(page, '260 of 2,000 ml');
  await pressButton(page, 'Your own drink');
  await getField(page, 'Name').fill('Shake');
  await page.getByRole('textbox', { name: 'Amount' }).fill('400');
  await page.getByRole('textbox', { name: 'Calories' }).fill('200');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add Shake, 400 ml');
  await expectWaterProgress(page, '660 of 2,000 ml');

  await pressButton(page, /Tea with milk/);
  await getField(page, 'Amount').fill('2');
  await pressButton(page, 'Save');
  await expectWaterProgress(page, '920 of 2,000 ml');
  await pressButton(page, 'Undo last 400 ml');
  await expectServerFoods(account, [{ name: 'Tea with milk', kcal: 36, fluidMl: 520 }]);
  await expectServerDrinks(account, []);
  await page.goto('/');
  await expectWaterProgress(page, '520 of 2,000 ml');
  await page.goto('/log');
  await expect(getButton(page, /Tea with milk.*520 ml · 36 kcal/)).toHaveCount(1);
});

test(
  'a scanned drink and a preset from the Log tab count towards fluids on both phones',
  TAGS,
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp();
    await pressButton(page, 'Scan a barcode');
    await pressButton(page, 'Continue');
    await scanCode(page, getDemoBarcode('shake'));
    await pressButton(page, 'Add to lunch');
    await expectWaterProgress(page, '330 of 2,000 ml');
    await expectServerFoods(account, [{ kcal: 185, fluidMl: 330 }]);

    const secondPage = await openSecondBrowser(account);
    await expectWaterProgress(secondPage, '330 of 2,000 ml');
    await secondPage.goto('/log');
    await pressButton(secondPage, 'Log drink');
    await doubleTap(getButton(secondPage, 'Add Tea, 260 ml'));
    await expect(getButton(secondPage, /Tea with milk.*260 ml · 18 kcal/)).toHaveCount(1);
    await expect.poll(() => account.listRecords('foodEntry')).toHaveLength(2);
    await resumeApp(page);
    await expectWaterProgress(page, '590 of 2,000 ml');
  },
);

test(
  'saved meals follow a corrected food, halve, and toggle separately',
  TAGS,
  async ({ page, openApp }) => {
    const account = await openApp({ path: '/food' });
    await pressButton(page, 'Add to lunch');
    await createOwnFood(page, 'Zorblat', '100', '218');
    await pressButton(page, 'Save to lunch');
    for (const name of ['Desk lunch', 'Home lunch']) {
      await pressButton(page, 'Keep lunch as a saved meal');
      await getField(page, 'Name').fill(name);
      await pressButton(page, 'Save');
    }
    await pressButton(page, 'My foods and meals');
    await pressButton(page, /^Zorblat, 218/);
    await page.getByRole('textbox', { name: 'Calories' }).fill('128');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');

    await page.clock.fastForward('24:00:00');
    await pressButton(page, 'Lunch: Same as yesterday');
    await page.clock.fastForward('01:00');
    await pressButton(page, 'Add to dinner');
    await getSearchField(page).fill('desk');
    await waitForBackgroundWork(page);
    await expect(page.getByText('No foods found')).toBeHidden();
    await pressButton(page, /^Desk lunch/);
    await page.getByRole('radio', { name: 'Half' }).click();
    await pressButton(page, 'Add');
    await expect(getButton(page, 'Remove Desk lunch')).toBeVisible();
    await expect(getButton(page, 'Add Home lunch')).toBeVisible();
    await pressButton(page, 'Save to dinner');
    await expectServerFoods(account, [{ kcal: 218 }, { kcal: 128 }, { kcal: 64 }]);
  },
);

test('an earlier day keeps the goals that applied then', TAGS, async ({ page, openApp }) => {
  await openApp({
    path: '/water',
    records: {
      waterEntry: [createDrink(2080, '2027-03-07T12:00')],
      foodEntry: [createFoodEntry('Stew', 'dinner', '2027-03-07T18:00')],
    },
  });
  await pressButton(page, /^Daily goal/);
  await page.getByRole('textbox', { name: 'Water each day' }).fill('2500');
  await pressButton(page, 'Save');
  await expectWaterProgress(page, '0 of 2,500 ml');
  await pressButton(page, 'Previous day');
  await expectWaterProgress(page, '2,080 of 2,000 ml');
  await expect(page.getByText('Goal reached')).toBeVisible();

  await page.goto('/food');
  await pressButton(page, 'Daily goals');
  await page.getByRole('textbox', { name: 'Calories' }).fill('799');
  await pressButton(page, 'Save');
  await expect(page.getByText('Please talk to your clinician')).toBeVisible();
  await page.getByRole('textbox', { name: 'Calories' }).fill('1500');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'of 1,500 kcal')).toBeVisible();
  await pressButton(page, 'Previous day');
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText('200kcal');
});
