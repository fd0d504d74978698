import { expect, extendTimeouts, test, waitForBackgroundWork } from './support';
import { createReading } from './support/weight';

const profile = { weightUnit: 'kg' } as const;

test(
  'a correction keeps the original value and date, and can be reverted',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const reading = createReading('2027-03-01', 93.54, {
      source: 'com.withings.wiScaleNG',
      sourceLabel: 'Withings',
      externalId: 'sample-1',
    });
    const account = await openApp({
      profile,
      records: { weightReading: [reading] },
      path: '/weight',
    });
    const originalRow = page.getByRole('button', {
      name: '93.5 kg, Monday 1 March, 07:30, Withings',
      exact: true,
    });

    await originalRow.click();
    await page.getByRole('button', { name: 'Save correction' }).click();
    await originalRow.click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('92');
    await expect(page.getByRole('button', { name: /^Date/ })).toHaveCount(0);
    await page.getByRole('button', { name: 'Save correction' }).click();
    await expect
      .poll(() => account.listRecords('weightReading'))
      .toMatchObject([{ ...reading, correctedValue: 92 }]);
    await expect(page.getByRole('img', { name: '92 kg on 1 March' })).toBeVisible();

    await page.getByRole('button', { name: /^92 kg.*Corrected, was 93.5 kg$/ }).click();
    await page.getByRole('button', { name: 'Restore original' }).click();
    await expect(originalRow).toBeVisible();
    await expect.poll(() => account.listRecords('weightReading')).toMatchObject([reading]);
  },
);

test('deleting a reading asks first', async ({ page, openApp }) => {
  const account = await openApp({
    profile,
    records: { weightReading: [createReading('2027-03-01', 90)] },
    path: '/weight',
  });
  await page.getByRole('button', { name: /^90 kg/ }).click();
  await page.getByRole('button', { name: 'Delete reading' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await waitForBackgroundWork(page);
  expect(await account.listRecords('weightReading')).toHaveLength(1);

  await page.getByRole('button', { name: 'Delete reading' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No weight readings yet')).toBeVisible();
  await expect.poll(() => account.listRecords('weightReading')).toEqual([]);
});

for (const [path, headline] of [
  ['/weight', '10 kg down since 1 June 2026'],
  ['/progress', '10% since 1 June 2026'],
] as const) {
  test(`each range on ${path} charts its own readings, and a touch reads one`, async ({
    page,
    openApp,
  }) => {
    const weightReading = [
      createReading('2026-06-01', 100),
      createReading('2027-01-01', 95),
      createReading('2027-02-20', 92),
      createReading('2027-03-02', 91),
      createReading('2027-03-08', 90),
    ];
    await openApp({ profile, records: { weightReading }, path });
    const chart = page.getByRole('img', { name: 'Weight chart' });
    await expect(page.getByText(headline)).toBeVisible();
    await extendTimeouts(page);
    await chart.click({ position: { x: 60, y: 60 } });
    await expect(chart).toContainText('Monday 1 June 2026, 07:30');

    for (const [range, expected] of [
      ['7 days', '2 readings: from 91 kg on 2 March'],
      ['30 days', '3 readings: from 92 kg on 20 February'],
      ['90 days', '4 readings: from 95 kg on 1 January'],
      ['All', '5 readings: from 100 kg on 1 June 2026'],
    ]) {
      await page.getByRole('radio', { name: range }).click();
      await expect(chart).toHaveAccessibleName(`Weight chart, ${expected} to 90 kg on 8 March.`);
    }
  });
}

for (const [enabledFeatures, title, summary] of [
  [['weight', 'medication'], 'Weight and doses', /^Weight chart.*doses taken/],
  [['weight'], 'Weight', /^Weight chart(?!.*dose)/],
  [['medication'], 'Doses', /^\d+ doses taken/],
] as const) {
  test(`the timeline shows only ${enabledFeatures.join(' and ')} when the rest is off`, async ({
    page,
    openApp,
  }) => {
    await openApp({
      dayCount: 30,
      profile: { enabledFeatures: [...enabledFeatures] },
      path: '/progress',
    });
    await expect(
      page.getByRole('group', { name: title, exact: true }).getByRole('img', { name: summary }),
    ).toBeVisible();
  });
}

test('empty Progress leads to the first weight', async ({ page, openApp }) => {
  await openApp({ profile, path: '/progress' });
  await expect(page.getByText('Your progress starts here')).toBeVisible();
  await page.getByRole('button', { name: 'Add weight' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('70.5');
  await page.getByRole('button', { name: 'Save weight' }).click();
  await expect(page.getByRole('img', { name: '1 reading: 70.5 kg on 8 March' })).toBeVisible();
});

test('a long history keeps its scroll position and few rows while a reading is open', async ({
  page,
  openApp,
}) => {
  await openApp({ profile, dayCount: 200, path: '/weight' });
  const rows = page.getByRole('button', { name: /^[\d.]+ kg, /, includeHidden: true });
  const row = page.getByRole('button', { name: /^[\d.]+ kg, \w+ \d+ February/ }).first();
  await row.scrollIntoViewIfNeeded();
  const openedRow = page.getByRole('button', {
    name: String(await row.getAttribute('aria-label')),
  });

  await openedRow.click();
  await expect(page.getByRole('button', { name: 'Save correction' })).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(openedRow).toBeInViewport();
});
