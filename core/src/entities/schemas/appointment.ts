import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../constants';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  recordShape,
  timestampSchema,
} from '../fields';

export const appointmentSchema = z.object({
  ...recordShape,
  date: localDateSchema,
  time: localTimeSchema.nullable(),
  clinician: createTextSchema(MAX_NAME_LENGTH).nullable(),
  /** Null when the user wants no reminder; 0 is the day itself. */
  reminderLeadDays: z.int().min(0).max(60).nullable(),
  createdAt: timestampSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** A record of its own, so that two devices can each add a question. */
export const reviewQuestionSchema = z.object({
  ...recordShape,
  text: createTextSchema(MAX_NOTE_LENGTH),
  /** Null means the next appointment, whenever that is. */
  appointmentId: idSchema.nullable(),
  isAsked: z.boolean(),
  createdAt: timestampSchema,
});
export type ReviewQuestion = z.infer<typeof reviewQuestionSchema>;
