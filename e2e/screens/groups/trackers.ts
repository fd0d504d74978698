import { DEMO_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField, pressFirstButton, waitForSheetToClose } from '../steps';

// prettier-ignore
export const TRACKER_GROUPS: readonly ScreenGroup[] = [
  { name: 'trackers', account: { ...DEMO_ACCOUNT, profile: { simpleHome: true } }, states: [
    { name: 'home-simple', path: '/' },
    { name: 'water', path: '/water' },
    { name: 'water-entry', path: '/water/entry' },
    { name: 'water-goal', path: '/water/goal' },
    { name: 'food', path: '/food' },
    { name: 'food-entry', steps: [pressFirstButton(/protein, \d+ kcal$/)] },
    { name: 'food-saved-meal', steps: ['Close', 'Keep lunch as a saved meal'] },
    { name: 'food-toast', steps: [fillField('Name', 'Desk lunch'), 'Save', waitForSheetToClose] },
    { name: 'food-goals', path: '/food/goals' },
    { name: 'food-library', path: '/food/library' },
    { name: 'food-search', path: '/food/search' },
    { name: 'food-no-results', steps: [fillField('Search foods', 'Zorblat')], expectedText: 'No foods found' },
    { name: 'food-quick-add', steps: [/^Quick add/] },
    { name: 'food-create', steps: ['Close', /^Create a food/] },
    { name: 'food-portion', steps: ['Close', fillField('Search foods', 'banana'), pressFirstButton(/^Banana, 1 /)] },
    { name: 'food-basket', steps: ['Add'] },
    { name: 'food-basket-review', steps: [/^Review 1 food/] },
    { name: 'discard', steps: ['Close', 'Back'] },
    { name: 'speak-explainer', path: '/food/speak' },
    { name: 'speak-listening', steps: ['Continue', 'Start'], expectedText: /two Weetabix with semi-skimmed milk and a banana$/ },
    { name: 'speak-review', steps: ['Stop'], expectedText: /^Save to/ },
  ] },
];
