import { expect, test } from './support';
import { createFoodEntry, expectServerFoods, getButton, getSearchField } from './support/food';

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

test('a basket survives a bad portion, Back and a failed save, and its portion is remembered', async ({
  page,
  openApp,
}) => {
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
  await page.clock.runFor(200);
  await getButton(page, 'Add').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(true));
  await getButton(page, 'Save to lunch').click();
  await expect(page.getByText('Couldn’t save that.')).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(false));
  await page.clock.runFor(200);
  await getButton(page, 'Save to lunch').click();
  await expectServerFoods(account, [{ name: 'Banana', grams: 75, meal: 'lunch' }]);

  await getButton(page, 'Search foods').click();
  await expect(getButton(page, /^Banana, 75 g/)).toBeVisible();
});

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

  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Daily goals').click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('1,600');
  await page.getByRole('textbox', { name: 'Protein' }).fill('');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    '650of 1,600 kcalProtein32 gFibreUnknown',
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
  expect(await account.listRecords('customFood')).toMatchObject([
    { name: 'Zorblat', proteinPer100g: null },
  ]);
  expect(await account.listRecords('savedMeal')).toMatchObject([{ name: 'Desk lunch' }]);
});
