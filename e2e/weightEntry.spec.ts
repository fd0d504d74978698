import { choosePickerValue, expect, test } from './support';
import { createReading } from './support/weight';

test('the last weight is prefilled, and a double tap stores one', async ({ page, openApp }) => {
  const account = await openApp({
    records: { weightReading: [createReading('2027-03-01', 86.6363)] },
  });
  await page.getByRole('button', { name: 'Add weight' }).click();
  await page.getByRole('button', { name: 'Save weight' }).dblclick();

  await expect(page.getByText('13 st 9 lb saved')).toBeVisible();
  await expect
    .poll(() => account.listRecords('weightReading'))
    .toMatchObject([{ value: 86.6363 }, { value: 86.6363 }]);
});

test('stones and pounds display as typed, and are stored in kg', async ({ page, openApp }) => {
  const account = await openApp({
    records: { weightReading: [createReading('2027-02-10', 88.9042)] },
  });
  await page.getByRole('button', { name: 'Add weight' }).click();
  await page.getByRole('textbox', { name: 'Weight, stones' }).fill('13');
  await page.getByRole('textbox', { name: 'Weight, pounds' }).fill('14');
  await page.getByRole('button', { name: 'Save weight' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter fewer than 14 pounds.');

  await page.getByRole('textbox', { name: 'Weight, pounds' }).fill('9.25');
  await page.getByRole('button', { name: 'Save weight' }).click();
  await expect(page.getByRole('group', { name: 'Weight' })).toContainText('13 st 9.25 lb');
  await expect(page.getByText('4.8 lb down since 10 Feb')).toBeVisible();
  await expect
    .poll(() => account.listRecords('weightReading'))
    .toContainEqual(expect.objectContaining({ value: 86.7497, unit: 'kg' }));
});

test('9,999 kg is refused, and 93,5 can be backdated', async ({ page, openApp }) => {
  const account = await openApp({ profile: { weightUnit: 'kg' }, path: '/weight' });
  await page.getByRole('button', { name: 'Add weight' }).click();
  const weightField = page.getByRole('textbox', { name: 'Weight' });
  await expect(weightField).toHaveValue('');
  await weightField.fill('9,999');
  await page.getByRole('button', { name: 'Save weight' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 25 and 350 kg.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(weightField).toHaveValue('9,999');

  await weightField.fill('93,5');
  await page.getByRole('button', { name: 'Date, Today' }).click();
  await choosePickerValue(page, '2027-03-01');
  await page.getByRole('button', { name: 'Save weight' }).click();
  await expect(
    page.getByRole('button', { name: /^93.5 kg, Monday 1 March, .*Entered by you$/ }),
  ).toBeVisible();
  await expect.poll(() => account.listRecords('weightReading')).toMatchObject([{ value: 93.5 }]);
});

test('the ruler, its buttons and the typed field share one value', async ({ page, openApp }) => {
  await openApp({ profile: { weightUnit: 'kg' }, path: '/weight/entry' });
  const weightField = page.getByRole('textbox', { name: 'Weight' });
  const ruler = page.getByRole('slider', { name: 'Weight ruler' });
  await weightField.fill('120');
  await page.getByRole('button', { name: 'Decrease' }).click();
  await expect(ruler).toHaveAttribute('aria-valuetext', '119.9 kg');
  await page.getByRole('button', { name: 'Increase' }).click();
  await expect(weightField).toHaveValue('120');

  await expect(ruler).toContainText('120');
  const box = (await ruler.boundingBox())!;
  await page.mouse.move(box.x + 40, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + 200, box.y + 20, { steps: 16 });
  await expect(weightField).toHaveValue(/^118\.\d$/);
  await page.mouse.up();
});

test('a waist is entered in inches, and body fat is tagged as an estimate', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/weight' });
  await page.getByRole('radio', { name: 'Waist' }).click();
  await expect(page.getByText('No waist readings yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add waist' }).click();
  await page.getByRole('textbox', { name: 'Waist' }).fill('36');
  await page.getByRole('button', { name: 'Save waist' }).click();
  await expect(
    page.getByRole('img', { name: 'Waist chart, 1 reading: 36 in on 8 March.' }),
  ).toBeVisible();
  await expect
    .poll(() => account.listRecords('weightReading'))
    .toMatchObject([{ kind: 'waist', value: 91.44, unit: 'cm', isEstimate: false }]);

  await page.getByRole('radio', { name: 'Body fat' }).click();
  await page.getByRole('button', { name: 'Add body fat' }).click();
  await page.getByRole('textbox', { name: 'Body fat' }).fill('34.5');
  await page.getByRole('button', { name: 'Save body fat' }).click();
  await expect(page.getByRole('button', { name: /^34.5%, Today/ })).toContainText('Estimate');
});
