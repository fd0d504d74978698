import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { getField, pressButton } from './support/accountSteps';

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('each text size applies at once, and the choice survives a relaunch', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/settings' });
  await pressButton(page, /^Appearance/);
  const preview = page.getByText('This is how text looks');
  for (const [name, fontSize] of Object.entries({
    Large: '18px',
    Standard: '16px',
    Larger: '21px',
    Largest: '24px',
  })) {
    await chooseOption(page, name);
    await expect(preview).toHaveCSS('font-size', fontSize);
  }
  await expect.poll(() => account.listRecords('profile')).toMatchObject([{ textSize: 4 }]);
  await page.reload();
  await expect(preview).toHaveCSS('font-size', '24px');
});

test('a chosen theme overrides the system, and System follows it', async ({ page, openApp }) => {
  await openApp({ path: '/settings/appearance' });
  const heading = page.getByRole('heading', { name: 'Appearance' });
  await chooseOption(page, 'Dark');
  await expect(heading).toHaveCSS('color', 'rgb(238, 246, 244)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await chooseOption(page, 'High contrast');
  await expect(heading).toHaveCSS('color', 'rgb(0, 0, 0)');
  await chooseOption(page, 'Light');
  await expect(heading).toHaveCSS('color', 'rgb(16, 33, 31)');
  await chooseOption(page, 'System');
  await expect(heading).toHaveCSS('color', 'rgb(238, 246, 244)');
});

test('Simple Home replaces the standard Home', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('switch', { name: 'Simple Home' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('heading', { name: 'Monday', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add 250 ml' })).toHaveCSS('min-height', '72px');
});

test('weight and volume units change separately', async ({ page, openApp }) => {
  const account = await openApp({ path: '/settings/units', profile: { goalWeightKg: 76.2 } });
  await chooseOption(page, 'Fluid ounces');
  await expect(page.getByText('For example, 13 st 9 lb')).toBeVisible();
  await chooseOption(page, 'Kilos and cm');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /8\.8 fl oz/ })).toBeVisible();
  await expect
    .poll(() => account.listRecords('profile'))
    .toMatchObject([{ weightUnit: 'kg', volumeUnit: 'flOz' }]);
  await page.goto('/profile');
  await expect(page.getByRole('button', { name: 'Goal weight, 76.2 kg' })).toBeVisible();
});

test(
  'a tracker that is off leaves Home and keeps its entries',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const drink = {
      ml: 330,
      at: Date.parse('2027-03-08T09:00Z'),
      utcOffsetMinutes: 0,
      source: 'app',
    } as const;
    await openApp({ records: { waterEntry: [drink] } });
    async function toggleWater() {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton(page, /^Trackers/);
      await page.getByRole('switch', { name: 'Water' }).click();
      await pressButton(page, 'Back');
      await page.getByRole('tab', { name: 'Home' }).click();
      await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
    }
    await toggleWater();
    await expect(page.getByRole('group', { name: 'Water' })).toBeHidden();
    await toggleWater();
    await expect(page.getByRole('group', { name: 'Water' })).toContainText('330');
  },
);

test('editing the name asks before discarding, and leaves other details exact', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/profile', profile: { heightCm: 168, goalWeightKg: 80 } });
  await pressButton(page, 'Name, Sam');
  await getField(page, 'Name').fill(' Samira ');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Name, Samira' })).toBeVisible();
  await expect
    .poll(() => account.listRecords('profile'))
    .toMatchObject([{ displayName: 'Samira', heightCm: 168, goalWeightKg: 80 }]);
});

test('typed details carry over to the other unit, and a blank one is cleared', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/profile/details', profile: { goalWeightKg: 80 } });
  await getField(page, 'Height, feet').fill('6');
  await getField(page, 'Height, inches').fill('1');
  await chooseOption(page, 'Kilos and cm');
  await expect(getField(page, 'Height')).toHaveValue('185.4');
  await getField(page, 'Goal weight').fill('');
  await pressButton(page, 'Save');
  await expect
    .poll(() => account.listRecords('profile'))
    .toMatchObject([{ weightUnit: 'kg', heightCm: 185.4, goalWeightKg: null }]);
});
