import type { Page } from '@playwright/test';
import { createPack } from '../core/src/medication/__tests__/fixtures';
import { createAccount, expect, resumeApp, test, waitForBackgroundWork } from './support';
import { failSecondPage, restoreChangeFeed } from './support/firstPull';
import { buildDose, fillPickerField, getNextDoseCard, WEEKLY_PLAN } from './support/medication';
import { listReminders } from './support/reminders';
import { launchSession } from './support/session';
import { dismissToast } from './support/toast';
import { expectServerDrinks, expectWaterProgress } from './support/water';
import { createReading } from './support/weight';

function readWidgetSnapshot(page: Page) {
  return page.evaluate(() => window.cairnwellPreview.widgets.state.getState().snapshot);
}

test(
  'an incomplete first pull shows progress and no figure, and logging works',
  { tag: '@record-safety' },
  async ({ page }) => {
    const account = await createAccount({
      profile: { dismissedMilestoneCount: 2 },
      records: { medicationPlan: [WEEKLY_PLAN], doseEntry: [buildDose('2026-05-04T09:00')] },
    });
    await account.putRecords({ weightReading: [createReading('2026-05-04', 101)] });
    await account.putRecords({
      doseEntry: [buildDose('2027-03-01T09:00')],
      weightReading: [createReading('2027-03-07', 86.6)],
    });
    await failSecondPage(page, 4);
    await launchSession(page, account);
    const progress = page.getByRole('group', { name: 'Getting your records' });

    for (const path of ['/summary', '/medication', '/progress', '/water', '/import', '/']) {
      await page.goto(path);
      await expect(progress).toContainText('4 records so far');
    }
    await expect(progress).toContainText('Cairnwell will keep trying');
    await expect(page.getByText(/Overdue|Offline|15 st/)).toHaveCount(0);

    await page.getByRole('button', { name: 'Log something now' }).click();
    await page.getByRole('button', { name: 'Log drink' }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('250');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('button', { name: 'Log dose' }).click();
    await page.getByRole('button', { name: 'Save dose' }).click();
    await expectServerDrinks(account, [250]);
    await expect.poll(() => account.listRecords('doseEntry')).toHaveLength(3);
    await page.clock.runFor(2000);
    await waitForBackgroundWork(page);
    expect(await listReminders(page)).toEqual([]);
    expect(await readWidgetSnapshot(page)).toBeNull();

    await page.getByRole('tab', { name: 'Progress' }).click();
    await restoreChangeFeed(page);
    await resumeApp(page);
    await expect(page.getByRole('heading', { name: 'Progress', exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getNextDoseCard(page)).toContainText('Monday 15 March, 09:00');
    await expectWaterProgress(page, '250 of 2,000 ml');
    await expect.poll(() => listReminders(page, 'dose')).toContain('2027-03-15T09:00');
    await expect.poll(() => readWidgetSnapshot(page)).toMatchObject({ weight: { latestKg: 86.6 } });
  },
);

test(
  'a dose logged during the first pull comes from a pen that arrives later',
  { tag: '@record-safety' },
  async ({ page }) => {
    const account = await createAccount({ records: { medicationPlan: [WEEKLY_PLAN] } });
    const pack = createPack({ id: crypto.randomUUID(), doseMg: 7.5, openedDate: '2027-03-07' });
    await account.putRecords({ supplyPack: [pack] });
    const listPackIds = async () =>
      (await account.listRecords('doseEntry')).map(({ packId }) => packId);
    await failSecondPage(page, 2);
    await launchSession(page, account);
    await expect(page.getByText('2 records so far')).toBeVisible();
    await page.getByRole('button', { name: 'Log something now' }).click();
    await page.getByRole('button', { name: 'Log dose' }).click();
    await page.getByRole('button', { name: 'Save dose' }).click();
    await expect.poll(listPackIds).toEqual([null]);

    await restoreChangeFeed(page);
    await resumeApp(page);
    await expect.poll(listPackIds).toEqual([pack.id]);
  },
);

test(
  'a dose dated a year ahead is flagged, moves no reminder, and can be corrected',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    const doseEntry = [buildDose('2027-02-25T09:00'), buildDose('2028-03-04T09:00')];
    await openApp({ records: { medicationPlan: [WEEKLY_PLAN], doseEntry } });
    await expect(getNextDoseCard(page)).toContainText('A dose is dated in the future');
    await expect(getNextDoseCard(page)).not.toContainText(/Overdue|in \d+ days/);
    await expect.poll(() => listReminders(page, 'dose')).toContain('2027-03-11T09:00');

    await page.getByRole('button', { name: 'Next dose' }).click();
    await page.getByRole('button', { name: /4 March 2028, Dated in the future/ }).click();
    await fillPickerField(page, 'Date', '2027-03-04');
    await page.getByRole('button', { name: 'Save new date' }).click();
    await expect(getNextDoseCard(page)).toContainText('Thursday 11 March, 09:00');
    await expect(page.getByText(/dated in the future/i)).toHaveCount(0);
  },
);

test(
  'neither a future nor a date-only reading hides the latest weight',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    const weightReading = [
      createReading('2027-03-08', 86.6),
      createReading('2027-03-08', 88, {
        hasTime: false,
        measuredAt: Date.parse('2027-03-08T12:00Z'),
      }),
      createReading('2028-03-08', 70, { source: 'com.example.scale', sourceLabel: 'Scale' }),
    ];
    const account = await openApp({ profile: { weightUnit: 'kg' }, records: { weightReading } });
    await expect(page.getByRole('group', { name: 'Weight' })).toContainText('86.6 kg');
    await expect.poll(() => readWidgetSnapshot(page)).toMatchObject({ weight: { latestKg: 86.6 } });

    await page.goto('/weight');
    await page.getByRole('button', { name: /^70 kg.*Dated in the future/ }).click();
    await page.getByRole('button', { name: 'Remove' }).click();
    await expect.poll(() => account.listRecords('weightReading')).toHaveLength(2);
    await dismissToast(page);

    // It is 11:00, an hour before the noon at which the date-only reading is stored.
    await page.getByRole('button', { name: /^88 kg/ }).click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('87');
    await page.getByRole('button', { name: /^Save/ }).click();
    await expect(page.getByRole('button', { name: /^87 kg/ })).toBeVisible();
  },
);
