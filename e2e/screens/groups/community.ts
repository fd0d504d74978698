import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField, pressFirstButton, shareIdea } from '../steps';

// prettier-ignore
export const COMMUNITY_GROUPS: readonly ScreenGroup[] = [
  { name: 'community', account: NEW_ACCOUNT, states: [
    { name: 'recipes', path: '/recipes' },
    { name: 'recipe', steps: [fillField('Search recipes', 'pistach'), /^Mango and pistachio/] },
    { name: 'recipe-serving', steps: ['Log as food'] },
    { name: 'recipes-no-results', path: '/recipes', steps: [fillField('Search recipes', 'Zorblat')], expectedText: 'No recipes found' },
    { name: 'recipe-missing', path: '/recipes/00000000-0000-4000-8000-000000000000', expectedText: 'no longer available' },
    { name: 'recipe-editor', path: '/recipes/editor' },
    { name: 'idea-editor', path: '/roadmap/suggest', steps: [shareIdea] },
    { name: 'roadmap', path: '/roadmap' },
    { name: 'idea', steps: [pressFirstButton(/^(Suggested|Planned), /)] },
    { name: 'idea-options', steps: ['Options'] },
  ] },
];
