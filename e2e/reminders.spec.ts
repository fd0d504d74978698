import type { Page } from '@playwright/test';
import { expect, extendTimeouts, resumeApp, test, waitForBackgroundWork } from './support';
import { pressButton } from './support/accountSteps';
import { fillPickerField, WEEKLY_PLAN, WEEKLY_PLAN_RECORDS as records } from './support/medication';
import { listReminders } from './support/reminders';

async function expectNextDoses(page: Page, expectedTimes: string[]): Promise<void> {
  await expect
    .poll(async () => (await listReminders(page, 'dose')).slice(0, 2))
    .toEqual(expectedTimes);
}

function listReminderTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => [
    ...new Set(
      window.cairnwellPreview.notifications.state
        .getState()
        .pending.filter(({ body }) => !body.includes('about to stop'))
        .map(({ title, body }) => `${title}: ${body}`),
    ),
  ]);
}

test(
  'reminders follow an early dose, its undo and a synchronised plan change',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const account = await openApp({ now: '2027-03-08T08:30', records });
    await extendTimeouts(page);
    await expectNextDoses(page, ['2027-03-08T09:00', '2027-03-15T09:00']);
    await pressButton(page, 'Log dose');
    await pressButton(page, 'Save dose');
    await expectNextDoses(page, ['2027-03-15T09:00', '2027-03-22T09:00']);
    await pressButton(page, 'Undo');
    await expectNextDoses(page, ['2027-03-08T09:00', '2027-03-15T09:00']);

    await account.putRecords({
      medicationPlan: [{ ...WEEKLY_PLAN, updatedAt: 2, doseTime: '20:00' }],
    });
    await resumeApp(page);
    await expectNextDoses(page, ['2027-03-08T20:00', '2027-03-15T20:00']);
    await expect.poll(() => listReminders(page)).toHaveLength(26);
  },
);

test('saving a plan asks for permission, and a denial links to settings', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/medication' });
  await page.evaluate(() => window.cairnwellPreview.permissions.setNextAnswer('denied'));
  await pressButton(page, 'Set up plan');
  await page.getByRole('radio', { name: 'Ozempic' }).click();
  await page.getByRole('radio', { name: '1 mg' }).click();
  expect(
    await page.evaluate(() => window.cairnwellPreview.permissions.getStatus('notifications')),
  ).toBe('undetermined');
  await pressButton(page, 'Save plan');

  const planCard = page.getByRole('group', { name: 'Your plan' });
  await expect(planCard).toContainText('Notifications are off for Cairnwell');
  await pressButton(planCard, 'Open settings');
  expect(await page.evaluate(() => window.cairnwellPreview.system.openedUrls.getState())).toEqual([
    'app-settings:',
  ]);
  const settingsLink = page.getByRole('button', { name: 'Open settings' });
  for (const path of ['/medication/plan', '/settings/reminders']) {
    await page.goto(path);
    await expect(settingsLink).toBeVisible();
  }
  await waitForBackgroundWork(page);
  expect(await listReminders(page)).toEqual([]);

  await page.evaluate(() =>
    window.cairnwellPreview.permissions.setStatus('notifications', 'granted'),
  );
  await expect(settingsLink).toBeHidden();
  await expectNextDoses(page, ['2027-03-15T09:00', '2027-03-22T09:00']);
});

test('banners ask again for notifications and for exact times', async ({ page, openApp }) => {
  await openApp({ records, path: '/settings/reminders' });
  await expectNextDoses(page, ['2027-03-15T09:00', '2027-03-22T09:00']);
  // Android resets the permission of an app that has not been used for some months.
  await page.evaluate(() => {
    const { notifications, permissions } = window.cairnwellPreview;
    permissions.setStatus('notifications', 'undetermined');
    notifications.state.setState({ pending: [], hasExactTiming: false });
  });
  await expect(page.getByText('Cairnwell needs your permission')).toBeVisible();
  await waitForBackgroundWork(page);
  expect(await listReminders(page)).toEqual([]);

  await pressButton(page, 'Continue');
  await expectNextDoses(page, ['2027-03-15T09:00', '2027-03-22T09:00']);
  await pressButton(page, 'Allow exact times');
  await expect(page.getByText('Reminders may arrive late')).toBeHidden();
});

test('the medicine is named only after the user turns that on', async ({ page, openApp }) => {
  await openApp({ records, path: '/settings' });
  await pressButton(page, 'Reminders, Dose');
  await expect
    .poll(() => listReminderTexts(page))
    .toEqual(['Your reminder: You have something planned. Tap to open it.']);
  await page.getByRole('switch', { name: 'Name my medicine' }).click();
  await expect
    .poll(() => listReminderTexts(page))
    .toEqual(['Dose reminder: Mounjaro 7.5 mg is on your plan for today. Tap to log it.']);
});

test('habit reminders repeat, and end with their tracker', async ({ page, openApp }) => {
  await openApp({ path: '/settings/reminders' });
  await page.getByRole('switch', { name: 'Water' }).click();
  await pressButton(page, 'Remove 13:00');
  await fillPickerField(page, 'Time 1', '09:15');
  await page.getByRole('switch', { name: 'Weigh-in' }).click();
  await page.getByRole('checkbox', { name: 'Fri' }).click();
  const weighInIds = ['weighIn-1-07:30', 'weighIn-5-07:30'];
  await expect
    .poll(() => listReminders(page))
    .toEqual(['water-09:15', 'water-16:00', ...weighInIds]);

  await page.goto('/settings/trackers');
  await page.getByRole('switch', { name: 'Water' }).click();
  await expect.poll(() => listReminders(page)).toEqual(weighInIds);
});

test('a tap opens the matching screen, also from a cold start', async ({ page, openApp }) => {
  await openApp({ records });
  await page.evaluate(() =>
    window.cairnwellPreview.notifications.state.setState({
      launchResponse: {
        id: 'dose-1804496400000',
        action: 'open',
        deliveryId: '1',
        isForeground: true,
      },
    }),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Save dose' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page).toHaveURL('/');

  for (const [id, expectedPath] of [
    ['water-10:00', '/water'],
    ['weighIn-1-07:30', '/weight/entry'],
    ['checkIn-19:00', '/wellbeing/check-in'],
    ['reorder-1804500000000', '/medication'],
  ] as const) {
    await page.evaluate(
      (tappedId) => window.cairnwellPreview.notifications.tapNotification(tappedId),
      id,
    );
    await expect(page).toHaveURL(expectedPath);
  }
});

test('an open dose form follows a synchronised change of strength', async ({ page, openApp }) => {
  const account = await openApp({ records, path: '/medication/dose' });
  await expect(page.getByRole('button', { name: 'Save dose' })).toBeVisible();
  await account.putRecords({ medicationPlan: [{ ...WEEKLY_PLAN, updatedAt: 2, doseMg: 10 }] });
  await resumeApp(page);
  await expect(page.getByText('Mounjaro 10 mg', { exact: true })).toBeVisible();
  await pressButton(page, 'Save dose');
  await expect
    .poll(() => account.listRecords('doseEntry'))
    .toContainEqual(expect.objectContaining({ doseMg: 10 }));
});

test('logging a dose removes its delivered reminder', async ({ page, openApp }) => {
  await openApp({ records });
  await page.evaluate(() =>
    window.cairnwellPreview.notifications.state.setState({
      delivered: [
        { id: 'dose-1804496400000', title: 'Your reminder', body: '', hasActions: true },
        { id: 'water-10:00', title: 'Water', body: '', hasActions: false },
      ],
      pending: [],
    }),
  );
  const listDeliveredIds = () =>
    page.evaluate(() =>
      window.cairnwellPreview.notifications.state.getState().delivered.map(({ id }) => id),
    );
  await resumeApp(page);
  await expectNextDoses(page, ['2027-03-15T09:00', '2027-03-22T09:00']);
  expect(await listDeliveredIds()).toHaveLength(2);
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Save dose');
  await expect.poll(listDeliveredIds).toEqual(['water-10:00']);
});

test('signing out removes every reminder', async ({ page, openApp }) => {
  await openApp({ records, path: '/profile' });
  await expect.poll(() => listReminders(page)).toHaveLength(26);
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog', { name: 'Sign out?' }), 'Sign out');
  await expect.poll(() => listReminders(page)).toEqual([]);
});
