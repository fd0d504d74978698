import type { EntityFields } from '@cairnwell/core/entities';
import type { Page } from '@playwright/test';
import { expect, test as appTest, type TestAccount } from '../support';
import { pressButton } from '../support/accountSteps';
import { waitForBackgroundWork } from '../support/pendingWork';
import { dismissToast } from '../support/toast';
import { waitUntilIdle } from '../support/waitUntilIdle';
import type { ScreenGroup, ScreenState } from './screenState';

export type Appearance = Pick<EntityFields<'profile'>, 'theme' | 'textSize'>;

interface ScreenFixtures {
  /** Opens each state of `group` in turn, and calls `inspectScreen` while it is displayed. */
  visitScreens: (
    group: ScreenGroup,
    appearance: Appearance,
    inspectScreen: (name: string) => Promise<void>,
  ) => Promise<void>;
}

/** Calls `inspectScheme` in both system themes, the current one first to save a render. */
export async function visitColorSchemes(
  page: Page,
  inspectScheme: (colorScheme: 'light' | 'dark') => Promise<void>,
): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [currentScheme, otherScheme] = isDark
    ? (['dark', 'light'] as const)
    : (['light', 'dark'] as const);
  await inspectScheme(currentScheme);
  await page.emulateMedia({ colorScheme: otherScheme });
  await waitUntilIdle(page);
  await inspectScheme(otherScheme);
}

/** Closes every screen above `rootPath`, with its unsaved input and its toast. */
export async function returnToRoot(page: Page, rootPath: string): Promise<void> {
  const discardButton = page.getByRole('dialog').getByLabel('Discard', { exact: true });
  await dismissToast(page);
  // Tabs are siblings, so there is nothing to dismiss between them.
  const method = (await page.getByRole('tablist').isVisible()) ? 'navigate' : 'dismissTo';
  await page.evaluate(([name, path]) => window.cairnwellRouter[name](path), [
    method,
    rootPath,
  ] as const);
  await expect(async () => {
    // One step, because the dialog can close between a check and a click.
    await discardButton.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
    expect(await page.evaluate(() => location.pathname)).toBe(rootPath);
  }).toPass({ intervals: [50], timeout: 10_000 });
}

async function openState(
  page: Page,
  state: ScreenState,
  account: TestAccount | null,
): Promise<void> {
  if (state.path) {
    await returnToRoot(page, account ? '/' : '/welcome');
    await page.evaluate((path) => window.cairnwellRouter.navigate(path), state.path);
    await expect(page).toHaveURL(state.path);
  }
  for (const step of state.steps ?? []) {
    await (typeof step === 'function' ? step(page, account) : pressButton(page, step));
  }
  if (state.expectedText) {
    await expect(page.getByText(state.expectedText).filter({ visible: true })).not.toHaveCount(0);
  }
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
  await waitForBackgroundWork(page);
  await waitUntilIdle(page);
}

export const test = appTest.extend<ScreenFixtures>({
  visitScreens: ({ page, openApp }, provideFixture, testInfo) =>
    provideFixture(async ({ account: options, states }, appearance, inspectScreen) => {
      testInfo.setTimeout(testInfo.timeout + states.length * 10_000);
      const account =
        options && (await openApp({ ...options, profile: { ...options.profile, ...appearance } }));
      if (!account) await page.goto('/welcome');
      await expect(page.getByRole('heading').first()).toBeVisible();
      for (const state of states) {
        await appTest.step(state.name, async () => {
          // Soft, so that one unreachable state does not hide the results of the others.
          await expect.soft(openState(page, state, account), state.name).resolves.toBeUndefined();
          await inspectScreen(state.name);
        });
      }
    }),
});
