import { formatCount, preventPhraseBreaks } from './common';

const MIN_WEEK_COUNT = 2;

export const treatmentText = {
  resume: 'Resume',
  restart: 'Start treatment again',
  stopHeadlines: {
    paused: 'Treatment paused',
    finished: 'Treatment finished',
    stopped: 'Treatment stopped',
  },
  formatLastDoseDate: (date: string): string => `Last dose: ${date}`,
  formatPlannedStop: (isPause: boolean, date: string): string =>
    `${isPause ? 'Pausing' : 'Finishing'} on ${date}`,
  cancelStop: 'Keep my plan going',
  stopCancelled: 'Your plan carries on',
  formatLastDose: (medicine: string, date: string): string =>
    `Last dose: ${medicine}, ${preventPhraseBreaks(date)}`,
  stop: {
    title: 'Pause or finish',
    date: 'From',
    dateHint: 'No dose is planned on or after this day.',
    laterChanges: 'This also removes the plan changes that start on or after that day.',
    reasons: {
      paused: {
        label: 'Pause',
        explanation: 'Reminders stop until you resume. Your history shows the break.',
        action: 'Pause treatment',
        saved: 'Pause saved',
      },
      finished: {
        label: 'Finish',
        explanation: 'Reminders stop. Your history stays, and you can start again at any time.',
        action: 'Finish treatment',
        saved: 'Saved as finished',
      },
    },
  },
  history: {
    title: 'Plan history',
    summary: 'Every strength, change and break',
    hint: 'Tap a period to correct a mistake in it.',
    inferred: 'from your logged doses',
    unknownDate: 'Date not recorded',
    breakTitles: {
      paused: 'Paused',
      finished: 'Finished',
      unlogged: 'No doses logged',
      stopped: 'Stopped',
    },
    formatDates: (startDate: string, endDate: string | null): string => {
      if (endDate === null) return `From ${startDate}`;
      return endDate === startDate ? startDate : `${startDate} to ${endDate}`;
    },
    formatLength: (dayCount: number): string =>
      dayCount < 7 * MIN_WEEK_COUNT
        ? formatCount(dayCount, 'day')
        : formatCount(Math.round(dayCount / 7), 'week'),
  },
};
