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
    message: 'Turn on Medication, Water, Weight or Wellbeing to set reminders for them.',
  },
  access: {
    denied: 'Notifications are off for Cairnwell, so reminders won’t appear on this phone.',
    undetermined: 'Cairnwell needs your permission to show reminders on this phone.',
    allow: 'Continue',
    inexact: 'Reminders may arrive late unless you allow “Alarms & reminders” for Cairnwell.',
    allowExact: 'Allow exact times',
  },
};

/** Anyone near the phone can read these, so only the `formatNamed` ones refer to treatment. */
export const notificationText = {
  dose: { title: 'Your reminder', body: 'You have something planned. Tap to open it.' },
  reorder: { title: 'Your reminder', body: 'You have something to check. Tap to open it.' },
  appointment: { title: 'Your reminder', body: 'You have something coming up. Tap to open it.' },
  water: { title: 'Water', body: 'Had a drink? Tap to log it.' },
  weighIn: { title: 'Weigh-in', body: 'Tap to add today’s reading.' },
  checkIn: { title: 'Check-in', body: 'How are you feeling today?' },
  formatNamedDose: (medicine: string): { title: string; body: string } => ({
    title: 'Dose reminder',
    body: `${medicine} is on your plan for today. Tap to log it.`,
  }),
  formatNamedReorder: (medicine: string): { title: string; body: string } => ({
    title: 'Reorder reminder',
    body: `You asked to be reminded to reorder ${medicine}.`,
  }),
};
