import { createAccount, expect, goOffline, goOnline, test } from './support';
import { getField, pressButton } from './support/accountSteps';
import { queryDatabase } from './support/database';
import { choosePostOption, createUniqueTitle, getPostCard, sharePost } from './support/posts';

test(
  'changing a rating from 4 to 5 stars leaves one rating',
  { tag: '@acceptance-10' },
  async ({ page, openApp }) => {
    const { id, title } = await sharePost(await createAccount(), 'recipes');
    await openApp({ path: '/recipes' });
    await getField(page, 'Search recipes').fill(title);
    await getPostCard(page, title).click();

    await page.getByRole('radio', { name: '4 stars' }).click();
    await pressButton(page, 'Save rating');
    await expect(page.getByText('Choose how hard it was to make.')).toBeVisible();
    await page.getByRole('radio', { name: 'Difficulty 2' }).click();
    await pressButton(page, 'Save rating');
    await expect(page.getByRole('img', { name: '4.0 out of 5 stars, 1 rating' })).toBeVisible();

    await page.getByRole('radio', { name: '5 stars' }).click();
    await pressButton(page, 'Update rating');
    await expect(page.getByRole('img', { name: '5.0 out of 5 stars, 1 rating' })).toBeVisible();
    await expect(page.getByText('Difficulty 2.0 out of 5')).toBeVisible();
    expect(
      await queryDatabase('select stars, difficulty from recipe_ratings where recipe_id = $1', [
        id,
      ]),
    ).toEqual([{ stars: 5, difficulty: 2 }]);
    await pressButton(page, 'Back');
    await expect(getPostCard(page, title)).toHaveAccessibleName(
      /Easy, 5.0 out of 5 stars, 1 rating/,
    );
  },
);

test('finds a starter recipe by an ingredient and logs servings', async ({ page, openApp }) => {
  const account = await openApp({ path: '/log' });
  await pressButton(page, /^Recipes/);
  await page.getByRole('radio', { name: 'Most protein' }).click();
  await getField(page, 'Search recipes').fill('pistach');
  await expect(page.getByRole('button', { name: 'By Cairnwell' })).toHaveCount(1);
  await getPostCard(page, 'Mango and pistachio quark pot').click();
  await pressButton(page, 'Log as food');
  await getField(page, 'Amount').fill('1,5');
  await page.getByRole('radio', { name: 'Breakfast' }).click();
  await pressButton(page, 'Add to food log');
  await expect
    .poll(() => account.listRecords('foodEntry'))
    .toMatchObject([
      {
        name: 'Mango and pistachio quark pot',
        portionLabel: '1½ servings',
        grams: 337.5,
        meal: 'breakfast',
      },
    ]);
});

test('shares a draft that survived going offline, then edits and removes it', async ({
  page,
  openApp,
}) => {
  const title = createUniqueTitle('<b>Egg</b> pot');
  await openApp({ path: '/food' });
  await goOffline(page);
  await pressButton(page, 'Recipes');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await pressButton(page, 'Share a recipe');
  await getField(page, 'Recipe name').fill(title);
  await pressButton(page, 'Share recipe');
  await expect(page.getByText('Add at least one ingredient.')).toBeVisible();
  await pressButton(page, 'Add ingredients');
  await getField(page, 'Search foods').fill('boiled egg');
  await page.getByLabel('Add Boiled egg', { exact: true }).click();
  await pressButton(page, 'Done · 1 ingredient');
  await expect(page.getByText('37 kcal', { exact: true })).toBeVisible();
  await page.getByRole('switch', { name: 'Show my name' }).click();
  await getField(page, 'Method').fill('1. Boil.\n2. Peel.');
  await pressButton(page, 'Share recipe');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await pressButton(page, 'Back');

  await goOnline(page);
  await expect(page.getByRole('button', { name: 'By Cairnwell' }).first()).toBeVisible();
  await page.reload();
  await pressButton(page, 'Share a recipe');
  await expect(getField(page, 'Method')).toHaveValue('1. Boil.\n2. Peel.');
  await pressButton(page, 'Share recipe');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('By you, as Sam').filter({ visible: true })).toBeVisible();

  await pressButton(page, 'Options');
  await pressButton(page, 'Edit recipe');
  await getField(page, 'Servings').fill('1');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('74 kcal', { exact: true })).toBeVisible();
  await choosePostOption(page, 'Remove recipe', 'Remove');
  await getField(page, 'Search recipes').fill(title);
  await expect(page.getByText('No recipes found')).toBeVisible();
  await pressButton(page, 'Share a recipe');
  await expect(getField(page, 'Recipe name')).toHaveValue('');
});

test('a reported recipe reaches moderators, and one hidden while it is open vanishes', async ({
  page,
  openApp,
}) => {
  const { id, title } = await sharePost(await createAccount(), 'recipes');
  await openApp({ path: `/recipes/${id}` });
  await choosePostOption(page, 'Report this recipe', 'Spam or advertising');
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();
  expect(
    await queryDatabase('select title, reason from open_reports where item_id = $1', [id]),
  ).toEqual([{ title, reason: 'spam' }]);

  const otherRecipe = await sharePost(await createAccount(), 'recipes');
  await page.goto(`/recipes/${otherRecipe.id}`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('radio', { name: 'Difficulty 2' }).click();
  await queryDatabase('update recipes set hidden = true where id = $1', [otherRecipe.id]);
  await pressButton(page, 'Save rating');
  await expect(page.getByText('This is no longer available', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: otherRecipe.title })).toBeHidden();
});
