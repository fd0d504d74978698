import type { Page } from '@playwright/test';
import { expect, resumeApp, test, type TestAccount } from './support';
import {
  createFoodEntry,
  expectServerFoods,
  getButton,
  getDraftNotice,
  getSearchField,
  readStoredDraft,
} from './support/food';
import { dismissToast } from './support/toast';

const YESTERDAY_DINNER = [
  createFoodEntry('Nan’s stew', 'dinner', '2027-03-07T18:00'),
  createFoodEntry('Herb dumpling', 'dinner', '2027-03-07T18:01'),
];

test('yesterday’s meal is repeated, and undone as a whole', async ({ page, openApp }) => {
  await openApp({ records: { foodEntry: YESTERDAY_DINNER } });
  const totals = page.getByRole('group', { name: 'Totals' });
  await getButton(page, 'Food').click();
  await getButton(page, 'Dinner: Same as yesterday').click();
  await expect(totals).toContainText('400kcalProtein20 / 90 gFibre4 / 30 g');

  await getButton(page, 'Undo').click();
  await expect(totals).toContainText('Nothing logged yet');
  await getButton(page, 'Previous day').click();
  await expect(totals).toContainText('400kcal');
});

test(
  'a basket survives a bad portion, Back and a failed save, and its portion is remembered',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const account = await openApp();
    await getButton(page, 'Search foods').click();
    await getSearchField(page).fill('banana');
    await getButton(page, /^Banana, 1 /).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('30');
    await page.getByRole('radio', { name: 'g', exact: true }).click();
    await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('30');
    await page.getByRole('textbox', { name: 'Amount' }).fill('5001');
    await getButton(page, 'Add').click();
    await expect(page.getByRole('alert')).toHaveText('Choose a portion from 1 to 5,000 g or ml.');
    await page.getByRole('textbox', { name: 'Amount' }).fill('75');
    await getButton(page, 'Add').click();

    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(true));
    await getButton(page, 'Save to lunch').click();
    await expect(page.getByText('Couldn’t save that.')).toBeVisible();
    await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(false));
    await getButton(page, 'Save to lunch').click();
    await expectServerFoods(account, [{ name: 'Banana', grams: 75, meal: 'lunch' }]);

    await getButton(page, 'Search foods').click();
    await expect(getButton(page, /^Banana, 75 g/)).toBeVisible();
  },
);

test('an entry is rescaled, moved to another meal and removed', async ({ page, openApp }) => {
  const account = await openApp({
    now: '2027-03-07T20:00',
    records: { foodEntry: YESTERDAY_DINNER },
    path: '/food',
  });
  await getButton(page, /^Nan’s stew/).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('250');
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await getButton(page, 'Save').click();
  await expect(
    getButton(
      page.getByRole('group', { name: 'Lunch' }),
      'Nan’s stew, 250 g · 25 g protein, 500 kcal',
    ),
  ).toBeVisible();

  await getButton(page, /^Herb dumpling/).click();
  await getButton(page, 'Remove').click();
  await expectServerFoods(account, [{ name: 'Nan’s stew', meal: 'lunch', kcal: 500, fatG: null }]);
});

test('a quick add joins an earlier day, and its blank fibre is unknown', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/food' });
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Add to dinner').click();
  await getButton(page, /^Quick add/).click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('650');
  await page.getByRole('textbox', { name: 'Protein' }).fill('32');
  await getButton(page, 'Add').click();
  await getButton(page, 'Save to dinner').click();
  await expectServerFoods(account, [
    { kcal: 650, fibreG: null, at: Date.parse('2027-03-07T18:30Z') },
  ]);

  await dismissToast(page);
  await getButton(page, 'Daily goals').click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('1,600');
  await page.getByRole('textbox', { name: 'Protein' }).fill('');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    '650kcalProtein32 / 90 gFibreUnknownCarbohydrateUnknownFatUnknown',
  );
  await getButton(page, 'Next day').click();
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(
    'of 1,600 kcalProtein0 g',
  );
});

test('a food from a pack label is kept in a saved meal and logged again', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/food' });
  await getButton(page, 'Search foods').click();
  await getSearchField(page).fill('Zorblat');
  await expect(page.getByRole('heading', { name: 'No foods found' })).toBeVisible();
  await getButton(page, /^Create a food/).click();
  await page.getByRole('textbox', { name: 'One serving' }).fill('60');
  await page.getByRole('textbox', { name: 'Calories' }).fill('350');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save to lunch').click();

  await getButton(page, 'Keep lunch as a saved meal').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Desk lunch');
  await getButton(page, 'Save').click();
  await page.clock.fastForward('01:00');
  await getButton(page, 'Add to snacks').click();
  await getButton(page, 'Add Desk lunch').click();
  await getButton(page, 'Save to snacks').click();
  await expectServerFoods(account, [
    { name: 'Zorblat', kcal: 210, meal: 'lunch' },
    { name: 'Zorblat', kcal: 210, meal: 'snack' },
  ]);
  await expect
    .poll(() => account.listRecords('customFood'))
    .toMatchObject([{ name: 'Zorblat', proteinPer100g: null }]);
  await expect.poll(() => account.listRecords('savedMeal')).toMatchObject([{ name: 'Desk lunch' }]);
});

test.describe('basket draft', () => {
  async function addBanana(page: Page, account: TestAccount) {
    await getSearchField(page).fill('banana');
    await getButton(page, 'Add Banana').click();
    await expect.poll(() => readStoredDraft(page, account, 'basketDraft')).toContain('Banana');
  }

  async function expectEmptyBasket(page: Page) {
    await expect(getSearchField(page)).toBeVisible();
    await expect(getDraftNotice(page)).toBeHidden();
    await expect(getButton(page, /^Save to/)).toBeHidden();
  }

  test('survives a failed save and a restart, and is saved to its own meal and day', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/food/search' });
    await addBanana(page, account);
    await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(true));
    await getButton(page, 'Save to lunch').click();
    await expect(page.getByText('Couldn’t save that.')).toBeVisible();

    await page.clock.setSystemTime('2027-03-09T08:00Z');
    await page.goto('/food');
    await getButton(page, 'Add to breakfast').click();
    await expect(getDraftNotice(page)).toContainText('It’s for lunch on Monday 8 March.');
    await expect(getButton(page, /^Meal and day: Lunch.*Yesterday$/)).toBeVisible();
    await getButton(page, 'Save to lunch').dblclick();
    await expectServerFoods(account, [
      { name: 'Banana', meal: 'lunch', at: Date.parse('2027-03-08T12:30Z') },
    ]);
    await page.goto('/food/search');
    await expectEmptyBasket(page);
  });

  test('keeps its day past midnight, and can be moved to today', async ({ page, openApp }) => {
    const account = await openApp({ path: '/food/search' });
    await addBanana(page, account);
    await page.clock.setSystemTime('2027-03-09T08:00Z');
    await resumeApp(page);
    await getButton(page, /^Meal and day: Lunch.*Yesterday$/).click();
    await getButton(page, 'Next day').click();
    await page.getByRole('radio', { name: 'Snacks' }).click();
    await expect.poll(() => readStoredDraft(page, account, 'basketDraft')).toContain('"snack"');

    await page.goto('/food');
    await getButton(page, 'Search foods').click();
    await expect(getDraftNotice(page)).toContainText('It’s for snacks today.');
    await getButton(page, 'Save to snacks').click();
    await expect(getButton(page.getByRole('group', { name: 'Snacks' }), /^Banana/)).toBeVisible();
  });

  test('does not return after Discard draft, Back or removing its last food', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/food/search?meal=dinner&date=2027-03-07' });
    const readDraft = () => readStoredDraft(page, account, 'basketDraft');
    await addBanana(page, account);
    await page.goto('/');
    await getButton(page, 'Search foods').click();
    await expect(getDraftNotice(page)).toContainText('It’s for dinner on Sunday 7 March.');
    await getButton(page, 'Discard draft').click();
    await getButton(page, 'Discard').click();
    await expectEmptyBasket(page);
    await expect(getButton(page, 'Meal and day: Lunch')).toBeVisible();
    await expect.poll(readDraft).not.toContain('Banana');

    await addBanana(page, account);
    await getSearchField(page).fill('banana');
    await getButton(page, 'Remove Banana').click();
    await expect.poll(readDraft).not.toContain('Banana');

    await addBanana(page, account);
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await getButton(page, 'Search foods').click();
    await expectEmptyBasket(page);
    expect(await readDraft()).not.toContain('Banana');
  });

  test('is erased at sign-out', async ({ page, openApp }) => {
    const account = await openApp({ path: '/food/search' });
    await addBanana(page, account);
    await page.goto('/profile');
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out anyway').click();
    await expect(getButton(page, 'Create account')).toBeVisible();
    expect(await readStoredDraft(page, account, 'basketDraft')).toBe('');
  });
});
