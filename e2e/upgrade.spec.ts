import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { Client } from 'pg';
import * as z from 'zod';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../dev/backend/databases';
import { startBackend } from '../dev/backend/startBackend';
import { API_URL, expect, goOffline, goOnline, test as appTest } from './support';
import { DATABASE_NAME, PORTS } from './support/environment';
import { expectWaterProgress } from './support/water';

const FIXTURES_URL = new URL(
  '../mobile/src/data/__tests__/storedFormats/fixtures/1.0.0/',
  import.meta.url,
);
/** The day of the fixtures' entries. */
const NOW = Date.parse('2027-06-10T13:00Z');

const valuesSchema = z.record(z.string(), z.string());
const deviceSchema = z.object({
  secureStorage: valuesSchema,
  databases: z.record(z.string(), valuesSchema),
});

const readFixture = (name: string) => readFile(new URL(name, FIXTURES_URL), 'utf8');

/** `upgradedApiUrl` is today's server, started on the database that release 1.0.0 wrote. */
const test = appTest.extend<{ upgradedApiUrl: string }>({
  upgradedApiUrl: async ({ browserName }, provideFixture, { workerIndex }) => {
    const databaseName = `${DATABASE_NAME}_upgrade_${browserName}_${workerIndex}`;
    await dropDatabase(databaseName);
    await createDatabaseIfMissing(databaseName);
    const client = new Client(getDatabaseUrl(databaseName));
    await client.connect();
    await client.query(await readFixture('database.sql')).finally(() => client.end());
    const ports = { ...PORTS, api: 0, inbox: 0, smtp: 0, coachModel: 0, identity: 0 };
    const backend = await startBackend({ databaseName, ports, getNow: () => NOW });
    await provideFixture(backend.apiUrl);
    await backend.stop();
    await dropDatabase(databaseName);
  },
});

/** Launches the app offline on `device`'s storage, with `apiUrl` as its server. */
async function launchOffline(
  page: Page,
  apiUrl: string,
  device: z.infer<typeof deviceSchema>,
): Promise<void> {
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(API_URL, apiUrl) }),
  );
  await page.clock.install({ time: NOW });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await goOffline(page);
  await page.evaluate(async ({ databases, secureStorage }) => {
    for (const [name, entries] of Object.entries(databases))
      await window.cairnwellPreview.openDatabase(name).setMany(entries);
    for (const [key, value] of Object.entries(secureStorage))
      await window.cairnwellPreview.secureStorage.setItem(key, value);
  }, device);
  await page.goto('/');
}

async function expectFixtureRecords(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: /Siân/ })).toBeVisible();
  // These two figures include the queued drink, deletion and correction.
  await expectWaterProgress(page, '580 of 2,000 ml');
  await expect(page.getByRole('group', { name: 'Weight' })).toContainText('13 st 10.9 lb');
  for (const [path, expectedText] of Object.entries({
    '/medication': /Mounjaro®.*O'Neill said so/,
    '/food': 'Crème "brûlée"',
    '/movement': '28 min',
    '/wellbeing': 'First line',
  })) {
    await page.goto(path);
    await expect.soft(page.locator('#root'), path).toContainText(expectedText);
  }
}

test(
  'the database and device store of release 1.0.0 open whole, and the queued writes arrive',
  { tag: '@record-safety' },
  async ({ upgradedApiUrl, page, openSecondBrowser }) => {
    test.slow();
    const device = deviceSchema.parse(JSON.parse(await readFixture('device.json')));
    await launchOffline(page, upgradedApiUrl, device);
    await expectFixtureRecords(page);
    await page.goto('/sync');
    await expect(page.getByText('3 entries', { exact: true })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Water' })).toContainText('500 ml');
    await goOnline(page);
    await expect(page.getByText('Nothing', { exact: true })).toBeVisible();

    const newPhone = await openSecondBrowser();
    await launchOffline(newPhone, upgradedApiUrl, { ...device, databases: {} });
    await goOnline(newPhone);
    await expectFixtureRecords(newPhone);
  },
);
