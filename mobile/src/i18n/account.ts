import { formatCount } from './common';

export const accountText = {
  security: {
    title: 'Sign-in & security',
    method: 'How you sign in',
    formatMethod: (methodName: string): string => `With ${methodName}`,
    changePassword: 'Change password',
    currentPassword: 'Current password',
    passwordNote: 'Changing your password signs you out on your other devices.',
    devicesTitle: 'Lost a phone?',
    devicesMessage:
      'Sign out everywhere, so that no device can reach your account until you sign in on it again. This doesn’t erase the records already on a lost phone.',
    signOutAll: 'Sign out of all devices',
    signOutAllPrompt: {
      title: 'Sign out of all devices?',
      message: 'This includes this phone. Your records stay in your account.',
    },
  },
  dataExport: {
    title: 'Export your data',
    subtitle: 'Take a copy as JSON or CSV',
    formats: {
      json: {
        title: 'Everything',
        description:
          'Your account, settings, entries, coach messages and all that you have shared, in one file.',
        action: 'Export as JSON',
      },
      csv: {
        title: 'Doses and weights',
        description: 'Opens in a spreadsheet, and can be imported back into Cairnwell.',
        action: 'Export as CSV',
      },
    },
    /** The CSV file holds doses and weights whether or not their trackers are on. */
    neutralCsv: {
      title: 'Spreadsheet',
      descriptions: {
        weight:
          'Your weights, and any other entries that can be imported back into Cairnwell, even from a tracker that is off.',
        medication:
          'Your doses, and any other entries that can be imported back into Cairnwell, even from a tracker that is off.',
        none: 'The entries that can be imported back into Cairnwell, even from a tracker that is off.',
      },
    },
    formatPartsNotice: (maxRowCount: number, partCount: number): string =>
      `One import takes up to ${formatCount(maxRowCount, 'row')}, and your file has more. To import it back, use these ${partCount} parts.`,
    formatPartAction: (partNumber: number): string => `Export part ${partNumber}`,
    note: 'These files hold health information and have no password. Take care where you send them.',
    unsyncedTitle: 'Some changes are missing',
    formatUnsyncedMessage: (changeCount: number): string =>
      `${formatCount(changeCount, 'change hasn’t', 'changes haven’t')} synced from this phone, and won’t be in the file.`,
    confirmUnsynced: 'Export anyway',
  },
  consents: {
    title: 'Your consents',
    subtitle: 'See or withdraw what you agreed to',
    formatGivenOn: (date: string): string => `You agreed on ${date}.`,
    healthTitle: 'Health information',
    healthMessage: 'We store what you log, to show it to you and keep your devices in step.',
    withdraw: 'Withdraw consent',
    coachTitle: 'AI coach',
    coachMessage: 'Your conversation goes to our AI provider. Your logged records never do.',
    coachNotGiven: 'Off. The coach asks before your first message.',
    withdrawCoach: 'Turn off the coach',
    coachWithdrawn: 'The coach is off',
    permissionsTitle: 'Phone permissions',
    permissionsMessage:
      'Your phone’s settings control notifications, the camera, the microphone, location and health data.',
  },
  withdrawal: {
    message:
      'Cairnwell can’t work without storing your health information, so withdrawing means deleting your account. Would you like a copy of your data first?',
    continue: 'Continue to deletion',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    consequences: [
      'You’re signed out everywhere, and your records are removed from this phone.',
      'Everything you have logged is erased, normally within minutes and always within 30 days.',
      'Recipes and ideas that you shared stay, with no link to you.',
    ],
    exportFirst: 'Export your data first',
    formatFieldLabel: (keyword: string): string => `Type ${keyword} to confirm`,
    confirm: 'Delete my account',
  },
};
