import type { MedicineSchedule } from '@cairnwell/core/entities';
import { formatCount, joinLabelParts } from './common';

const UNIT_NAMES: Record<MedicineSchedule['unit'], string> = {
  mg: 'mg',
  mcg: 'mcg',
  units: 'units',
  tablets: 'tablets',
  patches: 'patches',
  ml: 'ml',
  puffs: 'puffs',
  pumps: 'pumps',
  other: 'doses',
};

/** A form's toast names no medicine, because it can outlast the form and show on a discreet Home. */
export const otherMedicinesText = {
  title: 'Medicines',
  add: 'Add a medicine',
  unitNames: UNIT_NAMES,
  statuses: { taken: 'Taken', skipped: 'Skipped' },
  frequencies: {
    daily: 'Every day',
    weekdays: 'Certain days',
    interval: 'Every few days',
    asNeeded: 'As needed',
  },
  formatInterval: (dayCount: number): string =>
    dayCount === 1 ? 'Every day' : `Every ${dayCount} days`,
  formatPeriod: (startDate: string, endDate: string | null): string =>
    endDate ? `${startDate} to ${endDate}` : `From ${startDate}`,
  genericName: 'Medicine',
  formatAlias: (position: number): string => `Medicine ${position}`,
  discreetTitles: { taken: 'Medicine taken', skipped: 'Medicine skipped' },
  empty: {
    title: 'No medicines yet',
    message: 'Add what else you take, and tick it off each day.',
  },
  checklist: {
    title: 'Doses',
    nothingDue: 'Nothing is due on this day.',
    nothingDueToday: 'Nothing is due today.',
    formatProgress: (takenCount: number, count: number): string =>
      `${takenCount} of ${count} taken`,
    formatTaken: (time: string): string => `Taken ${time}`,
    formatDue: (time: string): string => `Due ${time}`,
    formatCheckbox: (medicine: string, time: string): string => `${medicine} at ${time} taken`,
    formatLogDose: (medicine: string): string => `Log a dose of ${medicine}`,
  },
  list: {
    title: 'Your medicines',
    stopped: 'Stopped',
    formatStart: (date: string): string => `Starts ${date}`,
    formatEnd: (date: string): string => `Last day ${date}`,
    formatAlias: (alias: string): string => `“${alias}” on Home`,
    notice: 'Cairnwell doesn’t check whether medicines can be taken together. Your pharmacist can.',
  },
  details: {
    title: 'Medicine',
    change: 'Change',
    restart: 'Start again',
    logDose: 'Log a dose',
    logExtraDose: 'Log an extra dose',
    periods: 'Schedule',
    history: 'History',
    noDoses: { title: 'No doses logged yet', subtitle: 'Each dose that you log will appear here.' },
    missing: { title: 'This medicine isn’t here', message: 'It may have been removed.' },
  },
  form: {
    changeTitle: 'Change medicine',
    name: 'Name',
    amount: 'Amount each time (optional)',
    unit: 'Unit',
    frequency: 'How often',
    weekdays: 'Days',
    intervalDays: 'Once every',
    intervalUnit: 'days',
    anchorDate: 'Due on',
    anchorDateHint: 'Any day on which a dose is due, such as your next one.',
    formatTime: (position: number): string => `Time ${position}`,
    formatRemoveTime: (position: number): string => `Remove time ${position}`,
    addTime: 'Add a time',
    reminders: 'Remind me',
    startDate: 'First day',
    changeDate: 'Change applies from',
    changeDateHint: 'Earlier days, and doses that you have logged, stay as they are.',
    hasEndDate: 'It has an end date',
    endDate: 'Last day',
    saved: 'Medicine saved',
    formatDuplicateTitle: (name: string): string => `${name} is already on your list`,
    duplicate: {
      message: 'Adding it again lists the doses of both. To alter it, open it and choose Change.',
      confirmLabel: 'Add anyway',
    },
  },
  stop: {
    title: 'Stop this medicine',
    confirm: 'Stop',
    formatSaved: (date: string): string => `Last day set to ${date}`,
    hint: 'Its doses stay on your list up to and including this day. Its history is kept.',
    formatTooEarly: (date: string): string => `Choose ${date}, its first day, or later.`,
  },
  remove: {
    label: 'Remove this medicine',
    formatTitle: (name: string): string => `Remove ${name}?`,
    formatMessage: (doseCount: number): string =>
      doseCount === 0
        ? 'Its schedule and reminders will be removed.'
        : `This also removes its ${formatCount(doseCount, 'logged dose')}. A stopped medicine keeps its history.`,
    removed: 'Medicine removed',
  },
  report: {
    caption:
      'Doses are those logged in this period. A dose that was not logged may still have been taken.',
    dates: 'Dates',
    counts: 'Doses',
    formatCounts: (takenCount: number, skippedCount: number): string =>
      takenCount + skippedCount === 0
        ? 'None logged'
        : joinLabelParts(`${takenCount} taken`, skippedCount > 0 && `${skippedCount} skipped`),
    empty: 'No other medicines recorded in this period.',
  },
  dose: {
    addTitle: 'Log a dose',
    editTitle: 'Edit dose',
    status: 'Status',
    amount: 'Amount (optional)',
    note: 'Note (optional)',
    saved: { taken: 'Dose saved', skipped: 'Dose skipped' },
    formatTaken: (medicine: string): string => `${medicine} taken`,
    removed: 'Dose removed',
    missing: {
      title: 'This dose isn’t here',
      message: 'It may have been removed, or its schedule may have changed.',
    },
    openList: 'See your medicines',
  },
};
