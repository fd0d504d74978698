import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField } from '../steps';

// prettier-ignore
export const SPEAK_GROUPS: readonly ScreenGroup[] = [
  { name: 'speak', account: NEW_ACCOUNT, states: [
    { name: 'speak-unusual-and-excluded', path: '/food/speak', steps: ['Type instead', fillField('What you had', 'twelve crumpets last night, no butter'), 'Find foods'], expectedText: 'Left out' },
    { name: 'speak-ambiguous-amount', steps: [fillField('What you had', 'chicken 150 grams rice'), 'Find foods'], expectedText: 'for this food?' },
  ] },
];
