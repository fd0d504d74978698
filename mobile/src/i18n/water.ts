import { formatCount } from './common';

export const waterText = {
  formatQuickAdd: (amount: string): string => `+ ${amount}`,
  formatAdd: (amount: string): string => `Add ${amount}`,
  formatGoalSuffix: (goal: string): string => `of ${goal}`,
  formatProgress: (total: string, goal: string): string => `${total} of ${goal}`,
  formatRemaining: (amount: string): string => `${amount} to go`,
  goalReached: 'Goal reached',
  formatAdded: (amount: string): string => `Added ${amount}`,
  formatAddedOnDate: (amount: string, date: string): string => `Added ${amount} to ${date}`,
  formatRemoved: (amount: string): string => `Removed ${amount}`,
  formatUndoLast: (amount: string): string => `Undo last ${amount}`,
  customAmount: 'Custom amount',
  drinks: 'Drinks',
  fromWatch: 'From your watch',
  empty: { title: 'No drinks logged', message: 'Add one with the buttons below.' },
  entry: {
    addTitle: 'Add a drink',
    editTitle: 'Edit drink',
    amount: 'Amount',
    presets: 'Common sizes',
    updated: 'Drink updated',
    missing: { title: 'This drink isn’t here', message: 'It may have been moved or removed.' },
  },
  presetNames: { glass: 'Glass', mug: 'Mug', can: 'Can', bottle: 'Bottle', pint: 'Pint' },
  presets: {
    label: 'Add a drink',
    names: { tea: 'Tea', coffee: 'Coffee', squash: 'Squash' },
    create: 'Your own drink',
    ownTitle: 'Edit your own drinks',
    namePlaceholder: 'Such as “Gym bottle”',
    figuresHint: 'Add the figures for the whole drink, and it will count in Food too.',
  },
  goal: {
    title: 'Daily goal',
    label: 'Water each day',
    hint: 'If your clinician has given you a fluid target or limit, use that.',
    updated: 'Goal updated',
  },
  week: {
    title: 'Last 7 days',
    formatEarlierTitle: (endDate: string): string => `7 days to ${endDate}`,
    formatAverage: (amount: string, dayCount: number): string =>
      `Average ${amount} over ${formatCount(dayCount, 'logged day')}`,
    empty: 'Nothing logged on these days',
  },
};
