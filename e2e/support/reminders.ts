import { expect, type Page } from '@playwright/test';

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

/** Waits until the app has scheduled a reminder whose id starts with `idPrefix`, and taps it. */
export async function tapReminder(page: Page, idPrefix: string): Promise<void> {
  await expect
    .poll(() => listReminders(page, idPrefix), `reminders with idPrefix=${idPrefix}`)
    .not.toEqual([]);
  await page.evaluate((prefix) => {
    const { notifications } = window.cairnwellPreview;
    const reminder = notifications.state.getState().pending.find(({ id }) => id.startsWith(prefix));
    if (!reminder) throw new Error(`the reminders with idPrefix=${prefix} were cancelled`);
    notifications.tapNotification(reminder.id);
  }, idPrefix);
}
