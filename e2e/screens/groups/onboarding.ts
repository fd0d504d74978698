import { TEST_PASSWORD } from '../../../dev/testPasswords';
import { goOffline, goOnline } from '../../support';
import { submitAge } from '../../support/accountSteps';
import type { ScreenGroup } from '../screenState';
import { chooseOption, enterEmailedCode, fillField, submitSignUp } from '../steps';

// prettier-ignore
export const ONBOARDING_GROUPS: readonly ScreenGroup[] = [
  { name: 'onboarding', account: null, states: [
    { name: 'welcome', path: '/welcome' },
    { name: 'sign-in', path: '/sign-in' },
    { name: 'sign-in-offline', steps: [goOffline, fillField('Email', 'sam@cairnwell.test'), fillField('Password', TEST_PASSWORD), 'Sign in'], expectedText: 'You’re offline' },
    { name: 'password-reset', path: '/reset-password', steps: [goOnline] },
    { name: 'sign-up-invalid', path: '/sign-up', steps: ['Create account'] },
    { name: 'sign-up-policy', steps: ['Terms of use'] },
    { name: 'code', steps: ['Close', submitSignUp], expectedText: /Send a new code in/ },
    { name: 'age-gate', steps: [enterEmailedCode], expectedText: 'When were you born?' },
    { name: 'consent', steps: [(page) => submitAge(page, 50)], expectedText: 'Your health information' },
    { name: 'feature-picker', steps: ['I agree'], expectedText: 'What would you like to track?' },
    { name: 'setup-medication', steps: ['Continue'], expectedText: 'What were you prescribed?' },
    { name: 'setup-incomplete', steps: [chooseOption('Mounjaro'), chooseOption('7.5 mg'), 'Skip for now'], expectedText: 'Leave out your medicine?' },
    { name: 'setup-last-dose', steps: ['Complete it', chooseOption('Yesterday')] },
    { name: 'setup-weight', steps: ['Continue'], expectedText: 'Your weight' },
    { name: 'first-details', steps: ['Continue'], expectedText: 'Nearly there' },
  ] },
  { name: 'under-age', account: null, states: [
    { name: 'sign-up', path: '/sign-up' },
    { name: 'age-confirmation', steps: [submitSignUp, enterEmailedCode, (page) => submitAge(page, 17)] },
    { name: 'under-age', steps: ['Yes, that’s right'], expectedText: 'Cairnwell is for adults' },
  ] },
];
