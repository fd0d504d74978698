import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { SCREEN_GROUPS } from './screens/catalogue';
import { test, visitColorSchemes } from './screens/visitScreens';
import { expect } from './support';

declare const window: { axe?: typeof axe };

const ALL_RULES: axe.RunOptions = {
  rules: {
    'target-size': { enabled: true },
    // React Native exposes neither landmarks nor heading levels on iOS or Android.
    region: { enabled: false },
    'landmark-one-main': { enabled: false },
    'page-has-heading-one': { enabled: false },
    // It accepts only HTML's tokens, and phones need React Native's, such as `birthdate-day`.
    'autocomplete-valid': { enabled: false },
  },
};
/** The only rules whose result depends on the theme. */
const COLOR_RULES: axe.RunOptions = { runOnly: ['color-contrast', 'link-in-text-block'] };

async function auditScreen(page: Page, name: string, options: axe.RunOptions) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOptions) => {
    const results = await window.axe?.run({
      ...runOptions,
      resultTypes: ['violations'],
      preload: false,
      elementRef: true,
    });
    // axe omits the lines of a row that the screen's edge clips, so its whole text is compared.
    const hasTextInName = ({ element }: axe.NodeResult) =>
      element?.ariaLabel?.replaceAll(/\W/g, '').includes(element.innerText.replaceAll(/\W/g, ''));
    return results?.violations.flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => id !== 'label-content-name-mismatch' || !hasTextInName(node))
        .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  }, options);
  expect.soft(violations, name).toEqual([]);
}

for (const group of SCREEN_GROUPS) {
  test(`${group.name} screens pass axe in the light and dark themes`, ({ page, visitScreens }) =>
    visitScreens(group, { theme: 'system', textSize: 1 }, (name) =>
      visitColorSchemes(page, (scheme) =>
        auditScreen(page, `${name}, ${scheme}`, scheme === 'light' ? ALL_RULES : COLOR_RULES),
      ),
    ));

  // High contrast is a profile setting, so it does not apply before sign-in.
  if (!group.account) continue;
  test(`${group.name} screens pass axe in high contrast`, ({ page, visitScreens }) =>
    visitScreens(group, { theme: 'highContrast', textSize: 1 }, (name) =>
      auditScreen(page, name, COLOR_RULES),
    ));
}
