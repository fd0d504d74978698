import { DEMO_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { chooseOption, pressFirstButton } from '../steps';

// prettier-ignore
export const DIARY_GROUPS: readonly ScreenGroup[] = [
  { name: 'diary', account: DEMO_ACCOUNT, states: [
    { name: 'diary-calendar', path: '/log', steps: [/^Calendar/] },
    { name: 'diary-earlier-day', steps: [chooseOption(/^Thursday 4 March/)] },
    { name: 'symptom-earlier-day', steps: [/^Log symptom/, chooseOption('Burping')] },
    { name: 'symptom-custom', steps: ['Add your own', 'Save'], expectedText: 'Enter a name.' },
    { name: 'symptom-edit', path: '/wellbeing', steps: [pressFirstButton(/, (Mild|Moderate)/)] },
    { name: 'wellbeing-options', path: '/wellbeing/options' },
    { name: 'symptom-rename', steps: ['Dry mouth'] },
    { name: 'how-you-felt-by-strength', path: '/how-you-felt', steps: [chooseOption('Strength')] },
  ] },
  { name: 'small diary', account: { profile: { enabledFeatures: ['weight', 'water'] } }, states: [
    { name: 'diary-empty', path: '/log', expectedText: 'Nothing logged' },
  ] },
];
