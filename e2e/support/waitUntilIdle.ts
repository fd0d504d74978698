import type { Page } from '@playwright/test';

const IDLE_INTERVAL_MS = 120;
/** A running timer or level indicator never becomes idle. */
const IDLE_TIMEOUT_MS = 1500;

/** Waits until the document has stopped changing and its animations have ended. */
export function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ({ intervalMs, timeoutMs }) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      const isAnimating = (): boolean =>
        document.getAnimations().some(({ playState }) => playState === 'running');
      for (
        let elapsedMs = 0;
        (hasChanged || isAnimating()) && elapsedMs < timeoutMs;
        elapsedMs += intervalMs
      ) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
      }
      observer.disconnect();
    },
    { intervalMs: IDLE_INTERVAL_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}
