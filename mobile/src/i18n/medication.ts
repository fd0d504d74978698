import type { InjectionSiteId, MedicineForm } from '@cairnwell/core/entities';
import { formatCount } from './common';

export const injectionSiteNames: Record<InjectionSiteId, string> = {
  stomachLeft: 'Stomach, left',
  stomachRight: 'Stomach, right',
  thighLeft: 'Thigh, left',
  thighRight: 'Thigh, right',
  armLeft: 'Upper arm, left',
  armRight: 'Upper arm, right',
};

export const medicineFormNames: Record<MedicineForm, string> = {
  injection: 'Injection',
  tablet: 'Tablet',
};

const INTERVAL_NAMES: Record<number, string> = { 1: 'Daily', 7: 'Weekly' };

export function formatInterval(intervalDays: number): string {
  return INTERVAL_NAMES[intervalDays] ?? `Every ${intervalDays} days`;
}

export const medicationText = {
  clinicianBanner: "Follow your clinician's instructions.",
  logDose: 'Log dose',
  setUpPlan: 'Set up plan',
  strength: 'Dose',
  strengthUnit: 'mg',
  strengthShortcuts: 'Strengths',
  noPlan: {
    title: 'No current plan',
    summary: 'Add what you were prescribed',
    message:
      'Add the plan that your clinician prescribed. Then you can log doses and see when the next one is due.',
  },
  schedule: {
    title: 'Next dose',
    doseTitle: 'Dose',
    checkStartNote:
      'A dose of your previous medicine was logged after you chose this start date. Check the date with your prescriber.',
    formatTakenToday: (time: string | null): string =>
      time ? `Taken today, ${time}` : 'Taken today',
    // The no-break spaces keep the day, month and time on one line.
    formatNext: (dateTime: string): string => `next ${dateTime.replace(/(?<=[\d,]) /g, '\u00A0')}`,
    formatNextTomorrow: (time: string): string => `next dose tomorrow,\u00A0${time}`,
    doubleDoseNote: 'Your two latest doses are logged close together. Check them in your dose log.',
    due: 'due, not logged',
    overdue: 'Overdue',
    skipped: 'Dose skipped',
    checkDose: 'Check it',
    futureDoseHeadline: 'Check a date',
    futureDoseNote: 'A dose is dated in the future and is not counted. Check it in your dose log.',
    formatCountdown: (count: number, unit: 'minute' | 'hour' | 'day'): string =>
      `in ${formatCount(count, unit)}`,
    formatOverdueNote: (dateTime: string): string =>
      `The dose planned for ${dateTime} is not logged. If you missed it, check your medicine’s leaflet or ask your clinician.`,
    formatSkippedNote: (date: string, nextDateTime: string, hasReminder: boolean): string =>
      `Skipped on ${date}. Next ${hasReminder ? 'reminder' : 'on your plan'} ${nextDateTime}`,
  },
  unlistedStrength: {
    title: 'Check this dose',
    formatMessage: (strength: string, drugName: string): string =>
      `${strength} is not a UK strength that Cairnwell lists for ${drugName}. Compare it with your prescription label.`,
    formatConfirmLabel: (strength: string): string => `Keep ${strength}`,
    cancelLabel: 'Change it',
  },
  plan: {
    title: 'Your plan',
    medicineName: 'Medicine name',
    medicinePlaceholder: 'Choose or type',
    medicineShortcuts: 'Medicines',
    newPlanHint:
      'A different medicine starts a new plan, on the start date that your prescriber gave you. Your logged doses stay as they are.',
    prefilledHint: 'Filled in from your latest doses. Check it against your prescription.',
    form: 'Form',
    interval: 'Days between doses',
    intervalShortcuts: 'How often',
    startDate: 'Start date',
    changeDate: 'Applies from',
    changeHint: 'Earlier days keep the plan that you had then.',
    endDate: 'Last day',
    correctionTitle: 'Correct your plan',
    correction: {
      title: 'I’m correcting a mistake',
      subtitle: 'Such as a misspelt name. It adds no change to your history.',
    },
    replaceHistory: {
      title: 'Replace later changes?',
      message:
        'You changed your plan after that date. This replaces those changes in your plan history. Your logged doses stay.',
      confirmLabel: 'Replace',
    },
    remove: 'Remove from plan history',
    removed: 'Removed from plan history',
    doseTime: 'Dose time',
    reminders: 'Remind me',
    remindersHint: 'A notification at your dose time',
    save: 'Save plan',
    saved: 'Plan saved',
    edit: 'Edit plan',
    formatNextChange: (title: string, date: string): string => `${title} from ${date}`,
    formatRoutine: (form: string, interval: string, time: string): string =>
      `${form} · ${interval} at ${time}`,
    formatStart: (date: string, hasStarted: boolean, hasReminder: boolean): string =>
      `${hasStarted ? 'Since' : 'Starts'} ${date} · Reminders ${hasReminder ? 'on' : 'off'}`,
  },
  dose: {
    editTitle: 'Edit dose',
    titles: { taken: 'Log dose', skipped: 'Skip dose' },
    saveLabels: { taken: 'Save dose', skipped: 'Save as skipped' },
    statusLabels: { taken: 'I took this dose', skipped: 'I skipped this dose' },
    savedMessages: { taken: 'Dose logged', skipped: 'Saved as skipped' },
    formatSaved: (outcome: string, dateTime: string): string => `${outcome}. Next dose ${dateTime}`,
    savedWithPlan: 'Dose logged and plan updated',
    updatePlan: {
      title: 'Update my plan too',
      subtitle: 'If this is now your prescribed strength',
    },
    updated: 'Dose updated',
    remove: 'Remove dose',
    removed: 'Dose removed',
    change: 'Change',
    changeLabel: 'Change medicine, dose, date or time',
    plannedDate: 'Which dose?',
    note: 'Note (optional)',
    reason: 'Reason',
    reasonPlaceholder: 'Choose or type',
    reasonShortcuts: 'Common reasons',
    reasons: ['Side effects', 'Forgot', 'Unwell', 'Ran out', 'Travelling', 'Clinician’s advice'],
    missingTitle: 'This dose has been removed',
    missingMessage: 'Go back to see the doses in your log.',
  },
  nearbyDose: {
    title: 'A dose is already logged',
    formatMessage: (medicine: string, dateTime: string): string =>
      `${medicine}\n${dateTime}\n\nThat is close to this one. Do you want both in your log?`,
    confirmLabel: 'Keep both',
  },
  site: {
    title: 'Injection site',
    left: 'Your left',
    right: 'Your right',
    prompt: 'Tap a site (optional)',
    formatLastSiteLabel: (site: string): string => `${site}, used last time`,
    formatLastSite: (site: string, date: string): string =>
      `Last time: ${site.toLowerCase()} (${date})`,
  },
  log: {
    title: 'Dose log',
    emptyTitle: 'No doses yet',
    emptyMessage: 'Tap Log dose to add one. You can add earlier doses too.',
    skipped: 'Skipped',
    replacedSkip: 'Replaced by a later entry',
    sources: { watch: 'Watch', import: 'Imported' },
    double: 'Close to another dose',
    doubleNotice:
      'Your last two doses are logged close together. If one was logged twice, open it below and remove it. If you took both, speak to your clinician or pharmacist.',
  },
};
