import type { Page } from '@playwright/test';
import { waitForForegroundWork } from './pendingWork';

/** Closes the toast, unless it has already expired. */
export async function dismissToast(page: Page): Promise<void> {
  await waitForForegroundWork(page);
  await page
    .getByLabel('Dismiss', { exact: true })
    .evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
}
