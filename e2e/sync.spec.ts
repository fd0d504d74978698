import type { Page } from '@playwright/test';
import {
  API_URL,
  createAccount,
  expect,
  goOffline,
  goOnline,
  test,
  type TestAccount,
} from './support';
import {
  addQuickDrink,
  createDrink,
  expectServerDrinks,
  expectWaterProgress,
} from './support/water';

const WATER_BATCH_URL = `${API_URL}/water-entries/batch`;

/** Leaves three drinks in the outbox of a session that the server has revoked. */
async function queueDrinksAndExpireSession(page: Page, account: TestAccount) {
  await goOffline(page);
  for (let drinkIndex = 0; drinkIndex < 3; drinkIndex++) await addQuickDrink(page);
  await account.sendRequest('POST', '/auth/logout');
  await goOnline(page);
  await page.getByRole('button', { name: 'Sign in again to sync' }).click();
}

async function submitSignIn(page: Page, { email, password }: TestAccount) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test(
  'water and weight logged offline survive a relaunch and sync on reconnecting',
  { tag: '@acceptance-12' },
  async ({ page, openApp, openSecondBrowser }) => {
    const account = await openApp({ profile: { weightUnit: 'kg' } });
    await goOffline(page);
    await addQuickDrink(page);
    await page.getByRole('button', { name: 'Add weight' }).click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('86.6');
    await page.getByRole('button', { name: 'Save weight' }).click();
    await expect(page.getByText('86.6 kg saved')).toBeVisible();

    await page.reload();
    const notice = page.getByRole('button', { name: 'Offline · 2 entries waiting' });
    await expect(notice).toBeVisible();
    await expectWaterProgress(page, '250 of 2,000 ml');
    await expect(page.getByRole('group', { name: 'Weight' })).toContainText('86.6 kg');
    await expectServerDrinks(account, []);

    await goOnline(page);
    await expectServerDrinks(account, [250]);
    await expect.poll(() => account.listRecords('weightReading')).toMatchObject([{ value: 86.6 }]);
    await expect(page.getByRole('button', { name: /waiting/ })).toBeHidden();

    const secondPage = await openSecondBrowser(account);
    await expectWaterProgress(secondPage, '250 of 2,000 ml');
    await expect(secondPage.getByRole('group', { name: 'Weight' })).toContainText('86.6 kg');
  },
);

for (const simpleHome of [false, true]) {
  test(`the offline notice moves no card with simpleHome=${simpleHome}`, async ({
    page,
    openApp,
  }) => {
    await openApp({ dayCount: 7, profile: { simpleHome } });
    await goOffline(page);
    const waterCard = page.getByRole('group', { name: 'Water' });
    const initialBox = await waterCard.boundingBox();

    await addQuickDrink(page);
    await expect(page.getByRole('button', { name: 'Offline · 1 entry waiting' })).toBeVisible();
    expect(await waterCard.boundingBox()).toEqual(initialBox);
  });
}

test('entries queued before a 401 sync once each after signing in again', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await queueDrinksAndExpireSession(page, account);
  await submitSignIn(page, account);

  await expectServerDrinks(await createAccount(account), [250, 250, 250]);
  await expectWaterProgress(page, '750 of 2,000 ml');
  await expect(page.getByRole('button', { name: 'Sign in again to sync' })).toBeHidden();
});

test('another user who signs in after a 401 neither sees nor sends the queued entries', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const otherAccount = await createAccount({
    records: { waterEntry: [createDrink(100, '2027-03-08T08:00')] },
  });
  await queueDrinksAndExpireSession(page, account);
  await submitSignIn(page, otherAccount);
  await page.getByRole('button', { name: 'Switch account' }).click();

  await expectWaterProgress(page, '100 of 2,000 ml');
  await addQuickDrink(page);
  await expectServerDrinks(otherAccount, [100, 250]);
  await expectServerDrinks(await createAccount(account), []);
});

test('a server fault keeps the entry waiting, and Sync now sends it', async ({ page, openApp }) => {
  const account = await openApp();
  const error = { code: 'unavailable', message: 'Try again later.', retryAfterSeconds: 600 };
  await page.route(WATER_BATCH_URL, (route) => route.fulfill({ status: 503, json: { error } }));
  await addQuickDrink(page);
  await page.getByRole('button', { name: '1 entry waiting to sync' }).click();
  await expect(page.getByRole('heading', { name: 'Sync is delayed' })).toBeVisible();

  await page.unroute(WATER_BATCH_URL);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await expect(page.getByText('Today, 11:00')).toBeVisible();
  await expectServerDrinks(account, [250]);
});

test('entries that the server rejects can be retried or discarded', async ({ page, openApp }) => {
  const account = await openApp();
  await page.route(WATER_BATCH_URL, (route, request) =>
    route.continue({ postData: request.postData()?.replaceAll('"ml":250', '"ml":0') }),
  );
  await addQuickDrink(page);
  await addQuickDrink(page);
  await expect(page.getByRole('button', { name: 'Couldn’t save 2 entries' })).toBeVisible();
  await page.unroute(WATER_BATCH_URL);
  await addQuickDrink(page);
  await expectServerDrinks(account, [250]);

  await page.reload();
  await page.getByRole('button', { name: 'Couldn’t save 2 entries' }).click();
  const rejectedCards = page.getByRole('group').filter({ hasText: '250 ml · Today' });
  await expect(rejectedCards).toHaveCount(2);
  await rejectedCards.first().getByRole('button', { name: 'Try again' }).click();
  await expectServerDrinks(account, [250, 250]);

  await rejectedCards.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectWaterProgress(page, '500 of 2,000 ml');
});
