import { expect, test } from './support';
import { openWidePreview } from './support/companion';
import { expectServerDrinks } from './support/water';
import { createReading } from './support/weight';

test(
  'water and a weight logged offline sync and update the widgets',
  { tag: '@acceptance-12' },
  async ({ page, openApp }) => {
    const account = await openApp({
      profile: { weightUnit: 'kg' },
      records: { weightReading: [createReading('2027-02-20', 90)] },
    });
    const { app, widgets } = await openWidePreview(page);
    const waterWidget = widgets.getByRole('link', { name: /^Water/ });
    const weightWidget = widgets.getByRole('link', { name: /^Weight/ });
    await expect(waterWidget).toHaveAccessibleName(/^Water, 0 ml, of 2,000 ml, Updated 11:0/);

    await page.getByRole('switch', { name: 'Offline' }).check();
    await app.getByRole('button', { name: 'Add 250 ml' }).click();
    await app.getByRole('button', { name: 'Add weight' }).click();
    await app.getByRole('textbox', { name: /^Weight/ }).fill('88.5');
    await app.getByRole('button', { name: 'Save weight' }).click();
    await expect(waterWidget).toHaveAccessibleName(/^Water, 250 ml/);
    await expect(weightWidget).toHaveAccessibleName(/88.5 kg, 1.5 kg down since 20 Feb/);
    await expectServerDrinks(account, []);

    await page.clock.fastForward('30:00');
    await page.getByRole('switch', { name: 'Offline' }).uncheck();
    await expectServerDrinks(account, [250]);
    await expect.poll(() => account.listRecords('weightReading')).toHaveLength(2);
    await expect(waterWidget).toHaveAccessibleName(/^Water, 250 ml, of 2,000 ml, Updated 11:3/);

    await weightWidget.click();
    await expect(page).toHaveURL(/\/weight$/);
    await expect(app.getByRole('button', { name: /^88.5 kg/ })).toBeVisible();
  },
);

test('signing out empties the widgets and the watch', async ({ page, openApp }) => {
  await openApp({ dayCount: 14, path: '/profile' });
  const { app, watch, widgets } = await openWidePreview(page);
  await expect(widgets.getByRole('link', { name: /Updated/ })).toHaveCount(3);
  await expect(widgets).not.toContainText('Mounjaro');

  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(widgets.getByText('Open to set up')).toHaveCount(3);
  await expect(watch.getByText('Open to set up')).toBeVisible();
});
