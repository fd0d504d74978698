import { formatNumber } from '@cairnwell/core/numbers';
import { formatCount } from './common';

const example = 'two Weetabix, a banana and a cup of tea';

export const speakText = {
  title: 'Speak',
  explainer: {
    title: 'Say what you ate',
    message:
      'Cairnwell needs the microphone and speech recognition to turn your words into foods. You check everything before it is saved.',
    privacy:
      'It listens only when you ask, and keeps no audio. If your phone can’t recognise speech by itself, it uses its own online service, such as Apple’s or Google’s.',
    allow: 'Continue',
    typeInstead: 'Type instead',
  },
  denied: {
    title: 'Microphone access is off',
    message:
      'To speak a meal, allow the microphone and speech recognition for Cairnwell in your phone’s settings. Or type it below.',
  },
  listening: {
    title: 'Listening',
    idleTitle: 'Ready to listen',
    prompt: `Say something like “${example}”.`,
    level: 'Microphone level',
    start: 'Start',
    stop: 'Stop',
    open: 'Start listening',
    more: 'Say more',
    discard: {
      title: 'Discard what you said?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    },
  },
  transcript: {
    label: 'What you had',
    placeholder: `Such as ${example}`,
    find: 'Find foods',
    empty: 'Say or type at least one food.',
    formatTooLong: (length: number, maxLength: number): string =>
      `That is ${formatNumber(length)} characters. Describe one meal in ${formatNumber(maxLength)} or fewer.`,
  },
  review: {
    title: 'Check foods and portions',
    noMatch: 'No match. Choose a food for this, or remove it.',
    choose: 'Choose a food',
    change: 'Change',
    excluded: 'Left out',
    include: 'Include',
    confirmAmount: 'Yes, that’s right',
    noItems: 'Nothing to save yet.',
    formatInclude: (text: string): string => `Include ${text}`,
    amountWarnings: {
      unusual: (portion: string): string => `That’s an unusual amount. Did you have ${portion}?`,
      ambiguous: (portion: string): string =>
        `Was the ${portion} for this food? If not, change the amounts.`,
    },
    editFigures: 'Edit figures',
    formatAlternatives: (phrase: string): string => `Suggestions for ${phrase}`,
    formatUnresolved: (count: number): string =>
      `Check ${formatCount(count, 'item')} above before you save.`,
    quotePhrase: (text: string): string => `“${text}”`,
    formatChoose: (text: string): string => `Choose a food for ${text}`,
    formatChange: (name: string): string => `Change ${name}`,
    formatPortion: (portion: string, name: string): string => `Portion of ${name}: ${portion}`,
  },
  errors: {
    permissionDenied: 'Cairnwell isn’t allowed to use the microphone.',
    unavailable:
      'Speech recognition is switched off or missing on this phone. You can type instead.',
    languageUnsupported:
      'This phone can’t recognise British English yet. Add it in your phone’s language settings, or type instead.',
    noSpeech: 'We didn’t hear anything. Hold the phone closer and try again.',
    network: 'This phone needs a connection to recognise speech. Try again, or type instead.',
    audioCapture: 'The microphone isn’t available. Close any app that is using it, then try again.',
    interrupted: 'Listening was interrupted. Try again when you’re ready.',
    busy: 'Speech recognition is busy. Wait a moment, then try again.',
    unknown: 'Listening stopped unexpectedly. Try again, or type instead.',
  },
};
