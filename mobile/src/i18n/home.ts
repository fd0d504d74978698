const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getGreeting(hour: number): string {
  if (hour < AFTERNOON_START_HOUR) return 'Good morning';
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}

export const homeText = {
  formatGreeting: (hour: number, displayName: string | null): string =>
    displayName ? `${getGreeting(hour)}, ${displayName}` : getGreeting(hour),
  formatWeek: (weekNumber: number): string => `Week ${weekNumber}`,
  firstLog: {
    title: 'Log your first entry',
    message: 'Start with any card below.',
  },
  firstLogSaved: { title: 'First entry saved', message: 'Tap any card to see more.' },
  noTrackers: {
    title: 'All trackers are off',
    message: 'Turn one on to start logging. Anything you logged before is still here.',
  },
  noSimpleTrackers: {
    title: 'Nothing to show here',
    message: 'The trackers that Simple Home shows are off. Your other trackers are in Log.',
  },
  chooseTrackers: 'Choose trackers',
};
