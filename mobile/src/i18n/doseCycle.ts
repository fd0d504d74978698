import { formatCount } from './common';

export const doseCycleText = {
  link: 'How you felt after each dose',
  title: 'How you felt',
  formatBasis: (loggedDayCount: number, doseCount: number, windowDayCount: number): string =>
    `From ${formatCount(loggedDayCount, 'day')} of entries after ${formatCount(doseCount, 'dose')} in the last ${windowDayCount} days. It shows what you logged, not what caused it.`,
  groupingChoice: 'Show by',
  groupings: { days: 'Days since dose', weeks: 'Week', strengths: 'Strength' },
  symptoms: 'Symptoms',
  symptomChoice: 'Symptom',
  noSymptoms: 'You logged no symptoms on these days.',
  formatSymptomTotal: (name: string, count: number, dayCount: number): string =>
    `${name} logged on ${count} of ${formatCount(dayCount, 'day')}`,
  formatShare: (count: number, dayCount: number): string =>
    `${count} of ${formatCount(dayCount, 'day')}`,
  ratings: 'Your ratings',
  ratingChoice: 'Rating',
  formatRatingTotal: (name: string, average: string): string =>
    `${name} averaged ${average} out of 5`,
  formatAverage: (average: string, checkinCount: number): string =>
    `${average} of 5 · ${formatCount(checkinCount, 'check-in')}`,
  notRated: 'Not rated',
  formatNoRatings: (name: string): string =>
    `Rate your ${name.toLowerCase()} in a check-in to see it here.`,
  formatDay(dayOffset: number, includesLaterDays: boolean): string {
    if (includesLaterDays) return `${dayOffset} or more days after`;
    return dayOffset === 0 ? 'Dose day' : `${formatCount(dayOffset, 'day')} after`;
  },
  formatWeek: (date: string): string => `Week of ${date}`,
  emptyTitle: 'Nothing to show yet',
  formatEmptyMessage: (dayCount: number, doseCount: number): string =>
    `This page needs a check-in or a symptom on ${dayCount} days, across ${doseCount} doses.`,
};
