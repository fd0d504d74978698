import type { MeasurementKind, WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { isNearSummaryStart, WEIGHT_SUMMARY_DAY_COUNT } from '@cairnwell/core/progress';
import { formatDayAndShortMonth, type LocalDate } from '@cairnwell/core/time';
import { formatWeightChange } from '@cairnwell/core/units';
import { formatCount } from './common';

export const measurementNames: Record<MeasurementKind, string> = {
  weight: 'Weight',
  bodyFat: 'Body fat',
  muscleMass: 'Muscle mass',
  leanMass: 'Lean mass',
  waist: 'Waist',
  bmi: 'BMI',
  hips: 'Hips',
  chest: 'Chest',
  arm: 'Arm',
  thigh: 'Thigh',
};

const SOURCE_NAMES = new Map([
  ['app', 'Entered by you'],
  ['watch', 'Watch'],
  ['import', 'CSV import'],
]);

function getInlineName(kind: MeasurementKind): string {
  return kind === 'bmi' ? measurementNames.bmi : measurementNames[kind].toLowerCase();
}

/** Returns "4 lb down in 30 days" or "4 lb down since 9 Feb". */
export function formatRecentChange(
  { changeKg, startDate }: { changeKg: number; startDate: LocalDate },
  unit: WeightUnit,
  today: LocalDate,
): string {
  const period = isNearSummaryStart(startDate, today)
    ? `in ${WEIGHT_SUMMARY_DAY_COUNT} days`
    : `since ${formatDayAndShortMonth(startDate, today)}`;
  return `${formatWeightChange(changeKg, unit)} ${period}`;
}

export const weightText = {
  title: 'Weight & measurements',
  kind: 'Measurement',
  readings: 'Readings',
  estimate: 'Estimate',
  estimateNotice:
    'Body composition values are estimates. Which ones you get depends on your scales or provider.',
  formatAdd: (kind: MeasurementKind): string => `Add ${getInlineName(kind)}`,
  formatSource: ({ source, sourceLabel }: WeightReading): string =>
    sourceLabel ?? SOURCE_NAMES.get(source) ?? 'Connected source',
  formatCorrected: (original: string): string => `Corrected, was ${original}`,
  card: {
    empty: 'No weight yet',
    emptyHint: 'Add one to start your chart.',
    lastLogged: 'Last logged',
  },
  bmi: {
    formatSource: (height: string): string =>
      `Worked out from your height, ${height}, and each weight that you log.`,
    needsHeight: 'With your height, Cairnwell works out your BMI from each weight.',
    addHeight: 'Add height',
  },
  empty: {
    formatTitle: (kind: MeasurementKind): string => `No ${getInlineName(kind)} readings yet`,
    message: 'Add your first reading and your chart starts here.',
  },
  chart: {
    formatGoal: (goal: string): string => `Goal ${goal}`,
    formatSince: (change: string, date: string): string => `${change} since ${date}`,
    formatPoint: (value: string, date: string): string => `${value} on ${date}`,
    formatSummary: (kind: MeasurementKind, count: number, first: string, last: string): string =>
      `${measurementNames[kind]} chart, ${formatCount(count, 'reading')}: ${count > 1 ? `from ${first} to ${last}` : last}.`,
  },
  entry: {
    correctTitle: 'Correct reading',
    saveCorrection: 'Save correction',
    corrected: 'Reading corrected',
    restore: 'Restore original',
    restored: 'Original reading restored',
    delete: 'Delete reading',
    deleted: 'Reading deleted',
    deleteTitle: 'Delete this reading?',
    deleteConfirm: 'Delete',
    blankReadout: 'Not set',
    rulerHint: 'Slide the ruler, or type below.',
    keepsDate: 'An imported reading keeps its original date.',
    missing: {
      title: 'This reading has been deleted',
      message: 'Go back to see your other readings.',
    },
    formatSave: (kind: MeasurementKind): string => `Save ${getInlineName(kind)}`,
    formatSaved: (value: string): string => `${value} saved`,
    formatRuler: (kind: MeasurementKind): string => `${measurementNames[kind]} ruler`,
    formatLatest: (value: string, date: string): string => `Last time: ${value} on ${date}`,
    formatOriginal: (value: string): string => `The original, ${value}, is kept.`,
    formatDeleteMessage: (value: string, time: string, isFromSource: boolean): string =>
      `${value} · ${time}.${isFromSource ? ' It won’t be imported again.' : ''}`,
  },
};
