import * as z from 'zod';
import {
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  symptomEntrySchema,
  type EntityFields,
  type SymptomEntry,
  type SymptomSeverity,
} from '../entities';
import { createEntryTimeSchema, createOptionalTextSchema } from '../forms';
import { toLocalTime, type EntryTime, type Timestamp } from '../time';
import type { SymptomReference } from './symptoms';

export interface SymptomFormValues {
  choice: SymptomReference | null;
  severity: SymptomSeverity | null;
  entryTime: EntryTime | null;
  note: string;
}

/** A `storedEntry` without a time gains one only when the edit changes its time of day. */
export function createSymptomFormSchema(
  getNow: () => Timestamp,
  storedEntry?: SymptomEntry,
): z.ZodType<EntityFields<'symptomEntry'>, SymptomFormValues> {
  const { symptom, customSymptomId, severity } = symptomEntrySchema.shape;
  const choiceSchema = z.object({ symptom, customSymptomId }, 'Choose a symptom first.');
  const placeholderTime =
    storedEntry?.hasTime === false
      ? toLocalTime(storedEntry.at, storedEntry.utcOffsetMinutes)
      : null;
  return z
    .object({
      choice: choiceSchema.nullable().pipe(choiceSchema),
      severity,
      entryTime: createEntryTimeSchema(getNow),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    })
    .transform(({ choice, entryTime: { timestamp, utcOffsetMinutes }, ...fields }) => ({
      ...fields,
      ...choice,
      at: timestamp,
      utcOffsetMinutes,
      hasTime: toLocalTime(timestamp, utcOffsetMinutes) !== placeholderTime,
    }));
}

export function createSymptomNameSchema(
  existingNames: readonly string[],
): z.ZodType<{ name: string }, { name: string }> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH, 'Enter a name.').refine(
      (name) =>
        !existingNames.some((existingName) => existingName.toLowerCase() === name.toLowerCase()),
      'You already have a symptom with this name.',
    ),
  });
}
