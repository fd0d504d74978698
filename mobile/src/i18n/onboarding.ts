export const onboardingText = {
  continue: 'Continue',
  ageGate: {
    title: 'When were you born?',
    introduction: 'We ask everyone, to check that Cairnwell is right for you.',
    label: 'Date of birth',
    hint: 'For example, 27 3 1975',
    parts: { day: 'Day', month: 'Month', year: 'Year' },
    formatConfirmationTitle: (date: string): string => `Were you born on ${date}?`,
    confirmation: {
      message: 'If so, you can’t use Cairnwell yet, and we’ll delete the account you started.',
      confirmLabel: 'Yes, that’s right',
      cancelLabel: 'Change the date',
    },
  },
  underAge: {
    title: 'Cairnwell is for adults',
    introduction:
      'Sorry, you need to be 18 or over. We’ve deleted the account you started and haven’t kept your date of birth. After an under-18 date, a phone can’t set up an account for 24 hours.',
    supportTitle: 'If you’d like to talk',
    support:
      'A GP, a school nurse or an adult you trust can help with questions about food, weight or how you feel. Childline is free and confidential on 0800 1111.',
  },
  consent: {
    title: 'Your health information',
    introduction: 'What you log is health information, so we need your permission to keep it.',
    points: {
      content: {
        title: 'What we keep',
        body: 'What you log or import: medicines, appointments, measurements, blood pressure and glucose, food, drinks, movement, symptoms, mood, periods and notes.',
      },
      purpose: {
        title: 'What it’s for',
        body: 'Showing your records and keeping your devices in step. It’s never sold or used for adverts.',
      },
      control: {
        title: 'You stay in control',
        body: 'You can withdraw your permission at any time. We’ll offer you a copy of your data, then delete your account.',
      },
    },
    statement: 'Do you agree to Cairnwell storing and using your health information in this way?',
    alreadyGiven: 'You already agreed on another device, so your account was kept.',
    agree: 'I agree',
    decline: 'I don’t agree',
    confirmation: {
      title: 'Delete your new account?',
      message:
        'Cairnwell can’t work without this permission. You’re welcome to sign up again later.',
      confirmLabel: 'Delete account',
      cancelLabel: 'Go back',
    },
  },
  firstSync: {
    title: 'Fetching your records',
    message: 'This should only take a moment.',
    failureTitle: 'We couldn’t fetch your records',
  },
  featurePicker: {
    title: 'What would you like to track?',
    introduction: 'Keep what’s useful. You can change this at any time in Settings.',
    emptySelection: 'Choose at least one to get started.',
  },
  finish: 'Finish',
  skip: 'Skip for now',
  importHistory: 'Import my history',
  incomplete: {
    steps: {
      medication: {
        title: 'Leave out your medicine?',
        message:
          'To save it we need its strength and the date of a dose. You can also add it later.',
      },
      weight: {
        title: 'Leave out this weight?',
        message:
          'A weight that’s unfinished, or a starting weight without its date, can’t be saved.',
      },
      details: {
        title: 'Leave out this answer?',
        message: 'One of your answers needs checking before it can be saved. We’ll keep the rest.',
      },
    },
    confirmLabel: 'Leave it out',
    cancelLabel: 'Complete it',
  },
  startDate: 'Start date',
  formatStep: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  medication: {
    title: 'What were you prescribed?',
    introduction: 'Home will show your next dose. Always follow your clinician’s instructions.',
    formatRoutine: (interval: string): string =>
      `${interval}. You can change this later in your plan.`,
    stage: 'Treatment',
    stages: [
      { value: true, label: 'Already started' },
      { value: false, label: 'Not started yet' },
    ],
    lastDose: 'Last dose',
    recentDays: 'Recent days',
    firstDose: 'First dose',
    startDateHint: 'Optional. The day of your first dose, to count your weeks from.',
  },
  weight: {
    title: 'Your weight',
    introduction: 'Home will show the change since you started. You can hide it at any time.',
    today: 'Weight today',
    starting: 'Starting weight',
    startingHint: 'Leave this blank if you’re starting today.',
  },
  details: {
    title: 'Nearly there',
    introduction: 'All of this is optional. You can change it later in Settings.',
    reminders: 'Reminders',
    doseReminder: 'Dose',
    formatDoseTime: (time: string): string => `On dose days at ${time}`,
    aboutYou: 'A little about you',
  },
};
