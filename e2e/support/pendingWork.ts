import type { Page } from '@playwright/test';
import { PREVIEW_URL } from './environment';
import { TRACKER_OPTIONS, trackPendingWork, type WorkKind } from './workTracker';

const WORK_TIMEOUT_MS = 30_000;

async function waitForWork(page: Page, kinds: readonly WorkKind[]): Promise<void> {
  for (const frame of page.frames()) {
    if (!frame.url().startsWith(PREVIEW_URL)) continue;
    await frame.evaluate(
      async ([workKinds, timeoutMs]) => {
        const counts = window.pendingWorkCounts;
        const delay = 5;
        for (let elapsedMs = 0; workKinds.some((kind) => counts?.[kind]); elapsedMs += delay) {
          if (elapsedMs > timeoutMs)
            throw new Error(`counts=${JSON.stringify(counts)} after timeoutMs=${timeoutMs}`);
          await scheduler.postTask(() => undefined, { priority: 'background', delay });
        }
      },
      [kinds, WORK_TIMEOUT_MS] as const,
    );
  }
}

/** Waits until earlier input has been rendered and its writes are on disk. */
export function waitForForegroundWork(page: Page): Promise<void> {
  return waitForWork(page, ['foreground']);
}

/**
 * Also waits for requests and debounced work: sync, drafts, reminders and health imports. Call it
 * before asserting that something did not happen, and never while a route holds a request.
 */
export function waitForBackgroundWork(page: Page): Promise<void> {
  return waitForWork(page, ['foreground', 'background']);
}

/** Waits until the first screen has loaded and the background tasks have done their launch work. */
export async function waitForLaunch(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await waitForBackgroundWork(page);
}

/**
 * Adds a minute to each later timeout of the app, also after a reload. A toast, or the app's wait
 * for a sync, then outlasts the test's next steps on a machine of any speed.
 */
export function extendTimeouts(page: Page): Promise<void> {
  return page.evaluate((key) => sessionStorage.setItem(key, 'true'), TRACKER_OPTIONS.extensionKey);
}

function addPrecondition<Name extends string>(
  target: Record<NoInfer<Name>, (...parameters: never[]) => Promise<unknown>>,
  methodNames: readonly Name[],
  waitForPrecondition: () => Promise<void>,
): void {
  for (const name of methodNames) {
    const callMethod = target[name].bind(target);
    target[name] = async (...parameters) => {
      await waitForPrecondition();
      return callMethod(...parameters);
    };
  }
}

/**
 * Makes each action, assertion, navigation, script and clock change on `page` wait for foreground
 * work, as a person's would. Without it:
 * - a locator can bind to a covered screen, because the router navigates one task after a click;
 * - a reload can lose a change, because the store renders it before writing it.
 */
export async function installWorkBarrier(page: Page): Promise<void> {
  const { topAttribute, frameAttribute } = TRACKER_OPTIONS;
  await page.addInitScript(trackPendingWork, TRACKER_OPTIONS);
  // After a handler returns, Playwright waits until its locator no longer matches.
  await page.addLocatorHandler(page.locator(`html[${topAttribute}], html[${frameAttribute}]`), () =>
    Promise.resolve(),
  );
  // Playwright runs locator handlers for none of these.
  const waitForPage = (): Promise<void> => waitForForegroundWork(page);
  addPrecondition(page, ['evaluate', 'goto', 'reload'], waitForPage);
  addPrecondition(
    page.clock,
    ['fastForward', 'runFor', 'setFixedTime', 'setSystemTime'],
    waitForPage,
  );
}
