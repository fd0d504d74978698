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
    medicineShortcuts: 'UK medicines',
    newPlanHint: 'A different medicine starts a new plan. Your logged doses stay as they are.',
    form: 'Form',
    interval: 'Days between doses',
    intervalShortcuts: 'How often',
    startDate: 'Start date',
    doseTime: 'Dose time',
    reminders: 'Remind me',
    remindersHint: 'A notification at your dose time',
    save: 'Save plan',
    saved: 'Plan saved',
    edit: 'Edit plan',
    stop: 'Stop plan',
    stopTitle: 'Stop this plan?',
    stopMessage:
      'Cairnwell will stop showing a next dose and sending its reminders. Your logged doses stay.',
    stopped: 'Plan stopped',
    formatRoutine: (form: string, interval: string, time: string): string =>
      `${form} · ${interval} at ${time}`,
    formatStart: (date: string, hasStarted: boolean, hasReminder: boolean): string =>
      `${hasStarted ? 'Started' : 'Starts'} ${date} · Reminders ${hasReminder ? 'on' : 'off'}`,
  },
  dose: {
    editTitle: 'Edit dose',
    titles: { taken: 'Log dose', skipped: 'Skip dose' },
    saveLabels: { taken: 'Save dose', skipped: 'Save as skipped' },
    statusLabels: { taken: 'I took this dose', skipped: 'I skipped this dose' },
    savedMessages: { taken: 'Dose logged', skipped: 'Saved as skipped' },
    savedWithPlan: 'Dose logged and plan updated',
    updatePlan: {
      title: 'Update my plan too',
      subtitle: 'If this is now your prescribed strength',
    },
    updated: 'Dose updated',
    remove: 'Remove dose',
    removed: 'Dose removed',
    change: 'Change',
    changeLabel: 'Change dose, date or time',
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
    sources: { watch: 'Watch', import: 'Imported' },
    double: 'Close to another dose',
    doubleNotice:
      'Your last two doses are logged close together. If one was logged twice, open it below and remove it. If you took both, speak to your clinician or pharmacist.',
  },
};
