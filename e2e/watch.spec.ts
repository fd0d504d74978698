import { expect, test } from './support';
import { pressButton } from './support/accountSteps';
import { openWidePreview } from './support/companion';
import { WEEKLY_PLAN_RECORDS } from './support/medication';
import { createDrink, expectServerDrinks } from './support/water';

test(
  'water added and undone on the watch returns to its prior value',
  { tag: '@acceptance-06' },
  async ({ page, openApp }) => {
    const account = await openApp({
      records: { waterEntry: [createDrink(500, '2027-03-08T09:00')] },
    });
    const { app, watch } = await openWidePreview(page);

    async function expectTotal(totalMl: number) {
      await expect(watch.getByText(`${totalMl} ml`, { exact: true })).toBeVisible();
      await expect(app.getByRole('img', { name: `${totalMl} of 2,000 ml` })).toBeVisible();
    }

    await pressButton(watch, 'Add 250 ml');
    await expectTotal(750);
    await expect.poll(() => account.listRecords('waterEntry')).toHaveLength(2);
    await page.clock.fastForward('09:00');
    await watch.getByRole('button', { name: /^Undo 250 ml at \d\d:\d\d$/ }).click();
    await expectTotal(500);
    await expectServerDrinks(account, [500]);

    await pressButton(watch, 'Add 250 ml');
    await expectTotal(750);
    await page.clock.fastForward('10:01');
    await expect(watch.getByRole('button', { name: /^Undo/ })).toBeHidden();
  },
);

test('a dose logged out of range survives a relaunch and reaches the phone once', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ records: WEEKLY_PLAN_RECORDS });
  const { app, watch, widgets } = await openWidePreview(page);
  await pressButton(watch, 'Log dose');
  await watch.getByRole('switch', { name: 'Out of range' }).check();
  await pressButton(watch, 'Save dose');
  await page.reload();
  await expect(watch).toContainText(/Taken today, \d\d:\d\dNext: Mon 15 Mar, 09:00/);
  await expect(watch).toContainText('Waiting for your iPhone');
  await pressButton(watch, 'Log dose');
  await expect(watch).toContainText('A dose is already logged: Today');
  await pressButton(watch, 'Cancel');
  expect(await account.listRecords('doseEntry')).toHaveLength(1);

  await watch.getByRole('switch', { name: 'Out of range' }).uncheck();
  await expect(app.getByText('Monday 15 March, 09:00')).toBeVisible();
  await expect(widgets).toContainText(/Taken today, \d\d:\d\dNext: Mon 15 Mar, 09:00/);
  await expect(watch).not.toContainText('Waiting for your iPhone');
  await expect
    .poll(async () => (await account.listRecords('doseEntry')).map(({ source }) => source).sort())
    .toEqual(['app', 'watch']);
});

test(
  'a paused walk reaches the health store and Movement with its route',
  { tag: '@acceptance-07' },
  async ({ page, openApp }) => {
    const account = await openApp({ path: '/movement' });
    const { app, watch } = await openWidePreview(page);
    await pressButton(watch, 'Workout');
    await watch.getByLabel('Type').selectOption('Walk');
    const timesByButton = { Start: '11:10', Pause: '11:15', Resume: '11:17', End: '11:22' };
    for (const [name, time] of Object.entries(timesByButton)) {
      await page.clock.setFixedTime(`2027-03-08T${time}Z`);
      await pressButton(watch, name);
    }
    await expect(watch.getByRole('timer')).toHaveText('10:00');
    await pressButton(watch, 'Save');

    await expect.poll(() => account.listRecords('workoutRoute')).toHaveLength(1);
    const [route] = await account.listRecords('workoutRoute');
    expect(route.points).toHaveLength(120);
    await expect
      .poll(() => account.listRecords('workout'))
      .toMatchObject([
        { id: route.id, type: 'walk', pausedSec: 120, savedToHealth: true, source: 'watch' },
      ]);
    const healthState = await app
      .locator('body')
      .evaluate(() => window.cairnwellPreview.healthStore.state.getState());
    expect(healthState.samples).toMatchObject([{ externalId: route.id, pausedSec: 120 }]);
    expect(healthState.routes[route.id]).toEqual(route.points);

    // A launch imports from the health store, which must not add the walk a second time.
    await page.reload();
    await expect(watch).toContainText('4,180 steps');
    await expect(app.getByRole('button', { name: /^Walk.*10 min/ })).toHaveCount(1);
  },
);
