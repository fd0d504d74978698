import { PROFILE_ID, type EntityFields } from '@cairnwell/core/entities';
import type { Page } from '@playwright/test';
import {
  createAccount,
  expect,
  extendTimeouts,
  goOffline,
  goOnline,
  resumeApp,
  test,
  type TestAccount,
} from './support';
import { getField, pressButton, skipSetupSteps } from './support/accountSteps';
import { queryDatabase } from './support/database';
import { readStoredValue } from './support/device';
import { openSession } from './support/session';
import { chooseRatings } from './support/wellbeing';

function expectServerProfile(account: TestAccount, fields: object): Promise<void> {
  return expect.poll(() => account.listRecords('profile')).toMatchObject([fields]);
}

function putServerProfile(account: TestAccount, fields: EntityFields<'profile'>): Promise<void> {
  return account.putRecords({
    profile: [{ id: PROFILE_ID, updatedAt: account.now + 10, ...fields }],
  });
}

function waitForStoredText(
  page: Page,
  account: TestAccount,
  key: string,
  text: string,
): Promise<void> {
  const { id } = account.credentials.account;
  return expect.poll(() => readStoredValue(page, id, key), { intervals: [100] }).toContain(text);
}

function toggleSwitch(page: Page, name: string): Promise<void> {
  return page.getByRole('switch', { name }).click();
}

test.describe('edits that did not see each other', { tag: '@record-safety' }, () => {
  test(
    'all survive in the profile, and so does a withdrawn consent',
    { tag: '@journey' },
    async ({ page, openApp, openSecondBrowser }) => {
      const account = await openApp({
        path: '/profile/details',
        profile: { weightUnit: 'kg', coachConsentAt: 1 },
      });
      const secondPage = await openSecondBrowser(account);
      await goOffline(secondPage);

      await getField(page, 'Goal weight').fill('82');
      await pressButton(page, 'Save');
      await expectServerProfile(account, { goalWeightKg: 82 });
      await page.goto('/settings/appearance');
      await page.getByRole('radio', { name: 'Dark', exact: true }).click();
      await expectServerProfile(account, { theme: 'dark' });
      await page.goto('/ask');
      await pressButton(page, 'Coach options');
      await page.getByRole('button', { name: 'Turn off the coach' }).click();
      await expectServerProfile(account, { coachConsentAt: null });

      await secondPage.clock.fastForward('10:00');
      await secondPage.getByRole('tab', { name: 'Settings' }).click();
      await toggleSwitch(secondPage, 'Simple Home');
      await goOnline(secondPage);
      await expectServerProfile(account, {
        goalWeightKg: 82,
        theme: 'dark',
        coachConsentAt: null,
        simpleHome: true,
      });
      await secondPage.getByRole('tab', { name: 'Ask' }).click();
      await expect(secondPage.getByRole('button', { name: 'Agree and start' })).toBeVisible();
    },
  );

  test('Skip on an unfinished setup keeps the profile that was finished elsewhere', async ({
    page,
    openSecondBrowser,
  }) => {
    const account = await createAccount();
    await queryDatabase('delete from profiles where user_id = $1', [
      account.credentials.account.id,
    ]);
    await openSession(page, account);
    const secondPage = await openSecondBrowser(account);
    await pressButton(secondPage, 'Continue');
    await goOffline(secondPage);

    await toggleSwitch(page, 'Water');
    await pressButton(page, 'Continue');
    await skipSetupSteps(page, 2);
    await getField(page, 'Name').fill('Jo');
    await pressButton(page, 'Finish');
    await expectServerProfile(account, { displayName: 'Jo' });

    await secondPage.clock.fastForward('10:00');
    await skipSetupSteps(secondPage);
    await expect(secondPage.getByRole('group', { name: 'Water' })).toBeVisible();
    await goOnline(secondPage);
    await expect(secondPage.getByRole('heading', { name: /Jo$/ })).toBeVisible();
    await expect(secondPage.getByRole('group', { name: 'Water' })).toBeHidden();
  });

  test('Undo on saved details keeps a later toggle', async ({ page, openApp }) => {
    const account = await openApp({ path: '/profile' });
    await extendTimeouts(page);
    await pressButton(page, 'Name, Sam');
    await getField(page, 'Name').fill('Jo');
    await putServerProfile(account, { simpleHome: true });
    // The reply to this save brings the other phone's toggle.
    await pressButton(page, 'Save');
    await waitForStoredText(page, account, 'records/profile/all', '"simpleHome":true');
    await pressButton(page, 'Undo');
    await expectServerProfile(account, { displayName: 'Sam', simpleHome: true });
  });

  test('a goals form keeps a goal that changed while it was open', async ({ page, openApp }) => {
    const account = await openApp({ path: '/food/goals' });
    await page.getByRole('textbox', { name: /^Protein/ }).fill('100');
    await putServerProfile(account, { fibreGoalG: 25 });
    await resumeApp(page);
    await waitForStoredText(page, account, 'records/profile/all', '"fibreGoalG":25');
    await pressButton(page, 'Save');
    await expectServerProfile(account, { proteinGoalG: 100, fibreGoalG: 25 });
  });

  for (const isOffline of [true, false]) {
    test(`a blank check-in form with isOffline=${isOffline} keeps the other phone’s symptom and note`, async ({
      page,
      openApp,
      openSecondBrowser,
    }) => {
      const account = await openApp({ path: '/wellbeing/check-in' });
      const secondPage = await openSecondBrowser(account);
      await secondPage.clock.fastForward('10:00');
      await pressButton(secondPage, 'Check in');
      await chooseRatings(secondPage, 4, 5);
      if (isOffline) await goOffline(secondPage);

      await chooseRatings(page, 2, 2);
      await page.getByRole('checkbox', { name: 'Vomiting' }).click();
      await page.getByRole('textbox', { name: 'Note' }).fill('Sick after breakfast');
      await pressButton(page, 'Save check-in');
      await expect.poll(() => account.listRecords('wellbeingCheckin')).toHaveLength(1);
      if (!isOffline) {
        await resumeApp(secondPage);
        await waitForStoredText(
          secondPage,
          account,
          'records/wellbeingCheckin/2027-03',
          'vomiting',
        );
      }

      await pressButton(secondPage, 'Save check-in');
      await goOnline(secondPage);
      await expect
        .poll(() => account.listRecords('wellbeingCheckin'))
        .toMatchObject([
          { mood: 4, energy: 5, symptoms: ['vomiting'], note: 'Sick after breakfast' },
        ]);
    });
  }
});
