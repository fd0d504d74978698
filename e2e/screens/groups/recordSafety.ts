import type { Page } from '@playwright/test';
import { createAccount, createEmailAddress, resumeApp } from '../../support';
import { failSecondPage } from '../../support/firstPull';
import { buildDose, WEEKLY_PLAN } from '../../support/medication';
import { signInWithProvider } from '../../support/providers';
import { launchSession } from '../../support/session';
import { createDrink } from '../../support/water';
import type { ScreenGroup } from '../screenState';
import { openTab, revokeSession } from '../steps';

async function launchWithIncompletePull(page: Page): Promise<void> {
  await failSecondPage(page, 40);
  await launchSession(page, await createAccount({ dayCount: 30 }));
}

const FUTURE_RECORDS = {
  medicationPlan: [WEEKLY_PLAN],
  doseEntry: [buildDose('2027-02-22T09:00'), buildDose('2028-03-01T09:00')],
  waterEntry: [createDrink(250, '2028-03-01T09:00')],
};

// prettier-ignore
export const RECORD_SAFETY_GROUPS: readonly ScreenGroup[] = [
  { name: 'first-pull', account: null, states: [
    { name: 'home-first-pull', steps: [launchWithIncompletePull], expectedText: 'taking longer than usual' },
    { name: 'progress-first-pull', steps: [openTab('Progress')], expectedText: 'Nearly ready' },
  ] },
  { name: 'future-entries', account: { records: FUTURE_RECORDS }, states: [
    { name: 'home-future-dose', path: '/' },
    { name: 'water-future-entry', path: '/water' },
    { name: 'medication-future-dose', path: '/medication' },
    { name: 'future-entry-sheet', steps: [/Dated in the future/] },
  ] },
  { name: 'stacked-overlays', account: { dayCount: 30 }, states: [
    { name: 'confirmation-over-sheet', path: '/medication/reviews', steps: [/^Add (a )?question/, (page) => page.getByRole('textbox').fill('Blood tests?'), 'Close'], expectedText: 'Discard your changes?' },
  ] },
  { name: 'leaving-account', account: {}, states: [
    { name: 'sign-out-during-workout', path: '/movement/record', steps: ['Start walk', 'Pause', (page) => page.evaluate(() => window.cairnwellRouter.navigate('/profile')), 'Sign out'], expectedText: 'Your workout isn’t saved' },
    { name: 'switch-account', steps: ['Stay signed in', (page) => page.goto('/'), revokeSession, resumeApp, 'Sign in again to sync', 'Use a different account', (page) => signInWithProvider(page, 'Apple', createEmailAddress())], expectedText: 'This is a different account' },
  ] },
];
