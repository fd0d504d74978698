import * as z from 'zod';
import { MAX_TIMESTAMP } from './constants';

/** In Unicode mode the surrogate range matches only unpaired surrogates. */
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export const idSchema = z.uuid().lowercase();
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const utcOffsetMinutesSchema = z.int().min(-1080).max(1080);
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'Enter a date after 1900.');
export const localTimeSchema = z.iso.time({ precision: -1 });

/** Fields that every synchronised record has. */
export const recordShape = { id: idSchema, updatedAt: timestampSchema };

/** Trimmed, non-empty text that PostgreSQL can store: no NUL and no unpaired surrogate. */
export function createTextSchema(maxLength: number, emptyMessage = 'Fill this in.'): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text),
      'This has a character that cannot be saved.',
    );
}

export function createRangeSchema(range: { min: number; max: number }): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

/** `source` is an entry source (`app`, `watch`, `import`) or a health-store bundle id. */
export const provenanceShape = {
  source: createTextSchema(255),
  sourceLabel: createTextSchema(255).nullable(),
  externalId: createTextSchema(255).nullable(),
};
