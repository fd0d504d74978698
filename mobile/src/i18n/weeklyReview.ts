import { formatNumber } from '@cairnwell/core/numbers';
import { formatCount } from './common';

function formatList(items: readonly (string | number)[]): string {
  return items.join(', ').replace(/, ([^,]*)$/, ' and $1');
}

export const weeklyReviewText = {
  title: 'Weekly review',
  listTitle: 'Weekly reviews',
  formatTitle: (weekNumber: number | null): string =>
    weekNumber === null ? 'Your week' : `Week ${weekNumber}`,
  // It has no number, because Home's header above it shows the current week's.
  ready: 'Your week is ready',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  emptyTitle: 'No weeks yet',
  emptyMessage: 'Your first review appears after about a week of entries.',
  formatAverage: (figure: string): string => `${figure} on average`,
  weight: {
    title: 'Average weight',
    legend: 'Weekly average',
    none: 'No weigh-ins this week',
    formatChange: (change: string, week: string): string => `${change} on ${week}`,
    formatWeekNumber: (weekNumber: number): string => `week ${weekNumber}`,
    formatBasis: (readingCount: number, dayCount: number): string =>
      `from ${formatCount(readingCount, 'weigh-in')}${dayCount < readingCount ? ` on ${formatCount(dayCount, 'day')}` : ''}`,
    formatRate: (change: string, weekCount: number): string =>
      `${change} a week over the last ${weekCount} weeks`,
    formatNoChange: (weekCount: number): string => `No change over the last ${weekCount} weeks`,
  },
  nutrients: { protein: 'protein', fibre: 'fibre' },
  formatPrevious: (amount: string, isLowerBound: boolean): string =>
    `was\u00A0${isLowerBound ? 'at least ' : ''}${amount}`,
  formatGoalDays: (dayCount: number): string => `goal on ${formatCount(dayCount, 'day')}`,
  formatWorkouts: (workoutCount: number, strengthCount: number): string =>
    `${formatCount(workoutCount, 'workout')}${strengthCount > 0 ? `, ${strengthCount} strength` : ''}`,
  formatActiveTime: (duration: string, dayCount: number): string =>
    `${duration} on ${formatCount(dayCount, 'day')}`,
  noSymptoms: 'No symptoms logged',
  formatCheckins: (dayCount: number): string =>
    dayCount === 0 ? 'No check-ins' : `Checked in on ${formatCount(dayCount, 'day')}`,
  formatSymptom: (name: string, dayCount: number): string =>
    `${name} on ${formatCount(dayCount, 'day')}`,
  formatDayOffsets(dayOffsets: readonly number[]): string {
    const laterOffsets = dayOffsets.filter((offset) => offset > 0);
    const later = `${formatList(laterOffsets)} ${laterOffsets.join() === '1' ? 'day' : 'days'} after your dose`;
    if (laterOffsets.length === dayOffsets.length) return later;
    return laterOffsets.length === 0 ? 'On dose day' : `Dose day, and ${later}`;
  },
  medicines: {
    formatTicked: (takenCount: number, scheduledCount: number): string =>
      `${formatNumber(takenCount, 0)} of ${formatCount(scheduledCount, 'dose')} ticked`,
    formatUnloggedDays: (dayCount: number): string =>
      `${formatCount(dayCount, 'unlogged day')} left out`,
    formatSkipped: (count: number): string => `${formatCount(count, 'dose')} skipped`,
    formatUnscheduled: (count: number): string => formatCount(count, 'unscheduled dose'),
  },
  readings: {
    formatLatest: (figure: string): string => `Latest ${figure}`,
    formatBasis: (readingCount: number, dayCount: number): string =>
      `${formatCount(readingCount, 'reading')}${readingCount > 1 ? ` on ${formatCount(dayCount, 'day')}` : ''}`,
  },
  win: {
    title: 'A win this week',
    prompt: 'Add something that went well',
    label: 'Your win',
    placeholder: 'For example, took the stairs every day',
    saved: 'Win saved',
    removed: 'Win removed',
  },
};
