import { addHealthSamples, createWalkSample } from '../../support/health';
import { DEMO_ACCOUNT, NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup, Step } from '../screenState';
import { chooseOption, pressFirstButton, setPermission } from '../steps';

const tickFirstSet: Step = (page) => page.getByRole('checkbox').first().click();
const addOverlappingWalks: Step = (page) =>
  addHealthSamples(page, [
    createWalkSample('a', '08:00'),
    { ...createWalkSample('b', '08:01'), source: 'com.strava', sourceLabel: 'Strava' },
  ]);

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
  { name: 'movement-strength', account: DEMO_ACCOUNT, states: [
    { name: 'strength-workout', path: '/movement', steps: [pressFirstButton(/^Strength, /)] },
    { name: 'strength-edit-sets', steps: ['Edit sets'] },
    { name: 'exercise-list', path: '/movement/exercises' },
    { name: 'exercise-history', steps: [/^Squat/] },
    { name: 'step-history', path: '/movement/steps', steps: [setPermission('health', 'granted')] },
    { name: 'strength-start', path: '/movement/strength' },
    { name: 'strength-session', steps: [/Squat, Row/, tickFirstSet] },
    { name: 'strength-finish', steps: ['Finish'] },
  ] },
  { name: 'movement-empty', account: NEW_ACCOUNT, states: [
    { name: 'home-health-denied', steps: [setPermission('health', 'denied'), (page) => page.getByRole('group', { name: 'Movement' }).scrollIntoViewIfNeeded()] },
    { name: 'step-history-empty', path: '/movement/steps' },
    { name: 'exercise-list-empty', path: '/movement/exercises' },
    { name: 'weekly-target', path: '/movement', steps: [/weekly target/i] },
    { name: 'workout-merged', path: '/sources', steps: [addOverlappingWalks, setPermission('health', 'granted'), 'Back', 'Movement', /Strava/] },
    { name: 'strength-ready', path: '/movement/record', steps: [chooseOption('Strength')] },
    { name: 'strength-choose-exercise', steps: ['Start strength session', 'Add an exercise'] },
    { name: 'strength-invalid-set', steps: ['Squat', tickFirstSet] },
  ] },
];
