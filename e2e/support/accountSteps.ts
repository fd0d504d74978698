import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/testPasswords';
import { createEmailAddress, type TestAccount } from './accounts';
import { readEmailedCode } from './inbox';

type Login = Pick<TestAccount, 'email' | 'password'>;

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function fillLogin(page: Page, { email, password }: Login): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}

/** Fills in and submits the open sign-in form. */
export async function submitLogin(page: Page, login: Login): Promise<void> {
  await fillLogin(page, login);
  await pressButton(page, 'Sign in');
}

/** Registers a new email from Welcome, and stops at Code Entry. */
export async function startRegistration(page: Page): Promise<Login> {
  const login = { email: createEmailAddress(), password: TEST_PASSWORD };
  await page.goto('/');
  await pressButton(page, 'Create account');
  await fillLogin(page, login);
  await pressButton(page, 'Create account');
  await expect(getField(page, 'Six-digit code')).toBeEditable();
  return login;
}

/** Registers and confirms a new email, and stops at the Age Gate. */
export async function completeRegistration(page: Page): Promise<Login> {
  const login = await startRegistration(page);
  await getField(page, 'Six-digit code').fill(await readEmailedCode(login.email));
  await expect(getField(page, 'Year')).toBeVisible();
  return login;
}

/** Submits 1 January of the year that makes the user `age` years old today. */
export async function submitAge(page: Page, age: number): Promise<void> {
  await getField(page, 'Day').fill('1');
  await getField(page, 'Month').fill('1');
  await getField(page, 'Year').fill(String(new Date().getFullYear() - age));
  await pressButton(page, 'Continue');
}

/** Skips `stepCount` steps of setup. With the default trackers, three follow the Feature Picker. */
export async function skipSetupSteps(page: Page, stepCount = 3): Promise<void> {
  for (let index = 0; index < stepCount; index++) await pressButton(page, 'Skip for now');
}
