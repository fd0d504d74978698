export const logText = {
  title: 'Log',
  dose: 'Dose',
  neverLogged: 'Nothing logged yet',
  formatLastLogged: (dateTimeText: string): string => `Last logged ${dateTimeText}`,
};
