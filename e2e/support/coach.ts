import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your question' });
}

export function listOpenedUrls(page: Page): Promise<readonly string[]> {
  return page.evaluate(() => window.cairnwellPreview.system.openedUrls.getState());
}

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await getInput(page).fill(text);
  await getButton(page, 'Send').click();
}
