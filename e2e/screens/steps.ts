import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/testPasswords';
import { API_URL, createAccount, createEmailAddress, readEmailedCode } from '../support';
import { getField, pressButton } from '../support/accountSteps';
import { readStoredDraft } from '../support/food';
import { chooseImportFile } from '../support/import';
import { waitForLaunch } from '../support/pendingWork';
import { sharePost } from '../support/posts';
import type { Step } from './screenState';

type PermissionArguments = Parameters<Window['cairnwellPreview']['permissions']['setStatus']>;

export function fillField(name: string, value: string): Step {
  return (page) => getField(page, name).fill(value);
}

export function chooseOption(name: string | RegExp): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).click();
}

export function toggleSwitch(name: string): Step {
  return (page) => page.getByRole('switch', { name }).click();
}

export function openTab(name: string): Step {
  return (page) => page.getByRole('tab', { name }).click();
}

export function pressFirstButton(name: RegExp): Step {
  return (page) => page.getByRole('button', { name }).first().click();
}

export function chooseFile(name: string, lines: string[]): Step {
  return (page) => chooseImportFile(page, name, lines.join('\n'));
}

export function setPermission(...permission: PermissionArguments): Step {
  return (page) =>
    page.evaluate((values) => window.cairnwellPreview.permissions.setStatus(...values), permission);
}

export function setWriteFailure(isFailing: boolean): Step {
  return (page) =>
    page.evaluate((value) => window.cairnwellPreview.databases.setWriteFailure(value), isFailing);
}

export function setReadFailure(isFailing: boolean): (page: Page) => Promise<void> {
  return (page) =>
    page.evaluate((value) => window.cairnwellPreview.databases.setReadFailure(value), isFailing);
}

/** Makes the next screen that opens a date or time picker throw while rendering. */
export function injectPickerFailure(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.cairnwellPreview.DateTimePicker = () => {
      throw new Error('simulated picker failure');
    };
  });
}

/** Relaunches on the current path, with only the launch documents in memory. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

export function waitForStoredDraft(
  name: Parameters<typeof readStoredDraft>[2],
  expectedText: string,
): Step {
  return (page, account) =>
    expect.poll(() => account && readStoredDraft(page, account, name)).toContain(expectedText);
}

export function waitForSheetToClose(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'detached' });
}

export async function shareIdea(): Promise<void> {
  await sharePost(await createAccount(), 'roadmap');
}

export async function invalidateNextDrink(page: Page): Promise<void> {
  await page.route(
    `${API_URL}/water-entries/batch`,
    (route, request) =>
      route.continue({ postData: request.postData()?.replace('"ml":250', '"ml":0') }),
    { times: 1 },
  );
}

/** Revokes the token that the page's next sync sends. */
export async function revokeSession(page: Page): Promise<void> {
  await page.route(
    `${API_URL}/changes*`,
    async (route, request) => {
      const headers = { authorization: (await request.headerValue('authorization')) ?? '' };
      await fetch(`${API_URL}/auth/logout`, { method: 'POST', headers });
      await route.continue();
    },
    { times: 1 },
  );
}

export async function submitSignUp(page: Page): Promise<void> {
  await getField(page, 'Email').fill(createEmailAddress());
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
}

/** Enters the code that was sent to the address on the sign-up form, which is still mounted. */
export async function enterEmailedCode(page: Page): Promise<void> {
  const email = await page.getByLabel('Email', { exact: true }).inputValue();
  await getField(page, 'Six-digit code').fill(await readEmailedCode(email));
}
