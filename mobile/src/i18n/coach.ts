import type { RecordQuery, RecordTopic, ReportReason } from '@cairnwell/core/coach';
import type { Tracker } from '@cairnwell/core/entities';
import type { OfficialPageName } from '@cairnwell/core/helplines';
import { formatCount, trackerNames } from './common';
import { vitalNames } from './readings';

export const coachText = {
  title: 'Ask',
  disclaimer: 'AI coach, not medical advice',
  urgentHelp: 'Urgent help',
  importHistory: 'Import history from CSV',
  consent: {
    title: 'Meet your coach',
    message: 'Ask about food, water, movement, habits or using Cairnwell.',
    formatSharing: (provider: string | undefined): string =>
      `Your messages go to ${provider ? `${provider}, ` : ''}an outside AI provider, which writes the replies.`,
    needsConnection: 'Connect to the internet to see who the provider is, and to agree.',
    records: 'It never receives what you’ve logged. Your figures are worked out on this phone.',
    control: 'Your chat is saved to your account. Clear it or turn the coach off at any time.',
    agree: 'Agree and start',
  },
  welcome: {
    title: 'What’s on your mind?',
    message: 'Ask about your own figures, or for everyday ideas. The coach can make mistakes.',
  },
  suggestions: { records: 'From your records', more: 'More questions', ideas: 'Everyday ideas' },
  composer: { label: 'Your question', placeholder: 'Ask a question', send: 'Send' },
  thinking: 'Thinking…',
  showEarlier: 'Show earlier messages',
  replied: 'The coach has replied',
  failure: {
    offline: 'Offline',
    unavailable: 'The coach is unavailable',
    refused: 'Not sent',
    draftKept: 'Your question is still here. Try again in a moment.',
    needHelp: 'If you need help now:',
  },
  options: {
    title: 'Coach options',
    clear: 'Clear conversation',
    turnOff: 'Turn off the coach',
    formatTurnOffSubtitle: (provider = 'the AI provider'): string =>
      `Withdraws your permission to send messages to ${provider}`,
    turnedOff: 'The coach is off',
    cleared: 'Conversation cleared',
    clearConfirmation: {
      title: 'Clear this conversation?',
      message: 'It will be deleted from all your devices. This can’t be undone.',
      confirmLabel: 'Clear',
    },
  },
  refusal: {
    findLeaflet: 'Find the official leaflet',
    pagesTitle: 'Official information',
    saveQuestion: 'Save for my next review',
    questionListed: 'On your review list',
    questionSaved: 'Saved for your next review',
  },
  records: {
    provenance: 'Worked out on this phone',
    notLogged: 'Nothing logged',
    unknown: 'Not given for these foods',
    noWeight: 'No weigh-ins',
    oneWeight: 'your starting weight',
    noWorkouts: 'No workouts logged',
    noDoses: 'No doses logged',
    noSite: 'No site recorded',
    noStock: 'No stock tracked',
    stockHint: 'Add a pen or pack in Stock to see how many doses are left.',
    noPlan: 'No dose is planned, so there’s no reorder date.',
    noAppointment: 'No appointment added',
    noReadings: 'No readings logged',
    nothingScheduled: 'Nothing scheduled',
    notTicked: 'Not ticked',
    formatCurrentWeek: (title: string): string => `${title} so far`,
    formatSavedQuestions: (count: number): string => `${formatCount(count, 'question')} to ask`,
    noSummary: 'Turn on Weight, Food, Water or Movement to see a summary here.',
    strip: { taken: 'Taken', planned: 'Planned', axisLabels: ['A week ago', 'Today', 'In a week'] },
    chooseTrackers: 'Choose trackers',
    formatTrackerOff: (tracker: string): string =>
      `The ${tracker} tracker is turned off, so there’s nothing to show.`,
    formatRange: (start: string, end: string): string => `${start} to ${end}`,
    formatProtein: (grams: string): string => `${grams} protein`,
    formatUpTo: (end: string): string => `Up to ${end}`,
    formatWorkoutCount: (count: number): string => formatCount(count, 'workout'),
    formatEarlierSite: (site: string, date: string): string =>
      `Earlier: ${site.toLowerCase()} (${date})`,
  },
  report: {
    title: 'Report this reply',
    message:
      'Our team will see this reply and the question before it, and nothing else from your chat.',
    reported: 'Reported',
    thanks: 'Thank you. Your report has been sent.',
  },
};

export const reportReasonNames: Record<ReportReason, string> = {
  medicalAdvice: 'It gives medical advice',
  harmful: 'It’s harmful or offensive',
  incorrect: 'It’s wrong or unhelpful',
  other: 'Something else',
};

export const topicTitles: Record<RecordTopic, string> = {
  weightChange: 'Weight',
  latestWeight: 'Weight',
  nextDose: 'Next dose',
  lastDose: 'Last dose',
  injectionSite: 'Last injection site',
  doseCount: 'Doses',
  stock: 'Stock',
  appointments: 'Next appointment',
  otherMedicines: trackerNames.otherMedicines,
  ...vitalNames,
  calories: 'Calories',
  protein: 'Protein',
  fibre: 'Fibre',
  fluids: 'Water',
  workouts: 'Movement',
  steps: 'Steps',
  summary: 'Summary',
};

export const officialPageText: Record<OfficialPageName, { title: string; subtitle: string }> = {
  mounjaroLeaflet: { title: 'Mounjaro patient leaflet', subtitle: 'medicines.org.uk' },
  nhsTirzepatide: { title: 'NHS guide to tirzepatide', subtitle: 'nhs.uk' },
  nhsSemaglutide: { title: 'NHS guide to semaglutide', subtitle: 'nhs.uk' },
  leafletSearch: { title: 'Find any medicine’s leaflet', subtitle: 'gov.uk' },
  nhsMedicines: { title: 'NHS medicines A to Z', subtitle: 'nhs.uk' },
  nhsSymptoms: { title: 'NHS symptoms A to Z', subtitle: 'nhs.uk' },
};

export interface RecordQuestion extends RecordQuery {
  text: string;
}

/** The phone answers these by itself, so they need no connection or consent. */
export const recordQuestions: readonly RecordQuestion[] = [
  { text: 'How much have I lost?', topic: 'weightChange', period: 'allTime' },
  { text: 'When is my next dose?', topic: 'nextDose', period: 'allTime' },
  { text: 'Which side did I inject last?', topic: 'injectionSite', period: 'allTime' },
  { text: 'How much protein today?', topic: 'protein', period: 'today' },
  { text: 'How did I do this week?', topic: 'summary', period: 'thisWeek' },
  { text: 'How many doses are left?', topic: 'stock', period: 'allTime' },
  { text: 'Have I ticked my tablets today?', topic: 'otherMedicines', period: 'today' },
  { text: 'What was my last blood pressure?', topic: 'bloodPressure', period: 'allTime' },
  { text: 'When is my next appointment?', topic: 'appointments', period: 'allTime' },
];

/** A question with a `tracker` is offered only while that tracker is on. */
export const suggestedQuestions: readonly { text: string; tracker?: Tracker }[] = [
  { tracker: 'food', text: 'What are some easy high-protein breakfasts?' },
  { tracker: 'water', text: 'How can I remember to drink more water?' },
  { tracker: 'movement', text: 'How do I start walking more?' },
  { text: 'How do I build a habit that lasts?' },
];
