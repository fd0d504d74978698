import { formatCount } from './common';

export const healthStoreNames = { appleHealth: 'Apple Health', healthConnect: 'Health Connect' };

/** Health Connect gives only a package name. An app that is not listed shows that name. */
export const androidSourceNames = new Map([
  ['android', 'This phone'],
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.oceanwing.smarthome', 'EufyLife'],
  ['com.ouraring.oura', 'Oura'],
  ['com.renpho.health', 'Renpho Health'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.strava', 'Strava'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

/** Replaces a health store's own name for an activity, given in lower case. */
export const activityNames = new Map([
  ['biking stationary', 'Exercise bike'],
  ['elliptical', 'Cross-trainer'],
  ['football american', 'American football'],
  ['football australian', 'Australian football'],
  ['high intensity interval training', 'HIIT'],
  ['hiking', 'Hike'],
  ['jump rope', 'Skipping'],
  ['running treadmill', 'Treadmill run'],
  ['soccer', 'Football'],
  ['swim bike run', 'Triathlon'],
  ['swimming open water', 'Open-water swim'],
  ['track and field', 'Athletics'],
]);

export const healthText = {
  title: 'Connected sources',
  accessNames: {
    granted: 'Connected',
    withoutVitals: 'Blood pressure and glucose not connected',
    undetermined: 'Not connected',
    denied: 'No access',
    unavailable: 'Not available on this phone',
  },
  grantAccess: 'Grant access',
  continueToPrompt: 'Continue',
  showSteps: 'Show steps',
  formatInstall: (storeName: string): string => `Get ${storeName}`,
  manageAccess: 'Manage access',
  importNow: 'Import now',
  importFinished: 'Everything is up to date',
  formatLeftOut: (trackerNames: readonly string[]): string =>
    `Nothing was imported for ${trackerNames.join(' or ')}, which you’ve turned off in Settings`,
  importFailed: 'Some data couldn’t be imported. Cairnwell will try again when you next open it.',
  workouts: 'Workouts',
  formatPromptTitle: (storeName: string): string => `Connect ${storeName}`,
  promptMessage:
    'See your steps, and bring in workouts and readings from your scales and other apps. What you import is saved to your account.',
  formatDeniedMessage: (storeName: string): string =>
    `Cairnwell can’t read anything from ${storeName}. Allow it there to see your steps and import readings and workouts.`,
  formatNotGranted: (storeName: string): string => `No access to ${storeName}`,
  formatUnavailable: (storeName: string): string =>
    `${storeName} isn’t on this phone, or needs an update. You can still add readings and workouts yourself.`,
  vitals: {
    title: 'Blood pressure and glucose',
    message:
      'Bring in readings from your monitor, meter and other apps. What you import is saved to your account.',
    notGranted: 'No access to blood pressure or glucose',
  },
  switchNotice:
    'Turning a source off keeps out whatever it records until you turn it on again. What you already have stays.',
  empty: {
    title: 'No sources yet',
    formatMessage: (storeName: string): string =>
      `Let your scales or fitness app share with ${storeName}, and it will appear here.`,
  },
  formatRecordCount: (count: number, isWorkout: boolean): string =>
    formatCount(count, isWorkout ? 'workout' : 'reading'),
  formatSwitchLabel: (kindName: string, sourceLabel: string): string =>
    `${kindName} from ${sourceLabel}`,
  formatSkipped: (count: number): string =>
    `${formatCount(count, 'entry was', 'entries were')} outside the range Cairnwell accepts and left out.`,
};
