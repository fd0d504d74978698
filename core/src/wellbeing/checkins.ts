import * as z from 'zod';
import {
  deriveRecordId,
  MAX_NOTE_LENGTH,
  SYMPTOMS,
  wellbeingCheckinSchema,
  type EntityFields,
  type Symptom,
} from '../entities';
import { createOptionalTextSchema } from '../forms';
import type { LocalDate } from '../time';

/** The values of `mood` and `energy`, lowest first. */
export const CHECKIN_RATINGS = [1, 2, 3, 4, 5] as const;
export type CheckinScale = 'mood' | 'energy';

export type CheckinAnswers = Omit<EntityFields<'wellbeingCheckin'>, 'date'>;

export interface CheckinFormValues extends Record<CheckinScale, number | null> {
  symptoms: Symptom[];
  note: string;
}

/** Every device derives the same id, so a date has at most one check-in. */
export function getCheckinId(date: LocalDate): string {
  return deriveRecordId('wellbeingCheckin', date);
}

/** Adds or removes `symptom`. The result is in the order of `SYMPTOMS`. */
export function toggleSymptom(symptoms: readonly Symptom[], symptom: Symptom): Symptom[] {
  return SYMPTOMS.filter((candidate) => symptoms.includes(candidate) !== (candidate === symptom));
}

function createRatingSchema(scale: CheckinScale): z.ZodType<number, number | null> {
  return wellbeingCheckinSchema.shape[scale].nullable().pipe(z.number(`Choose your ${scale}.`));
}

export function createCheckinFormSchema(): z.ZodType<CheckinAnswers, CheckinFormValues> {
  return z.object({
    mood: createRatingSchema('mood'),
    energy: createRatingSchema('energy'),
    symptoms: wellbeingCheckinSchema.shape.symptoms,
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}
