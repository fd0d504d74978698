import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, test } from './support';
import { pressButton } from './support/accountSteps';
import { createFoodEntry, expectServerFoods, getSearchField } from './support/food';
import { getNextDoseCard, WEEKLY_PLAN_RECORDS } from './support/medication';
import { startTapCounter } from './support/taps';
import { expectServerDrinks } from './support/water';
import { createReading } from './support/weight';

/** Returns the number of taps that the page received during `runTask`. */
async function countTaps(page: Page, runTask: () => Promise<void>): Promise<number> {
  const getTapCount = await startTapCounter(page);
  await runTask();
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeVisible();
  const tapCount = await getTapCount();
  await pressButton(page, 'Dismiss');
  return tapCount;
}

test(
  'each everyday entry keeps its tap count from Home, offline',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const account = await openApp({
      now: '2027-03-08T09:00',
      records: {
        ...WEEKLY_PLAN_RECORDS,
        weightReading: [createReading('2027-03-01', 86.6363)],
        foodEntry: [createFoodEntry('Flapjack', 'snack', '2027-03-07T15:00')],
      },
    });
    await goOffline(page);
    async function pressButtons(...names: string[]) {
      for (const name of names) await pressButton(page, name);
    }

    expect({
      water: await countTaps(page, () => pressButtons('Add 250 ml')),
      plannedDose: await countTaps(page, () => pressButtons('Log dose', 'Save dose')),
      weight: await countTaps(page, () => pressButtons('Add weight', 'Save weight')),
      checkinWithOneSymptom: await countTaps(page, async () => {
        await pressButtons('Check in');
        await page.getByRole('radiogroup', { name: 'Mood' }).getByText('Good').click();
        await page.getByRole('radiogroup', { name: 'Energy' }).getByText('High').click();
        await page.getByRole('checkbox', { name: 'Heartburn' }).click();
        await pressButtons('Save check-in');
        await expect(page.getByRole('group', { name: 'Wellbeing' })).toContainText(
          'Good moodHigh energy',
        );
      }),
      threeFoodsBySearch: await countTaps(page, async () => {
        await pressButtons('Search foods');
        await expect(getSearchField(page)).toBeFocused();
        await expect(page.getByText('under the Open Government Licence v3.0')).toBeVisible();
        for (const name of ['Weetabix', 'Banana', 'Apple']) {
          await expect(getSearchField(page)).toHaveValue('');
          await expect(getSearchField(page)).toBeFocused();
          await page.keyboard.type(name.slice(0, 5));
          await pressButtons(`Add ${name}`);
        }
        await pressButtons('Save to breakfast');
      }),
      threeFoodsBySpeechOnFirstUse: await countTaps(page, async () => {
        await pressButtons('Speak a meal', 'Continue', 'Start');
        await expect(page.getByRole('meter', { name: 'Microphone level' })).not.toHaveAttribute(
          'aria-valuenow',
          '0',
        );
        await expect(page.getByRole('dialog')).toContainText(
          'two Weetabix with semi-skimmed milk and a banana',
        );
        await pressButtons('Stop', 'Save to breakfast');
      }),
      repeatedMeal: await countTaps(page, () => pressButtons('Food', 'Snacks: Same as yesterday')),
    }).toEqual({
      water: 1,
      plannedDose: 2,
      weight: 2,
      checkinWithOneSymptom: 5,
      threeFoodsBySearch: 5,
      threeFoodsBySpeechOnFirstUse: 5,
      repeatedMeal: 2,
    });

    await pressButtons('Back');
    await expect(getNextDoseCard(page)).toContainText('Monday 15 March, 09:00');
    await goOnline(page);
    await expectServerFoods(account, [
      { name: 'Flapjack' },
      { name: 'Weetabix', meal: 'breakfast', viaVoice: false },
      { name: 'Banana' },
      { name: 'Apple' },
      { name: 'Weetabix', portionLabel: '2 biscuits', meal: 'breakfast', viaVoice: true },
      { name: 'Semi-skimmed milk', viaVoice: true },
      { name: 'Banana', viaVoice: true },
      { name: 'Flapjack', meal: 'snack' },
    ]);
    await expectServerDrinks(account, [250]);
    expect(await account.listRecords('doseEntry')).toMatchObject([
      {},
      { doseMg: 7.5, status: 'taken', injectionSite: null },
    ]);
    expect(await account.listRecords('weightReading')).toHaveLength(2);
    expect(await account.listRecords('wellbeingCheckin')).toMatchObject([
      { date: '2027-03-08', mood: 4, energy: 5, symptoms: ['heartburn'], note: null },
    ]);
  },
);
