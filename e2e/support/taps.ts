import type { Locator, Page } from '@playwright/test';
import { waitUntilIdle } from './waitUntilIdle';

/** On the root element from a tap until the next locator action or assertion. Holds a `Tap`. */
const TAP_ATTRIBUTE = 'data-latest-tap';
const READING_TIME_MS = 1000;
const MAX_DOUBLE_TAP_INTERVAL_MS = 300;

interface Tap {
  x: number;
  y: number;
  epochMs: number;
  isTouch: boolean;
  label: string;
}

/** Init script. Adds `readingTimeMs` to input timestamps at each tap that finds no `attribute`. */
function offsetInputTimestamps([attribute, readingTimeMs]: readonly [string, number]): void {
  // Read before `page.clock` replaces both.
  const getTimeStamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp')?.get;
  const { timeOrigin } = performance;
  const readTimeStamp = (event: Event): number => Number(getTimeStamp?.call(event));
  const getRoot = (): Element => (window.top ?? window).document.documentElement;
  let offsetMs = 0;

  function handlePointerDown(): void {
    if (!getRoot().hasAttribute(attribute)) offsetMs += readingTimeMs;
  }

  function handlePointerUp(event: PointerEvent): void {
    const control = event.target instanceof Element ? event.target.closest('[aria-label]') : null;
    const tap: Tap = {
      x: event.clientX,
      y: event.clientY,
      epochMs: timeOrigin + readTimeStamp(event),
      isTouch: event.pointerType === 'touch',
      label: control?.ariaLabel ?? '',
    };
    getRoot().setAttribute(attribute, JSON.stringify(tap));
  }

  addEventListener('pointerdown', handlePointerDown, { capture: true });
  addEventListener('pointerup', handlePointerUp, { capture: true });
  Object.defineProperty(UIEvent.prototype, 'timeStamp', {
    get(this: Event) {
      return readTimeStamp(this) + offsetMs;
    },
  });
}

function getTappedRoot(page: Page): Locator {
  return page.locator(`html[${TAP_ATTRIBUTE}]`);
}

async function readLatestTap(page: Page): Promise<Tap | null> {
  const json = await page.evaluate(
    (attribute) => document.documentElement.getAttribute(attribute),
    TAP_ATTRIBUTE,
  );
  return json ? (JSON.parse(json) as Tap) : null;
}

async function clearLatestTap(page: Page): Promise<void> {
  // Unlike `evaluate`, this survives a navigation that the tap started.
  await page.waitForFunction(
    (attribute) => !document.documentElement.toggleAttribute(attribute, false),
    TAP_ATTRIBUTE,
  );
}

/**
 * Repeats `tap` once the screen has responded to it, with a timestamp `intervalMs` after it. A busy
 * JavaScript thread receives a double tap in this way, and the machine's speed has no effect.
 */
async function repeatTap(page: Page, tap: Tap, intervalMs: number): Promise<void> {
  const { x, y } = tap;
  const timestamp = (tap.epochMs + intervalMs) / 1000;
  await waitUntilIdle(page);
  const session = await page.context().newCDPSession(page);
  if (tap.isTouch) {
    const touchPoints = [{ x, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  } else {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x,
        y,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    }
  }
  await session.detach();
  await waitUntilIdle(page);
}

/**
 * Playwright clicks successive screens faster than a person, which the app would read as double
 * taps. This makes a locator action or assertion after a tap advance the timestamps of later input
 * by `READING_TIME_MS`, without waiting. `dblclick`, `page.mouse` and `page.touchscreen` keep their
 * real intervals.
 */
export async function installTapSpacing(page: Page): Promise<void> {
  await page
    .context()
    .addInitScript(offsetInputTimestamps, [TAP_ATTRIBUTE, READING_TIME_MS] as const);
  await page.addLocatorHandler(getTappedRoot(page), () => clearLatestTap(page), {
    noWaitAfter: true,
  });
}

/** Taps `target`, then the same screen coordinates again, whatever has appeared there. */
export async function doubleTap(
  target: Locator,
  {
    intervalMs = MAX_DOUBLE_TAP_INTERVAL_MS,
    position,
  }: { intervalMs?: number; position?: { x: number; y: number } } = {},
): Promise<void> {
  await target.tap({ position });
  const tap = await readLatestTap(target.page());
  if (!tap) throw new Error(`The tap on ${target.toString()} loaded another document.`);
  await repeatTap(target.page(), tap, intervalMs);
}

/** Turns each later click or tap into a double tap, unless its label matches `excludedLabels`. */
export async function repeatEveryTap(page: Page, excludedLabels: RegExp): Promise<void> {
  await page.removeLocatorHandler(getTappedRoot(page));
  await page.addLocatorHandler(getTappedRoot(page), async () => {
    const tap = await readLatestTap(page);
    if (tap && !excludedLabels.test(tap.label)) {
      await repeatTap(page, tap, MAX_DOUBLE_TAP_INTERVAL_MS);
    }
    await clearLatestTap(page);
  });
}

/** Returns a function that reads how many taps `page` has received since this call. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
