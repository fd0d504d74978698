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
    await pressButton(page, 'Your week is ready, 0.6 kg down');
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

test(
  'a new starter gets a first review after a week, not on day two',
  { tag: '@weekly-review' },
  async ({ page, openApp }) => {
    await openApp({
      now: '2027-03-09T18:00',
      profile: { weightUnit: 'kg' },
      records: {
        medicationPlan: [{ ...WEEKLY_PLAN, startDate: '2027-03-09' }],
        doseEntry: [buildDose('2027-03-09T09:00')],
        weightReading: [
          { ...createReading('2027-02-20', 91), hasTime: false },
          createReading('2027-03-08', 90),
          createReading('2027-03-09', 89.6),
        ],
      },
    });
    await expect(page.getByText('Tuesday 9 March · Week 1')).toBeVisible();
    await expect(page.getByText('is ready')).toBeHidden();
    await page.getByRole('tab', { name: 'Progress' }).click();
    await pressButton(page, 'Weekly reviews');
    await expect(page.getByText('No weeks yet')).toBeVisible();

    await page.clock.setSystemTime('2027-03-16T08:00');
    await resumeApp(page);
    await expect(page.getByRole('button', { name: /March/ })).toHaveAccessibleName(
      '9–15 March, Week 1 · 89.6 kg on average',
    );
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(
      page.getByRole('button', { name: 'Your week is ready, 9–15 March' }),
    ).toBeVisible();
  },
);

test(
  'Progress lists the reviews of a user who keeps only readings',
  { tag: '@weekly-review' },
  async ({ page, openApp }) => {
    await openApp({ profile: { enabledFeatures: ['readings'] }, path: '/progress' });
    await pressButton(page, 'Weekly reviews');
    await expect(page.getByText('No weeks yet')).toBeVisible();
  },
);

test(
  'weeks from Monday have no number on a daily plan that began on a Friday',
  { tag: '@weekly-review' },
  async ({ page, openApp }) => {
    await openApp({
      now: '2027-03-12T08:00',
      records: {
        medicationPlan: [{ ...WEEKLY_PLAN, intervalDays: 1, startDate: '2027-01-08' }],
        doseEntry: [buildDose('2027-01-08T09:00'), buildDose('2027-03-11T09:00')],
        weightReading: [createReading('2027-03-02', 90)],
      },
    });
    await expect(page.getByText('Friday 12 March · Week 10')).toBeVisible();
    await pressButton(page, 'Your week is ready, 1–7 March');
    await expect(page.getByRole('heading', { name: 'Your week', exact: true })).toBeVisible();
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Ask' }).click();
    await pressButton(page, 'How did I do this week?');
    await expect(page.getByRole('article')).toContainText('Your week so far8 March to 12 March');
  },
);
