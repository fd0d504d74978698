import { randomInt, randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { pressButton } from './accountSteps';

const POST_FIELDS = {
  recipes: {
    servingCount: 2,
    ingredients: [{ foodRef: 'boiled-egg', grams: 200, portionLabel: null }],
    steps: 'Boil.\nPeel.',
  },
  roadmap: { body: 'It would save time.' },
};

/** All tests share one feed, so a title ends in a number that no other test uses. */
export function createUniqueTitle(prefix: string): string {
  return `${prefix} ${randomInt(1e8, 1e9)}`;
}

export async function sharePost(
  author: TestAccount,
  collection: keyof typeof POST_FIELDS,
  authorName: string | null = null,
) {
  const post = { id: randomUUID(), title: createUniqueTitle('Shared') };
  await author.sendRequest('PUT', `/${collection}/${post.id}`, {
    ...POST_FIELDS[collection],
    title: post.title,
    authorName,
  });
  return post;
}

export function getPostCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title},` });
}

/** Chooses `option` in the open post's Options, and then `answer`. */
export async function choosePostOption(page: Page, option: string, answer: string): Promise<void> {
  for (const name of ['Options', option, answer]) await pressButton(page, name);
}
