import type { Page } from '@playwright/test';
import { getField, pressButton } from './accountSteps';

export async function openProviderPage(page: Page, providerName: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await pressButton(page, `Continue with ${providerName}`);
  return popup;
}

export async function signInWithProvider(
  page: Page,
  providerName: string,
  email: string,
): Promise<void> {
  const popup = await openProviderPage(page, providerName);
  await getField(popup, 'Email').fill(email);
  await pressButton(popup, 'Continue');
}
