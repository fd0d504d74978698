import type { EntityFields } from '@cairnwell/core/entities';
import { createEntryTime } from '@cairnwell/core/time';
import { createDrinkFields } from '@cairnwell/core/water';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from './accounts';

/** `localDateTime` is London time, such as `2027-03-08T09:00`. */
export function createDrink(ml: number, localDateTime: string): EntityFields<'waterEntry'> {
  return createDrinkFields(ml, createEntryTime(Date.parse(localDateTime)));
}

export function getQuickDrinkButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Add 250 ml' });
}

export function addQuickDrink(page: Page): Promise<void> {
  return getQuickDrinkButton(page).click();
}

/** `progress` reads "250 of 2,000 ml". */
export function expectWaterProgress(page: Page, progress: string): Promise<void> {
  return expect(page.getByRole('img', { name: progress, exact: true })).toBeVisible();
}

export function expectServerDrinks(account: TestAccount, expectedMl: number[]): Promise<void> {
  return expect
    .poll(async () => (await account.listRecords('waterEntry')).map(({ ml }) => ml))
    .toEqual(expectedMl);
}
