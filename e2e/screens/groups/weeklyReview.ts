import { DEMO_ACCOUNT, NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';

// prettier-ignore
export const WEEKLY_REVIEW_GROUPS: readonly ScreenGroup[] = [
  { name: 'weekly-review', account: DEMO_ACCOUNT, states: [
    { name: 'home-week-ready', path: '/', expectedText: 'is ready' },
    { name: 'weeks', path: '/weeks' },
    { name: 'week', path: '/weeks/review', expectedText: 'protein a day' },
    { name: 'week-days', steps: [/protein a day/] },
    { name: 'week-win', steps: [/^A win this week/] },
    { name: 'week-progress', path: '/progress', steps: [(page) => page.getByRole('radiogroup', { name: 'Fibre' }).scrollIntoViewIfNeeded()] },
  ] },
  { name: 'weight-and-water', account: { ...DEMO_ACCOUNT, profile: { enabledFeatures: ['weight', 'water'] } }, states: [
    { name: 'two-trackers-home', expectedText: 'Your week is ready' },
    { name: 'two-trackers-progress', path: '/progress', expectedText: 'Week by week' },
    { name: 'two-trackers-week', path: '/weeks/review', expectedText: 'Weekly average' },
  ] },
  { name: 'weekly-review-readings', account: { ...DEMO_ACCOUNT, hasAllTrackers: true }, states: [
    { name: 'week-medicines-and-readings', path: '/weeks/review', steps: [(page) => page.getByText('Other medicines ·').scrollIntoViewIfNeeded()] },
  ] },
  { name: 'weekly-review-empty', account: NEW_ACCOUNT, states: [
    { name: 'weeks-empty', path: '/weeks', expectedText: 'No weeks yet' },
  ] },
];
