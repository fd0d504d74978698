const NO_SCREEN_LOCK = 'Set a passcode in your phone’s settings first';

export const unlockMethodSummaries = {
  faceId: 'Open with Face\u00A0ID or your passcode',
  touchId: 'Open with Touch\u00A0ID or your passcode',
  biometrics: 'Open with your fingerprint, face or passcode',
  passcode: 'Open with your phone’s passcode',
  none: NO_SCREEN_LOCK,
};

export const privacyText = {
  title: 'Privacy',
  formatSummary: (isLockOn: boolean, isDiscreet: boolean): string =>
    `App lock ${isLockOn ? 'on' : 'off'} · Discreet mode ${isDiscreet ? 'on' : 'off'}`,
  notNow: 'Not now',
  lock: {
    title: 'App lock',
    delayLabel: 'When I leave the app, lock it',
    delayNames: { 0: 'At once', 1: 'After 1 minute', 5: 'After 5 minutes', 15: 'After 15 minutes' },
    note: 'For this phone only. Anyone who can unlock your phone can also unlock Cairnwell.',
    switcherNote: 'Cairnwell is hidden in the app switcher.',
    androidSwitcherNote: 'Cairnwell is hidden in the app switcher and in screenshots.',
    enablePrompt: 'Turn on app lock',
    disablePrompt: 'Turn off app lock',
    enabled: 'App lock is on',
    noScreenLock: NO_SCREEN_LOCK,
    failed: 'Your phone couldn’t confirm that it’s you. Try again, or use its passcode.',
  },
  lockScreen: {
    title: 'Cairnwell is locked',
    unlock: 'Unlock',
    prompt: 'Unlock Cairnwell',
    noScreenLock:
      'This phone no longer has a passcode, so it can’t check that it’s you. Your records are all still here.',
    turnOff: 'Turn off app lock and open',
  },
  lockOffer: {
    title: 'Keep this to yourself?',
    message:
      'Open Cairnwell with your face, fingerprint or passcode. You can change this in Settings.',
    accept: 'Lock the app',
    decline: 'No, thanks',
  },
  discreet: {
    title: 'Discreet mode',
    subtitle: 'Hide medicines and weight',
    note: 'On Home, the Log tab, widgets, your watch face and notifications, on all your devices. You still see everything inside each tracker.',
    offer: {
      title: 'Turn on discreet mode too?',
      message:
        'It hides medicine names and your weight on Home, Log, widgets, your watch and notifications.',
      confirmLabel: 'Turn on discreet mode',
    },
  },
};
