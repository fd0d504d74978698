import type { Page } from '@playwright/test';

/** A field selects its text one timer after it takes focus, which would replace an earlier key. */
export async function typeKeys(page: Page, text: string): Promise<void> {
  for (const key of text) {
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
    await page.keyboard.type(key);
  }
}
