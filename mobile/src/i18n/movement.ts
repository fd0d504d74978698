import type { Workout, WorkoutKind } from '@cairnwell/core/entities';
import type { WeeklyTarget } from '@cairnwell/core/movement';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatCount, joinLabelParts } from './common';

export const workoutNames: Record<WorkoutKind, string> = {
  walk: 'Walk',
  run: 'Run',
  ride: 'Ride',
  strength: 'Strength',
  swim: 'Swim',
  class: 'Class',
  yoga: 'Yoga',
  other: 'Other',
};

export function getWorkoutName({
  type,
  activityName,
}: Pick<Workout, 'type'> & Partial<Workout>): string {
  return activityName ?? (type === 'other' ? 'Workout' : workoutNames[type]);
}

export function formatSourceNames(records: readonly Workout[]): string {
  const names = records.map(
    ({ source, sourceLabel }) => sourceLabel ?? (source === 'watch' ? 'Watch' : 'Cairnwell'),
  );
  return [...new Set(names)].join(' and ');
}

export const movementText = {
  workout: 'Workout',
  record: 'Record',
  recordWorkout: 'Record a workout',
  addByHand: 'Add by hand',
  today: 'Today',
  steps: 'Steps',
  stepsUnit: 'steps',
  activeEnergy: 'Active energy',
  distance: 'Distance',
  duration: 'Duration',
  pace: 'Pace',
  speed: 'Speed',
  unknown: 'Not known',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  formatWeekTitle: (date: string): string => `Week of ${date}`,
  formatWorkoutCount: (count: number): string => formatCount(count, 'workout'),
  formatWeekSummary: (count: number): string =>
    `${count === 0 ? 'No workouts' : formatCount(count, 'workout')} this week`,
  formatSaved: (name: string): string => `${name} saved`,
  formatRemoved: (name: string): string => `${name} removed`,
  formatPartialDistance: (distance: string): string => `at least ${distance}`,
  edited: 'Edited',
  grantHealthAccess: 'Grant access to health data',
  empty: {
    title: 'No workouts yet',
    message: 'Record a walk, run, ride or strength session, or add anything you’ve already done.',
  },
  missing: {
    title: 'This workout is gone',
    message: 'It may have been removed on another device.',
  },
  detail: {
    edit: 'Edit',
    inHealthStore: 'Also in your health app',
    formatSource: ({ source, sourceLabel }: Workout): string =>
      sourceLabel
        ? `From ${sourceLabel}`
        : `Logged ${source === 'watch' ? 'on your watch' : 'in Cairnwell'}`,
    formatPaused: (duration: string): string => `Excludes ${duration} paused`,
    partialDistance: 'Partial distance',
    partialNotice: 'Only part of this workout was measured, so it has no pace.',
    formatOriginal: (values: string): string => `Originally: ${values}`,
    countedOnce: 'Counted once',
    separate: 'Count separately',
    separateHint: 'If these were different workouts',
    separated: 'Now counted separately',
    merge: 'Count as one workout',
    formatMergeHint: (records: readonly Workout[]): string =>
      `It overlaps a workout from ${formatSourceNames(records)}`,
    merged: 'Now counted once',
    routeMap: 'Map of your route',
    mapUnavailable: 'The map can’t be shown right now. Your route is safe.',
    routeConsent: 'This workout has a route. Your phone will ask before sharing it.',
    showRoute: 'Show route',
    removeTitle: 'Remove this workout?',
    formatRemoveMessage: (isInHealthStore: boolean): string =>
      isInHealthStore
        ? 'It stays in your health app, and won’t be imported again.'
        : 'It will be removed from Cairnwell, along with any route.',
  },
  entry: {
    addTitle: 'Add a workout',
    editTitle: 'Edit workout',
    type: 'Activity',
    activityName: 'What was it? (optional)',
    minutesUnit: 'min',
    distance: 'Distance (optional)',
    start: 'Started',
    startHint: 'Leave this as it is if you’ve just finished.',
  },
};

export const anomalyText = {
  titles: {
    tooShort: 'Save such a short workout?',
    tooLong: 'Was it really that long?',
    tooFast: 'Is that distance right?',
  },
  formatMessage: (figures: string, speed: string | null): string =>
    `This would be saved as ${figures}${speed ? `, an average of ${speed}` : ''}.`,
  confirm: 'Save anyway',
  cancel: 'Go back',
};

export const targetText = {
  title: 'Weekly target',
  set: 'Set a weekly target',
  setHint: 'Minutes, strength sessions or both',
  explanation:
    'Choose what suits you, or leave either blank. Earlier weeks keep the target they had.',
  exercise: 'Exercise of any kind',
  minutes: 'Minutes',
  strength: 'Strength sessions',
  saved: 'Weekly target saved',
  formatProgress: (value: number, target: number): string =>
    `${formatNumber(value)} of ${formatNumber(target)}`,
  formatTarget({
    weeklyExerciseMinutes: minutes,
    weeklyStrengthSessions: sessionCount,
  }: WeeklyTarget): string | null {
    const parts = joinLabelParts(
      minutes ? `${formatNumber(minutes)} min` : null,
      sessionCount ? formatCount(sessionCount, 'strength session') : null,
    );
    return parts ? `Target: ${parts}` : null;
  },
};

export const stepText = {
  history: 'Step history',
  formatSteps: (count: number): string => formatCount(Math.round(count), 'step'),
  formatAverage: (dayCount: number): string =>
    `Daily average over ${formatCount(dayCount, 'day')} with steps, before today`,
  empty: {
    title: 'No steps yet',
    message: 'Each day’s steps appear here once your health app shares them.',
  },
};

export const recordingText = {
  formatStart: (type: WorkoutKind): string => `Start ${type}`,
  pause: 'Pause',
  resume: 'Resume',
  finish: 'Finish and save',
  open: 'Open',
  openWorkout: 'Open workout',
  recording: 'Recording',
  paused: 'Paused',
  formatStatus: (type: WorkoutKind, isPaused: boolean): string =>
    `${workoutNames[type]} ${isPaused ? 'paused' : 'in progress'}`,
  ready: {
    title: 'Ready when you are',
    message:
      'Cairnwell uses your location only while you record, to map your route and measure distance. You can lock your screen.',
  },
  locationDenied:
    'Precise location is off, so this workout records your time without a route or distance.',
  searching: 'Finding your location…',
  tracking: 'Mapping your route. You can lock your screen.',
  interrupted: 'Cairnwell was closed, so your workout was paused. Everything up to then is here.',
  cancelInterruption: 'I kept going',
  discard: {
    title: 'Discard this workout?',
    message: 'Its time and route will not be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
  },
  discardWorkout: 'Discard workout',
  notification: { title: 'Recording your workout', body: 'Open Cairnwell to pause or finish.' },
};
