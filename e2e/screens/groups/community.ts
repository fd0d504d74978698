import type { Page } from '@playwright/test';
import { createAccount } from '../../support';
import { sharePost } from '../../support/posts';
import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField, pressFirstButton, shareIdea } from '../steps';

function openNewIdea(authorName: string | null) {
  return async (page: Page) => {
    const { id } = await sharePost(await createAccount(), 'roadmap', authorName);
    await page.goto(`/roadmap/${id}`);
  };
}

// prettier-ignore
export const COMMUNITY_GROUPS: readonly ScreenGroup[] = [
  { name: 'community', account: NEW_ACCOUNT, states: [
    { name: 'recipes', path: '/recipes' },
    { name: 'recipe', steps: [fillField('Search recipes', 'pistach'), /^Mango and pistachio/] },
    { name: 'recipe-serving', steps: ['Log as food'] },
    { name: 'recipes-no-results', path: '/recipes', steps: [fillField('Search recipes', 'Xylophone')], expectedText: 'No recipes found' },
    { name: 'recipe-missing', path: '/recipes/00000000-0000-4000-8000-000000000000', expectedText: 'no longer available' },
    { name: 'recipe-editor', path: '/recipes/editor' },
    { name: 'idea-editor', path: '/roadmap/suggest', steps: [shareIdea] },
    { name: 'roadmap', path: '/roadmap' },
    { name: 'idea', steps: [pressFirstButton(/^(Suggested|Planned), /)] },
    { name: 'idea-options', steps: ['Options'] },
    { name: 'idea-report', steps: [openNewIdea('Alex'), 'Options', 'Report this idea'] },
    { name: 'idea-hide', steps: [openNewIdea(null), 'Options', 'Hide this idea'] },
    { name: 'idea-hidden', steps: ['Hide'], expectedText: 'Idea hidden' },
    { name: 'hidden-posts', path: '/settings/blocked-authors', expectedText: 'Hidden post' },
  ] },
];
