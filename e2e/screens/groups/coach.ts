import { goOffline } from '../../support';
import { DEMO_ACCOUNT, NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { fillField, waitForSheetToClose } from '../steps';

// prettier-ignore
export const COACH_GROUPS: readonly ScreenGroup[] = [
  { name: 'coach', account: { ...NEW_ACCOUNT, profile: { coachConsentAt: null } }, states: [
    { name: 'ask-consent', path: '/ask' },
    { name: 'ask-empty', steps: ['Agree and start'], expectedText: 'What’s on your mind?' },
    { name: 'ask', steps: [fillField('Your question', 'Should I double my dose?'), 'Send'], expectedText: 'I can’t advise on doses' },
    { name: 'ask-question-saved', steps: ['Save for my next review'], expectedText: 'On your review list' },
    { name: 'ask-leaflets', steps: ['Find the official leaflet'] },
    { name: 'ask-options', steps: ['Close', waitForSheetToClose, 'Coach options'] },
    { name: 'ask-offline', steps: ['Close', goOffline, fillField('Your question', 'What is a quick lunch?'), 'Send'], expectedText: 'Try again' },
    { name: 'ask-empty-cards', steps: ['How many doses are left?', 'When is my next appointment?', 'How did I do this week?'], expectedText: 'Your week so far' },
  ] },
  { name: 'coach-records', account: { ...DEMO_ACCOUNT, profile: { coachConsentAt: 1 } }, states: [
    { name: 'ask-weight', path: '/ask', steps: [fillField('Your question', 'How much have I lost since Christmas?'), 'Send'], expectedText: 'Worked out on this phone' },
    { name: 'ask-doses', steps: ['When is my next dose?', 'Which side did I inject last?'] },
    { name: 'ask-week', steps: ['How much protein today?', 'How did I do this week?'] },
    { name: 'ask-urgent', steps: [fillField('Your question', 'I need urgent help'), 'Send'], expectedText: 'if this could be an emergency' },
  ] },
  { name: 'coach-treatment', account: { ...DEMO_ACCOUNT, hasAllTrackers: true, profile: { coachConsentAt: 1 } }, states: [
    { name: 'ask-more-questions', path: '/ask', steps: ['More questions'] },
    { name: 'ask-stock', steps: ['How many doses are left?'], expectedText: 'Reorder reminder' },
    { name: 'ask-other-medicines', steps: ['Have I ticked my tablets today?'], expectedText: 'doses ticked' },
    { name: 'ask-blood-pressure', steps: ['What was my last blood pressure?'], expectedText: 'Average of' },
    { name: 'ask-appointment', steps: ['When is my next appointment?'], expectedText: 'Nurse Okafor' },
    { name: 'ask-week-every-tracker', steps: ['How did I do this week?'], expectedText: 'Blood pressure ·' },
  ] },
];
