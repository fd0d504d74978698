import { DEMO_ACCOUNT } from './screens/accounts';
import { test } from './screens/visitScreens';
import { expect } from './support';

/** A logged injection-site reaction is a wellbeing entry, so it stays. */
const TREATMENT_PATTERN =
  /\bdoses?\b|mounjaro|inject(?!ion-site reaction)|treatment|prescri|\bweek \d+(?![\d–])/i;
const PATHS = [
  '/',
  '/progress',
  '/log',
  '/ask',
  '/settings',
  '/settings/reminders',
  '/settings/privacy',
  '/weeks',
  '/weeks/review',
  '/weight',
  '/weight/total',
  '/wellbeing/entry',
  '/wellbeing/check-in',
  '/summary',
];

test(
  'with medication off, no screen speaks of doses',
  { tag: '@weekly-review' },
  ({ page, visitScreens }) =>
    visitScreens(
      {
        name: 'medication-off',
        account: {
          ...DEMO_ACCOUNT,
          profile: { enabledFeatures: ['weight', 'water', 'food', 'movement', 'wellbeing'] },
        },
        states: PATHS.map((path) => ({ name: path, path })),
      },
      { theme: 'light', textSize: 1 },
      async (name) => {
        const lines = (await page.locator('body').ariaSnapshot()).split('\n');
        expect
          .soft(
            lines.filter((line) => TREATMENT_PATTERN.test(line)),
            name,
          )
          .toEqual([]);
      },
    ),
);
