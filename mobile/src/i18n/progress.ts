import { formatCount } from './common';

export const progressText = {
  title: 'Progress',
  empty: {
    title: 'Your progress starts here',
    weightMessage: 'Add a weight and this page shows how it changes over time.',
    doseMessage: 'Log a dose and it appears on your timeline.',
    doseAction: 'Open Medication',
    disabledMessage: 'Turn on Weight to see how it changes over time.',
  },
  strengths: {
    title: 'Change during each dose strength',
    formatPeriod: (doseCount: number, date: string): string =>
      `${formatCount(doseCount, 'dose')} from ${date}`,
    unknownChange: 'Not enough weights to compare',
    showEarlier: 'Show earlier doses',
  },
  weekly: {
    title: 'Week by week',
    titles: {
      protein: 'Protein',
      calories: 'Calories',
      fibre: 'Fibre',
      fluids: 'Water',
      activity: 'Active minutes',
      steps: 'Steps',
    },
    formatGoal: (amount: string): string => `Goal ${amount}`,
    thisWeek: 'This week so far',
    lastWeek: 'Last week',
    formatWeek: (date: string): string => `Week of ${date}`,
    formatDailyAverage: (amount: string): string => `${amount} a day`,
    formatLowerBound: (amount: string): string => `At least ${amount}`,
    formatLoggedDays: (count: number): string => `${formatCount(count, 'day')} logged`,
    notLogged: 'Nothing logged',
    unknown: 'Unknown',
    unknownNutrient: 'Not given for the foods that you’ve logged.',
    formatEmpty: (weekCount: number): string =>
      `Nothing in the last ${weekCount} weeks. Log an entry to start a chart.`,
  },
};
