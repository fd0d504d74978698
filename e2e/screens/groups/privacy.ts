import type { Page } from '@playwright/test';
import { createEmailAddress, goOffline, resumeApp } from '../../support';
import { skipSetupSteps, submitAge } from '../../support/accountSteps';
import { leaveApp, setDeviceSecurity } from '../../support/appLock';
import { signInWithProvider } from '../../support/providers';
import type { ScreenGroup } from '../screenState';
import { chooseOption, openTab, revokeSession } from '../steps';

async function launchOffline(page: Page): Promise<void> {
  await goOffline(page);
  await page.reload();
}

// prettier-ignore
export const PRIVACY_GROUPS: readonly ScreenGroup[] = [
  { name: 'app-lock', account: {}, states: [
    { name: 'home-lock-offer', path: '/medication/plan', steps: [chooseOption('Mounjaro'), chooseOption(/^2.5\smg/), 'Save plan'], expectedText: 'Keep this to yourself?' },
    { name: 'discreet-offer', steps: ['Lock the app'], expectedText: 'Turn on discreet mode too?' },
    { name: 'home-discreet', steps: ['Turn on discreet mode'], expectedText: 'App lock is on' },
    { name: 'settings-privacy', path: '/settings/privacy' },
    { name: 'lock-screen', steps: [(page) => leaveApp(page, '02:00')], expectedText: 'Cairnwell is locked' },
    { name: 'lock-screen-refused', steps: [(page) => setDeviceSecurity(page, { response: 'refuse' }), 'Unlock'], expectedText: 'couldn’t confirm' },
    { name: 'lock-screen-no-passcode', steps: [(page) => setDeviceSecurity(page, { method: 'none' }), 'Unlock'], expectedText: 'no longer has a passcode' },
  ] },
  { name: 'providers-unavailable', account: null, states: [
    { name: 'welcome-providers-unavailable', steps: [launchOffline], expectedText: 'isn’t available just now' },
  ] },
  { name: 'provider-expiry', account: null, states: [
    { name: 'sign-in-again-google', steps: [(page) => signInWithProvider(page, 'Google', createEmailAddress()), (page) => submitAge(page, 50), 'I agree', 'Continue', (page) => skipSetupSteps(page), openTab('Home'), revokeSession, resumeApp, 'Sign in again to sync'], expectedText: 'Continue with Google' },
  ] },
];
