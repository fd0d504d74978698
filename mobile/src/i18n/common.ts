import type { Tracker } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';

export const commonText = {
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  close: 'Close',
  clearSearch: 'Clear search',
  dismiss: 'Dismiss',
  save: 'Save',
  remove: 'Remove',
  retry: 'Try again',
  undo: 'Undo',
  undone: 'Undone',
  loading: 'Loading',
  date: 'Date',
  time: 'Time',
  now: 'Now',
  formatClearField: (label: string): string => `Clear “${label}”`,
  choose: 'Choose',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  chooseDay: 'Choose a day',
  openSettings: 'Open settings',
  discardDraft: 'Discard draft',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  errors: {
    offline: 'You’re offline, or Cairnwell can’t be reached. Check your connection and try again.',
    timeout: 'That took too long. Check your connection and try again.',
    unavailable: 'Cairnwell isn’t responding just now. Please try again in a few minutes.',
    unexpected: 'Something went wrong. Please try again.',
    saveFailed: 'Couldn’t save that. Check that your phone has free storage, then try again.',
    beforeBirth: 'That date is before you were born. Choose a later one.',
    recordDeleted: 'That entry has already been removed.',
  },
};

export const trackerNames: Record<Tracker, string> = {
  medication: 'Medication',
  weight: 'Weight',
  water: 'Water',
  food: 'Food',
  movement: 'Movement',
  wellbeing: 'Wellbeing',
  otherMedicines: 'Other medicines',
  readings: 'Readings',
};

/** Returns "1 dose" or "1,200 doses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 2)} ${count === 1 ? singular : plural}`;
}

type OptionalText = string | false | null | undefined;

/** Returns "Walk · 2 km", omitting absent parts. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns an accessible name such as "Walk, 2 km", omitting absent parts. */
export function joinLabelParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Keeps "25 g", "7 workouts" and "3 h 57 min" on one line each. */
export function preventFigureBreaks(text: string): string {
  return text
    .replaceAll(/(\d) (?=[a-z])/g, '$1\u00A0')
    .replaceAll(/(\u00A0(?:h|st)) (?=\d)/g, '$1\u00A0');
}

/** Also keeps "8 March" on one line, and a "·" off the start of a line. */
export function preventPhraseBreaks(text: string): string {
  return preventFigureBreaks(text)
    .replaceAll(/(\d) (?=Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec)/g, '$1\u00A0')
    .replaceAll(' · ', '\u00A0· ');
}
