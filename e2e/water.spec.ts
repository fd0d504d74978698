import { choosePickerValue, expect, extendTimeouts, resumeApp, test } from './support';
import {
  addQuickDrink,
  createDrink,
  expectServerDrinks,
  expectWaterProgress,
} from './support/water';

test('a custom amount is checked beside the field, and saved once', async ({ page, openApp }) => {
  const account = await openApp();
  await page.getByRole('button', { name: 'Water', exact: true }).click();
  await page.getByRole('button', { name: 'Custom amount' }).click();
  const amountField = page.getByRole('textbox', { name: 'Amount' });

  await amountField.fill('5,001');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter an amount from 1 to 5,000 ml.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(amountField).toHaveValue('5,001');

  await amountField.fill('1,000');
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expectWaterProgress(page, '1,000 of 2,000 ml');
  await expectServerDrinks(account, [1000]);
});

test('fluid ounces are imperial, and stored as millilitres', async ({ page, openApp }) => {
  const account = await openApp({ profile: { volumeUnit: 'flOz' }, path: '/water' });
  await page.getByRole('button', { name: 'Add 8.8 fl oz' }).click();
  await expectWaterProgress(page, '8.8 of 70.4 fl oz');

  await page.getByRole('button', { name: 'Custom amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectWaterProgress(page, '28.8 of 70.4 fl oz');
  await expectServerDrinks(account, [250, 568]);
});

test('a drink at 00:30 BST counts on that date', async ({ page, openApp }) => {
  await openApp({ now: '2027-06-10T00:30', path: '/water' });
  await addQuickDrink(page);
  await expectWaterProgress(page, '250 of 2,000 ml');
  await expect(page.getByRole('button', { name: '00:30, 250 ml' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /: 250 ml$/ })).toHaveText('Thu');
});

test('an earlier day takes drinks, and undoes the one added last', async ({ page, openApp }) => {
  const account = await openApp({
    records: { waterEntry: [createDrink(400, '2027-03-07T21:00')] },
    path: '/water',
  });
  await expect(page.getByRole('button', { name: 'Next day' })).toBeDisabled();
  await page.getByRole('button', { name: 'Previous day' }).click();

  await addQuickDrink(page);
  await expect(page.getByText('Added 250 ml to 7 March')).toBeVisible();
  await page.getByRole('button', { name: 'Custom amount' }).click();
  await page.getByRole('radio', { name: 'Can 330 ml' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expectWaterProgress(page, '980 of 2,000 ml');

  await page.getByRole('button', { name: 'Undo last 330 ml' }).click();
  await expectWaterProgress(page, '650 of 2,000 ml');
  await page.getByRole('button', { name: 'Next day' }).click();
  await expectWaterProgress(page, '0 of 2,000 ml');
  await expectServerDrinks(account, [400, 250]);
});

test('the selected day returns to today after resuming on a later date', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/water' });
  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.clock.setSystemTime('2027-03-10T09:00');
  await resumeApp(page);

  await expect(page.getByRole('button', { name: 'Choose a day, Today' })).toBeVisible();
  await addQuickDrink(page);
  await expect(page.getByRole('radio', { name: /: 250 ml$/ })).toHaveText('Wed');
});

test(
  'a drink can be edited, backdated, removed and restored',
  { tag: '@journey' },
  async ({ page, openApp }) => {
    const account = await openApp({
      records: { waterEntry: [createDrink(400, '2027-03-08T09:15')] },
      path: '/water',
    });
    await page.getByRole('button', { name: '09:15, 400 ml' }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('450');
    await page.getByRole('button', { name: 'Time, 09:15' }).click();
    await choosePickerValue(page, '18:00');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toHaveText('Choose a time that is not in the future.');

    await page.getByRole('button', { name: 'Date, Today' }).click();
    await choosePickerValue(page, '2027-02-27');
    await page.getByRole('button', { name: 'Save' }).click();
    await expectWaterProgress(page, '0 of 2,000 ml');
    await expectServerDrinks(account, [450]);

    await page.getByRole('button', { name: 'Choose a day' }).click();
    await choosePickerValue(page, '2027-02-27');
    await page.getByRole('button', { name: '18:00, 450 ml' }).click();
    await extendTimeouts(page);
    await page.getByRole('button', { name: 'Remove' }).click();
    await expect(page.getByText('No drinks logged')).toBeVisible();
    await expectServerDrinks(account, []);

    await page.getByRole('button', { name: 'Undo', exact: true }).click();
    await expectWaterProgress(page, '450 of 2,000 ml');
  },
);

test('the daily goal can be changed', async ({ page, openApp }) => {
  await openApp({
    records: { waterEntry: [createDrink(1500, '2027-03-08T09:00')] },
    path: '/water',
  });
  await expect(page.getByText('500 ml to go')).toBeVisible();
  await page.getByRole('button', { name: 'Daily goal, 2,000 ml' }).click();
  await page.getByRole('textbox', { name: 'Water each day' }).fill('1,500');
  await page.getByRole('button', { name: 'Save' }).click();

  await expectWaterProgress(page, '1,500 of 1,500 ml');
  await expect(page.getByText('Goal reached')).toBeVisible();
});
