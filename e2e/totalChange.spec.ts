import type { Page } from '@playwright/test';
import { choosePickerValue, expect, test, waitForLaunch } from './support';
import { getField, pressButton } from './support/accountSteps';
import { readStoredValue } from './support/device';
import { typeKeys } from './support/keyboard';
import { createReading } from './support/weight';

async function logWeight(page: Page, text: string) {
  await pressButton(page, 'Add weight');
  await expect(getField(page, 'Weight')).toBeFocused();
  await expect(getField(page, 'Weight')).toHaveJSProperty('selectionStart', 0);
  await typeKeys(page, text);
  await pressButton(page, 'Save weight');
}

test.describe('total change', { tag: '@weekly-review' }, () => {
  test('Home shows the total of a long history until it is hidden', async ({ page, openApp }) => {
    await openApp({ dayCount: 730 });
    await page.reload();
    await expect(page.getByRole('heading', { name: '2 st 13 lb down' })).toBeVisible();
    await page.getByText('1 lb to your third stone').click();
    await page.getByRole('switch', { name: 'Show total and milestones' }).click();
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Good morning, Sam' })).toBeVisible();
    await expect(page.getByText(/^Monday 8 March · Week \d+$/)).toBeVisible();
  });

  test('a new stone and the goal each show once, and lead to maintenance', async ({
    page,
    openApp,
    openSecondBrowser,
  }) => {
    const account = await openApp({
      profile: { weightUnit: 'kg', goalWeightKg: 92 },
      records: {
        weightReading: [createReading('2026-06-01', 100), createReading('2027-03-01', 96)],
      },
    });
    await logWeight(page, '95');
    await expect(page.getByRole('dialog')).toContainText(
      'One stone on your cairn5 kg down since 1 June 2026',
    );
    await pressButton(page, 'Continue');
    await expect
      .poll(() => account.listRecords('profile'))
      .toMatchObject([{ dismissedMilestoneCount: 1 }]);
    const secondPage = await openSecondBrowser(account);
    await expect(secondPage.getByText('3 kg to your goal')).toBeVisible();
    await expect(secondPage.getByRole('dialog')).toBeHidden();

    await logWeight(page, '92');
    await pressButton(page, 'Choose a maintenance range');
    await getField(page, 'Lower weight').fill('53');
    await getField(page, 'Upper weight').fill('94');
    await pressButton(page, 'Save range');
    await expect(page.getByRole('alert')).toContainText('goals of 53.6 kg or more');
    await getField(page, 'Lower weight').fill('90');
    await pressButton(page, 'Save range');
    await expect(page.getByText('Range 90 kg to 94 kg')).toBeVisible();
    await page.clock.fastForward(7 * 24 * 3_600_000);
    await expect(page.getByText('1 week in range')).toBeVisible();
  });

  test('after a regain, Home never counts stones from a part of the history', async ({
    page,
    openApp,
  }) => {
    const weightsByDate = {
      '2026-01-05': 100,
      '2026-06-01': 88,
      '2026-12-01': 94,
      '2027-02-10': 96,
      '2027-03-01': 97,
    };
    await openApp({
      profile: { weightUnit: 'kg', goalWeightKg: 70 },
      records: {
        weightReading: Object.entries(weightsByDate).map(([date, kg]) => createReading(date, kg)),
      },
    });
    const details = new Set<string>();
    await page.exposeFunction('recordDetail', (detail: string) => details.add(detail));
    await page.addInitScript(`new MutationObserver(() => {
      const [detail] = document.body?.textContent.match(/\\d+.kg to your \\w+ milestone/) ?? [];
      if (detail) recordDetail(detail.replace(/\\s/g, ' '));
    }).observe(document, { subtree: true, childList: true, characterData: true })`);
    await page.reload();
    await waitForLaunch(page);
    await expect.poll(() => [...details]).toEqual(['12 kg to your third milestone']);
  });

  test('weeks in range count from the start of maintenance, over a year ago', async ({
    page,
    openApp,
  }) => {
    await openApp({
      profile: { maintenanceRange: { minKg: 70, maxKg: 74, startDate: '2025-06-02' } },
      records: {
        weightReading: ['2025-06-03', '2025-09-01', '2027-02-01'].map((date) =>
          createReading(date, 72),
        ),
      },
    });
    await expect(page.getByText('3 weeks in range')).toBeVisible();
    await expect(page.getByText('Of 3 weeks with a weigh-in since 2 June 2025')).toBeVisible();
  });

  test('discreet mode shows no weight, change, week or milestone on Home', async ({
    page,
    openApp,
  }) => {
    await openApp({
      dayCount: 60,
      profile: { discreetMode: true },
      records: { weightReading: [createReading('2027-03-08', 80)] },
    });
    await expect(page.getByRole('group', { name: 'Weight' })).toContainText('Last loggedToday');
    await expect(page.locator('#root')).not.toContainText(/\d (st|lb|stone)\b|· Week \d/, {
      useInnerText: true,
    });
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a date before birth is refused', async ({ page, openApp }) => {
    const { credentials } = await openApp({ path: '/weight/entry' });
    await expect
      .poll(() => readStoredValue(page, credentials.account.id, 'device/dateOfBirth'))
      .toContain('1976-05-14');
    await pressButton(page, 'Date, Today');
    await choosePickerValue(page, '1976-05-13');
    await expect(page.getByRole('alert')).toContainText('That date is before you were born.');
    await pressButton(page, 'Date, Today');
    await choosePickerValue(page, '2027-03-07');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('distance keeps its unit when the weight unit changes', async ({ page, openApp }) => {
    const account = await openApp({ path: '/settings/units' });
    await page.getByRole('radio', { name: 'Kilos and cm' }).click();
    await expect
      .poll(() => account.listRecords('profile'))
      .toMatchObject([{ weightUnit: 'kg', distanceUnit: 'mi' }]);
    await page.getByRole('radio', { name: 'Kilometres' }).click();
    await expect(page.getByText('For example, 5 km')).toBeVisible();
  });
});
