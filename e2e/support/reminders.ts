import type { Page } from '@playwright/test';

/** Returns the pending reminders whose id starts with `idPrefix`, sorted. Dates are in UTC. */
export async function listReminders(page: Page, idPrefix = ''): Promise<string[]> {
  const pending = await page.evaluate(
    () => window.cairnwellPreview.notifications.state.getState().pending,
  );
  return pending
    .filter(({ id }) => id.startsWith(idPrefix))
    .map(({ id, trigger }) =>
      trigger.type === 'date' ? new Date(trigger.timestamp).toISOString().slice(0, 16) : id,
    )
    .sort();
}
