export const logText = {
  title: 'Log',
  tiles: { dose: 'Dose', drink: 'Drink', exercise: 'Exercise', checkin: 'Check-in' },
  discreetDoseTitles: { taken: 'Dose taken', skipped: 'Dose skipped' },
  formatLoggingFor: (dateText: string): string => `Logging for ${dateText}`,
  formatAtLeast: (amountText: string): string => `at least ${amountText}`,
  neverLogged: 'Nothing logged yet',
  formatLastLogged: (dateTimeText: string): string => `Last logged ${dateTimeText}`,
};
