import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import {
  createAccount,
  requestCredentials,
  type AccountOptions,
  type TestAccount,
} from './accounts';
import { PREVIEW_URL } from './environment';
import { installWorkBarrier, waitForLaunch } from './pendingWork';
import { openSession } from './session';
import { installTapSpacing } from './taps';

/** Chromium's own log of a refused or aborted request, which the app cannot suppress. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;
/** A fault injected into a fake, or Playwright's init scripts in the sandboxed print frame. */
const TEST_INDUCED_PATTERN = /^(Error: simulated |Blocked script execution in 'about:srcdoc')/;

interface AppFixtures {
  /** Uncaught errors, and console errors and warnings, of every page. Any that remain fail the test. */
  pageErrors: Error[];
  /** Signs `page` in to a new account, opens `path` after its first pull, and waits for the launch. */
  openApp: (options?: AccountOptions & { path?: string }) => Promise<TestAccount>;
  /** Opens another device with its own storage: on Home for `account`, otherwise blank. */
  openSecondBrowser: (account?: TestAccount, options?: BrowserContextOptions) => Promise<Page>;
}

function isConsoleFailure(message: ConsoleMessage): boolean {
  const isFailedBackendRequest =
    FAILED_REQUEST_PATTERN.test(message.text()) && !message.location().url.startsWith(PREVIEW_URL);
  return (
    ['error', 'warning'].includes(message.type()) &&
    !isFailedBackendRequest &&
    !TEST_INDUCED_PATTERN.test(message.text())
  );
}

async function preparePage(page: Page, pageErrors: Error[]): Promise<void> {
  const context = page.context();
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  context.on('console', (message) => {
    if (isConsoleFailure(message))
      pageErrors.push(
        new Error(`console.${message.type()}: ${message.text()} (${message.location().url})`),
      );
  });
  // Playwright can take a sliding sheet for stable, because `page.clock` supplies its frames.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await installTapSpacing(page);
  await installWorkBarrier(page);
  await context.addInitScript(() => {
    const stylesheet = new CSSStyleSheet();
    // The panel's toggle is not part of the app, so screenshots and audits omit it.
    stylesheet.insertRule('#preview-toggle { display: none }');
    // An unfocused tab is covered and inert, but Playwright would count its content as visible.
    stylesheet.insertRule('[inert] { visibility: hidden }');
    document.adoptedStyleSheets = [stylesheet];
  });
}

export const test = baseTest.extend<AppFixtures>({
  pageErrors: [
    async ({ page }, provideFixture) => {
      const pageErrors: Error[] = [];
      await preparePage(page, pageErrors);
      await provideFixture(pageErrors);
      expect(
        pageErrors.map((error) => error.stack || error.message),
        'page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, provideFixture) =>
    provideFixture(async ({ path, ...accountOptions } = {}) => {
      const account = await createAccount(accountOptions);
      await openSession(page, account);
      if (path && path !== '/') await page.goto(path);
      await waitForLaunch(page);
      return account;
    }),

  openSecondBrowser: async ({ browser, pageErrors }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await preparePage(page, pageErrors);
      if (account) {
        await openSession(page, { ...account, credentials: await requestCredentials(account) });
        await waitForLaunch(page);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
