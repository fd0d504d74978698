import type { Page } from '@playwright/test';
import { doubleTap, expect, goOffline, goOnline, resumeApp, test } from './support';
import { getField, pressButton } from './support/accountSteps';
import { createFoodEntry } from './support/food';
import { TREATMENT_RECORDS } from './support/progress';
import { createDrink } from './support/water';
import { getRating } from './support/wellbeing';

const getRows = (page: Page) =>
  page.getByRole('group', { name: 'Diary entries' }).getByRole('button');
const getOption = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).last();
const getSymptomChoices = (page: Page) =>
  page.getByRole('radiogroup', { name: 'What did you notice?' }).getByRole('radio');

test.describe('diary', { tag: '@diary' }, () => {
  test(
    'a symptom takes three taps offline, and is edited from the diary',
    { tag: '@journey' },
    async ({ page, openApp }) => {
      const account = await openApp({
        records: { waterEntry: [createDrink(300, '2027-03-08T08:00')] },
      });
      await goOffline(page);
      await pressButton(page, 'Add symptom');
      await getOption(page, 'Burping').click();
      await doubleTap(page.getByRole('button', { name: 'Save as mild' }));
      await page.getByRole('tab', { name: 'Log' }).click();
      await expect(getRows(page)).toHaveText(['11:00BurpingMild', '08:00Water300 ml']);

      await getRows(page).first().click();
      await getOption(page, 'Severe').click();
      await getField(page, 'Note').fill('Sulphur');
      await pressButton(page, 'Save');
      await expect(getRows(page).first()).toHaveText('11:00BurpingSevere');
      await goOnline(page);
      await expect
        .poll(() => account.listRecords('symptomEntry'))
        .toMatchObject([{ symptom: 'burping', severity: 'severe', note: 'Sulphur' }]);

      await pressButton(page, 'Log symptom');
      await expect(getSymptomChoices(page).first()).toHaveText('Burping');
      await pressButton(page, 'Save as mild');
      await expect(page.getByText('Choose a symptom first.')).toBeInViewport();
      await page.goto('/summary');
      await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
        '8 Mar 2027Burping (severe)',
      );
    },
  );

  test('every tile logs to the day shown, and says so', async ({ page, openApp }) => {
    await openApp({
      path: '/log',
      records: {
        ...TREATMENT_RECORDS,
        foodEntry: [createFoodEntry('Flapjack', 'snack', '2027-03-07T15:00')],
      },
    });
    await pressButton(page, 'Calendar, March');
    await pressButton(page, 'Previous month');
    await expect(getOption(page, 'Monday 8 February, dose day, 1 entry')).toBeVisible();
    await expect(getOption(page, 'Monday 15 February, 1 entry')).toBeVisible();
    await getOption(page, 'Tuesday 16 February').click();

    const stepsByTile: Record<string, [string | RegExp, (() => Promise<unknown>)?]> = {
      dose: ['Save dose'],
      drink: ['Save', () => getField(page, 'Amount').fill('300')],
      weight: ['Save weight'],
      exercise: ['Save', () => getField(page, 'Duration').fill('20')],
      symptom: ['Save as mild', () => getOption(page, 'Bloating').click()],
      food: [/^Save to/, () => pressButton(page, /^Add Flapjack/)],
      'check-in': ['Save check-in', () => getRating(page, 'Appetite', 2).click()],
    };
    for (const [index, [tile, [saveLabel, fillForm]]] of Object.entries(stepsByTile).entries()) {
      await pressButton(page, `Log ${tile} for Tuesday 16 February`);
      await expect(page.getByRole('heading', { name: 'Diary' })).toBeHidden();
      await expect(
        page
          .getByText(/16 Feb/)
          .filter({ visible: true })
          .first(),
      ).toBeInViewport();
      await fillForm?.();
      await pressButton(page, saveLabel);
      await expect(getRows(page)).toHaveCount(index + 1);
    }

    await getRows(page).filter({ hasText: 'kcal' }).click();
    await expect(page.getByRole('button', { name: 'Choose a day, Tue 16 Feb' })).toBeVisible();
    await pressButton(page, 'Back');
    await page.clock.setSystemTime('2027-03-09T08:00Z');
    await resumeApp(page);
    await expect(getOption(page, 'Tuesday 9 March, today')).toBeChecked();
  });

  test('the user’s own symptom is added, renamed and retired', async ({ page, openApp }) => {
    await openApp({ path: '/log', profile: { simpleHome: true } });
    await pressButton(page, 'Log symptom');
    await pressButton(page, 'Add your own');
    await getField(page, 'Name').fill('Hicups');
    await pressButton(page, 'Save');
    await pressButton(page, 'Save as moderate');
    for (const name of ['Dismiss', 'Wellbeing', 'Options', 'Hicups']) await pressButton(page, name);
    await getField(page, 'Name').fill('Hiccups');
    for (const name of ['Retire', 'Back', 'Back']) await pressButton(page, name);
    await expect(getRows(page)).toHaveText(['11:00HiccupsModerate']);
    await pressButton(page, 'Log symptom');
    await expect(getSymptomChoices(page).first()).toHaveText('Nausea');
    await expect(getOption(page, 'Hiccups')).toBeHidden();
  });

  test('two offline phones that add the same symptom share it', async ({
    page,
    openApp,
    openSecondBrowser,
  }) => {
    const account = await openApp();
    const devices = [page, await openSecondBrowser(account)];
    for (const device of devices) {
      await goOffline(device);
      for (const name of ['Add symptom', 'Add your own']) await pressButton(device, name);
      await getField(device, 'Name').fill('Hiccups');
      for (const name of ['Save', 'Save as mild']) await pressButton(device, name);
    }
    for (const device of devices) await goOnline(device);
    await expect.poll(() => account.listRecords('symptomEntry')).toHaveLength(2);
    await expect.poll(() => account.listRecords('customSymptom')).toHaveLength(1);
    const entries = await account.listRecords('symptomEntry');
    expect(new Set(entries.map(({ customSymptomId }) => customSymptomId)).size).toBe(1);
  });

  test('two phones that each give one answer keep both', async ({
    page,
    openApp,
    openSecondBrowser,
  }) => {
    const account = await openApp({ profile: { tracksPeriodDays: true } });
    const secondPage = await openSecondBrowser(account);
    await goOffline(secondPage);
    await secondPage.clock.fastForward('10:00');
    await pressButton(page, 'Check in');
    await getRating(page, 'Food noise', 4).click();
    await pressButton(page, 'Save check-in');
    await pressButton(secondPage, 'Check in');
    await secondPage.getByRole('switch', { name: 'Period day' }).click();
    await pressButton(secondPage, 'Save check-in');
    await goOnline(secondPage);
    await expect
      .poll(() => account.listRecords('wellbeingCheckin'))
      .toMatchObject([{ mood: null, foodNoise: 4, isPeriodDay: true }]);
  });

  test('discreet mode names no medicine or weight, and a tracker that is off is absent', async ({
    page,
    openApp,
  }) => {
    await openApp({
      path: '/log',
      records: TREATMENT_RECORDS,
      profile: { discreetMode: true, enabledFeatures: ['medication', 'weight'] },
    });
    await expect(getRows(page)).toHaveText([/^\d\d:\d\dWeight$/]);
    await pressButton(page, 'Earlier days');
    await pressButton(page, 'Earlier days');
    await expect(getRows(page)).toHaveText(['09:00Dose taken', /Weight$/]);
    expect(await page.locator('#root').ariaSnapshot()).not.toMatch(
      /Mounjaro|\d (mg|st|kg)|check-in|symptom|wellbeing/i,
    );
  });
});
