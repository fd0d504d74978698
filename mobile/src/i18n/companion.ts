export const companionText = {
  setUp: 'Open to set up',
  trackerOff: 'Switched off',
  trackerOffHint: 'Turn it on in Settings',
  due: 'Due, not logged yet',
  overdueNote: 'Not logged. Check your leaflet or ask your clinician.',
  formatNextDose: (dateTime: string): string => `Next: ${dateTime}`,
  endReasons: { paused: 'Paused', finished: 'Finished' },
  nonePlanned: 'None planned',
  nonePlannedNote: 'No further dose is planned',
  hidden: 'Hidden',
  hiddenHint: 'Open Cairnwell to see it',
  formatUpdated: (time: string): string => `Updated ${time}`,
  settings: {
    title: 'Widgets and watch',
    widgetsTitle: 'Home Screen widgets',
    formatWidgetsHelp: (isMedicationEnabled: boolean): string =>
      `Touch and hold your Home Screen, open the list of widgets and choose Cairnwell. There is one each for ${isMedicationEnabled ? 'your next dose, ' : ''}water and weight.`,
    widgetsNote: 'Widgets refresh when you open Cairnwell, and show when that was.',
    watchTitle: 'Apple Watch',
    paired: 'Your watch is paired',
    unpaired: 'No watch is paired',
    formatWatchHelp: (isMedicationEnabled: boolean): string =>
      `With an iPhone and an Apple Watch, you can log ${isMedicationEnabled ? 'doses and ' : ''}water and record workouts away from your phone. Install Cairnwell from the Watch app.`,
  },
};
