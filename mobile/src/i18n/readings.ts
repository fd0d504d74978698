import type { VitalReading } from '@cairnwell/core/entities';
import { formatCount } from './common';

export const vitalNames: Record<VitalReading['kind'], string> = {
  bloodPressure: 'Blood pressure',
  glucose: 'Glucose',
  hba1c: 'HbA1c',
};

export const glucoseTimingNames: Record<NonNullable<VitalReading['glucoseTiming']>, string> = {
  fasting: 'Fasting',
  beforeMeal: 'Before a meal',
  afterMeal: 'After a meal',
  bedtime: 'Bedtime',
  other: 'Another time',
};

export const readingsText = {
  tile: 'Reading',
  add: 'Add a reading',
  kind: 'Type of reading',
  history: 'History',
  corrected: 'Corrected',
  lastReading: 'Last reading',
  noReadings: 'None yet',
  cardHint: 'Blood pressure, glucose and HbA1c, in one place.',
  empty: {
    bloodPressure: {
      title: 'No blood pressure yet',
      message: 'Add a reading from your monitor or from an appointment.',
    },
    glucose: { title: 'No glucose yet', message: 'Add a reading from your meter.' },
    hba1c: { title: 'No HbA1c yet', message: 'Add the result of a blood test.' },
  },
  formatPulse: (pulseBpm: number): string => `Pulse ${Math.round(pulseBpm)}`,
  formatCount: (count: number): string => formatCount(count, 'reading'),
  formatAverage: (count: number): string => `Average of ${formatCount(count, 'reading')}`,
  formatRange: (lowest: string, highest: string): string =>
    lowest === highest ? lowest : `${lowest} to ${highest}`,
  formatPressureRange: (systolic: string, diastolic: string): string =>
    `systolic ${systolic}, diastolic ${diastolic}`,
  formatChartSummary: (name: string, count: number, range: string, latest: string): string =>
    `${name} chart. ${formatCount(count, 'reading')}: ${range}. The latest is ${latest}.`,
  report: {
    latest: 'Latest',
    details: 'Details',
    formatRange: (range: string): string => `Lowest to highest: ${range}`,
    formatLatestRows: (count: number): string => `The latest ${count} readings`,
    empty: 'No readings recorded in this period.',
  },
  form: {
    editTitle: 'Edit reading',
    systolic: 'Top (systolic)',
    diastolic: 'Bottom (diastolic)',
    pulse: 'Pulse (optional)',
    pulseUnit: 'bpm',
    timing: 'When it was taken (optional)',
    note: 'Note (optional)',
    saveLabels: {
      bloodPressure: 'Save blood pressure',
      glucose: 'Save glucose',
      hba1c: 'Save HbA1c',
    },
    saved: 'Reading saved',
    removed: 'Reading removed',
    missing: { title: 'This reading isn’t here', message: 'It may have been removed.' },
    formatImported: (value: string, source: string): string =>
      `${value} came from ${source}. If you change it, the original is kept. If you remove it, it won’t be imported again.`,
  },
};
