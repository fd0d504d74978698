import type { Locator, Page } from '@playwright/test';

export function getRating(page: Page, scale: string, rating: number): Locator {
  return page
    .getByRole('radiogroup', { name: scale })
    .getByRole('radio', { name: `${rating} of 5` });
}

export async function chooseRatings(page: Page, mood: number, energy: number): Promise<void> {
  await getRating(page, 'Mood', mood).click();
  await getRating(page, 'Energy', energy).click();
}
