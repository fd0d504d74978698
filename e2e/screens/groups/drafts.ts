import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField, restartApp, waitForSheetToClose, waitForStoredDraft } from '../steps';

// prettier-ignore
export const DRAFT_GROUPS: readonly ScreenGroup[] = [
  { name: 'drafts', account: NEW_ACCOUNT, states: [
    { name: 'food-draft', path: '/food/search', steps: [fillField('Search foods', 'banana'), 'Add Banana', waitForStoredDraft('basketDraft', 'Banana'), (page) => page.clock.setSystemTime('2027-03-12T08:00Z'), restartApp], expectedText: 'It’s for lunch on Thursday 11 March.' },
    { name: 'food-draft-meal', steps: [/^Meal and day/] },
    { name: 'food-draft-discard', steps: ['Close', waitForSheetToClose, 'Discard draft'], expectedText: 'Discard your changes?' },
    { name: 'speak-draft', path: '/food/speak', steps: ['Type instead', fillField('What you had', 'two eggs'), waitForStoredDraft('spokenMealDraft', 'two eggs'), restartApp], expectedText: 'It’s for breakfast today.' },
  ] },
];
