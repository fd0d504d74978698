import { goOffline } from '../../support';
import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField } from '../steps';

// prettier-ignore
export const COACH_GROUPS: readonly ScreenGroup[] = [
  { name: 'coach', account: { ...NEW_ACCOUNT, profile: { coachConsentAt: null } }, states: [
    { name: 'ask-consent', path: '/ask' },
    { name: 'ask-empty', steps: ['Agree and start'], expectedText: 'What’s on your mind?' },
    { name: 'ask', steps: [fillField('Your question', 'Should I double my dose?'), 'Send'], expectedText: 'I can’t advise on doses' },
    { name: 'ask-options', steps: ['Coach options'] },
    { name: 'ask-offline', steps: ['Close', goOffline, fillField('Your question', 'What is a quick lunch?'), 'Send'], expectedText: 'Try again' },
  ] },
];
