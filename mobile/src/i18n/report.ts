import type { ReportPeriod, ReportSectionName, WeightSampling } from '@cairnwell/core/report';
import { formatCount } from './common';

export const reportSectionNames: Record<ReportSectionName, string> = {
  questions: 'Questions',
  plan: 'Plan',
  otherMedicines: 'Other medicines',
  weight: 'Weight',
  readings: 'Readings',
  doses: 'Doses',
  symptoms: 'Symptoms',
  notes: 'Notes',
};

export const reportPeriodNames: Record<ReportPeriod, string> = {
  30: '30 days',
  90: '90 days',
  365: '1 year',
  all: 'All',
};

const WEIGHT_CAPTIONS: Record<WeightSampling, string> = {
  all: 'Every reading',
  weekly: 'The last reading of each week, and the first of the period',
  monthly: 'The last reading of each month, and the first of the period',
};

export const reportText = {
  link: 'Summary for your clinician',
  title: 'Clinician summary',
  preset: 'What it is for',
  presets: { review: 'For a review', changingProvider: 'Changing provider' },
  period: 'Period',
  sections: 'Include',
  preview: 'Preview',
  share: 'Share PDF',
  failed: 'Couldn’t make the PDF. Check that your phone has free storage, then try again.',
  formatShowMore: (count: number): string => `Show ${formatCount(count, 'more row')}`,
  emptyTitle: 'Nothing to include',
  noSections: 'Choose at least one section above.',
  noTrackers: 'Turn on a tracker such as Medication or Weight in Settings to make a summary.',
  documentTitle: 'Health summary',
  formatPeriod: (startDate: string | undefined, endDate: string): string =>
    `${startDate ?? 'All records'} to ${endDate}`,
  notice: 'Self-recorded in the Cairnwell app. These records have not been checked by a clinician.',
  date: 'Date',
  formatBirth: (date: string): string => `Born ${date}`,
  formatPrepared: (date: string): string => `Prepared ${date}`,
  overview: {
    title: 'Overall',
    startingWeight: 'Starting weight',
    totalChange: 'Total change',
    height: 'Height',
    bmi: 'BMI',
  },
  questions: {
    title: 'My questions',
    question: 'Question',
    formatReview: (date: string): string => `For the review on ${date}`,
  },
  packs: { title: 'Recent pens and packs', purchase: 'Bought', use: 'Use' },
  plan: {
    title: 'Medication',
    started: 'Started',
    history: 'Plan history',
    recentHistory: 'Latest plan history',
    dates: 'Dates',
    plan: 'Plan',
    current: 'Current plan',
    lastDose: 'Last dose taken',
    none: 'None recorded',
    formatStrengthStart: (date: string): string => `Logged at this strength since ${date}`,
    formatStart: (date: string): string => `Starts ${date}`,
  },
  weight: {
    first: 'First in this period',
    recent: 'Recent weights',
    latest: 'Latest',
    change: 'Change',
    kg: 'Kilograms',
    stones: 'Stones and pounds',
    changeFromFirst: 'Since the first',
    captions: WEIGHT_CAPTIONS,
    empty: 'No weights recorded in this period.',
  },
  doses: {
    title: 'Dose history',
    medicine: 'Medicine',
    strength: 'Strength',
    status: 'Status',
    details: 'Details',
    statuses: { taken: 'Taken', skipped: 'Skipped' },
    unlogged: 'Not logged',
    planned: 'Planned',
    formatUnloggedCount: (count: number): string =>
      count === 0 ? '' : `${formatCount(count, 'planned dose')} not logged.`,
    empty: 'No doses recorded in this period.',
  },
};
