import { expect, goOffline, goOnline, resumeApp, test } from './support';
import { pressButton } from './support/accountSteps';
import { buildDose, WEEKLY_PLAN } from './support/medication';
import { createReading } from './support/weight';

const createDrink = (date: string, ml: number) => ({
  ml,
  at: Date.parse(`${date}T10:00`),
  utcOffsetMinutes: 0,
  source: 'app' as const,
});

test(
  'an ended week appears on Home once, with its goals and the user’s win',
  { tag: '@weekly-review' },
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp({
      now: '2027-03-11T08:00',
      profile: { weightUnit: 'kg', waterGoalMl: 2500 },
      records: {
        medicationPlan: [{ ...WEEKLY_PLAN, startDate: '2027-02-25' }],
        doseEntry: [buildDose('2027-02-25T09:00'), buildDose('2027-03-04T09:00')],
        weightReading: [
          createReading('2027-03-01', 90),
          createReading('2027-03-05', 89.6),
          createReading('2027-03-09', 89.2),
        ],
        waterEntry: [createDrink('2027-03-06', 2080), createDrink('2027-03-09', 2100)],
        goalChange: [{ field: 'waterGoalMl', date: '2027-03-08', previousValue: 2000 }],
        symptomEntry: [
          {
            symptom: 'nausea',
            severity: 'mild',
            at: Date.parse('2027-03-05T10:00'),
            utcOffsetMinutes: 0,
          },
        ],
      },
    });
    await goOffline(page);
    await pressButton(page, 'Your week 2 is ready, 0.6 kg down');
    for (const text of [
      '4–10 March',
      '0.6 kg down on week 1 · from 2 weigh-ins',
      '2,090 ml a day',
      '2 days logged · goal on 1 day',
      'Mild · 1 day after your dose',
    ])
      await expect(page.getByText(text, { exact: true })).toBeVisible();
    await pressButton(page, /^2,090 ml a day/);
    await page.getByRole('radio', { name: 'Saturday 6 March · Goal 2,000 ml: 2,080 ml' }).click();
    await expect(page.getByText('2,080 ml')).toBeVisible();
    await expect(page.getByRole('radio', { name: /^Sunday.*Nothing logged$/ })).toBeVisible();

    await pressButton(page, /^A win this week/);
    await page.getByRole('textbox', { name: 'Your win' }).fill('Walked up Box Hill');
    await pressButton(page, 'Save');
    await goOnline(page);
    await expect.poll(() => account.listRecords('weeklyNote')).toHaveLength(1);

    const otherPage = await openSecondBrowser(account);
    await resumeApp(otherPage);
    await expect(otherPage.getByText('is ready')).toBeHidden();
    await otherPage.getByRole('tab', { name: 'Progress' }).click();
    await pressButton(otherPage, 'Weekly reviews');
    await pressButton(otherPage, '4–10 March, Week 2 · 89.4 kg on average, Walked up Box Hill');
    await expect(otherPage.getByLabel('A win this week, Walked up Box Hill')).toBeVisible();
  },
);

test('a tracker that is off adds no week', { tag: '@weekly-review' }, async ({ page, openApp }) => {
  await openApp({
    profile: { enabledFeatures: ['food'] },
    records: {
      weightReading: [createReading('2027-03-05', 89.6)],
      waterEntry: [createDrink('2027-03-06', 2080)],
    },
  });
  await expect(page.getByRole('group', { name: 'Food' })).toBeVisible();
  await expect(page.getByText('is ready')).toBeHidden();
  await page.goto('/weeks');
  await expect(page.getByText('No weeks yet')).toBeVisible();
});
