import { doubleTap, expect, extendTimeouts, resumeApp, test } from './support';
import {
  addQuickDrink,
  createDrink,
  expectServerDrinks,
  expectWaterProgress,
  getQuickDrinkButton,
} from './support/water';

test('one tap logs water, and Undo removes it', async ({ page, openApp }) => {
  const account = await openApp({
    profile: { displayName: 'Priya' },
    records: { waterEntry: [createDrink(1000, '2027-03-08T08:00')] },
  });
  await expect(page.getByRole('heading', { name: 'Good morning, Priya' })).toBeVisible();
  await expect(page.getByText('Monday 8 March', { exact: true })).toBeVisible();

  await extendTimeouts(page);
  await addQuickDrink(page);
  await expectWaterProgress(page, '1,250 of 2,000 ml');
  await expectServerDrinks(account, [1000, 250]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expectWaterProgress(page, '1,000 of 2,000 ml');
  await expectServerDrinks(account, [1000]);
});

test('an accidental double tap logs one drink, and a deliberate second tap another', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await doubleTap(getQuickDrinkButton(page));
  await addQuickDrink(page);

  await expectServerDrinks(account, [250, 250]);
  await expectWaterProgress(page, '500 of 2,000 ml');
});

test('resuming two days later shows that day and logs to it', async ({ page, openApp }) => {
  const account = await openApp({
    profile: { displayName: null },
    records: { waterEntry: [createDrink(500, '2027-03-08T08:00')] },
  });
  await expectWaterProgress(page, '500 of 2,000 ml');

  await page.clock.setSystemTime('2027-03-10T19:00');
  await resumeApp(page);
  await expect(page.getByText('Wednesday 10 March', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Good evening', exact: true })).toBeVisible();
  await expectWaterProgress(page, '0 of 2,000 ml');

  await addQuickDrink(page);
  await expectWaterProgress(page, '250 of 2,000 ml');
  await expectServerDrinks(account, [500, 250]);
});

test('the first-log prompt moves no card, and goes after leaving Home', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByRole('heading', { name: 'Log your first entry' })).toBeVisible();
  const waterCard = page.getByRole('group', { name: 'Water' });
  const initialBox = await waterCard.boundingBox();

  await addQuickDrink(page);
  await expect(page.getByRole('heading', { name: 'First entry saved' })).toBeVisible();
  expect(await waterCard.boundingBox()).toEqual(initialBox);

  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectWaterProgress(page, '250 of 2,000 ml');
  await expect(page.getByRole('heading', { name: /first entry/i })).toBeHidden();
});

test('simple Home shows only the next dose, water and weight', async ({ page, openApp }) => {
  await openApp({
    profile: { simpleHome: true },
    records: { waterEntry: [createDrink(1000, '2027-03-08T08:00')] },
  });
  await expect(page.getByRole('heading', { name: 'Monday', exact: true })).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([/^Next dose/, /^Water/, /^Weight/]);

  await addQuickDrink(page);
  await expect(page.getByText('1,250 of 2,000 ml')).toBeVisible();
});

test('a tracker that is switched off leaves Home and Log', async ({ page, openApp }) => {
  await openApp({ dayCount: 7, profile: { enabledFeatures: ['water'] } });
  await expect(page.getByRole('group')).toHaveText([/^Water/]);
  expect(await page.getByRole('group').boundingBox()).toMatchObject({ x: 16, width: 358 });

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByRole('button', { name: /^Log / })).toHaveText(['Drink']);
});

test('with every tracker off, Home and Log lead to the setting', async ({ page, openApp }) => {
  await openApp({ profile: { enabledFeatures: [] } });
  await expect(page.getByRole('heading', { name: 'All trackers are off' })).toBeVisible();

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByRole('heading', { name: 'Log', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Choose trackers' }).last().click();
  await expect(page.getByRole('switch', { name: 'Water' })).not.toBeChecked();
});
