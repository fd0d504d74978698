import type { Page } from '@playwright/test';

const PENDING_ATTRIBUTE = 'data-render-pending';

/** Sets `attribute` on the root element from an input event until the task queue is empty. */
function markPendingRenders(attribute: string): void {
  let pendingEventCount = 0;
  const addPendingEvents = (delta: number): void => {
    pendingEventCount += delta;
    document.documentElement.toggleAttribute(attribute, pendingEventCount > 0);
  };
  const handleEvent = (): void => {
    addPendingEvents(1);
    // React's render tasks have a higher priority, and `page.clock` does not replace `scheduler`.
    void scheduler.postTask(() => addPendingEvents(-1), { priority: 'background' });
  };
  for (const eventType of ['click', 'input', 'keyup']) {
    addEventListener(eventType, handleEvent, { capture: true });
  }
}

/**
 * Makes each action and assertion on `page` wait for the renders that the previous input queued.
 * The router navigates one task after a click and keeps the covered screen mounted. A locator that
 * resolves in between binds to that screen's element, and Playwright never resolves it again.
 */
export async function installRenderBarrier(page: Page): Promise<void> {
  await page.addInitScript(markPendingRenders, PENDING_ATTRIBUTE);
  // After a handler returns, Playwright waits until its locator no longer matches.
  await page.addLocatorHandler(page.locator(`html[${PENDING_ATTRIBUTE}]`), () => Promise.resolve());
}
