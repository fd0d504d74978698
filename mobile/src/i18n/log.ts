import { formatCount } from './common';

export const logText = {
  title: 'Log',
  tiles: { dose: 'Dose', drink: 'Drink', exercise: 'Exercise', checkin: 'Check-in' },
  discreetDoseTitles: { taken: 'Dose taken', skipped: 'Dose skipped' },
  formatLoggingFor: (dateText: string): string => `Logging for ${dateText}`,
  formatAtLeast: (amountText: string): string => `at least ${amountText}`,
  tilesLabel: 'Add an entry',
  formatTileLabel: (title: string, dateText: string | undefined): string =>
    `Log ${title.toLowerCase()}${dateText ? ` for ${dateText}` : ''}`,
  formatForDay: (dateText: string): string => `For ${dateText.replace('Yesterday', 'yesterday')}`,
  backToToday: 'back to today',
  linksTitle: 'History and more',
  diary: {
    title: 'Diary',
    calendar: 'Calendar',
    entries: 'Diary entries',
    today: 'today',
    doseDay: 'dose day',
    formatEntryCount: (count: number): string => formatCount(count, 'entry', 'entries'),
    earlierDays: 'Earlier days',
    laterDays: 'Later days',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    empty: { title: 'Nothing logged', subtitle: 'Tap a tile above to add to this day.' },
  },
};
