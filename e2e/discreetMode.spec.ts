import type { Page } from '@playwright/test';
import { expect, test, waitForBackgroundWork } from './support';
import { pressButton } from './support/accountSteps';
import { openWidePreview } from './support/companion';

const SENSITIVE_PATTERN = /Mounjaro|Metformin|inject|\bpen\b|\bstone\b|\d\s(mg|kg|st|lb)\b/i;
/** The needle of Lucide's syringe. */
const SYRINGE_SELECTOR = 'svg:has(path[d="m5 19-3 3"]):visible';

const readScreen = (page: Page) => page.locator('body').ariaSnapshot();
const readNotifications = (page: Page) =>
  page.evaluate(() =>
    window.cairnwellPreview.notifications.state
      .getState()
      .pending.map(({ title, body }) => `${title} ${body}`)
      .join(),
  );

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
}

async function expectDiscreetScreen(page: Page) {
  await waitForBackgroundWork(page);
  expect.soft(await readScreen(page)).not.toMatch(SENSITIVE_PATTERN);
  await expect.soft(page.locator(SYRINGE_SELECTOR)).toHaveCount(0);
}

test(
  'discreet mode leaves no medicine, syringe or weight outside the trackers',
  { tag: '@privacy' },
  async ({ page, openApp }) => {
    await openApp({ dayCount: 60, profile: { showMedicineInReminders: true } });
    await expect.poll(() => readScreen(page)).toMatch(/Mounjaro/);
    await expect.poll(() => readNotifications(page)).toMatch(/Mounjaro/);
    await expect(page.locator(SYRINGE_SELECTOR)).not.toHaveCount(0);

    await openTab(page, 'Settings');
    await pressButton(page, /^Privacy/);
    await page.getByRole('switch', { name: 'Discreet mode' }).click();
    await pressButton(page, 'Back');
    await openTab(page, 'Home');
    await expectDiscreetScreen(page);
    await expect
      .configure({ soft: true })
      .poll(() => readNotifications(page))
      .not.toMatch(SENSITIVE_PATTERN);

    await pressButton(page, 'Add weight');
    await pressButton(page, 'Save weight');
    await expect(page.getByRole('status')).toContainText(/saved/i);
    await expectDiscreetScreen(page);
    await pressButton(page, 'Log dose');
    await pressButton(page, 'Save dose');
    await expect(page.getByText(/^Taken today/)).toBeVisible();
    await expectDiscreetScreen(page);

    await openTab(page, 'Log');
    await expect(page.getByText('Dose taken', { exact: true })).toBeVisible();
    await expectDiscreetScreen(page);

    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: /^Simple home/i }).click();
    await openTab(page, 'Home');
    await expect(page.getByRole('button', { name: /Taken today/ })).toBeVisible();
    await expectDiscreetScreen(page);
    await pressButton(page, /Taken today/);
    await expect.poll(() => readScreen(page)).toMatch(/Mounjaro/);

    const { watch, widgets } = await openWidePreview(page);
    await expect(widgets).toContainText('Hidden');
    expect.soft(await widgets.ariaSnapshot()).not.toMatch(SENSITIVE_PATTERN);
    await expect
      .configure({ soft: true })
      .poll(() => watch.ariaSnapshot())
      .not.toMatch(SENSITIVE_PATTERN);
    await expect(page.locator(SYRINGE_SELECTOR)).toHaveCount(0);
  },
);
