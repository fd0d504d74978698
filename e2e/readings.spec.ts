import { MONITOR_SOURCE } from '../dev/demoHealthData';
import { expect, goOffline, goOnline, test } from './support';
import { getField, pressButton } from './support/accountSteps';
import { addHealthSamples, runHealthImport, setHealthPermission } from './support/health';

const SAMPLE = { ...MONITOR_SOURCE, measuredAt: Date.parse('2027-03-08T07:30Z') };
const SAMPLES = [
  { ...SAMPLE, externalId: 'a', kind: 'bloodPressure', value: 126, diastolicMmHg: 81 } as const,
  { ...SAMPLE, externalId: 'b', kind: 'glucose', value: 6.111 } as const,
];

test.describe('readings', { tag: '@other-medicines' }, () => {
  test(
    '80/120 is refused, and 120/80 is saved offline, listed and charted',
    { tag: '@journey' },
    async ({ page, openApp }) => {
      const account = await openApp({ hasAllTrackers: true, path: '/log' });
      await goOffline(page);
      await pressButton(page, 'Log reading');
      await getField(page, 'Top (systolic)').fill('80');
      await getField(page, 'Bottom (diastolic)').fill('120');
      await getField(page, 'Pulse (optional)').fill('68');
      await pressButton(page, 'Save blood pressure');
      await expect(page.getByText('The top number is always the higher one')).toBeVisible();
      await getField(page, 'Top (systolic)').fill('120');
      await getField(page, 'Bottom (diastolic)').fill('80');
      await pressButton(page, 'Save blood pressure');
      await expect(page.getByRole('button', { name: /120\/80 mmHg.*Pulse 68/ })).toBeVisible();
      await goOnline(page);
      await expect
        .poll(() => account.listRecords('vitalReading'))
        .toMatchObject([{ value: 120, diastolicMmHg: 80, pulseBpm: 68, source: 'app' }]);
      await page.goto('/readings');
      await expect(page.getByRole('img', { name: 'The latest is 120/80 mmHg' })).toBeVisible();
    },
  );

  test('access is requested only once the tracker is on, and a removal holds', async ({
    page,
    openApp,
    openSecondBrowser,
  }) => {
    const account = await openApp({ path: '/sources' });
    await addHealthSamples(page, SAMPLES);
    await pressButton(page, 'Continue');
    await expect(page.getByText('No sources yet')).toBeVisible();
    expect(await page.evaluate(() => window.cairnwellPreview.healthStore.canRequestVitals())).toBe(
      true,
    );
    await expect(page.getByText('Blood pressure and glucose')).toHaveCount(0);

    await page.goto('/settings/trackers');
    await page.getByLabel(/^Readings/).click();
    await expect
      .poll(async () => (await account.listRecords('profile'))[0]?.enabledFeatures)
      .toContain('readings');
    await page.goto('/readings?kind=glucose');
    await pressButton(page, /Blood pressure and glucose not connected/);
    await pressButton(page, 'Continue');
    await expect(page.getByRole('switch', { name: 'Glucose from Home monitor' })).toBeChecked();
    await pressButton(page, 'Back');
    await pressButton(page, /^6\.1 mmol\/L.*Home monitor/);
    await pressButton(page, 'Remove');
    await expect.poll(() => account.listRecords('vitalReading')).toMatchObject([{ value: 126 }]);

    const secondPage = await openSecondBrowser(account);
    await addHealthSamples(secondPage, SAMPLES);
    await setHealthPermission(secondPage, 'granted');
    await secondPage.goto('/sources');
    await pressButton(secondPage, 'Continue');
    await expect(secondPage.getByText('Blood pressure and glucose')).toHaveCount(0);
    await runHealthImport(secondPage);
    await secondPage.goto('/readings?kind=glucose');
    await expect(secondPage.getByText('No glucose yet')).toBeVisible();
  });
});
