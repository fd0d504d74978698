import { DEMO_ACCOUNT, NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup, Step } from '../screenState';
import { fillField, waitForSheetToClose } from '../steps';

/** For a row that the viewport cuts, axe compares only part of its text with its name. */
const scrollToDrinkRow: Step = (page) =>
  page.getByRole('button', { name: /Tea with milk/ }).scrollIntoViewIfNeeded();

// prettier-ignore
export const COOKING_GROUPS: readonly ScreenGroup[] = [
  { name: 'cooking-demo', account: DEMO_ACCOUNT, states: [
    { name: 'own-recipes', path: '/recipes/own' },
    { name: 'own-recipe', steps: [/^Sunday chicken pot/], expectedText: 'Only you can see this' },
    { name: 'own-recipe-portion', steps: ['Log as food'] },
    { name: 'own-recipe-share', steps: ['Close', waitForSheetToClose, /^Share a copy/], expectedText: 'Your own stays private.' },
    { name: 'saved-meal-portion', path: '/food/search', steps: [/^Soup and a roll/] },
  ] },
  { name: 'cooking-empty', account: NEW_ACCOUNT, states: [
    { name: 'own-recipes-empty', path: '/recipes/own' },
    { name: 'own-recipe-editor', steps: ['New recipe'] },
    { name: 'own-recipe-errors', steps: [fillField('Servings', ''), 'Save recipe'], expectedText: 'Give it a title.' },
    { name: 'water-presets', path: '/water', steps: [/^Add Tea/, scrollToDrinkRow], expectedText: 'Tea with milk' },
    { name: 'water-own-drink', steps: ['Your own drink'] },
    { name: 'drink-form-presets', path: '/water/entry', expectedText: 'Squash' },
  ] },
];
