import type { ScreenGroup } from '../screenState';
import { toggleSwitch } from '../steps';

export const REMINDER_GROUPS: readonly ScreenGroup[] = [
  {
    name: 'medicine-reminders',
    account: { dayCount: 14, hasAllTrackers: true },
    states: [
      {
        name: 'reminders-repeat',
        path: '/settings/reminders',
        steps: [toggleSwitch('Remind me again')],
      },
    ],
  },
];
