import type { EntityFields, Meal } from '@cairnwell/core/entities';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { readStoredValue } from './device';

/** An entry of 100 g, 200 kcal, 10 g of protein and 2 g of fibre. `localDateTime` is in GMT. */
export function createFoodEntry(
  name: string,
  meal: Meal,
  localDateTime: string,
): EntityFields<'foodEntry'> {
  return {
    foodRef: `test:${name}`,
    name,
    grams: 100,
    portionLabel: '100 g',
    kcal: 200,
    proteinG: 10,
    fibreG: 2,
    carbohydrateG: null,
    fatG: null,
    isEstimate: false,
    meal,
    at: Date.parse(localDateTime),
    utcOffsetMinutes: 0,
    viaVoice: false,
  };
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Search foods' });
}

export function expectServerFoods(
  account: TestAccount,
  expectedEntries: Partial<EntityFields<'foodEntry'>>[],
): Promise<void> {
  return expect
    .poll(async () =>
      (await account.listRecords('foodEntry')).sort((first, second) => first.at - second.at),
    )
    .toMatchObject(expectedEntries);
}

/** Returns the JSON that is on disk for a draft, or an empty string. */
export function readStoredDraft(
  page: Page,
  account: TestAccount,
  name: 'basketDraft' | 'spokenMealDraft',
): Promise<string> {
  return readStoredValue(page, account.credentials.account.id, `device/${name}`);
}

export function getDraftNotice(page: Page): Locator {
  return page.getByText('We kept what you hadn’t saved.');
}
