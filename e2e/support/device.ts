import type { LocalDate, LocalTime } from '@cairnwell/core/time';
import type { Page } from '@playwright/test';

/** Disconnects the app from the API. The setting survives a reload, which is an offline launch. */
export function goOffline(page: Page): Promise<void> {
  return page.evaluate(() => window.cairnwellPreview.network.setOffline(true));
}

export function goOnline(page: Page): Promise<void> {
  return page.evaluate(() => window.cairnwellPreview.network.setOffline(false));
}

/** Signals a return to the foreground; react-native-web derives `AppState` from this event. */
export async function resumeApp(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Enters `value` (`2027-03-01` or `09:00`) in the open date or time picker and confirms it. */
export async function choosePickerValue(page: Page, value: LocalDate | LocalTime): Promise<void> {
  const input = page.getByTestId('date-time-input');
  await input.fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await input.waitFor({ state: 'detached' });
}

/** Returns the JSON on disk at `key` in an account's device store, or an empty string. */
export function readStoredValue(page: Page, accountId: string, key: string): Promise<string> {
  return page.evaluate(
    async ({ databaseName, key }) =>
      (await window.cairnwellPreview.openDatabase(databaseName).getMany([key]))[key] ?? '',
    { databaseName: `cairnwell-user-${accountId}`, key },
  );
}

/** Other tests share the server's epoch, so the device's is changed instead. */
export function changeDeviceEpoch(page: Page, accountId: string): Promise<void> {
  return page.evaluate((name) => {
    const value = { cursor: `${crypto.randomUUID()}:1`, hasCompletedPull: true };
    return window.cairnwellPreview
      .openDatabase(name)
      .setMany({ cursor: JSON.stringify([{ value }]) });
  }, `cairnwell-user-${accountId}`);
}
