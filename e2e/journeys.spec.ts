import type { Page } from '@playwright/test';
import { expect, extendTimeouts, resumeApp, test } from './support';
import {
  completeRegistration,
  getField,
  pressButton,
  skipSetupSteps,
  submitAge,
} from './support/accountSteps';
import { createFoodEntry } from './support/food';
import { buildDose, getNextDoseCard, WEEKLY_PLAN, WEEKLY_PLAN_RECORDS } from './support/medication';
import { listReminders } from './support/reminders';
import { dismissToast } from './support/toast';
import { addQuickDrink, expectWaterProgress } from './support/water';
import { createReading } from './support/weight';

/** Signs up on Monday 1 March 2027, and stops at the optional details. */
async function signUp(page: Page, disabledTrackers: string[]): Promise<void> {
  await page.clock.install({ time: '2027-03-01T09:30' });
  await completeRegistration(page);
  await submitAge(page, 50);
  await pressButton(page, 'I agree');
  for (const name of disabledTrackers) await page.getByRole('switch', { name }).click();
  await pressButton(page, 'Continue');
  await skipSetupSteps(
    page,
    ['Medication', 'Weight'].filter((name) => !disabledTrackers.includes(name)).length,
  );
  await expect(getField(page, 'Name')).toBeVisible();
}

async function resumeAt(page: Page, localDateTime: string): Promise<void> {
  await dismissToast(page);
  await page.clock.setSystemTime(localDateTime);
  await resumeApp(page);
}

async function createPlan(page: Page, medicine: string, strength: string): Promise<void> {
  await pressButton(page, 'Set up plan');
  for (const name of [medicine, strength])
    await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, 'Save plan');
}

async function logDose(page: Page): Promise<void> {
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Save dose');
  await expect(page.getByText('Dose logged')).toBeVisible();
}

async function logWeight(page: Page, stones: number, pounds: number): Promise<void> {
  await pressButton(page, 'Add weight');
  await getField(page, 'Weight, stones').fill(String(stones));
  await getField(page, 'Weight, pounds').fill(String(pounds));
  await pressButton(page, 'Save weight');
  await expect(page.getByText(`${stones} st ${pounds} lb saved`).last()).toBeVisible();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

test(
  'a weekly user logs a late dose at a new strength, and loses a stone',
  { tag: '@journey' },
  async ({ page }) => {
    await signUp(page, []);
    await getField(page, 'Height, feet').fill('5');
    await getField(page, 'Height, inches').fill('6');
    await getField(page, 'Goal weight, stones').fill('12');
    await pressButton(page, 'Finish');
    await createPlan(page, 'Mounjaro', '2.5 mg');
    await logDose(page);
    await logWeight(page, 16, 0);
    await expect.poll(() => listReminders(page, 'dose')).toHaveLength(26);

    await resumeAt(page, '2027-03-09T14:00');
    await expect(getNextDoseCard(page)).toContainText('Overdue');
    await pressButton(page, 'Log dose');
    await pressButton(page, 'Change medicine, dose, date or time');
    await page.getByRole('radio', { name: '5 mg', exact: true }).click();
    await page.getByRole('switch', { name: 'Update my plan too' }).click();
    await pressButton(page, 'Save dose');
    await expect(getNextDoseCard(page)).toContainText(
      'Mounjaro 5 mg · next Tuesday 16 March, 09:00',
    );
    await logWeight(page, 15, 8);

    await resumeAt(page, '2027-03-16T09:00');
    await logDose(page);
    await resumeAt(page, '2027-03-22T08:00');
    await logWeight(page, 15, 0);
    await pressButton(page.getByRole('dialog', { name: 'One stone on your cairn' }), 'Continue');
    await openTab(page, 'Progress');
    await expect(page.getByText('6.3% since 1 March')).toBeVisible();
    await expect(page.getByText('One stone on your cairn')).toBeVisible();
    await expect(page.locator('#root')).toContainText(
      'Mounjaro 5 mg2 doses from 9 March8 lb downMounjaro 2.5 mg1 dose from 1 March6 lb down',
    );
    await pressButton(page, 'Summary for your clinician');
    await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
      'Logged at this strength since 9 Mar 2027Last dose takenMounjaro 5 mg16 Mar 2027, 09:00',
    );
  },
);

test('a daily-tablet user without the weight tracker skips a day', async ({ page }) => {
  await signUp(page, ['Weight', 'Movement']);
  await expect(getField(page, 'Goal weight, stones')).toBeHidden();
  await pressButton(page, 'Skip for now');
  await createPlan(page, 'Rybelsus', '4 mg');
  await logDose(page);
  await expect(getNextDoseCard(page)).toContainText('next dose tomorrow, 09:00');
  await expect.poll(() => listReminders(page, 'dose')).toHaveLength(42);

  await resumeAt(page, '2027-03-03T08:00');
  await expect(getNextDoseCard(page)).toContainText('Yesterday, 09:00');
  await pressButton(page, 'Log dose');
  await pressButton(page, 'I skipped this dose');
  await page.getByRole('radio', { name: 'Forgot' }).click();
  await pressButton(page, 'Save as skipped');
  await expect(getNextDoseCard(page)).toContainText(
    'Skipped on 2 March. Next reminder 3 March, 09:00',
  );
  await logDose(page);
  await expect.poll(async () => (await listReminders(page, 'dose'))[0]).toBe('2027-03-04T09:00');

  await openTab(page, 'Progress');
  await expect(page.getByText('2 doses taken', { exact: true })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Trackers, 4 of 8 on' })).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(
    /weight|workout|Connected sources|How you felt/i,
  );
});

test('a user with medication off sees no dose on any tab or when starting an import', async ({
  page,
}) => {
  await signUp(page, ['Medication']);
  await pressButton(page, 'Skip for now');
  await addQuickDrink(page);
  await logWeight(page, 13, 0);

  await resumeAt(page, '2027-03-09T19:00');
  await expectWaterProgress(page, '0 of 2,000 ml');
  await logWeight(page, 12, 12);
  const expectedTextByTab = {
    Progress: '1.1% since 1 March',
    Log: 'Entered by you',
    Ask: 'Meet your coach',
    Settings: '5 of 8 on',
  };
  for (const [tab, expectedText] of Object.entries(expectedTextByTab)) {
    await openTab(page, tab);
    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.locator('#root')).not.toContainText(/dose|medicine|medication/i);
  }

  await pressButton(page, /^Import history/);
  await expect(page.getByText('Add past records')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(/dose|medicine|medication/i);
});

test('a switcher sees the same history and percentage as the summary, then finishes', async ({
  page,
  openApp,
}) => {
  const importedFields = { doseMg: 5, planId: null, source: 'import' } as const;
  await openApp({
    path: '/progress',
    records: {
      medicationPlan: [WEEKLY_PLAN],
      doseEntry: [
        buildDose('2027-01-18T12:00', importedFields),
        buildDose('2027-01-25T12:00', importedFields),
        buildDose('2027-03-01T09:00'),
      ],
      // 16 st 4 lb and 16 st, whose rounded kilograms differ by 1.7%.
      weightReading: [createReading('2027-03-01', 103.419), createReading('2027-03-07', 101.6046)],
    },
  });
  await expect(page.getByText('1.8% since 1 March')).toBeVisible();
  await pressButton(page, 'Summary for your clinician');
  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview).toContainText('Total change1.8 kg down4 lb down · 1.8%');
  await expect(preview).toContainText('18 Jan 2027 to 25 Jan 2027Mounjaro 5 mg');
  await page.goto('/medication');
  await pressButton(page, /^Plan history/);
  await expect(page.getByText('18 January to 25 January from your logged doses')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Pause or finish');
  await page.getByRole('radio', { name: 'Finish' }).click();
  await pressButton(page, 'Finish treatment');
  await pressButton(page, /^Choose a maintenance range/);
  await expect(getField(page, 'Lower weight, stones')).toBeVisible();
});

test('with Food off, the diary lists a drink that was logged as food', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/log',
    profile: { enabledFeatures: ['water'] },
    records: {
      foodEntry: [{ ...createFoodEntry('Milk', 'breakfast', '2027-03-07T08:00'), fluidMl: 200 }],
    },
  });
  await page.getByLabel(/^Sunday 7 March/).click();
  await pressButton(page, /Milk.*200 ml/);
  await expect(page.getByText('1,800 ml to go')).toBeVisible();
});

test('the last button on Home can be reached while a toast shows', async ({ page, openApp }) => {
  await openApp({ records: WEEKLY_PLAN_RECORDS });
  await extendTimeouts(page);
  await addQuickDrink(page);
  const toast = page.getByRole('status').filter({ hasText: 'Added 250 ml' });
  const toastTop = (await toast.boundingBox())?.y ?? 0;
  const buttonBottom = await page
    .getByRole('button', { name: 'Add symptom' })
    .evaluate((button) => {
      button.scrollIntoView();
      return button.getBoundingClientRect().bottom;
    });
  expect(buttonBottom).toBeLessThan(toastTop);
});
