import * as z from 'zod';
import {
  createTextSchema,
  MAX_MERGED_NOTE_LENGTH,
  MAX_NOTE_LENGTH,
  utcOffsetMinutesSchema,
} from '../entities';
import { parseTypedNumber } from '../numbers';
import { createEntryTime, isAfterNow, type EntryTime, type Timestamp } from '../time';

/** Parses typed text and checks it with `valueSchema`. Every failure shows `message`. */
export function createTypedNumberSchema(
  valueSchema: z.ZodType<number, number>,
  message: string,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = valueSchema.safeParse(parseTypedNumber(text));
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Makes a text input optional: blank text becomes null. */
export function allowBlank<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return allowBlank(createTextSchema(maxLength));
}

/** Resolves null, which means "now", when the form is submitted, and refuses a future time. */
export function createEntryTimeSchema(
  getNow: () => Timestamp,
): z.ZodType<EntryTime, EntryTime | null> {
  return z
    .object({
      timestamp: z.number(),
      utcOffsetMinutes: utcOffsetMinutesSchema,
      hasTime: z.boolean().optional(),
    })
    .nullable()
    .transform((entryTime) => entryTime ?? createEntryTime(getNow()))
    .refine(({ timestamp }) => timestamp >= 0, 'Choose a more recent date.')
    .refine(
      (entryTime) => !isAfterNow(entryTime, getNow()),
      'Choose a time that is not in the future.',
    );
}

export function createEntryTimeFormSchema(
  getNow: () => Timestamp,
): z.ZodType<{ entryTime: EntryTime }, { entryTime: EntryTime | null }> {
  return z.object({ entryTime: createEntryTimeSchema(getNow) });
}

/** For a field whose concurrent edits are joined, which can take `storedNote` past the usual limit. */
export function createMergedNoteSchema(
  storedNote?: string | null,
): z.ZodType<string | null, string> {
  const isJoined = (storedNote?.length ?? 0) > MAX_NOTE_LENGTH;
  return createOptionalTextSchema(isJoined ? MAX_MERGED_NOTE_LENGTH : MAX_NOTE_LENGTH);
}
