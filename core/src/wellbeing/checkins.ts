import * as z from 'zod';
import {
  deriveRecordId,
  SYMPTOMS,
  wellbeingCheckinSchema,
  type EntityFields,
  type Symptom,
} from '../entities';
import { createMergedNoteSchema } from '../forms';
import type { LocalDate } from '../time';

/** The values of each scale, lowest first. */
export const CHECKIN_RATINGS = [1, 2, 3, 4, 5] as const;
export const CHECKIN_SCALES = ['mood', 'energy', 'appetite', 'foodNoise'] as const;
export type CheckinScale = (typeof CHECKIN_SCALES)[number];

export type CheckinAnswers = Required<Omit<EntityFields<'wellbeingCheckin'>, 'date'>>;

export interface CheckinFormValues extends Record<CheckinScale, number | null> {
  isPeriodDay: boolean;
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

/** Any one answer makes a check-in. */
export function hasAnyAnswer(answers: CheckinAnswers): boolean {
  return (
    CHECKIN_SCALES.some((scale) => answers[scale] !== null) ||
    answers.isPeriodDay ||
    answers.symptoms.length > 0 ||
    answers.note !== null
  );
}

export function createCheckinFormSchema(
  storedNote?: string | null,
): z.ZodType<CheckinAnswers, CheckinFormValues> {
  return wellbeingCheckinSchema
    .omit({ id: true, updatedAt: true, date: true })
    .extend({ note: createMergedNoteSchema(storedNote) });
}
