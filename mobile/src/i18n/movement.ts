import type { Workout, WorkoutKind } from '@cairnwell/core/entities';
import { formatCount } from './common';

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
  formatSaved: (type: WorkoutKind): string => `${workoutNames[type]} saved`,
  formatRemoved: (type: WorkoutKind): string => `${workoutNames[type]} removed`,
  empty: {
    title: 'No workouts yet',
    message: 'Record a walk, run or ride, or add one you’ve already done.',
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
    minutesUnit: 'min',
    distance: 'Distance (optional)',
    start: 'Started',
    startHint: 'Leave this as it is if you’ve just finished.',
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
