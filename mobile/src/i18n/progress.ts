export const progressText = {
  title: 'Progress',
  empty: {
    title: 'Your progress starts here',
    weightMessage: 'Add a weight and this page shows how it changes over time.',
    doseMessage: 'Log a dose and it appears on your timeline.',
    doseAction: 'Open Medication',
    disabledMessage: 'Turn on Weight or Medication in Settings to see a timeline.',
  },
};
