import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, test } from './support';
import { chooseImportFile } from './support/import';
import { getNextDoseCard, WEEKLY_PLAN, WEEKLY_PLAN_RECORDS } from './support/medication';
import { createReading } from './support/weight';

const profile = { weightUnit: 'kg' } as const;
const TEN_WEIGHTS = readFileSync(
  'core/src/csvImport/__tests__/fixtures/long_layout_ten_weights_lb.csv',
  'utf8',
);
const EXISTING_READINGS = [createReading('2026-02-04', 101.2), createReading('2026-02-19', 99.8)];

async function reviewFile(page: Page, text: string) {
  await chooseImportFile(page, 'history.csv', text);
  await page.getByRole('button', { name: 'Review rows' }).click();
}

test(
  'ten weights in lb with two matches add eight points and leave the plan',
  { tag: '@acceptance-04' },
  async ({ page, openApp }) => {
    const account = await openApp({
      profile,
      records: { ...WEEKLY_PLAN_RECORDS, weightReading: EXISTING_READINGS },
      path: '/progress',
    });
    await expect(page.getByRole('img', { name: 'Weight chart, 2 readings' })).toBeVisible();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Import history from CSV' }).click();
    await reviewFile(page, TEN_WEIGHTS);

    await expect(page.getByText('8 new · 2 skipped')).toBeVisible();
    await expect(
      page.getByRole('switch', {
        name: '101.6 kg, 1 February 2026, 07:30, Line 2: 2026-02-01 07:30 · weight · 224 · lb',
      }),
    ).toBeChecked();
    await page.getByRole('radio', { name: 'Matches' }).click();
    await expect(page.getByRole('switch', { name: 'Already logged', checked: false })).toHaveCount(
      2,
    );
    await page.getByRole('button', { name: 'Import 8 entries' }).click();
    await expect(page.getByText('Saved to your account')).toBeVisible();
    await page.getByRole('button', { name: 'See your progress' }).click();

    await expect(page.getByRole('img', { name: 'Weight chart, 10 readings' })).toBeVisible();
    expect(await account.listRecords('weightReading')).toHaveLength(10);
    expect(await account.listRecords('medicationPlan')).toMatchObject([WEEKLY_PLAN]);
  },
);

test(
  'undoing a batch removes its readings, and the file can be imported again',
  { tag: '@acceptance-05' },
  async ({ page, openApp }) => {
    const account = await openApp({
      profile,
      records: { weightReading: EXISTING_READINGS },
      path: '/import',
    });
    await reviewFile(page, TEN_WEIGHTS);
    await page.getByRole('button', { name: 'Import 8 entries' }).click();
    await expect(page.getByText('Saved to your account')).toBeVisible();
    await page.getByRole('button', { name: 'Past imports' }).click();
    await page.getByRole('button', { name: 'Undo import of history.csv' }).click();
    await expect(page.getByText('Remove 8 entries?')).toBeVisible();
    await expect(page.getByText('You have edited')).toHaveCount(0);
    await page.getByRole('button', { name: 'Remove' }).click();

    await expect(page.getByRole('group', { name: 'history.csv' })).toContainText('Undone');
    await expect.poll(() => account.listRecords('weightReading')).toMatchObject(EXISTING_READINGS);
    await expect
      .poll(() => account.listRecords('importBatch'))
      .toMatchObject([{ status: 'undone', rowsImported: 8, rowsSkipped: 2 }]);
    await page.goto('/progress');
    await expect(page.getByRole('img', { name: 'Weight chart, 2 readings' })).toBeVisible();

    await page.goto('/import');
    await reviewFile(page, TEN_WEIGHTS);
    await page.getByRole('button', { name: 'Import 8 entries' }).click();
    await expect.poll(() => account.listRecords('weightReading')).toHaveLength(10);
  },
);

test('undo warns about an edited row and still removes it', async ({ page, openApp }) => {
  const account = await openApp({ profile, path: '/import' });
  await reviewFile(page, 'Date,Weight (kg)\n2027-03-01,91\n2027-03-02,90');
  await page.getByRole('button', { name: 'Import 2 entries' }).click();
  await expect(page.getByText('2 entries imported')).toBeVisible();
  await page.goto('/weight');
  await page.getByRole('button', { name: /^90 kg, Tuesday 2 March, \D/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('89');
  await page.getByRole('button', { name: 'Save correction' }).click();
  await expect
    .poll(() => account.listRecords('weightReading'))
    .toMatchObject([{}, { correctedValue: 89 }]);

  await page.goto('/import/batches');
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('You have edited 1 entry since this import')).toBeVisible();
  await page.getByRole('button', { name: 'Remove' }).click();
  await expect.poll(() => account.listRecords('weightReading')).toEqual([]);
});

test('an offline import survives a failed save and a restart, then syncs', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ profile, path: '/import' });
  await goOffline(page);
  await reviewFile(page, TEN_WEIGHTS);
  await page.getByRole('switch', { name: 'Line 2:' }).click();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(true));
  await page.getByRole('button', { name: 'Import 9 entries' }).click();
  await expect(page.getByText('Couldn’t save that')).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.databases.setWriteFailure(false));
  await page.getByRole('button', { name: 'Import 9 entries' }).click();
  await expect(page.getByText('Saved on this phone, and waiting to sync')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Past imports' })).toBeVisible();
  expect(await account.listRecords('weightReading')).toEqual([]);
  await goOnline(page);
  await expect.poll(() => account.listRecords('weightReading')).toHaveLength(9);
  await expect.poll(() => account.listRecords('importBatch')).toHaveLength(1);
});

test('asks what the file does not say, and lists problems by line', async ({ page, openApp }) => {
  const account = await openApp({ records: WEEKLY_PLAN_RECORDS, path: '/import' });
  await reviewFile(page, 'Date,Dose,Weight\n01/02/2026,0.5,198\n02/03/2026,,19\n');
  await expect(page.getByText('Choose an answer.')).toHaveCount(3);
  await page.getByRole('radio', { name: '1 February' }).click();
  await page.getByRole('radio', { name: 'Pounds', exact: true }).click();
  await page.getByRole('radio', { name: 'Ozempic' }).click();
  await page.getByRole('button', { name: 'Review rows' }).click();

  await expect(page.getByText('The weight is outside 25 to 350 kg')).toBeVisible();
  await expect(page.getByText('Line 3: 02/03/2026 · 19')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 entries' }).click();
  await expect
    .poll(() => account.listRecords('doseEntry'))
    .toMatchObject([
      {},
      {
        drugName: 'Ozempic',
        doseMg: 0.5,
        takenAt: Date.parse('2026-02-01T12:00Z'),
        hasTime: false,
        planId: null,
      },
    ]);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getNextDoseCard(page)).toContainText('Mounjaro 7.5 mg');
});

test('the user chooses the person, the medicines and another column', async ({ page, openApp }) => {
  const account = await openApp({ profile, path: '/import' });
  await chooseImportFile(
    page,
    'family.csv',
    [
      'Date,Person,Medicine,Dose,Bathroom',
      '2026-03-01,Sam,Wegovy,1,90',
      '2026-03-02,Sam,Ramipril,5,',
      '2026-03-01,Alex,Wegovy,2.4,70',
    ].join('\n'),
  );
  await page.getByRole('radio', { name: 'Sam' }).click();
  await page.getByRole('checkbox', { name: 'Ramipril' }).click();
  await page.getByRole('button', { name: 'Weight: No column chosen' }).click();
  await page.getByRole('radio', { name: 'Bathroom' }).click();
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await page.getByRole('button', { name: 'Review rows' }).click();
  await page.getByRole('button', { name: 'Import 2 entries' }).click();
  await expect.poll(() => account.listRecords('weightReading')).toMatchObject([{ value: 90 }]);
  await expect
    .poll(() => account.listRecords('doseEntry'))
    .toMatchObject([{ drugName: 'Wegovy', doseMg: 1 }]);
});

test('a file that cannot be imported gets a message that says what to do', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/import' });
  for (const [fileName, text, expected] of [
    ['long.csv', `Date,Kg\n${'2026-03-01,90\n'.repeat(6200)}`, /6,200 rows.*up to 5,000 at a time/],
    ['large.csv', 'x'.repeat(5 * 1024 * 1024 + 1), /over 5 MB.*shorter period/],
    ['log.txt', 'Date Weight\n2026-03-01 90', /commas, semicolons or tabs.*not spaces/],
    ['dates.csv', 'Date,Kg\nMar 14, 2026,90', /A comma splits the date on line 2/],
    ['export.zip', 'PK\x03\x04\0\0', /zip file.*choose the CSV file inside/],
    ['weights.xlsx', 'PK\x03\x04\0\0', /spreadsheet file.*save a copy as CSV/],
  ] as const) {
    await chooseImportFile(page, fileName, text);
    await expect(page.getByRole('alert')).toContainText(expected);
  }
});

test('a tracker that is off shows only for a file that has its entries', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    profile: { ...profile, enabledFeatures: ['weight'] },
    path: '/import',
  });
  await chooseImportFile(page, 'scales.csv', TEN_WEIGHTS);
  await page.getByRole('button', { name: 'More kinds of column' }).click();
  await expect(page.getByRole('button', { name: /^Waist: / })).toBeVisible();
  await expect(page.getByRole('button', { name: /dose|medicine|injection|symptom/i })).toHaveCount(
    0,
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await chooseImportFile(
    page,
    'log.csv',
    'Date,Weight (kg),Dose (mg),Medication\n2026-02-01,101.6,2.5,Mounjaro',
  );
  const notice = page.getByText('The Medication tracker is turned off');
  await expect(notice).toBeVisible();
  await expect(page.getByRole('button', { name: /^Dose: / })).toBeVisible();
  await page.getByRole('button', { name: 'Review rows' }).click();
  const importButton = page.getByRole('button', { name: 'Import 2 entries' });
  await expect(importButton).toBeVisible();
  await expect(notice).toBeVisible();
  await importButton.click();
  await expect.poll(() => account.listRecords('doseEntry')).toHaveLength(1);
});
