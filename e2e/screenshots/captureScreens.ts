import type { Page } from '@playwright/test';
import { getDatabaseUrl } from '../../dev/backend/databases';
import { seedCommunity } from '../../dev/backend/seed/community';
import { SCREEN_GROUPS } from '../screens/catalogue';
import { test, visitColorSchemes } from '../screens/visitScreens';
import { waitUntilIdle } from '../support/waitUntilIdle';
import { createAccount } from '../support';
import { DATABASE_NAME } from '../support/environment';
import { emulateNotch } from '../support/notch';
import { getScreenshotPath, type Variant } from './screenshotPath';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const MAX_FULL_HEIGHT = 1700;

async function captureViewport(page: Page, variant: Variant, name: string): Promise<void> {
  await page.screenshot({ path: getScreenshotPath(variant, name) });
}

/** Also writes `<name>.full.png` for a screen that scrolls, in a window tall enough to show it. */
async function captureFullHeight(page: Page, variant: Variant, name: string): Promise<void> {
  await captureViewport(page, variant, name);
  const viewport = page.viewportSize();
  const overflowHeight = await page.evaluate(() => {
    const scope = document.querySelector('[role=dialog]') ?? document;
    const heights = [...scope.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...heights);
  });
  if (!viewport || overflowHeight === 0) return;
  const height = Math.min(viewport.height + overflowHeight, MAX_FULL_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await waitUntilIdle(page);
  await captureViewport(page, variant, `${name}.full`);
  await page.setViewportSize(viewport);
}

test.beforeAll(async () => {
  const { credentials, now } = await createAccount();
  await seedCommunity(getDatabaseUrl(DATABASE_NAME), credentials.account.id, now);
});

test.beforeEach(({ page }) => emulateNotch(page));

for (const group of SCREEN_GROUPS) {
  test(`${group.name} light dark`, ({ page, visitScreens }) =>
    visitScreens(group, { theme: 'system', textSize: 1 }, (name) =>
      visitColorSchemes(page, (scheme) =>
        (scheme === 'light' ? captureFullHeight : captureViewport)(page, scheme, name),
      ),
    ));

  test(`${group.name} large-text`, async ({ page, visitScreens }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await visitScreens(group, { theme: 'light', textSize: 4 }, (name) =>
      captureFullHeight(page, 'large-text', name),
    );
  });

  if (!group.account) continue;
  test(`${group.name} high-contrast`, ({ page, visitScreens }) =>
    visitScreens(group, { theme: 'highContrast', textSize: 1 }, (name) =>
      captureViewport(page, 'high-contrast', name),
    ));
}
