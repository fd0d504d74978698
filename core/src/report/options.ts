import type { Tracker } from '../entities';

export const REPORT_PERIODS = [30, 90, 365, 'all'] as const;
/** A number of days, or the whole history. */
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

const REPORT_SECTION_NAMES = [
  'questions',
  'plan',
  'otherMedicines',
  'weight',
  'readings',
  'symptoms',
  'doses',
  'notes',
] as const;
export type ReportSectionName = (typeof REPORT_SECTION_NAMES)[number];

const SECTION_TRACKERS: Record<ReportSectionName, Tracker> = {
  questions: 'medication',
  plan: 'medication',
  otherMedicines: 'otherMedicines',
  weight: 'weight',
  readings: 'readings',
  doses: 'medication',
  symptoms: 'wellbeing',
  notes: 'wellbeing',
};

/** `changingProvider` has fixed content that fits one page, and ignores the other options. */
export const REPORT_PRESETS = ['review', 'changingProvider'] as const;

export interface ReportOptions {
  preset: (typeof REPORT_PRESETS)[number];
  period: ReportPeriod;
  includedSections: Record<ReportSectionName, boolean>;
}

/** Notes are a private diary, so they are shared only on request. */
export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  preset: 'review',
  period: 90,
  includedSections: {
    questions: true,
    plan: true,
    otherMedicines: true,
    weight: true,
    readings: true,
    doses: true,
    symptoms: true,
    notes: false,
  },
};

/** Returns the sections of the enabled `trackers`, in document order. */
export function listAvailableSections(trackers: readonly Tracker[]): ReportSectionName[] {
  return REPORT_SECTION_NAMES.filter((name) => trackers.includes(SECTION_TRACKERS[name]));
}
