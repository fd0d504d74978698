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

  test('a day of sensor readings is one diary row, and a correction can be reversed', async ({
    page,
    openApp,
  }) => {
    const vitalReading = Array.from({ length: 50 }, (_, index) => ({
      ...SAMPLE,
      externalId: String(index),
      kind: 'glucose' as const,
      value: 5 + index / 10,
      measuredAt: SAMPLE.measuredAt - index * 300_000,
      utcOffsetMinutes: 0,
    }));
    await openApp({ hasAllTrackers: true, records: { vitalReading }, path: '/log' });
    await pressButton(page, /Glucose · 50 readings.*5\.0 to 9\.9 mmol\/L/);
    await pressButton(page, /^5\.0 mmol/);
    await getField(page, 'Glucose').fill('4,2');
    await pressButton(page, 'Save glucose');
    await pressButton(page, /^4\.2 mmol.*Corrected, was 5\.0/);
    await pressButton(page, 'Restore original');
    await expect(page.getByRole('button', { name: /^5\.0 mmol.*Home monitor$/ })).toBeVisible();
  });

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
