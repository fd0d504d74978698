import type { Page } from '@playwright/test';
import { addDays } from '@cairnwell/core/time';
import { expect, resumeApp, test } from './support';
import { pressButton } from './support/accountSteps';
import { buildDose, fillPickerField, getNextDoseCard, WEEKLY_PLAN } from './support/medication';
import { shareSummary } from './support/progress';
import { listReminders } from './support/reminders';
import { createReading } from './support/weight';

const RYBELSUS = { drugName: 'Rybelsus', doseMg: 4 };
const DAILY_PLAN = { ...WEEKLY_PLAN, ...RYBELSUS, form: 'tablet', intervalDays: 1 } as const;
const PACK = {
  id: '6f1c2f0e-5b1d-4c55-9a53-0d7f3f6f7a02',
  drugName: 'Mounjaro',
  doseMg: 7.5,
  doseCount: 4,
  openedDate: '2027-02-01',
  useByDate: null,
  reorderLeadDays: 7,
  createdAt: 1,
};

function buildDoses(count: number, overrides = {}, firstDate = '2027-02-01', intervalDays = 7) {
  return Array.from({ length: count }, (_, index) =>
    buildDose(`${addDays(firstDate, index * intervalDays)}T09:00`, overrides),
  );
}

const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
const getPenCard = (page: Page) => page.getByRole('group', { name: 'Your pen' });
const getPreview = (page: Page) => page.getByRole('group', { name: 'Preview' });

async function skipDose(page: Page) {
  await pressButton(page, 'Log dose');
  await pressButton(page, 'I skipped this dose');
  await chooseOption(page, 'Unwell');
  await pressButton(page, 'Save as skipped');
  await pressButton(page, 'Dismiss');
}

async function setClock(page: Page, dateTime: string) {
  await page.clock.setSystemTime(new Date(dateTime));
  await resumeApp(page);
}

test.describe('treatment cases', { tag: '@treatment-history' }, () => {
  const path = '/medication';
  const medicationPlan = [WEEKLY_PLAN];

  test('a pen started on 2 March gives the dose of 1 March', async ({ page, openApp }) => {
    const doseEntry = buildDoses(4, { packId: PACK.id });
    const records = { medicationPlan, doseEntry, supplyPack: [PACK] };
    await openApp({ now: '2027-03-02T11:00', records, path });
    await pressButton(page, 'Start next pen');
    await pressButton(page, 'Log dose');
    await pressButton(page, /^Change/);
    await fillPickerField(page, 'Date', '2027-03-01');
    await pressButton(page, 'Save dose');
    await expect(getPenCard(page)).toContainText('3 doses left');
    await expect.poll(() => listReminders(page, 'reorder')).toEqual(['2027-03-22T10:00']);
  });

  test('a use-by date of 12 February needs a pen for 15 February', async ({ page, openApp }) => {
    const doseEntry = buildDoses(1, { packId: PACK.id });
    const supplyPack = [{ ...PACK, useByDate: '2027-02-12' }];
    await openApp({
      now: '2027-02-02T11:00',
      records: { medicationPlan, doseEntry, supplyPack },
      path,
    });
    await expect(getPenCard(page)).toContainText(/3 doses left.*Next pen needed for 15 February/);
  });

  for (const [doseCount, strength] of [
    [2, '5 mg'],
    [4, '2.5 mg'],
  ] as const) {
    test(`${strength} after ${doseCount} doses from a 2.5 mg pen asks which pen`, async ({
      page,
      openApp,
    }) => {
      const records = {
        medicationPlan: [{ ...WEEKLY_PLAN, doseMg: 2.5 }],
        doseEntry: buildDoses(doseCount, { doseMg: 2.5, packId: PACK.id }),
        supplyPack: [{ ...PACK, doseMg: 2.5 }],
      };
      await openApp({ now: `${addDays('2027-02-01', 7 * doseCount)}T11:00`, records, path });
      await pressButton(page, 'Edit plan');
      await chooseOption(page, strength);
      await pressButton(page, 'Save plan');
      await pressButton(page, 'Log dose');
      await pressButton(page, 'Save dose');
      await pressButton(page.getByRole('dialog', { name: 'Which pen?' }), /^A new pen/);
      await expect(getPenCard(page)).toContainText(/3 doses left.*Reorder reminder on/);
    });
  }

  test('an interval of 14 days flags none of six weekly doses', async ({ page, openApp }) => {
    await openApp({ records: { medicationPlan, doseEntry: buildDoses(6) }, path });
    await pressButton(page, 'Edit plan');
    await page.getByRole('textbox', { name: 'Days between doses' }).fill('14');
    await pressButton(page, 'Save plan');
    await expect(getNextDoseCard(page)).toContainText(/22\sMarch/);
    await expect(page.getByText('Close to another dose')).toHaveCount(0);
    await page.goto('/summary');
    const body = (await shareSummary(page)).locator('body');
    await expect(body).toContainText('6 doses taken');
    await expect(body).not.toContainText('Close to another dose');
  });

  test('Wegovy is due on the evening of a Mounjaro skip', async ({ page, openApp }) => {
    await openApp({ records: { medicationPlan, doseEntry: buildDoses(5) }, path });
    await skipDose(page);
    await pressButton(page, 'Edit plan');
    await chooseOption(page, 'Wegovy');
    await chooseOption(page, '1 mg');
    await fillPickerField(page, 'Start date', '2027-03-08');
    await fillPickerField(page, 'Dose time', '20:00');
    await pressButton(page, 'Save plan');
    await expect(getNextDoseCard(page)).toContainText('Today, 20:00Wegovy 1 mg');
  });

  test('a skip on Thursday cancels Monday’s dose', async ({ page, openApp }) => {
    const records = { medicationPlan, doseEntry: buildDoses(5) };
    await openApp({ now: '2027-03-04T11:00', records, path });
    await skipDose(page);
    await expect.poll(async () => (await listReminders(page, 'dose'))[0]).toBe('2027-03-15T09:00');
    await setClock(page, '2027-03-10T11:00');
    await expect(getNextDoseCard(page)).toContainText(
      'Skipped on 8 March. Next reminder 15 March, 09:00',
    );
  });

  test('a dose skipped twice and then taken counts once', async ({ page, openApp }) => {
    await openApp({ now: '2027-02-01T11:00', records: { medicationPlan }, path });
    await skipDose(page);
    await skipDose(page);
    await setClock(page, '2027-02-02T11:00');
    await pressButton(page, 'Log dose');
    await pressButton(page, 'Save dose');
    await expect(getNextDoseCard(page)).toContainText(/next Tuesday 9\sFebruary/);
    await page.goto('/summary');
    await expect(getPreview(page)).toContainText('1 dose taken. None skipped.');
  });

  test('7.5 mg from 8 March keeps 5 mg until then', async ({ page, openApp }) => {
    const records = {
      medicationPlan: [{ ...WEEKLY_PLAN, doseMg: 5 }],
      doseEntry: buildDoses(2, { doseMg: 5 }),
    };
    await openApp({ now: '2027-02-10T11:00', records, path });
    await pressButton(page, 'Edit plan');
    await chooseOption(page, '7.5 mg');
    await fillPickerField(page, 'Applies from', '2027-03-08');
    await pressButton(page, 'Save plan');
    await expect(page.getByText('Mounjaro 7.5 mg from 8 March')).toBeVisible();
    await expect(getNextDoseCard(page)).toContainText('Mounjaro 5 mg');
  });

  test('Ozempic after daily Rybelsus is first due on the date given', async ({ page, openApp }) => {
    const doseEntry = buildDoses(3, RYBELSUS, '2027-05-09', 1);
    await openApp({
      now: '2027-05-11T11:00',
      records: { medicationPlan: [DAILY_PLAN], doseEntry },
      path,
    });
    await pressButton(page, 'Edit plan');
    await chooseOption(page, 'Ozempic');
    await chooseOption(page, '0.5 mg');
    await expect(page.getByText('Last dose: Rybelsus 4 mg, Tuesday 11 May')).toBeVisible();
    await fillPickerField(page, 'Start date', '2027-05-12');
    await pressButton(page, 'Save plan');
    await pressButton(page, 'Dismiss');
    await setClock(page, '2027-05-12T08:00');
    await expect(getNextDoseCard(page)).toContainText('Today, 09:00Ozempic 0.5 mg');
  });

  test('7 and 30 days hold as many tablets, and a weight change matches its figures', async ({
    page,
    openApp,
  }) => {
    const records = {
      medicationPlan: [DAILY_PLAN],
      doseEntry: buildDoses(36, RYBELSUS, '2027-02-01', 1),
      weightReading: [createReading('2027-03-02', 95.26), createReading('2027-03-08', 93.44)],
    };
    await openApp({ records, path: '/summary' });
    await chooseOption(page, '30 days');
    await expect(getPreview(page)).toContainText('30 doses taken');
    await expect(getPreview(page)).toContainText(/95.3\skg.*93.4\skg.*1.9\skg\sdown/);
    await expect(getPreview(page)).not.toContainText('1.8 kg');
    await page.goto('/progress');
    await chooseOption(page, '7 days');
    await expect(page.getByRole('img', { name: / 7 doses taken/ })).toBeVisible();
  });
});
