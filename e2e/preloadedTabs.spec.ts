import { expect, resumeApp, test } from './support';
import { pressButton } from './support/accountSteps';
import { createDrink } from './support/water';
import { createReading } from './support/weight';

test('preloaded tabs stay hidden, and open with later entries and the new date', async ({
  page,
  openApp,
}) => {
  await openApp({
    records: {
      waterEntry: [createDrink(300, '2027-03-08T08:00')],
      weightReading: [createReading('2027-02-10', 95.2544), createReading('2027-03-01', 88.9042)],
    },
  });
  const chart = page.getByLabel(/^Weight chart/);
  const diary = page.getByLabel('Diary entries');
  await expect(chart).toBeAttached();
  await expect(diary).toContainText('300 ml');
  await expect(page.locator('body')).not.toContainText('Diary', { useInnerText: true });

  await page.clock.setSystemTime('2027-03-09T07:00');
  await resumeApp(page);
  await pressButton(page, 'Add weight');
  await page.getByRole('textbox', { name: 'Weight, stones' }).fill('13');
  await page.getByRole('textbox', { name: 'Weight, pounds' }).fill('12');
  await pressButton(page, 'Save weight');

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(chart).toHaveAccessibleName(/13\sst\s12\slb/);
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(diary.getByRole('button')).toHaveText([/^07:0\d13\sst\s12\slb/]);
});
