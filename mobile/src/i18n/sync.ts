import type { EntityName } from '@cairnwell/core/entities';
import { formatCount } from './common';

function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export const syncText = {
  title: 'Sync',
  conditions: {
    synced: {
      title: 'Up to date',
      message: 'Everything you have logged is saved to your account.',
    },
    syncing: { title: 'Syncing', message: 'You can carry on logging while this finishes.' },
    offline: {
      title: 'Offline',
      message: 'What you log is kept on this phone, and will sync when you’re back online.',
    },
    delayed: {
      title: 'Sync is delayed',
      message: 'What you log is kept on this phone. Cairnwell will keep trying.',
    },
    expired: {
      title: 'Sign in again to sync',
      message: 'What you log is kept on this phone, and will sync once you have signed in.',
    },
    rejected: {
      title: 'Some entries weren’t saved',
      message: 'Try each one again, or discard it.',
    },
  },
  formatOfflineNotice: (count: number): string => `Offline · ${formatEntryCount(count)} waiting`,
  formatDelayedNotice: (count: number): string => `${formatEntryCount(count)} waiting to sync`,
  formatRejectedNotice: (count: number): string => `Couldn’t save ${formatEntryCount(count)}`,
  formatWaitingCount: (count: number): string =>
    count === 0 ? 'Nothing' : formatEntryCount(count),
  lastSynced: 'Last synced',
  lastChangeSynced: 'Last change synced',
  neverSynced: 'Not yet',
  waiting: 'Waiting to sync',
  syncNow: 'Sync now',
  rejectedTitle: 'Couldn’t save',
  removal: 'Removing this entry',
  discard: {
    title: 'Discard this change?',
    message: 'It won’t be saved to your account. This can’t be undone.',
    confirmLabel: 'Discard',
  },
};

export const entityLabels: Record<EntityName, string> = {
  profile: 'Profile and settings',
  medicationPlan: 'Medication plan',
  importBatch: 'Import',
  doseEntry: 'Dose',
  supplyPack: 'Medicine supply',
  weightReading: 'Measurement',
  sourceSetting: 'Connected source',
  waterEntry: 'Water',
  foodEntry: 'Food',
  customFood: 'Your own food',
  savedMeal: 'Saved meal',
  workout: 'Workout',
  workoutRoute: 'Workout route',
  wellbeingCheckin: 'Check-in',
  reminderSetting: 'Reminder',
  appointment: 'Review',
  reviewQuestion: 'Question for a review',
  medicineSchedule: 'Other medicine',
  medicineDose: 'Dose of another medicine',
  vitalReading: 'Reading',
  symptomEntry: 'Symptom',
  customSymptom: 'Your own symptom',
  privateRecipe: 'Your recipe',
  drinkPreset: 'Your own drink',
  customExercise: 'Your own exercise',
  dailySteps: 'Steps',
  goalChange: 'Earlier goal',
  weeklyNote: 'A win this week',
};
