import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { removeDeletedAccounts } from '../../accounts/deletion';
import {
  listAllItems,
  listIds,
  readBody,
  RECIPE_INPUT,
  shareRecipe,
} from '../../moderation/__tests__/support';
import { installStarterRecipes } from '../installStarterRecipes';

const server = await createTestServer();
await Promise.all([installStarterRecipes(server.database), installStarterRecipes(server.database)]);
const reader = await server.createActiveUser();

const rateRecipe = (user, id, stars, difficulty) =>
  user.sendRequest('PUT', `/recipes/${id}/rating`, { stars, difficulty });
const listStarters = async () =>
  (await listAllItems(reader, '/recipes')).filter(({ author }) => author.kind === 'official');

it('installs 20 unrated, small, protein-rich starters once, and leaves a hidden one hidden', async () => {
  const starters = await listStarters();
  expect(starters).toHaveLength(20);
  expect(
    starters.filter(
      (recipe) =>
        recipe.ratingCount > 0 || recipe.proteinPerServing < 18 || recipe.kcalPerServing > 400,
    ),
  ).toEqual([]);
  await server.queryRows('update recipes set hidden = true where id = $1', starters[0].id);
  await installStarterRecipes(server.database);
  expect(await listStarters()).toHaveLength(19);
});

it('computes nutrition from the catalogue, whatever the client sends', async () => {
  const ingredients = [{ ...RECIPE_INPUT.ingredients[0], name: 'Air', kcal: 1 }];
  expect(
    await shareRecipe(reader, { ingredients, kcalPerServing: 1, isOfficial: true }),
  ).toMatchObject({
    kcalPerServing: 143,
    proteinPerServing: 14.1,
    ingredients: [{ name: 'Boiled egg' }],
    author: { kind: 'self' },
  });
});

it('counts the author’s own food as an estimate, and free text not at all', async () => {
  const ownFood = {
    foodRef: 'author',
    name: 'Relish',
    grams: 50,
    portionLabel: '50 g',
    kcal: 100,
    proteinG: 2,
    fibreG: null,
    carbohydrateG: null,
    fatG: null,
  };
  const ingredients = [...RECIPE_INPUT.ingredients, ownFood, { foodRef: 'text', text: 'Salt' }];
  expect(await shareRecipe(reader, { ingredients })).toMatchObject({
    kcalPerServing: 193,
    proteinPerServing: 15.1,
    ingredients: [
      { isEstimate: false },
      { name: 'Relish', isEstimate: true },
      { name: 'Salt', grams: null },
    ],
  });
});

it.each([
  [
    'ingredients',
    [...RECIPE_INPUT.ingredients, { foodRef: 'text', text: 'sh1t' }],
    'Others will read this. Please reword “sh1t”.',
  ],
  ['title', 'x'.repeat(81), 'Use 80 characters or fewer.'],
  ['steps', 'x'.repeat(4001), 'Use 4000 characters or fewer.'],
  ['steps', 'a\0b', 'This has a character that cannot be saved.'],
  [
    'ingredients',
    [{ foodRef: 'unknown', grams: 5, portionLabel: null }],
    'Choose each ingredient from the food list.',
  ],
  ['authorName', 'Cairnwell team', 'That name is kept for the Cairnwell team.'],
  ['steps', 'Stir the sh1t pan', 'Others will read this. Please reword “sh1t”.'],
])('refuses an invalid %s (case %#)', async (field, value, message) => {
  const { status, body } = await reader.sendRequest('PUT', `/recipes/${randomUUID()}`, {
    ...RECIPE_INPUT,
    [field]: value,
  });
  expect([status, body.error.fields]).toEqual([400, { [field]: message }]);
});

it('lets only the author edit or remove a recipe', async () => {
  const author = await server.createActiveUser();
  const path = `/recipes/${(await shareRecipe(author)).id}`;
  const edit = { ...RECIPE_INPUT, servingCount: 1 };
  expect((await reader.sendRequest('PUT', path, edit)).status).toBe(404);
  expect((await reader.sendRequest('DELETE', path)).status).toBe(404);
  expect((await author.sendRequest('PUT', path, edit)).body.kcalPerServing).toBe(286);
  await author.sendRequest('DELETE', path);
  expect((await reader.sendRequest('GET', path)).status).toBe(404);
});

it('stores markup and SQL as text, and searches by prefix, stem and unaccented word', async () => {
  const texts = {
    title: "<i>Soufflé</i> cherries'); drop table recipes;--",
    steps: '<script>alert(1)</script>',
  };
  const recipe = await shareRecipe(reader, texts);
  expect(recipe).toMatchObject(texts);
  for (const search of [
    texts.title,
    'SOUFFLE',
    'souf',
    'cherry and eggs souffle',
    'souf & | !(\0:*',
  ])
    expect(await listIds(reader, '/recipes', { search }), search).toEqual([recipe.id]);
  expect(await listIds(reader, '/recipes', { search: '%' })).toEqual([]);
});

it('finds a recipe by any spelling of its words', async () => {
  const recipe = await shareRecipe(reader, { title: 'Dahl with yoghurt' });
  for (const search of ['yogurt', 'yogurts', 'dhal', 'dal with yogurt'])
    expect(await listIds(reader, '/recipes', { search }), search).toContain(recipe.id);
});

it('keeps exact averages under 50 parallel raters who repeat, and after account deletion', async () => {
  const { id } = await shareRecipe(reader);
  const raters = await Promise.all(Array.from({ length: 50 }, server.createActiveUser));
  const requests = [...raters, ...raters];
  await Promise.all(requests.map((user) => rateRecipe(user, id, 1, 5)));
  await Promise.all(
    requests.map((user, index) => rateRecipe(user, id, 1 + (index % 5), 1 + (index % 2))),
  );
  expect(await readBody(raters[1], `/recipes/${id}`)).toMatchObject({
    ratingCount: 50,
    averageStars: 3,
    averageDifficulty: 1.5,
    ownRating: { stars: 2, difficulty: 2 },
  });

  await raters[0].sendRequest('DELETE', '/account');
  await removeDeletedAccounts(server);
  expect(await readBody(reader, `/recipes/${id}`)).toMatchObject({
    ratingCount: 49,
    averageStars: 149 / 49,
    averageDifficulty: 74 / 49,
    ownRating: null,
  });
});

it('pages every sort in order, with no gap or repeat', async () => {
  const author = await server.createActiveUser();
  for (const score of [3, 1, 5, 2, 4])
    await rateRecipe(author, (await shareRecipe(author)).id, score, score);
  const rows = await server.queryRows(
    'select id from recipes where not hidden order by sequence_number desc',
  );
  const newestIds = rows.map(({ id }) => id);
  expect(newestIds.length).toBeGreaterThan(20);
  expect(await listIds(reader, '/recipes', { sort: 'newest' })).toEqual(newestIds);

  for (const [sort, getRank] of Object.entries({
    topRated: (recipe) => 5 - (recipe.averageStars ?? 0).toFixed(1),
    easiest: (recipe) => recipe.averageDifficulty ?? 6,
    mostProtein: (recipe) => -recipe.proteinPerServing,
  })) {
    const items = await listAllItems(reader, '/recipes', { sort });
    expect(items.map(({ id }) => id).sort()).toEqual([...newestIds].sort());
    expect(items.map(getRank)).toEqual(items.map(getRank).sort((first, second) => first - second));
  }
});

it('finds every match of a word that is frequent at the top of the feed and sparse below', async () => {
  const rows = await server.queryRows(
    `insert into recipes (title, serving_count, ingredients, steps, kcal_per_serving, search_vector)
     select word, 1, '[]', 'Mix.', 1, word::tsvector from generate_series(1, 1500) as row_index,
       lateral (select case when row_index > 1450 or row_index % 50 = 0 then 'kedgeree' else 'soup' end as word) as words
     order by row_index returning id, title`,
  );
  const expectedIds = rows
    .filter(({ title }) => title === 'kedgeree')
    .map(({ id }) => id)
    .reverse();
  expect(expectedIds).toHaveLength(79);
  expect(await listIds(reader, '/recipes', { sort: 'newest', search: 'kedg' })).toEqual(
    expectedIds,
  );
});
