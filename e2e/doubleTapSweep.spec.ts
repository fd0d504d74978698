import type { Page } from '@playwright/test';
import { SCREEN_GROUPS } from './screens/catalogue';
import { test, type Appearance } from './screens/visitScreens';
import { expect } from './support';
import { repeatEveryTap } from './support/taps';

const APPEARANCE: Appearance = { theme: 'light', textSize: 1 };
/** Steppers and keypad keys, which take fast repeats. */
const REPEATABLE_LABELS = /^(Increase|Decrease|Previous |Next (day|week)|\d$)/;
const STATE_LINE_PATTERN = /^\W*(dialog|heading)\b|\[(checked|selected)\]|Undone/;

/** Returns the route, dialogs, headings and selections, without the ids and figures that vary. */
async function readScreenState(page: Page) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return [
    new URL(page.url()).pathname,
    ...lines.filter((line) => STATE_LINE_PATTERN.test(line)),
  ].map((line) => line.trim().replaceAll(/[\da-f-]{36}|\d+/g, '#'));
}

for (const group of SCREEN_GROUPS) {
  if (!group.states.some((state) => state.steps)) continue;

  test.describe(`${group.name} screens`, { tag: '@record-safety' }, () => {
    test.describe.configure({ mode: 'serial' });
    const expectedStates = new Map<string, string[]>();

    test('open with single taps', ({ page, visitScreens }) =>
      visitScreens(group, APPEARANCE, async (name) => {
        expectedStates.set(name, await readScreenState(page));
      }));

    test('are the same when every tap is a double tap', async ({ page, visitScreens }) => {
      await repeatEveryTap(page, REPEATABLE_LABELS);
      await visitScreens(group, APPEARANCE, async (name) => {
        await expect
          .configure({ soft: true })
          .poll(() => readScreenState(page), name)
          .toEqual(expectedStates.get(name));
      });
    });
  });
}
