import { goOffline, goOnline, resumeApp } from '../../support';
import { dismissToast } from '../../support/toast';
import { DEMO_ACCOUNT, NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import {
  fillField,
  injectPickerFailure,
  invalidateNextDrink,
  openTab,
  restartApp,
  revokeSession,
  setPermission,
  setReadFailure,
  setWriteFailure,
} from '../steps';

// prettier-ignore
export const FAILURE_GROUPS: readonly ScreenGroup[] = [
  { name: 'failures', account: DEMO_ACCOUNT, states: [
    { name: 'crash', path: '/medication/plan', steps: [injectPickerFailure, /^Dose time/], expectedText: 'Go to Home' },
    { name: 'crash-tab', steps: ['Go to Home', (page) => page.waitForURL('/'), restartApp, setReadFailure(true), openTab('Progress')], expectedText: 'Cairnwell couldn’t show this screen' },
    { name: 'storage-failure', steps: [restartApp], expectedText: 'Cairnwell couldn’t open your records' },
  ] },
  { name: 'errors', account: NEW_ACCOUNT, states: [
    { name: 'plan-invalid', path: '/medication/plan', steps: ['Save plan'] },
    { name: 'weight-invalid', path: '/weight/entry', steps: [fillField('Weight, stones', '99'), 'Save weight'] },
    { name: 'speak-denied', path: '/', steps: [setPermission('microphone', 'denied'), 'Speak a meal'], expectedText: 'Microphone access is off' },
    { name: 'save-failed', path: '/', steps: [setWriteFailure(true), /250 ml/], expectedText: 'Couldn’t save that' },
    { name: 'home-offline', steps: [setWriteFailure(false), dismissToast, goOffline, /250 ml/], expectedText: '1 entry waiting' },
    { name: 'sync-offline', path: '/sync' },
    { name: 'recipes-offline', path: '/recipes', expectedText: 'Try again' },
    { name: 'roadmap-offline', path: '/roadmap', expectedText: 'Try again' },
    { name: 'sync-rejected', path: '/sync', steps: [invalidateNextDrink, goOnline], expectedText: 'Discard' },
    { name: 'home-signed-out', path: '/', steps: [revokeSession, resumeApp], expectedText: 'Sign in again to sync' },
    { name: 'sign-in-again', path: '/sign-in-again' },
    { name: 'recreate-account', path: '/recreate-account' },
    { name: 'not-found', path: '/missing' },
  ] },
];
