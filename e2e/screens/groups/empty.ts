import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { openTab, toggleSwitch } from '../steps';

// prettier-ignore
export const EMPTY_GROUPS: readonly ScreenGroup[] = [
  { name: 'empty', account: NEW_ACCOUNT, states: [
    { name: 'home-empty', path: '/' },
    { name: 'medication-empty', path: '/medication' },
    { name: 'plan-empty', path: '/medication/plan' },
    { name: 'weight-empty', path: '/weight' },
    { name: 'water-empty', path: '/water' },
    { name: 'food-empty', path: '/food' },
    { name: 'food-library-empty', path: '/food/library' },
    { name: 'movement-empty', path: '/movement' },
    { name: 'wellbeing-empty', path: '/wellbeing' },
    { name: 'how-you-felt-empty', path: '/how-you-felt' },
    { name: 'summary-empty', path: '/summary' },
    { name: 'sources-empty', path: '/sources' },
    { name: 'import-batches-empty', path: '/import/batches' },
    { name: 'progress-empty', path: '/progress' },
  ] },
  { name: 'trackers-off', account: { ...NEW_ACCOUNT, profile: { enabledFeatures: [] } }, states: [
    { name: 'home-trackers-off', path: '/', expectedText: 'All trackers are off' },
    { name: 'log-trackers-off', path: '/log', expectedText: 'All trackers are off' },
    { name: 'progress-trackers-off', path: '/progress', expectedText: 'Choose trackers' },
    { name: 'settings-trackers-off', path: '/settings', expectedText: 'Your records from another app' },
    { name: 'reminders-trackers-off', path: '/settings/reminders', expectedText: 'Nothing to remind you about' },
    { name: 'summary-trackers-off', path: '/summary', expectedText: 'Nothing to include' },
    { name: 'export-trackers-off', path: '/profile/export', expectedText: 'a tracker that is off' },
    { name: 'home-simple-trackers-off', path: '/settings', steps: [toggleSwitch('Simple Home'), /^Trackers/, toggleSwitch('Food'), 'Back', openTab('Home')], expectedText: 'Nothing to show here' },
  ] },
];
