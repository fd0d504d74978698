import type { Page } from '@playwright/test';
import { expect, extendTimeouts, goOffline, goOnline, test } from './support';
import { pressButton } from './support/accountSteps';
import { runHealthImport, setHealthPermission } from './support/health';

async function startWalk(page: Page) {
  await page.evaluate(() => window.cairnwellPreview.location.state.setState({ replay: 'off' }));
  await page.clock.setFixedTime('2027-03-08T12:00:00Z');
  await pressButton(page, 'Record a workout');
  await pressButton(page, 'Start walk');
  await expect(page.getByRole('timer')).toHaveText('0:00');
}

async function sendFix(page: Page, time: string, northM: number) {
  await page.clock.setFixedTime(`2027-03-08T${time}:00Z`);
  await page.waitForFunction(() => window.cairnwellPreview.location.isUpdating());
  await page.evaluate(
    (latitude) =>
      window.cairnwellPreview.location.sendFixes([
        { latitude, longitude: 0, timestamp: Date.now(), accuracyM: 5 },
      ]),
    51 + northM / 111_195,
  );
}

test(
  'a recorded walk excludes its pause and reaches the health store once',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const account = await openApp({ path: '/movement' });
    await setHealthPermission(page, 'granted');
    await startWalk(page);
    await sendFix(page, '12:00', 0);
    await sendFix(page, '12:05', 500);
    await pressButton(page, 'Pause');
    await page.clock.setFixedTime('2027-03-08T12:07:00Z');
    await page.waitForFunction(() => !window.cairnwellPreview.location.isUpdating());
    await pressButton(page, 'Resume');
    await sendFix(page, '12:07', 600);
    await sendFix(page, '12:12', 1100);
    await pressButton(page, 'Pause');
    await pressButton(page, 'Finish and save');

    for (const name of [
      'Distance, 0.62 mi, 1 km',
      'Duration, 10:00, Excludes 2 min paused',
      'Pace, 16:06 /mi, 10:00 /km',
    ])
      await expect(page.getByRole('group', { name })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Map of your route' })).toBeVisible();
    await expect(page.getByText('Also in your health app')).toBeVisible();
    const { samples, routes } = await page.evaluate(() =>
      window.cairnwellPreview.healthStore.state.getState(),
    );
    expect(samples).toMatchObject([{ type: 'walk', pausedSec: 120, distanceM: 1000 }]);
    expect(Object.values(routes)[0]).toHaveLength(4);
    await expect
      .poll(() => account.listRecords('workout'))
      .toMatchObject([{ savedToHealth: true }]);
    await runHealthImport(page);
    await expect(page.getByText('No sources yet')).toBeVisible();
  },
);

test('without location or health access a workout saves with no route', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/movement' });
  await page.evaluate(() => window.cairnwellPreview.permissions.setNextAnswer('denied'));
  await startWalk(page);
  await expect(page.getByText('records your time without a route')).toBeVisible();
  await page.clock.setFixedTime('2027-03-08T12:20:00Z');
  await pressButton(page, 'Pause');
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(true));
  await pressButton(page, 'Finish and save');
  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(false));
  await pressButton(page, 'Finish and save');
  await expect(page.getByRole('group', { name: 'Duration, 20:00' })).toBeVisible();
  await expect
    .poll(() => account.listRecords('workout'))
    .toMatchObject([{ distanceM: null, savedToHealth: false }]);
  expect(await account.listRecords('workoutRoute')).toEqual([]);
});

test('a recording survives termination, and another user never sees it', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/movement', profile: { weightUnit: 'kg' } });
  await startWalk(page);
  await sendFix(page, '12:00', 0);
  await sendFix(page, '12:05', 500);
  await page.clock.setFixedTime('2027-03-08T15:00:00Z');
  await page.goto('/');
  await expect(page.getByText('Walk paused')).toBeVisible();
  await pressButton(page, 'Open workout');
  await expect(page.getByText('Cairnwell was closed')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('5:00');
  await expect(page.getByRole('group', { name: 'Distance, 0.5 km' })).toBeVisible();

  await pressButton(page, 'I kept going');
  await expect(page.getByRole('timer')).toHaveText('3:00:00');

  await openApp({ path: '/movement/record' });
  await pressButton(page, 'Start walk');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish and save');
  await expect(page.getByRole('dialog')).toContainText('Save such a short workout?');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Discard workout');
  await pressButton(page, 'Discard');
  await expect(page.getByText('No workouts this week')).toBeVisible();
});

test(
  'time without a signal survives a relaunch, and gives no pace',
  { tag: '@exercise' },
  async ({ page, openApp }) => {
    await openApp({ path: '/movement' });
    await startWalk(page);
    await sendFix(page, '12:00', 0);
    await sendFix(page, '12:02', 170);
    await page.clock.setFixedTime('2027-03-08T12:22:00Z');
    await page.clock.fastForward('00:30');
    await pressButton(page, 'Back');
    await page.goto('/movement/record');
    await expect(page.getByRole('timer')).toHaveText('22:00');
    await pressButton(page, 'Pause');
    await pressButton(page, 'Finish and save');
    await expect(page.getByRole('group', { name: 'Partial distance, 0.11 mi' })).toBeVisible();
    await expect(page.getByRole('group', { name: /^Pace/ })).toBeHidden();
  },
);

test('figures show without tiles, and removal takes the route with it', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ dayCount: 1, path: '/movement' });
  await extendTimeouts(page);
  const map = page.getByRole('img', { name: 'Map of your route' });
  await page.getByRole('button', { name: /Walk.*Yesterday/ }).click();
  await expect(map).toBeVisible();
  await goOffline(page);
  await expect(map).toBeHidden();
  await goOnline(page);
  await expect(map).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.map.state.setState({ hasTileFailure: true }));
  await expect(map).toBeHidden();
  await expect(page.getByRole('group', { name: /^(Distance|Duration|Pace), \d/ })).toHaveCount(3);

  await pressButton(page, 'Remove');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect.poll(() => account.listRecords('workoutRoute')).toHaveLength(1);
  await pressButton(page, 'Undo');
  await expect.poll(() => account.listRecords('workoutRoute')).toHaveLength(2);
});

test('a workout is added by hand, copied to the health store and edited', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/movement' });
  await setHealthPermission(page, 'granted');
  await pressButton(page, 'Add by hand');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a time from 1 to 1,440 minutes.')).toBeVisible();
  await page.getByRole('radio', { name: 'Run' }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('30');
  await page.getByRole('textbox', { name: 'Distance' }).fill('2,5');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 workout · 30 min · 2.5 mi')).toBeVisible();

  await page.getByRole('button', { name: 'Run · 2.5 mi' }).click();
  await page.clock.fastForward('00:10');
  await expect(page.getByText('Also in your health app')).toBeVisible();
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Duration' }).fill('25');
  await pressButton(page, 'Save');
  await expect(page.getByRole('group', { name: 'Pace, 10:00 /mi' })).toBeVisible();
});

test('a workout added just before termination is copied once, and an undone one never', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/movement' });
  await setHealthPermission(page, 'granted');
  for (const duration of ['30', '45']) {
    await pressButton(page, 'Add by hand');
    await page.getByRole('textbox', { name: 'Duration' }).fill(duration);
    await pressButton(page, 'Save');
    await expect(page.getByText(`1 workout · ${duration} min`)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Duration' })).toBeHidden();
    if (duration === '30') await pressButton(page, 'Undo');
  }
  // The delay passes while the app is closed, so that no navigation interrupts the copy.
  await page.goto('about:blank');
  await page.clock.fastForward('00:10');
  await runHealthImport(page);
  expect(
    await page.evaluate(() =>
      window.cairnwellPreview.healthStore.state
        .getState()
        .samples.map((sample) => sample.kind === 'workout' && sample.end - sample.start),
    ),
  ).toEqual([2_700_000]);
});
