import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  createAccount,
  requestCredentials,
  type AccountOptions,
  type TestAccount,
} from './accounts';
import { openSession } from './session';

interface AppFixtures {
  /** Uncaught errors of every page in the test. Any that remain at its end fail it. */
  pageErrors: Error[];
  /** Signs `page` in to a new account, waits for its first pull and opens `path`. */
  openApp: (options?: AccountOptions & { path?: string }) => Promise<TestAccount>;
  /** Opens Home on another device, which has its own storage and token. */
  openSecondBrowser: (account: TestAccount, options?: BrowserContextOptions) => Promise<Page>;
}

async function prepareContext(context: BrowserContext, pageErrors: Error[]): Promise<void> {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  // The panel's toggle is not part of the app, so screenshots and audits omit it.
  await context.addInitScript(() => {
    const stylesheet = new CSSStyleSheet();
    stylesheet.replaceSync('#preview-toggle { display: none }');
    document.adoptedStyleSheets = [stylesheet];
  });
}

export const test = baseTest.extend<AppFixtures>({
  pageErrors: [
    async ({ context }, provideFixture) => {
      const pageErrors: Error[] = [];
      await prepareContext(context, pageErrors);
      await provideFixture(pageErrors);
      expect(
        pageErrors.map((error) => error.stack || error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, provideFixture) =>
    provideFixture(async ({ path, ...accountOptions } = {}) => {
      const account = await createAccount(accountOptions);
      await openSession(page, account);
      if (path && path !== '/') await page.goto(path);
      return account;
    }),

  openSecondBrowser: async ({ browser, pageErrors }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      const page = await context.newPage();
      await openSession(page, { ...account, credentials: await requestCredentials(account) });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
