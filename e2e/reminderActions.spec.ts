import { randomUUID } from 'node:crypto';
import type { EntityFields } from '@cairnwell/core/entities';
import type { Page } from '@playwright/test';
import {
  expect,
  extendTimeouts,
  goOffline,
  goOnline,
  test,
  waitForBackgroundWork,
  type AccountOptions,
} from './support';
import { pressButton } from './support/accountSteps';
import { buildDose, WEEKLY_PLAN_RECORDS } from './support/medication';
import { listReminders } from './support/reminders';

const MEDICINE_ID = `medicine-${Date.parse('2027-03-08T08:00Z')}`;
const DOSE_ID = `dose-${Date.parse('2027-03-08T09:00Z')}`;
const now = '2027-03-08T07:50';

function buildSchedule(
  name: string,
  amount: number,
  times: string[],
): EntityFields<'medicineSchedule'> {
  return {
    medicineId: randomUUID(),
    name,
    amount,
    unit: 'mg',
    frequency: 'weekdays',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    times,
    startDate: '2027-03-01',
    remindersOn: true,
    createdAt: 0,
  };
}

const ACCOUNT: AccountOptions = {
  hasAllTrackers: true,
  records: {
    ...WEEKLY_PLAN_RECORDS,
    medicineSchedule: [
      buildSchedule('Metformin', 500, ['08:00', '20:00']),
      buildSchedule('Ramipril', 5, ['08:00']),
    ],
  },
};

async function listBodies(
  page: Page,
  list: 'pending' | 'delivered',
  idPrefix = '',
): Promise<string[]> {
  const state = await page.evaluate(() => window.cairnwellPreview.notifications.state.getState());
  return state[list].filter(({ id }) => id.startsWith(idPrefix)).map(({ body }) => body);
}

function pressAction(
  page: Page,
  id: string,
  action: 'taken' | 'snooze',
  isForeground = true,
): Promise<void> {
  return page.evaluate((response) => window.cairnwellPreview.notifications.sendResponse(response), {
    id,
    action,
    isForeground,
    deliveryId: randomUUID(),
  });
}

test.describe('reminder actions', { tag: '@other-medicines' }, () => {
  test(
    'Taken on a shared reminder logs only the medicine that is still due, once',
    { tag: '@journey' },
    async ({ page, openApp }) => {
      const account = await openApp({ ...ACCOUNT, now });
      await expect
        .poll(() => listBodies(page, 'pending', MEDICINE_ID))
        .toEqual(['You have 2 things planned. Tap to open them.']);
      await goOffline(page);
      await page.getByRole('checkbox', { name: /Metformin.* at 08:00/ }).click();
      await expect
        .poll(() => listBodies(page, 'pending', MEDICINE_ID))
        .toEqual(['You have something planned. Tap to open it.']);
      await pressAction(page, MEDICINE_ID, 'taken', false);
      await expect(page.getByRole('checkbox', { name: /Ramipril/ })).toBeChecked();
      await pressAction(page, MEDICINE_ID, 'taken');
      await expect(page.getByText('That’s already logged')).toBeVisible();
      await goOnline(page);
      await expect.poll(() => account.listRecords('medicineDose')).toHaveLength(2);
    },
  );

  test('a delivered reminder stops naming a medicine once that is logged', async ({
    page,
    openApp,
  }) => {
    await openApp({ ...ACCOUNT, now, profile: { showMedicineInReminders: true } });
    await expect
      .poll(() => listBodies(page, 'pending', MEDICINE_ID))
      .toEqual(['On your list: Metformin 500 mg · Ramipril 5 mg.']);
    await page.evaluate(
      (id) => window.cairnwellPreview.notifications.fireNotification(id),
      MEDICINE_ID,
    );
    await page.getByRole('checkbox', { name: /Metformin.* at 08:00/ }).click();
    await expect
      .poll(() => listBodies(page, 'delivered'))
      .toEqual(['On your list: Ramipril 5 mg.']);
  });

  test('Taken that launches the app logs the GLP-1 dose, with Undo', async ({ page, openApp }) => {
    const account = await openApp({ ...ACCOUNT, now: '2027-03-08T09:05' });
    await expect.poll(() => listReminders(page)).toHaveLength(64);
    await page.evaluate(
      (id) =>
        window.cairnwellPreview.notifications.state.setState({
          launchResponse: { id, action: 'taken', deliveryId: '1', isForeground: true },
        }),
      DOSE_ID,
    );
    await extendTimeouts(page);
    await page.reload();
    await expect.poll(() => account.listRecords('doseEntry')).toHaveLength(2);
    await pressButton(page, 'Undo');
    await expect.poll(() => account.listRecords('doseEntry')).toHaveLength(1);
    await pressAction(page, DOSE_ID, 'taken');
    await expect(page.getByRole('button', { name: 'Save dose' })).toBeVisible();
  });

  test('Taken on a stale reminder leads to the prefilled form', async ({ page, openApp }) => {
    const account = await openApp({ ...ACCOUNT, now });
    const staleId = `medicine-${Date.parse('2027-03-07T20:00Z')}`;
    await expect.poll(() => listReminders(page)).toHaveLength(64);
    await pressAction(page, staleId, 'taken', false);
    expect(await listBodies(page, 'delivered')).toEqual([
      'That isn’t saved yet. Tap to check the details.',
    ]);
    await pressAction(page, staleId, 'taken');
    await expect(page).toHaveURL(/medicines\/entry/);
    await waitForBackgroundWork(page);
    expect(await account.listRecords('medicineDose')).toEqual([]);
    await page.getByRole('button', { name: /^Save/ }).click();
    await expect
      .poll(() => account.listRecords('medicineDose'))
      .toMatchObject([{ name: 'Metformin', scheduledDate: '2027-03-07', scheduledTime: '20:00' }]);
    await expect.poll(() => listBodies(page, 'delivered')).toEqual([]);
  });

  test('a reminder repeats on request, and the panel fires and snoozes it', async ({
    page,
    openApp,
  }) => {
    await openApp({ ...ACCOUNT, now, path: '/settings/reminders' });
    await page.getByRole('switch', { name: 'Remind me again' }).click();
    await page.getByRole('radio', { name: '1 hour' }).click();
    await expect
      .poll(() => listReminders(page, MEDICINE_ID))
      .toEqual(['2027-03-08T08:00', '2027-03-08T09:00']);
    await page.getByLabel('Open the dev panel').dispatchEvent('click');
    await page.getByRole('button', { name: /^Today, 08:00/ }).click();
    await page.clock.setFixedTime('2027-03-08T08:01Z');
    await pressButton(page, 'Snooze');
    await expect.poll(() => listReminders(page, MEDICINE_ID)).toEqual(['2027-03-08T08:16']);
  });

  test('the refresh cancels the reminder of a dose logged on another phone', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ ...ACCOUNT, now });
    await expect.poll(() => listReminders(page, DOSE_ID)).toHaveLength(1);
    await account.putRecords({ doseEntry: [buildDose('2027-03-08T07:30')] });
    expect(await page.evaluate(() => window.cairnwellPreview.backgroundRefresh.runRefresh())).toBe(
      true,
    );
    expect(await listReminders(page, DOSE_ID)).toEqual([]);
    const bodies = await listBodies(page, 'pending', 'dose');
    expect(bodies.filter((body) => body.includes('about to stop'))).toHaveLength(1);
  });

  test('discreet mode names no medicine or weight', async ({ page, openApp }) => {
    const profile = { showMedicineInReminders: true, discreetMode: true };
    await openApp({ ...ACCOUNT, now, profile, path: '/settings/reminders' });
    await page.getByRole('switch', { name: 'Weigh-in' }).click();
    await expect.poll(() => listReminders(page, 'weighIn')).toHaveLength(1);
    const pending = await page.evaluate(() => window.cairnwellPreview.notifications.listPending());
    expect(pending.map(({ title, body }) => `${title} ${body}`).join()).not.toMatch(
      /mounjaro|metformin|ramipril|medicine|dose|weigh/i,
    );
  });

  test('a weigh-in cancels today’s reminder and keeps next week’s', async ({ page, openApp }) => {
    await openApp({
      now: '2027-03-08T07:00',
      profile: { weightUnit: 'kg' },
      path: '/settings/reminders',
    });
    await page.getByRole('switch', { name: 'Weigh-in' }).click();
    await expect.poll(() => listReminders(page)).toEqual(['weighIn-1-07:30']);
    await page.goto('/weight/entry');
    await page.getByRole('textbox').first().fill('90');
    await page.getByRole('button', { name: /^Save/ }).click();
    await expect.poll(async () => (await listReminders(page))[0]).toBe('2027-03-15T07:30');
    expect(await listReminders(page)).not.toContain('weighIn-1-07:30');
  });
});
