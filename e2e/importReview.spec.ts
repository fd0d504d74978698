import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { pressButton } from './support/accountSteps';
import { chooseImportFile } from './support/import';
import { createReading } from './support/weight';

const tag = '@import-review';
const profile = { weightUnit: 'kg' } as const;

function chooseAnswer(page: Page, groupName: string | RegExp, name: string) {
  return page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();
}

test(
  'asks what is ambiguous, and stores a doubtful row only as the user decides',
  { tag: [tag, '@journey'] },
  async ({ page, openApp }) => {
    const account = await openApp({ profile, path: '/import' });
    await chooseImportFile(
      page,
      'jabs.csv',
      [
        'Date,Jab,Done,Weight (st),Cost,Notes',
        '2026-11-02,Mounjaro 5mg,x,15.9,£149,',
        '2026-11-09,Mounjaro 5mg,x,,,missed - pen late',
        '2026-11-16,Mounjaro 75mg,x,,,',
        '2026-11-23,Mounjaro 5mg,,,,',
        '2026-11-30,Mounjaro 5mg,x,,,I forgot',
      ].join('\n'),
    );
    await pressButton(page, 'Review rows');
    await expect(page.getByText('Choose an answer.')).toHaveCount(3);
    await chooseAnswer(page, 'Which unit is 15.9 in?', 'Stones and pounds');
    await chooseAnswer(page, '“x”', 'Taken');
    await chooseAnswer(page, 'Left blank', 'No dose');
    await pressButton(page, 'Review rows');

    await expect(page.getByText('2 new · 0 skipped · 3 to check')).toBeVisible();
    await expect(page.getByText('Column not imported: Cost')).toBeVisible();
    await chooseAnswer(page, /Line 3: .* missed - pen late/, 'Skipped');
    await pressButton(page, 'Correct the dose on line 4');
    await page.getByRole('textbox', { name: 'Dose' }).fill('7.5');
    await pressButton(page, 'Use this');
    await pressButton(page, 'Import 4 entries');

    await expect
      .poll(async () =>
        (await account.listRecords('doseEntry')).sort(
          (first, second) => first.takenAt - second.takenAt,
        ),
      )
      .toMatchObject([
        { doseMg: 5, status: 'taken', note: null },
        { doseMg: 5, status: 'skipped', note: 'missed - pen late' },
        { doseMg: 7.5, status: 'taken' },
      ]);
    await expect
      .poll(() => account.listRecords('weightReading'))
      .toMatchObject([{ value: expect.closeTo(99.34) }]);
  },
);

test('switches and corrections survive a change of answer', { tag }, async ({ page, openApp }) => {
  const account = await openApp({ profile, path: '/import' });
  const fileName = `${'WeightHistoryExport'.repeat(4)}.csv`;
  await chooseImportFile(
    page,
    fileName,
    'Date,Weight\n2026-03-01,200\n2026-03-08,199\n2026-03-15,ninety\nTotal lost,2',
  );
  await chooseAnswer(page, 'Which unit', 'Kilograms');
  await pressButton(page, 'Review rows');
  await expect(page.getByRole('heading', { name: fileName })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Line 5: Total lost · 2')).toBeVisible();
  await page.getByRole('switch', { name: 'Line 3:' }).click();
  await pressButton(page, 'Correct the weight on line 4');
  await page.getByRole('textbox', { name: 'Weight' }).fill('90');
  await pressButton(page, 'Use this');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Pounds', exact: true }).click();
  await pressButton(page, 'Review rows');
  await expect(page.getByRole('switch', { name: 'Line 3:' })).not.toBeChecked();
  await pressButton(page, 'Import 2 entries');
  await expect
    .poll(async () => (await account.listRecords('weightReading')).map(({ value }) => value).sort())
    .toEqual([90, 90.72]);
});

test(
  'imports sites, symptoms and measurements, and undoes them with the batch',
  { tag },
  async ({ page, openApp }) => {
    const account = await openApp({ profile, path: '/import' });
    const text = [
      'Date,Jab,Site,Body fat (%),Waist (in),Nausea,Metallic Taste',
      '2026-04-09,Mounjaro® 2.5 mg,Stomach - Lower Left,38.2,40,,',
      '2026-04-11,,,,,Mild,3',
    ].join('\n');
    await chooseImportFile(page, 'export.csv', text);
    await pressButton(page, 'Review rows');
    await pressButton(page, 'Import 5 entries');
    await expect(page.getByText('Saved to your account')).toBeVisible();
    expect(await account.listRecords('doseEntry')).toMatchObject([
      { injectionSite: 'stomachLeft' },
    ]);
    expect(await account.listRecords('weightReading')).toMatchObject([
      { kind: 'bodyFat', value: 38.2 },
      { kind: 'waist', value: 101.6 },
    ]);
    const [customSymptom] = await account.listRecords('customSymptom');
    expect(customSymptom).toMatchObject({ name: 'Metallic Taste' });
    expect(await account.listRecords('symptomEntry')).toMatchObject([
      { symptom: 'nausea', severity: 'mild' },
      { symptom: 'other', customSymptomId: customSymptom?.id, note: 'Metallic Taste: 3' },
    ]);

    await page.goto('/import');
    await chooseImportFile(page, 'export.csv', text);
    await pressButton(page, 'Review rows');
    await expect(page.getByText('0 new · 5 skipped')).toBeVisible();
    await page.goto('/import/batches');
    await pressButton(page, 'Undo import of export.csv');
    await expect(page.getByText('Remove 5 entries?')).toBeVisible();
    await pressButton(page, 'Remove');
    for (const entity of ['doseEntry', 'weightReading', 'symptomEntry'] as const)
      await expect.poll(() => account.listRecords(entity)).toEqual([]);
  },
);

test(
  'a row dated today without a time can be corrected before noon, and hides no weigh-in',
  { tag },
  async ({ page, openApp }) => {
    const account = await openApp({
      profile,
      records: { weightReading: [createReading('2027-03-08', 89.4)] },
      path: '/import',
    });
    await chooseImportFile(page, 'today.csv', 'Date,Weight (kg)\n2027-03-08,91');
    await pressButton(page, 'Review rows');
    await pressButton(page, 'Import 1 entry');
    await expect(page.getByText('Saved to your account')).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('89.4 kg').first()).toBeVisible();

    await page.goto('/weight');
    await page.getByRole('button', { name: /^91 kg, / }).click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('90');
    await pressButton(page, 'Save correction');
    await expect
      .poll(() => account.listRecords('weightReading'))
      .toMatchObject([{ value: 89.4 }, { correctedValue: 90, hasTime: false }]);
  },
);

test(
  'asks what yes and no mean under an unrecognised header',
  { tag },
  async ({ page, openApp }) => {
    const account = await openApp({ profile, path: '/import' });
    const text = 'Date,Jab,Forgot?\n2026-11-02,Mounjaro 5mg,no\n2026-11-09,Mounjaro 5mg,yes';
    await chooseImportFile(page, 'jabs.csv', text);
    await expect(page.getByText('They are under “Forgot?”.')).toBeVisible();
    await chooseAnswer(page, '“no”', 'Taken');
    await chooseAnswer(page, '“yes”', 'No dose');
    await pressButton(page, 'Review rows');
    await pressButton(page, 'Import 1 entry');
    await expect.poll(() => account.listRecords('doseEntry')).toMatchObject([{ status: 'taken' }]);
  },
);

test(
  'explains a file that is not UTF-8, and holds back its damaged rows',
  { tag },
  async ({ page, openApp }) => {
    await openApp({ profile, path: '/import' });
    const text = 'Date,Jab,Weight,Notes\n2026-03-01,Mounjaro 5mg,15st 3½lb,½ dose';
    await chooseImportFile(page, 'excel.csv', text, 'latin1');
    await expect(page.getByText(/Some characters .* CSV UTF-8/)).toBeVisible();
    await pressButton(page, 'Review rows');
    await expect(page.getByText('0 new · 0 skipped · 1 to check · 1 problem')).toBeVisible();
  },
);

test(
  'the correction of a missing amount starts with the answered medicine',
  { tag },
  async ({ page, openApp }) => {
    await openApp({ profile, path: '/import' });
    const text = 'Date,Dose,Site\n2026-03-01,5mg,Left thigh\n2026-03-08,,Right thigh';
    await chooseImportFile(page, 'sites.csv', text);
    await page.getByRole('textbox', { name: 'Medicine name' }).fill('Mounjaro');
    await pressButton(page, 'Review rows');
    await pressButton(page, 'Correct the dose on line 3');
    await page.getByRole('textbox', { name: 'Dose' }).fill('7.5');
    await chooseAnswer(page, 'Taken or skipped', 'Taken');
    await pressButton(page, 'Use this');
    await expect(page.getByRole('switch', { name: /^Mounjaro 7\.5\smg/ })).toBeChecked();
  },
);
