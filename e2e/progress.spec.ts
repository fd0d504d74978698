import { createWorkoutFields } from '@cairnwell/core/movement';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { WEEKLY_PLAN } from './support/medication';
import { TREATMENT_RECORDS } from './support/progress';
import { addQuickDrink, createDrink } from './support/water';

const getMilestones = (page: Page) => page.getByRole('group', { name: 'Milestones' });
const getTimeline = (page: Page) => page.getByRole('group', { name: 'Weight and doses' });
const getDoseCycleLink = (page: Page) => page.getByRole('button', { name: 'How you felt' });

async function expectBars(page: Page, names: string[]) {
  for (const name of names) await expect(page.getByRole('img', { name })).toBeVisible();
}

test('a new user is told what to log, and sees a drink on returning to the tab', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/progress' });
  await expect(page.getByText('Your progress starts here')).toBeVisible();
  await expect(page.getByText('Nothing in the last 6 weeks')).toHaveCount(3);
  await expect(getMilestones(page)).toBeHidden();
  await expect(getDoseCycleLink(page)).toBeHidden();

  await page.getByRole('tab', { name: 'Home' }).click();
  await addQuickDrink(page);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByText('250 ml a day')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('250 ml a day')).toBeVisible();
});

test(
  'a weekly user sees the change on each strength and how they felt',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    await openApp({ path: '/progress', profile: { weightUnit: 'kg' }, records: TREATMENT_RECORDS });
    await expect(getTimeline(page)).toContainText('6 kg down6% since 1 February');
    await expect(getMilestones(page)).toHaveText(
      'One stone on your cairn4 kg to your second milestone',
    );
    await expect(
      page.getByText('Mounjaro 7.5 mg2 doses from 22 February2.5 kg down'),
    ).toBeVisible();
    await expect(page.getByText('Mounjaro 5 mg2 doses from 1 February3.5 kg down')).toBeVisible();

    await getDoseCycleLink(page).click();
    await expect(page.getByText('From 7 days of entries after 2 doses')).toBeVisible();
    await expectBars(page, [
      'Dose day: 0 of 2 days',
      '1 day after: 2 of 2 days',
      '1 day after: 2.5 of 5 · 2 check-ins',
    ]);
    await page.getByRole('radio', { name: 'Headache · 1' }).click();
    await page.getByRole('radio', { name: 'Energy' }).click();
    await expectBars(page, ['1 day after: 0 of 2 days', '1 day after: 2 of 5 · 2 check-ins']);
  },
);

test('a daily-tablet user sees how they felt by week', async ({ page, openApp }) => {
  const medicationPlan = [{ ...WEEKLY_PLAN, form: 'tablet' as const, intervalDays: 1 }];
  await openApp({ path: '/progress', records: { ...TREATMENT_RECORDS, medicationPlan } });
  await expect(getTimeline(page)).toContainText('13.3 lb down');
  await expect(page.getByText('Week by week')).toBeVisible();
  await getDoseCycleLink(page).click();
  await expectBars(page, ['Week of 22 February: 2 of 7 days', 'Week of 1 March: 1 of 7 days']);
  await expect(page.getByText('Dose day')).toBeHidden();
});

test('with medication off, only the enabled trackers show, week by week', async ({
  page,
  openApp,
}) => {
  const time = { at: Date.parse('2027-03-02T12:00Z'), utcOffsetMinutes: 0 };
  const nutrients = { kcal: 500, proteinG: 42, fibreG: null, carbohydrateG: null, fatG: null };
  const portion = {
    foodRef: 'lunch',
    name: 'Lunch',
    grams: null,
    portionLabel: null,
    isEstimate: false,
  };
  await openApp({
    path: '/progress',
    profile: { enabledFeatures: ['weight', 'water', 'food', 'movement', 'wellbeing'] },
    records: {
      ...TREATMENT_RECORDS,
      waterEntry: [
        createDrink(1000, '2027-03-01T08:00'),
        createDrink(2000, '2027-03-07T08:00'),
        createDrink(300, '2027-03-08T08:00'),
      ],
      foodEntry: [{ ...time, ...nutrients, ...portion, meal: 'lunch', viaVoice: false }],
      workout: [
        createWorkoutFields(
          { type: 'walk', start: time.at, end: time.at + 2_700_000, pauses: [], distanceM: null },
          0,
        ),
      ],
    },
  });
  await expect(page.getByText('300 ml a day')).toBeVisible();
  await expect(page.getByText('42 g a day')).toBeVisible();
  await expect(page.getByText('45 min')).toBeVisible();
  await page.getByRole('radio', { name: 'Last week · 2 days logged' }).click();
  await expect(page.getByText('1,500 ml a day')).toBeVisible();
  await expect(page.getByText(/dose|\d mg/i)).toHaveCount(0);
});

test('two years of data show the whole change, and a hidden cairn stays hidden', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/progress', dayCount: 730 });
  await expect(getTimeline(page)).toContainText('2 st 13 lb down17.4% since 8 March 2025');
  await expect(page.getByText('91 doses from 2 June 2025')).toBeVisible();
  await expect(getMilestones(page)).toHaveText('Two stones on your cairn1 lb to your third stone');
  await page.getByRole('button', { name: 'Hide milestones' }).click();
  await expect(page.getByText('Total and milestones hidden')).toBeVisible();
  await page.reload();
  await expect(getDoseCycleLink(page)).toBeVisible();
  await expect(getMilestones(page)).toBeHidden();
});

test('a goal below a BMI of 18.5 is refused, and a reached goal turns to maintenance', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/progress',
    profile: { weightUnit: 'kg', goalWeightKg: null },
    records: TREATMENT_RECORDS,
  });
  await page.getByRole('button', { name: 'Add height and goal' }).click();
  const goalField = page.getByRole('textbox', { name: 'Goal weight' });
  await goalField.fill('53');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Cairnwell supports goals of 53.6 kg or more')).toBeVisible();
  await goalField.fill('94');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getMilestones(page)).toHaveText(
    'You reached your goalNow it’s about keeping steady around 94 kgChoose a maintenance range',
  );
});
