import type { Page } from '@playwright/test';
import { doubleTap, expect, test, waitForBackgroundWork } from './support';
import { completeRegistration, getField, pressButton } from './support/accountSteps';
import { createFoodEntry, getButton, getSearchField } from './support/food';
import { chooseImportFile } from './support/import';
import { WEEKLY_PLAN_RECORDS } from './support/medication';
import {
  createDrink,
  expectServerDrinks,
  expectWaterProgress,
  getQuickDrinkButton,
} from './support/water';

async function chooseWeightFile(page: Page) {
  await chooseImportFile(page, 'weights.csv', 'Date,Weight (kg)\n2026-03-01,90\n2026-03-08,89');
}

for (const intervalMs of [40, 300]) {
  test.describe(`a second tap after ${intervalMs} ms`, { tag: '@record-safety' }, () => {
    test(
      'does not undo a dose',
      { tag: intervalMs === 300 ? '@journey' : [] },
      async ({ page, openApp }) => {
        const account = await openApp({ records: WEEKLY_PLAN_RECORDS });
        await pressButton(page, 'Log dose');
        await doubleTap(getButton(page, 'Save dose'), { intervalMs, position: { x: 275, y: 20 } });
        await expect(page.getByText('Dose logged')).toBeVisible();
        await waitForBackgroundWork(page);
        await expect.poll(() => account.listRecords('doseEntry')).toHaveLength(2);
      },
    );

    test('skips neither an import’s review nor its undo warning', async ({ page, openApp }) => {
      const account = await openApp({ path: '/import' });
      await chooseWeightFile(page);
      await doubleTap(getButton(page, 'Review rows'), { intervalMs });
      await pressButton(page, 'Import 2 entries');
      await expect.poll(() => account.listRecords('weightReading')).toHaveLength(2);
      await pressButton(page, /^Past imports/);
      await doubleTap(getButton(page, /^Undo import/), { intervalMs });
      await expect(getButton(page.getByRole('dialog'), /^Remove/)).toBeVisible();
      await waitForBackgroundWork(page);
      expect(await account.listRecords('weightReading')).toHaveLength(2);
    });

    test('removes or adds no second drink', async ({ page, openApp }) => {
      const waterEntry = [
        createDrink(400, '2027-03-08T07:00'),
        createDrink(330, '2027-03-08T08:00'),
      ];
      const account = await openApp({ records: { waterEntry }, path: '/water' });
      await doubleTap(getButton(page, 'Undo last 330 ml'), { intervalMs });
      await expectWaterProgress(page, '400 of 2,000 ml');
      await doubleTap(getQuickDrinkButton(page), { intervalMs });
      await waitForBackgroundWork(page);
      await expectServerDrinks(account, [400, 250]);
    });

    test('adds no food from the list that replaces a search', async ({ page, openApp }) => {
      const foodEntry = ['Stew', 'Dumpling', 'Peas'].map((name) =>
        createFoodEntry(name, 'lunch', '2027-03-07T12:00'),
      );
      await openApp({ records: { foodEntry }, path: '/food/search' });
      await getSearchField(page).fill('banana');
      await doubleTap(getButton(page, /^Add Banana/).nth(1), { intervalMs });
      await expect(getButton(page, /^Review 1 food/)).toBeVisible();
    });

    test('does not pause a new walk', async ({ page, openApp }) => {
      await openApp({ path: '/movement' });
      await pressButton(page, 'Record a workout');
      await doubleTap(getButton(page, 'Start walk'), { intervalMs });
      await expect(getButton(page, 'Pause')).toBeVisible();
    });

    test('does not answer the consent screen', async ({ page }) => {
      await completeRegistration(page);
      await getField(page, 'Day').fill('1');
      await getField(page, 'Month').fill('1');
      await getField(page, 'Year').fill('1975');
      await doubleTap(getButton(page, 'Continue'), { intervalMs });
      await expect(getButton(page, 'I agree')).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    });
  });
}

test.describe('the double-tap rule', { tag: '@record-safety' }, () => {
  test('keeps a sheet open when its scrim appears under the finger', async ({ page, openApp }) => {
    await openApp({ path: '/water' });
    await doubleTap(getButton(page, /, Today$/));
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('focuses no field that appears under the finger', async ({ page, openApp }) => {
    await openApp({ path: '/recipes' });
    const searchField = page.getByRole('textbox');
    await searchField.fill('soup');
    await searchField.blur();
    await doubleTap(getButton(page, 'Clear search'), { position: { x: 8, y: 22 } });
    await expect(searchField).toHaveValue('');
    await expect(searchField).not.toBeFocused();
  });

  test('lets a stepper take fast repeats', async ({ page, openApp }) => {
    await openApp({ profile: { weightUnit: 'kg' }, path: '/weight/entry' });
    await getField(page, 'Weight').fill('90');
    await doubleTap(getButton(page, 'Increase'), { intervalMs: 40 });
    await expect(getField(page, 'Weight')).toHaveValue('90.2');
  });

  test('accepts the keyboard straight after a double tap', async ({ page, openApp }) => {
    const account = await openApp();
    await getQuickDrinkButton(page).dblclick();
    await page.keyboard.press('Enter');
    await waitForBackgroundWork(page);
    await expectServerDrinks(account, [250, 250]);
  });
});
