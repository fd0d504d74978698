import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  choosePickerValue,
  doubleTap,
  expect,
  extendTimeouts,
  goOffline,
  goOnline,
  resumeApp,
  test,
  type AccountOptions,
} from './support';
import { getField, pressButton } from './support/accountSteps';
import { shareSummary } from './support/progress';

const METFORMIN_ACCOUNT: AccountOptions = {
  hasAllTrackers: true,
  records: {
    medicineSchedule: [
      {
        medicineId: randomUUID(),
        name: 'Metformin',
        amount: 500,
        unit: 'mg',
        frequency: 'weekdays',
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        times: ['08:00', '20:00'],
        startDate: '2027-03-01',
        remindersOn: false,
        createdAt: 0,
      },
    ],
  },
};

const getCard = (page: Page) => page.getByRole('group', { name: 'Other medicines' });
const getCheckbox = (page: Page, time: string) =>
  page.getByRole('checkbox', { name: `at ${time} taken` });

test.describe('other medicines', { tag: '@other-medicines' }, () => {
  test(
    'two phones that tick one dose store one record, and the GLP-1 plan is unchanged',
    { tag: '@journey' },
    async ({ page, openApp, openSecondBrowser }) => {
      const account = await openApp({
        dayCount: 14,
        profile: { enabledFeatures: ['medication', 'otherMedicines'] },
      });
      const readTreatment = () =>
        Promise.all([account.listRecords('medicationPlan'), account.listRecords('doseEntry')]);
      const initialTreatment = await readTreatment();
      await pressButton(page, 'Add a medicine');
      await getField(page, 'Name').fill('Metformin');
      await getField(page, 'Amount each time (optional)').fill('500');
      await pressButton(page, 'Add a time');
      await doubleTap(page.getByRole('button', { name: 'Save', exact: true }));
      await expect
        .poll(() => account.listRecords('medicineSchedule'))
        .toMatchObject([{ amount: 500, times: ['08:00', '20:00'], startDate: '2027-03-08' }]);

      const secondPage = await openSecondBrowser(account);
      await goOffline(secondPage);
      await extendTimeouts(page);
      await doubleTap(getCheckbox(page, '08:00'));
      await expect.poll(() => account.listRecords('medicineDose')).toHaveLength(1);
      await pressButton(page, 'Undo');
      await expect(getCheckbox(page, '08:00')).not.toBeChecked();
      await expect.poll(() => account.listRecords('medicineDose')).toEqual([]);
      await getCheckbox(page, '08:00').click();
      await expect.poll(() => account.listRecords('medicineDose')).toHaveLength(1);

      await getCheckbox(secondPage, '08:00').click();
      await getCheckbox(secondPage, '20:00').click();
      await goOnline(secondPage);
      await expect
        .poll(async () =>
          (await account.listRecords('medicineDose')).map((dose) => dose.scheduledTime).sort(),
        )
        .toEqual(['08:00', '20:00']);
      await resumeApp(page);
      await expect(getCheckbox(page, '20:00')).toBeChecked();
      expect(await readTreatment()).toEqual(initialTreatment);
    },
  );

  test('earlier doses are ticked or skipped, and a change leaves them', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ ...METFORMIN_ACCOUNT, path: '/medicines' });
    await pressButton(page, /^Metformin 500 mg, Every day/);
    await pressButton(page, 'Change');
    await getField(page, 'Amount each time (optional)').fill('1000');
    await pressButton(page, 'Save');
    await expect(page.getByText('1 March to 7 March')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getCheckbox(page, '08:00')).toHaveAccessibleName(/1,000 mg/);

    await pressButton(page, 'Previous day');
    await getCheckbox(page, '08:00').click();
    await pressButton(page, 'Metformin 500 mg, 20:00');
    await page.getByRole('radio', { name: 'Skipped' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('1 of 2 taken')).toBeVisible();
    await expect
      .poll(() => account.listRecords('medicineDose'))
      .toMatchObject([
        { status: 'taken', amount: 500, at: Date.parse('2027-03-07T08:00Z') },
        { status: 'skipped', scheduledDate: '2027-03-07', scheduledTime: '20:00' },
      ]);
  });

  test('a medicine is stopped, removed and restored', async ({ page, openApp }) => {
    const account = await openApp({ ...METFORMIN_ACCOUNT, path: '/medicines' });
    await getCheckbox(page, '08:00').click();
    await pressButton(page, /^Metformin 500 mg, Every day/);
    await pressButton(page, 'Stop this medicine');
    await pressButton(page, /^Last day/);
    await choosePickerValue(page, '2027-03-07');
    await pressButton(page, 'Stop');
    await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
    await pressButton(page, 'Remove this medicine');
    await pressButton(page, 'Remove');
    await expect(page.getByText('No medicines yet')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(getCheckbox(page, '08:00')).toBeChecked();
    await expect(getCheckbox(page, '20:00')).toHaveCount(0);
    await expect
      .poll(() => account.listRecords('medicineSchedule'))
      .toMatchObject([{ endDate: '2027-03-07' }]);
  });

  test('each tap logs a medicine that is taken as needed', async ({ page, openApp }) => {
    const account = await openApp({ hasAllTrackers: true, profile: { simpleHome: true } });
    await pressButton(page, 'Add a medicine');
    await getField(page, 'Name').fill('Gaviscon');
    await page.getByRole('radio', { name: 'As needed' }).click();
    await pressButton(page, 'Save');
    await doubleTap(page.getByRole('button', { name: 'Log a dose of Gaviscon' }));
    await pressButton(page, 'Log a dose of Gaviscon');
    await expect(getCard(page).getByRole('checkbox', { checked: true })).toHaveCount(2);
    await expect.poll(() => account.listRecords('medicineDose')).toHaveLength(2);
  });

  test('discreet mode names no medicine on Home or the Log tab', async ({ page, openApp }) => {
    await openApp({ ...METFORMIN_ACCOUNT, profile: { discreetMode: true } });
    await getCheckbox(page, '08:00').click();
    await expect(page.getByText('Medicine 1 taken').first()).toBeVisible();
    expect(await page.content()).not.toContain('Metformin');
    await page.getByRole('tab', { name: 'Log' }).click();
    await expect(page.getByText('Medicine taken')).toBeVisible();
    expect(await page.content()).not.toContain('Metformin');
  });

  test('the clinician summary lists medicines and readings', async ({ page, openApp }) => {
    await openApp({ dayCount: 30, hasAllTrackers: true, path: '/summary' });
    const preview = page.getByRole('group', { name: 'Preview' });
    await expect(preview).toContainText('Levothyroxine 75 mcg');
    await expect(preview.getByRole('img', { name: /^Blood pressure chart. 8 rea/ })).toBeVisible();
    const documentPage = await shareSummary(page);
    await expect(documentPage.getByRole('cell', { name: 'Levothyroxine 75 mcg' })).toBeVisible();
    const factWidthRatios = await documentPage
      .locator('dl > div')
      .evaluateAll((facts) => facts.map((fact) => fact.clientWidth / document.body.clientWidth));
    expect(factWidthRatios.length).toBeGreaterThan(12);
    expect(Math.min(...factWidthRatios)).toBeGreaterThan(0.2);
    await page.getByRole('checkbox', { name: 'Other medicines' }).click();
    await expect(preview).not.toContainText('Levothyroxine');
  });
});
