import { getCheckinId } from '@cairnwell/core/wellbeing';
import type { Page } from '@playwright/test';
import { API_URL, expect, test, type AccountOptions } from './support';
import { pressButton } from './support/accountSteps';
import { openWidePreview } from './support/companion';
import { createFoodEntry } from './support/food';
import { fillPickerField, getNextDoseCard, WEEKLY_PLAN_RECORDS } from './support/medication';
import { createReading } from './support/weight';
import { getRating } from './support/wellbeing';

/** An entity, site, symptom, workout type, measurement kind, tracker, theme, meal and reminder kind. */
const NEWER_VALUE_PATTERN =
  /"(savedMeal|stomachLeft|nausea|walk|muscleMass|water|dark|breakfast|weighIn)"/g;
const WORKOUT_START = Date.parse('2027-03-08T08:00Z');
const PORRIDGE = createFoodEntry('Porridge', 'breakfast', '2027-03-08T08:00');

const ACCOUNT: AccountOptions = {
  profile: { theme: 'dark', weightUnit: 'kg' },
  records: {
    ...WEEKLY_PLAN_RECORDS,
    weightReading: [
      createReading('2027-03-06', 90),
      createReading('2027-03-07', 41, { kind: 'muscleMass' }),
    ],
    foodEntry: [PORRIDGE],
    savedMeal: [{ name: 'Usual', items: [PORRIDGE] }],
    workout: [
      {
        type: 'walk',
        start: WORKOUT_START,
        end: WORKOUT_START + 1_800_000,
        utcOffsetMinutes: 0,
        pausedSec: 0,
        distanceM: 2400,
        savedToHealth: false,
        source: 'app',
        sourceLabel: null,
        externalId: null,
      },
    ],
    wellbeingCheckin: [
      {
        id: getCheckinId('2027-03-08'),
        date: '2027-03-08',
        mood: 2,
        energy: 2,
        symptoms: ['nausea'],
      },
    ],
    reminderSetting: [{ kind: 'weighIn', enabled: true, times: ['08:00'], weekdays: [1] }],
  },
};

/** Gives those values names that the app does not know, and translates its writes back. */
function simulateNewerServer(page: Page): Promise<unknown> {
  return page.route(new RegExp(`^${API_URL}/(changes|.*/batch)`), async (route) => {
    const postData = route.request().postData()?.replaceAll('newer_', '');
    const response = await route.fetch({ postData });
    const body = (await response.text()).replace(NEWER_VALUE_PATTERN, '"newer_$1"');
    await route.fulfill({ response, body });
  });
}

test.describe('values from a newer release', { tag: '@record-safety' }, () => {
  test.beforeEach(({ page }) => simulateNewerServer(page));
  test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

  test('break no screen, summary or widget, and their records still count', async ({
    page,
    openApp,
  }) => {
    test.slow();
    await openApp(ACCOUNT);
    await expect(getNextDoseCard(page)).toContainText('Today');
    for (const [path, expectedText] of Object.entries({
      '/': '90 kg',
      '/log': 'Weight',
      '/medication': '1 March',
      '/medication/dose': 'Save dose',
      '/weight': '90 kg',
      '/food': 'Porridge',
      '/food/search': 'Porridge',
      '/movement': '30 min',
      '/wellbeing': 'Other',
      '/progress': '90 kg',
      '/summary': /Other1 day.*1 dose taken/,
      '/settings': 'System',
      '/settings/trackers': 'Water',
      '/settings/reminders': 'Weigh-in',
      '/sync': 'Up to date',
    })) {
      await page.goto(path);
      await expect.soft(page.locator('#root'), path).toContainText(expectedText);
      await expect
        .soft(page.locator('#root'), path)
        .not.toContainText(/undefined|NaN|newer_|41 kg/);
    }
    const { widgets } = await openWidePreview(page);
    await expect(widgets.getByRole('link', { name: /^Weight/ })).toHaveAccessibleName(/90 kg/);
  });

  test('survive an edit of their records', async ({ page, openApp }) => {
    const account = await openApp({ ...ACCOUNT, path: '/medication' });
    await page.getByRole('button', { name: 'Monday 1 March, 09:00' }).click();
    await fillPickerField(page, 'Date', '2027-03-02');
    await pressButton(page, 'Save dose');
    await expect
      .poll(() => account.listRecords('doseEntry'))
      .toMatchObject([{ takenAt: Date.parse('2027-03-02T09:00Z'), injectionSite: 'stomachLeft' }]);

    await page.goto('/wellbeing/check-in');
    await getRating(page, 'Mood', 5).click();
    await pressButton(page, 'Save check-in');
    await expect
      .poll(() => account.listRecords('wellbeingCheckin'))
      .toMatchObject([{ mood: 5, symptoms: ['nausea'] }]);

    await page.goto('/settings/trackers');
    await page.getByRole('switch', { name: 'Movement' }).click();
    const readTrackers = async () => (await account.listRecords('profile'))[0]?.enabledFeatures;
    await expect.poll(readTrackers).not.toContain('movement');
    expect(await readTrackers()).toContain('water');
    expect(await account.listRecords('profile')).toMatchObject([{ theme: 'dark' }]);
  });
});
