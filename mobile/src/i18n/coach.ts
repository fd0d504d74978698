import type { ReportReason } from '@cairnwell/core/coach';
import type { Tracker } from '@cairnwell/core/entities';

export const coachText = {
  title: 'Ask',
  disclaimer: 'AI coach, not medical advice',
  importHistory: 'Import history from CSV',
  consent: {
    title: 'Meet your coach',
    message: 'Ask about food, water, movement, habits or using Cairnwell.',
    sharing: 'Your messages go to an outside AI provider, which writes the replies.',
    records: 'The coach can’t see or change anything you’ve logged.',
    control: 'Your chat is saved to your account. Clear it or turn the coach off at any time.',
    agree: 'Agree and start',
  },
  welcome: {
    title: 'What’s on your mind?',
    message: 'The coach can make mistakes, and can’t see what you’ve logged.',
  },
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
    turnOffSubtitle: 'Withdraws your permission to send messages to the AI provider',
    turnedOff: 'The coach is off',
    cleared: 'Conversation cleared',
    clearConfirmation: {
      title: 'Clear this conversation?',
      message: 'It will be deleted from all your devices. This can’t be undone.',
      confirmLabel: 'Clear',
    },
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

/** A question with a `tracker` is offered only while that tracker is on. */
export const suggestedQuestions: readonly { text: string; tracker?: Tracker }[] = [
  { tracker: 'food', text: 'What are some easy high-protein breakfasts?' },
  { tracker: 'water', text: 'How can I remember to drink more water?' },
  { tracker: 'movement', text: 'How do I start walking more?' },
  { text: 'How do I build a habit that lasts?' },
];
