import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { toggleSwitch } from '../steps';

// prettier-ignore
export const SETTINGS_GROUPS: readonly ScreenGroup[] = [
  { name: 'settings', account: NEW_ACCOUNT, states: [
    { name: 'settings', path: '/settings' },
    { name: 'appearance', path: '/settings/appearance' },
    { name: 'units', path: '/settings/units' },
    { name: 'trackers', path: '/settings/trackers' },
    { name: 'reminders', path: '/settings/reminders', steps: [toggleSwitch('Weigh-in')] },
    { name: 'widgets-and-watch', path: '/settings/widgets-and-watch' },
    { name: 'blocked-authors', path: '/settings/blocked-authors' },
    { name: 'sync', path: '/sync' },
    { name: 'help', path: '/help' },
    { name: 'profile', path: '/profile' },
    { name: 'profile-details', path: '/profile/details' },
    { name: 'security', path: '/profile/security' },
    { name: 'password-change', path: '/profile/password' },
    { name: 'password-reset-signed-in', path: '/profile/reset-password' },
    { name: 'export', path: '/profile/export' },
    { name: 'legal', path: '/profile/legal' },
    { name: 'legal-document', path: '/profile/legal/medical' },
    { name: 'consents', path: '/profile/consents' },
    { name: 'consent-withdrawal', path: '/profile/withdraw-consent' },
    { name: 'account-deletion', path: '/profile/delete' },
  ] },
];
