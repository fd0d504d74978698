import type {
  CustomSymptom,
  Symptom,
  SymptomSeverity,
  WellbeingCheckin,
} from '@cairnwell/core/entities';
import {
  CHECKIN_SCALES,
  type CheckinScale,
  type SymptomReference,
} from '@cairnwell/core/wellbeing';
import { formatCount, joinDetails } from './common';

export const symptomNames: Record<Symptom, string> = {
  nausea: 'Nausea',
  constipation: 'Constipation',
  fatigue: 'Fatigue',
  headache: 'Headache',
  vomiting: 'Vomiting',
  diarrhoea: 'Diarrhoea',
  heartburn: 'Heartburn',
  burping: 'Burping',
  bloating: 'Bloating',
  stomachPain: 'Stomach pain',
  dizziness: 'Dizziness',
  hairLoss: 'Hair loss',
  feelingCold: 'Feeling cold',
  poorSleep: 'Poor sleep',
  injectionSiteReaction: 'Injection-site reaction',
  other: 'Other',
};

/** A custom symptom that has not synced yet reads "Other". */
export function formatSymptomName(
  { symptom, customSymptomId }: SymptomReference,
  customSymptoms: readonly CustomSymptom[],
): string {
  return customSymptoms.find(({ id }) => id === customSymptomId)?.name ?? symptomNames[symptom];
}

export const severityNames: Record<SymptomSeverity, string> = {
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const scaleNames: Record<CheckinScale, string> = {
  mood: 'Mood',
  energy: 'Energy',
  appetite: 'Appetite',
  foodNoise: 'Food noise',
};

const RATING_NAMES: Record<CheckinScale, readonly string[]> = {
  mood: ['Very low', 'Low', 'OK', 'Good', 'Great'],
  energy: ['Very low', 'Low', 'OK', 'Good', 'High'],
  appetite: ['Very low', 'Low', 'Medium', 'Strong', 'Intense'],
  foodNoise: ['Zero', 'Quiet', 'Some', 'Loud', 'Non-stop'],
};

export function formatRating(scale: CheckinScale, rating: number): string {
  return RATING_NAMES[scale][rating - 1] ?? String(rating);
}

/** Returns "Good mood". */
export function formatRatingPhrase(scale: CheckinScale, rating: number): string {
  return `${formatRating(scale, rating)} ${scaleNames[scale].toLowerCase()}`;
}

/** Returns "Good mood · Low energy". */
export function formatRatings(ratings: Record<CheckinScale, number | null>): string {
  return joinDetails(
    ...CHECKIN_SCALES.map((scale) => {
      const rating = ratings[scale];
      return rating !== null && formatRatingPhrase(scale, rating);
    }),
  );
}

/** Returns the check-in's answers other than its ratings and note. */
export function listCheckinTags(checkin: WellbeingCheckin, tracksPeriodDays: boolean): string[] {
  const names = checkin.symptoms.map((symptom) => symptomNames[symptom]);
  return tracksPeriodDays && checkin.isPeriodDay ? [...names, wellbeingText.periodDay] : names;
}

export const wellbeingText = {
  checkIn: 'Check in',
  checkedIn: 'Checked in',
  options: { link: 'Options', title: 'Wellbeing options' },
  editTitle: 'Edit check-in',
  symptoms: 'Symptoms, if any',
  note: 'Note',
  notePlaceholder: 'Anything to add?',
  save: 'Save check-in',
  saved: 'Check-in saved',
  answerMissing: 'Answer at least one question to save a check-in.',
  foodNoiseHint: 'How much you found yourself thinking about food.',
  periodDay: 'Period day',
  periodSetting: { title: 'Track period days', subtitle: 'Adds a question to your check-in' },
  remove: 'Remove check-in',
  removed: 'Check-in removed',
  history: 'History',
  noCheckin: 'no check-in',
  formatRecentTitle: (dayCount: number): string => `Last ${dayCount} days`,
  recentHint: 'Mood above, energy below. Tap a day to fill it in or change it.',
  formatScaleEnds: (lowestName: string, highestName: string): string =>
    `1 is ${lowestName.toLowerCase()}, 5 is ${highestName.toLowerCase()}`,
  formatRatingLabel: (name: string, rating: number): string => `${name}, ${rating} of 5`,
  empty: {
    title: 'No check-ins yet',
    message:
      'Check in to note your mood, energy or appetite, or add a symptom when you notice one.',
  },
  help: { title: 'Feeling unwell or worried?', subtitle: 'See who you can call' },
};

export const wellbeingReportText = {
  formatLastDate: (date: string): string => `Last on ${date}`,
  formatAverageLabel: (scaleName: string): string => `Average ${scaleName.toLowerCase()}`,
  formatAverage: (average: string): string => `${average} out of 5`,
  formatBasis: (checkinCount: number, highestName: string): string =>
    `${formatCount(checkinCount, 'check-in')}; 5 is ${highestName.toLowerCase()}`,
  symptoms: 'Symptoms (own rating, if given)',
  formatSymptom: (name: string, ratings: readonly string[]): string =>
    ratings.length === 0 ? name : `${name} (${ratings.join(', ').toLowerCase()})`,
  none: 'No symptoms logged in this period.',
  empty: 'No check-ins or symptoms recorded in this period.',
  notesTitle: 'Check-in and symptom notes',
  note: 'Note',
  noNotes: 'No notes recorded in this period.',
};
