import * as z from 'zod';
import { GOAL_FIELDS, MAX_MERGED_NOTE_LENGTH } from '../constants';
import { createTextSchema, localDateSchema, recordShape } from '../fields';

/** The profile holds today's goal. This holds the one that applied until the day before `date`. */
export const goalChangeSchema = z.object({
  ...recordShape,
  field: z.enum(GOAL_FIELDS),
  date: localDateSchema,
  previousValue: z.int().min(0).max(100_000).nullable(),
});
export type GoalChange = z.infer<typeof goalChangeSchema>;

/** The user's own win. It belongs to the review week that contains `date`, from which its id derives. */
export const weeklyNoteSchema = z.object({
  ...recordShape,
  date: localDateSchema,
  text: createTextSchema(MAX_MERGED_NOTE_LENGTH).nullable(),
});
export type WeeklyNote = z.infer<typeof weeklyNoteSchema>;
