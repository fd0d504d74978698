import type { Symptom } from '@cairnwell/core/entities';
import type { CheckinScale } from '@cairnwell/core/wellbeing';
import { joinDetails } from './common';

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

export const scaleNames: Record<CheckinScale, string> = { mood: 'Mood', energy: 'Energy' };

const RATING_NAMES: Record<CheckinScale, readonly string[]> = {
  mood: ['Very low', 'Low', 'OK', 'Good', 'Great'],
  energy: ['Very low', 'Low', 'OK', 'Good', 'High'],
};

export function formatRating(scale: CheckinScale, rating: number): string {
  return RATING_NAMES[scale][rating - 1] ?? String(rating);
}

/** Returns "Good mood". */
export function formatRatingPhrase(scale: CheckinScale, rating: number): string {
  return `${formatRating(scale, rating)} ${scaleNames[scale].toLowerCase()}`;
}

/** Returns "Good mood · Low energy". */
export function formatRatings({ mood, energy }: Record<CheckinScale, number | null>): string {
  return joinDetails(
    mood !== null && formatRatingPhrase('mood', mood),
    energy !== null && formatRatingPhrase('energy', energy),
  );
}

export const wellbeingText = {
  checkIn: 'Check in',
  prompt: 'How are you feeling today?',
  editToday: 'Edit today’s check-in',
  editTitle: 'Edit check-in',
  symptoms: 'Symptoms, if any',
  note: 'Note',
  notePlaceholder: 'Anything to add?',
  save: 'Save check-in',
  saved: 'Check-in saved',
  ratingsMissing: 'A check-in needs both mood and energy.',
  remove: 'Remove check-in',
  removed: 'Check-in removed',
  history: 'History',
  noCheckin: 'no check-in',
  formatRecentTitle: (dayCount: number): string => `Last ${dayCount} days`,
  recentHint: 'Mood above, energy below. Tap a day to fill it in or change it.',
  formatRatingLabel: (name: string, rating: number): string => `${name}, ${rating} of 5`,
  empty: {
    title: 'No check-ins yet',
    message: 'Tap Check in to note your mood, energy and any symptoms. It takes a few seconds.',
  },
  help: { title: 'Feeling unwell or worried?', subtitle: 'See who you can call' },
};
