import type { WeightUnit } from '@cairnwell/core/entities';
import { formatCount } from './common';

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];
const STEP_NAMES: Record<WeightUnit, string> = { kg: '5 kg', stLb: 'stone' };

export const progressText = {
  title: 'Progress',
  empty: {
    title: 'Your progress starts here',
    weightMessage: 'Add a weight and this page shows how it changes over time.',
    doseMessage: 'Log a dose and it appears on your timeline.',
    doseAction: 'Open Medication',
    disabledMessage: 'Turn on Weight to see how it changes over time.',
  },
  milestones: {
    title: 'Milestones',
    hide: 'Hide milestones',
    hidden: 'Hidden until your next milestone',
    setupTitle: 'Build your cairn',
    formatSetupMessage: (unit: WeightUnit): string =>
      `Each ${STEP_NAMES[unit]} towards your goal adds a stone.`,
    setupAction: 'Add height and goal',
    formatStones: (count: number): string =>
      count === 0
        ? 'Your cairn starts here'
        : `${COUNT_WORDS[count - 1] ?? count} ${count === 1 ? 'stone' : 'stones'} on your cairn`,
    formatNextStone: (remaining: string, count: number): string =>
      `${remaining} to the ${count === 0 ? 'first milestone' : 'next one'}`,
    formatGoalDistance: (remaining: string): string => `${remaining} to your goal`,
    goalReached: 'You reached your goal',
    formatMaintenance: (goal: string): string => `Now it’s about keeping steady around ${goal}`,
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
    titles: { water: 'Water', food: 'Protein', movement: 'Activity' },
    thisWeek: 'This week so far',
    lastWeek: 'Last week',
    formatWeek: (date: string): string => `Week of ${date}`,
    formatDailyAverage: (amount: string): string => `${amount} a day`,
    formatLowerBound: (amount: string): string => `At least ${amount}`,
    formatLoggedDays: (count: number): string => `${formatCount(count, 'day')} logged`,
    notLogged: 'Nothing logged',
    unknown: 'Unknown',
    formatEmpty: (weekCount: number): string =>
      `Nothing in the last ${weekCount} weeks. Log an entry to start this chart.`,
  },
};
