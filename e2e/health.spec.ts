import {
  expect,
  extendTimeouts,
  goOffline,
  goOnline,
  resumeApp,
  test,
  waitForLaunch,
} from './support';
import {
  addHealthSamples,
  createScaleSample,
  createWalkSample,
  runHealthImport,
  setHealthPermission,
} from './support/health';

test(
  'turning off a source stops its future body fat imports on every device',
  { tag: '@acceptance-09' },
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp({ path: '/weight' });
    const listValues = async () =>
      (await account.listRecords('weightReading')).map(({ value }) => value).sort();
    await addHealthSamples(page, [
      createScaleSample('a', 'bodyFat', 33),
      createScaleSample('b', 'weight', 88),
    ]);
    await page
      .getByRole('button', { name: 'Connected sources, Apple Health · Not connected' })
      .click();
    await page.getByRole('button', { name: 'Continue' }).click();
    const secondPage = await openSecondBrowser(account);
    await extendTimeouts(secondPage);

    await page.getByRole('switch', { name: 'Body fat from Smart scales' }).click();
    await addHealthSamples(page, [
      createScaleSample('c', 'bodyFat', 32),
      createScaleSample('d', 'weight', 87),
    ]);
    await expect.poll(listValues).toEqual([33, 87, 88]);

    await addHealthSamples(secondPage, [
      createScaleSample('e', 'bodyFat', 31),
      createScaleSample('f', 'leanMass', 58),
    ]);
    await setHealthPermission(secondPage, 'granted');
    await expect.poll(listValues).toEqual([33, 58, 87, 88]);
    await runHealthImport(page);
    await expect(
      page.getByRole('switch', { name: 'Body fat from Smart scales' }),
    ).not.toBeChecked();
    await page.goto('/weight?kind=bodyFat');
    await expect(
      page.getByRole('button', { name: /Today, 07:30, Smart scales, Estimate/ }),
    ).toHaveCount(1);
  },
);

test('denied access hides the summary and imports', async ({ page, openApp }) => {
  await openApp();
  const card = page.getByRole('group', { name: 'Movement' });
  await card.getByRole('button', { name: 'Show steps' }).click();
  await expect(card).toContainText('4,180 steps');

  await setHealthPermission(page, 'denied');
  await expect(card).not.toContainText('steps');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Apple Health · No access' }).click();
  await expect(page.getByRole('button', { name: 'Import now' })).toBeHidden();
  await page.getByRole('button', { name: 'Grant access' }).click();
  await expect
    .poll(() => page.evaluate(() => window.cairnwellPreview.system.openedUrls.getState()))
    .toEqual(['app-settings:']);
});

test('two devices store a sample once, and a removed one never returns', async ({
  page,
  openApp,
  openSecondBrowser,
}) => {
  const account = await openApp({ path: '/movement' });
  const secondPage = await openSecondBrowser(account);
  await goOffline(secondPage);
  for (const device of [page, secondPage]) {
    await addHealthSamples(device, [
      createWalkSample('a', '08:00'),
      createWalkSample('b', '09:00'),
    ]);
    await setHealthPermission(device, 'granted');
  }
  await expect(secondPage.getByText('2 workouts this week')).toBeVisible();
  await expect(page.getByText('2 workouts · 1 h · 3.1 mi')).toBeVisible();

  await page.getByRole('button', { name: 'Today, 08:00' }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect.poll(() => account.listRecords('workout')).toMatchObject([{ externalId: 'b' }]);
  await goOnline(secondPage);
  await expect(secondPage.getByText('1 workout this week')).toBeVisible();

  await addHealthSamples(page, [createWalkSample('a', '08:00')]);
  await runHealthImport(page);
  await expect(page.getByText('1 workout', { exact: true })).toBeVisible();
  expect(await account.listRecords('workout')).toMatchObject([{ externalId: 'b' }]);
});

test('an invalid sample is counted, and an import with nothing new writes nothing', async ({
  page,
  openApp,
}) => {
  await openApp();
  await addHealthSamples(page, [
    createScaleSample('a', 'weight', 4),
    createScaleSample('b', 'weight', 88),
  ]);
  await setHealthPermission(page, 'granted');
  await runHealthImport(page);
  await expect(page.getByText('1 entry was outside the range')).toBeVisible();
  await expect(page.getByText('1 reading', { exact: true })).toBeVisible();

  await goOffline(page);
  await page.reload();
  await waitForLaunch(page);
  await expect(page.getByText('1 reading', { exact: true })).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(true));
  await page.getByRole('button', { name: 'Import now' }).click();
  await expect(page.getByText('Everything is up to date')).toBeVisible();

  await addHealthSamples(page, [createScaleSample('c', 'weight', 87)]);
  await expect(page.getByText('Some data couldn’t be imported')).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(false));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('2 readings', { exact: true })).toBeVisible();
});

test('active energy is not added up, and a late route is imported', async ({ page, openApp }) => {
  const account = await openApp({ path: '/movement' });
  await page.evaluate(() =>
    window.cairnwellPreview.healthStore.state.setState({
      activityTotals: { steps: 9000, activeKcal: 500 },
    }),
  );
  await addHealthSamples(page, [createWalkSample('a', '08:00')]);
  await setHealthPermission(page, 'granted');
  await expect.poll(() => account.listRecords('workout')).toHaveLength(1);
  await page.evaluate(() =>
    window.cairnwellPreview.healthStore.setRoute('a', [
      [51, 0, 1],
      [51.01, 0.01, 2],
    ]),
  );
  await resumeApp(page);
  await expect.poll(() => account.listRecords('workoutRoute')).toHaveLength(1);
  await expect(page.getByRole('group', { name: 'Active energy, 500 kcal' })).toBeVisible();
});

test('a route that needs consent is imported from a tap', async ({ page, openApp }) => {
  await openApp({ path: '/movement' });
  await page.evaluate(() =>
    window.cairnwellPreview.healthStore.state.setState({
      isRouteConsentRequired: true,
      routes: {
        a: [
          [51, 0, 1],
          [51.01, 0.01, 2],
        ],
      },
    }),
  );
  await addHealthSamples(page, [createWalkSample('a', '08:00')]);
  await setHealthPermission(page, 'granted');
  await page.getByRole('button', { name: 'Today, 08:00' }).click();
  await page.getByRole('button', { name: 'Show route' }).click();
  await expect(page.getByRole('img', { name: 'Map of your route' })).toBeVisible();
});

test('another account on the phone imports nothing until it asks', async ({ page, openApp }) => {
  const firstAccount = await openApp();
  await addHealthSamples(page, [createScaleSample('a', 'weight', 88)]);
  await setHealthPermission(page, 'granted');
  await expect.poll(() => firstAccount.listRecords('weightReading')).toHaveLength(1);

  const secondAccount = await openApp({ path: '/sources' });
  await expect(page.getByText('Connect Apple Health')).toBeVisible();
  expect(await secondAccount.listRecords('weightReading')).toEqual([]);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect.poll(() => secondAccount.listRecords('weightReading')).toHaveLength(1);
});
