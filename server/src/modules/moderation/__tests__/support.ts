import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const RECIPE_INPUT = {
  title: 'Egg pot',
  authorName: null,
  servingCount: 2,
  ingredients: [{ foodRef: 'boiled-egg', grams: 200, portionLabel: null }],
  steps: 'Boil.\nPeel.',
};
export const IDEA_INPUT = { title: 'Barcodes', body: 'Scan a pack.', authorName: null };

async function sharePost(user, path, input) {
  const { status, body } = await user.sendRequest('PUT', `${path}/${randomUUID()}`, input);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export const shareRecipe = (user, overrides = {}) =>
  sharePost(user, '/recipes', { ...RECIPE_INPUT, ...overrides });
export const shareIdea = (user, overrides = {}) =>
  sharePost(user, '/roadmap', { ...IDEA_INPUT, ...overrides });

export const readBody = async (user, path) => (await user.sendRequest('GET', path)).body;

/** Follows `nextCursor` to the last page. */
export async function listAllItems(user, path, query = {}) {
  const { items, nextCursor } = await readBody(user, `${path}?${new URLSearchParams(query)}`);
  return nextCursor
    ? [...items, ...(await listAllItems(user, path, { ...query, cursor: nextCursor }))]
    : items;
}

export const listIds = async (user, path, query = {}) =>
  (await listAllItems(user, path, query)).map(({ id }) => id);
