import { addDays } from '@cairnwell/core/time';
import { expect, goOffline, test } from './support';
import { buildDose, WEEKLY_PLAN } from './support/medication';
import { shareSummary, TREATMENT_RECORDS } from './support/progress';

test(
  'three taps from Home make the PDF offline, with the figures of the preview',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    await openApp({ records: TREATMENT_RECORDS });
    await goOffline(page);
    await page.getByRole('tab', { name: 'Progress' }).click();
    await page.getByRole('button', { name: 'Summary for your clinician' }).click();
    const documentPage = await shareSummary(page);

    for (const content of [
      page.getByRole('group', { name: 'Preview' }),
      documentPage.locator('body'),
    ]) {
      for (const expectedText of [
        /Sam · Born \d+ \w+ 19\d\d · 9 Dec 2026 to 8 Mar 2027/,
        'Starting weight100 kg',
        'Total change6 kg down',
        'Self-recorded',
        'Current planMounjaro 7.5 mgInjection · Weekly at 09:00',
        'Last dose takenMounjaro 7.5 mg1 Mar 2027, 09:00',
        'Latest94 kg14 st 11.2 lb · 8 Mar 2027',
        'Change6 kg down13.3 lb down · 6%',
        '4 doses taken. 1 skipped.',
        '<b>Away</b> & ill',
        'Nausea3 daysLast on 2 Mar 2027',
        '24 Feb 2027Nausea · Headache',
      ])
        await expect(content).toContainText(expectedText);
      await expect(content).not.toContainText('Argued with Jo');
      await expect(content.getByRole('img', { name: 'Weight chart, 3 readings' })).toBeVisible();
    }
  },
);

test('the PDF holds only the chosen period and sections', async ({ page, openApp }) => {
  await openApp({ path: '/summary', records: TREATMENT_RECORDS });
  await page.getByRole('radio', { name: '30 days' }).click();
  for (const name of ['Plan', 'Doses', 'Notes']) await page.getByRole('checkbox', { name }).click();
  const documentPage = await shareSummary(page);
  await expect(documentPage.getByRole('heading', { level: 2 })).toHaveText([
    'Overall',
    'Weight',
    'Symptoms',
    'Check-in and symptom notes',
  ]);
  await expect(documentPage.getByText('First in this period96.5 kg')).toBeVisible();
  await expect(documentPage.getByRole('cell', { name: 'Argued with Jo' })).toBeVisible();
  expect(await documentPage.content()).not.toMatch(/Mounjaro|dose|\d mg/i);
});

test('with medication off the PDF has no treatment, and a failure can be retried', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/summary',
    profile: { enabledFeatures: ['weight'] },
    records: { ...TREATMENT_RECORDS, weightReading: [] },
  });
  await expect(page.getByRole('checkbox')).toHaveText(['Weight']);
  await page.evaluate(() => window.cairnwellPreview.pdf.setFailure(true));
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText('Couldn’t make the PDF.')).toBeVisible();
  await page.evaluate(() => window.cairnwellPreview.pdf.setFailure(false));
  const documentPage = await shareSummary(page);
  await expect(documentPage.locator('section')).toHaveText([
    /^\s*Overall\s+Height[^B]*$/,
    'Weight No weights recorded in this period.',
  ]);
});

test('200 daily tablets are all listed, on A4 pages', async ({ page, openApp }) => {
  const medicine = { drugName: 'Rybelsus', doseMg: 9 };
  await openApp({
    path: '/summary',
    records: {
      medicationPlan: [
        { ...WEEKLY_PLAN, ...medicine, form: 'tablet', intervalDays: 1, startDate: '2026-08-21' },
      ],
      doseEntry: Array.from({ length: 200 }, (_, index) =>
        buildDose(`${addDays('2027-03-08', -index)}T09:00`, medicine),
      ),
    },
  });
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByText('200 doses taken. None skipped.')).toBeVisible();
  const documentPage = await shareSummary(page);
  await expect(documentPage.getByRole('row')).toHaveCount(201);
  await expect(documentPage.getByRole('row').last()).toHaveText(
    '21 Aug 2026, 09:00Rybelsus9 mgTaken',
  );
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1')).toMatch(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/);
});
