import { formatCount } from './common';

export const historyText = {
  pending: {
    screenTitle: 'Nearly ready',
    title: 'Getting your records',
    message: 'Your figures and reminders will appear once all your records are on this phone.',
    formatProgress: (count: number): string => `${formatCount(count, 'record')} so far`,
    offline: 'Paused until you’re back online.',
    failed: 'This is taking longer than usual. Cairnwell will keep trying.',
    unauthorized: 'Sign in again to get the rest.',
    log: 'Log something now',
  },
  future: {
    flag: 'Dated in the future',
    formatTitle: (count: number): string =>
      count === 1 ? 'Check this date' : `Check ${formatCount(count, 'date')}`,
    explanation:
      'A phone or scale may have had the wrong date. This entry is left out of your figures until its date is right.',
    alreadyLogged:
      'You’ve already logged this for that day. Choose another day, or remove this one.',
    save: 'Save new date',
    saved: 'Date changed',
    removed: 'Entry removed',
  },
};
