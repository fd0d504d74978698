import { RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { QUOTA_EXCEEDED_CODE } from '@cairnwell/core/sync';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { pressButton } from './support/accountSteps';
import { addQuickDrink, expectServerDrinks, expectWaterProgress } from './support/water';

const BATCH_URL = '**/water-entries/batch';

async function refuseDrinksForQuota(page: Page): Promise<void> {
  const error = { code: QUOTA_EXCEEDED_CODE, message: 'Your account is full.' };
  const json = { schemaVersion: RECORD_SCHEMA_VERSION, results: [{ stored: null, error }] };
  await page.route(BATCH_URL, (route) => route.fulfill({ json }));
}

test(
  'an entry that a full account refuses stays on the phone, and can be sent again',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    const account = await openApp();
    await refuseDrinksForQuota(page);
    await addQuickDrink(page);
    await page.evaluate(() => window.cairnwellRouter.navigate('/sync'));
    await expect(page.getByText('Your account is full')).toBeVisible();
    await page.goto('/');
    await expectWaterProgress(page, '250 of 2,000 ml');
    await page.goto('/sync');
    await expect(page.getByText('Your account is full')).toBeVisible();
    await page.unroute(BATCH_URL);
    await pressButton(page, 'Try again');
    await expectServerDrinks(account, [250]);
    await expect(page.getByText('Your account is full')).toHaveCount(0);
  },
);
