import type { WeightUnit } from '@cairnwell/core/entities';
import type { MaintenanceRange } from '@cairnwell/core/progress';
import { formatBodyWeight } from '@cairnwell/core/units';
import { formatCount } from './common';

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const STEP_NAMES: Record<WeightUnit, string> = { kg: '5 kg', stLb: 'stone' };

/** Beside kilograms or a `remaining` of "1 stone", "stone" would read as the unit. */
function getMilestoneName(remaining: string, unit: WeightUnit): string {
  return unit === 'kg' || remaining.endsWith('stone') ? 'milestone' : 'stone';
}

export const milestoneText = {
  title: 'Milestones',
  hide: 'Hide milestones',
  hidden: 'Total and milestones hidden. Find them again in Weight.',
  setupTitle: 'Build your cairn',
  formatSetupMessage: (unit: WeightUnit): string =>
    `Each ${STEP_NAMES[unit]} towards your goal makes it taller.`,
  setupAction: 'Add height and goal',
  formatStones: (count: number): string =>
    count === 0
      ? 'Your cairn starts here'
      : `${COUNT_WORDS[count - 1] ?? count} ${count === 1 ? 'stone' : 'stones'} on your cairn`,
  formatNextStone: (remaining: string, count: number, unit: WeightUnit): string =>
    `${remaining} to your ${ORDINAL_WORDS[count] ?? 'next'} ${getMilestoneName(remaining, unit)}`,
  formatGoalDistance: (remaining: string): string => `${remaining} to your goal`,
  goalReached: 'You reached your goal',
  formatMaintenance: (goal: string): string => `Now it’s about keeping steady around ${goal}`,
  continue: 'Continue',
};

export const totalText = {
  title: 'Start, goal and maintenance',
  screenTitle: 'Start and goal',
  total: 'Total change',
  pendingTotal: 'Your next weight starts your total',
  formatStart: (weight: string, date: string): string => `From ${weight} on ${date}`,
  startDate: 'Start date',
  formatStartDateHint: (hasMedication: boolean): string =>
    `Your total counts from the weight nearest to this date${hasMedication ? ', and your treatment week from the date itself' : ''}.`,
  resetStartDate: 'Count from my first entries',
  startDateSaved: 'Start date saved',
  visibility: {
    title: 'Show total and milestones',
    subtitle: 'At the top of Home, with your cairn',
  },
};

export const maintenanceText = {
  title: 'Maintenance range',
  choose: 'Choose a maintenance range',
  chooseHint: 'Count your weeks at a steady weight',
  introduction:
    'Choose the range you’d like to stay in. It’s drawn on your chart, and Home counts the weeks whose average weight is inside it.',
  restartNotice: 'Changing the range starts the count again from today.',
  lower: 'Lower weight',
  upper: 'Upper weight',
  save: 'Save range',
  saved: 'Maintenance range saved',
  end: 'End maintenance',
  ended: 'Maintenance ended',
  started: 'Maintenance',
  formatRange: ({ minKg, maxKg }: MaintenanceRange, unit: WeightUnit): string =>
    `${formatBodyWeight(minKg, unit)} to ${formatBodyWeight(maxKg, unit)}`,
  formatLegend: (range: string): string => `Range ${range}`,
  formatInsideWeeks: (count: number): string => `${formatCount(count, 'week')} in range`,
  formatWeighedWeeks: (count: number, date: string): string =>
    `Of ${formatCount(count, 'week')} with a weigh-in since ${date}`,
};
