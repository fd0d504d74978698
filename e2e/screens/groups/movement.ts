import { DEMO_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { pressFirstButton, setPermission } from '../steps';

// prettier-ignore
export const MOVEMENT_GROUPS: readonly ScreenGroup[] = [
  { name: 'movement', account: DEMO_ACCOUNT, states: [
    { name: 'movement', path: '/movement', steps: [setPermission('health', 'granted')], expectedText: '4,180' },
    { name: 'workout', steps: [pressFirstButton(/ mi.*Yesterday/)] },
    { name: 'workout-entry', path: '/movement/entry' },
    { name: 'recording-start', path: '/movement/record' },
    { name: 'recording', steps: ['Start walk'] },
    { name: 'recording-paused', steps: ['Pause'] },
  ] },
];
