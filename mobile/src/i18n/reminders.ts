import type { ReminderKind } from '@cairnwell/core/entities';

export const habitNames: Record<ReminderKind, string> = {
  water: 'Water',
  weighIn: 'Weigh-in',
  checkIn: 'Check-in',
};

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function formatIsoWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

export const remindersText = {
  title: 'Reminders',
  off: 'Off',
  blocked: 'Notifications are off on this phone',
  dose: 'Dose',
  reorder: 'Reorder',
  formatReorderRoutine: (leadTime: string): string => `${leadTime} before you run out`,
  noPlan: 'Set up your plan to get dose reminders',
  showMedicine: 'Name my medicine',
  showMedicineHint: 'Others may see it on your lock screen, widgets and watch face',
  showMedicineDiscreet: 'Discreet mode is on, so names stay hidden',
  otherMedicinesOff: 'Turn them on for each medicine',
  formatMedicineCount: (count: number): string =>
    `On for ${count} ${count === 1 ? 'medicine' : 'medicines'}`,
  repeat: 'Remind me again',
  repeatHint: 'Once more, if a dose isn’t logged',
  repeatDelay: 'After',
  formatDelay: (minutes: number): string => (minutes === 60 ? '1 hour' : `${minutes} min`),
  actions: { taken: 'Taken', snooze: 'Snooze' },
  formatLogged: (count: number): string => (count === 1 ? 'Dose logged' : `${count} doses logged`),
  formatSnoozed: (minutes: number): string => `We’ll remind you again in ${minutes} minutes`,
  alreadyLogged: 'That’s already logged',
  needsReview: 'Not logged yet. Please check the details.',
  preview: 'How it will look',
  days: 'Days',
  addTime: 'Add a time',
  formatTimeLabel: (timeNumber: number): string => `Time ${timeNumber}`,
  formatRemoveTime: (time: string): string => `Remove ${time}`,
  formatDoseRoutine: (interval: string, time: string): string => `${interval} at ${time}`,
  formatHabitRoutine(weekdays: readonly number[], times: readonly string[]): string {
    const days =
      weekdays.length === WEEKDAY_NAMES.length
        ? 'Daily'
        : weekdays.map(formatIsoWeekday).join(', ');
    return times.length > 1 ? `${days}, ${times.length} times` : `${days} at ${times.join()}`;
  },
  noTrackers: {
    title: 'Nothing to remind you about',
    message:
      'Turn on Medication, Other medicines, Water, Weight or Wellbeing to set reminders for them.',
  },
  access: {
    denied: 'Notifications are off for Cairnwell, so reminders won’t appear on this phone.',
    undetermined: 'Cairnwell needs your permission to show reminders on this phone.',
    allow: 'Continue',
    inexact: 'Reminders may arrive late unless you allow “Alarms & reminders” for Cairnwell.',
    allowExact: 'Allow exact times',
  },
};

const NEUTRAL_TITLE = 'Your reminder';
const PLANNED_TEXT = { title: NEUTRAL_TITLE, body: 'You have something planned. Tap to open it.' };

/** Anyone near the phone can read these, so only `namedNotificationText` refers to treatment. */
export const notificationText = {
  dose: PLANNED_TEXT,
  medicine: PLANNED_TEXT,
  reorder: { title: NEUTRAL_TITLE, body: 'You have something to check. Tap to open it.' },
  appointment: { title: NEUTRAL_TITLE, body: 'You have something coming up. Tap to open it.' },
  water: { title: 'Water', body: 'Had a drink? Tap to log it.' },
  weighIn: { title: 'Weigh-in', body: 'Tap to add today’s reading.' },
  discreetWeighIn: { title: NEUTRAL_TITLE, body: 'You have something to log. Tap to open it.' },
  checkIn: { title: 'Check-in', body: 'How are you feeling today?' },
  notSaved: { title: NEUTRAL_TITLE, body: 'That isn’t saved yet. Tap to check the details.' },
  formatPlannedCount: (count: number): string =>
    `You have ${count} things planned. Tap to open them.`,
  aboutToStop: 'These reminders are about to stop. Open Cairnwell to keep them coming.',
};

export const namedNotificationText = {
  dose: {
    title: 'Dose reminder',
    formatBody: (names: string): string => `${names} is on your plan for today. Tap to log it.`,
  },
  medicine: {
    title: 'Medicine reminder',
    formatBody: (names: string): string => `On your list: ${names}.`,
  },
  reorder: {
    title: 'Reorder reminder',
    formatBody: (names: string): string => `You asked to be reminded to reorder ${names}.`,
  },
};
