import { formatNumber } from '@cairnwell/core/numbers';
import type { StrengthSet } from '@cairnwell/core/strength';
import { formatCount } from './common';

/** The keys are stored as `exerciseId`, so they never change. */
export const exerciseNames = {
  squat: 'Squat',
  sitToStand: 'Sit to stand',
  lunge: 'Lunge',
  legPress: 'Leg press',
  deadlift: 'Deadlift',
  gluteBridge: 'Glute bridge',
  calfRaise: 'Calf raise',
  pressUp: 'Press-up',
  chestPress: 'Chest press',
  shoulderPress: 'Shoulder press',
  row: 'Row',
  latPulldown: 'Lat pulldown',
  bicepsCurl: 'Biceps curl',
  tricepsExtension: 'Triceps extension',
  sitUp: 'Sit-up',
};

export function formatSet({ repetitionCount, loadKg }: StrengthSet): string {
  return loadKg === null
    ? formatCount(repetitionCount, 'rep')
    : `${repetitionCount}\u00A0×\u00A0${formatNumber(loadKg, 3)}\u00A0kg`;
}

export function formatSets(sets: readonly StrengthSet[]): string {
  const texts = sets.map(formatSet);
  return texts.length > 1 && new Set(texts).size === 1
    ? `${texts.length} sets of ${texts[0] ?? ''}`
    : texts.join(', ');
}

export const strengthText = {
  title: 'Strength session',
  start: 'Start strength session',
  inProgress: 'Strength session in progress',
  logSets: 'Log exercises and sets',
  ready: {
    title: 'Tick off each set',
    message:
      'Choose your exercises, and last time’s sets are filled in for you. You can leave and come back.',
  },
  repeatTitle: 'Repeat a session',
  repeat: 'Repeat this session',
  alreadyInProgress: 'You already have a session in progress. Finish or discard it first.',
  addExercise: 'Add an exercise',
  searchExercises: 'Find or name one',
  formatCreateExercise: (name: string): string => `Add “${name}”`,
  createExerciseHint: 'Your own exercise',
  alreadyAdded: 'That exercise is already in this session.',
  formatRemoveExercise: (name: string): string => `Remove ${name}`,
  removeExerciseMessage: 'Its sets will be taken out of this session.',
  formatLastTime: (sets: string): string => `Last time: ${sets}`,
  set: 'Set',
  repetitions: 'Reps',
  load: 'kg',
  bodyWeight: 'Body',
  formatSetLabel: (name: string, setNumber: number): string => `${name}, set ${setNumber}`,
  done: 'Done',
  addSet: 'Add set',
  removeSet: 'Remove set',
  setErrors: {
    repetitions: 'Enter 1 to 1,000 reps.',
    load: 'Enter up to 1,000 kg, or leave it blank for body weight.',
  },
  finish: 'Finish',
  finishTitle: 'Finish session',
  saveSession: 'Save session',
  saved: 'Strength session saved',
  invalidSet: 'Check the set that’s marked first',
  noSetsDone: 'Tick the sets you’ve done first',
  formatOmittedSets: (count: number): string =>
    `${formatCount(count, 'set isn’t', 'sets aren’t')} ticked and won’t be saved.`,
  discardSession: 'Discard session',
  discard: {
    title: 'Discard this session?',
    message: 'Its sets will not be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
  },
  editSets: 'Edit sets',
  addSets: 'Add exercises and sets',
  setsSaved: 'Sets saved',
  exercises: 'Exercises',
  yourExercises: 'Strength exercises',
  formatExerciseCount: (count: number): string => formatCount(count, 'exercise'),
  noExercises: {
    title: 'No sets yet',
    message: 'Log a strength session, and each exercise gets its own chart.',
  },
  notLogged: 'Not logged yet',
  measures: { loadKg: 'Heaviest set, in kg', repetitionCount: 'Most reps in a set' },
  formatBestSet: (sessionCount: number): string =>
    `Your best set in ${formatCount(sessionCount, 'session')}`,
  formatChartSummary: (measure: string, first: string, last: string): string =>
    `${measure}: from ${first} to ${last}`,
  retire: 'Remove from my list',
  retired: 'Removed from your list. Its history stays.',
};
