import type * as z from 'zod';
import { doseEntrySchema, MAX_DOSE_MG, MAX_NOTE_LENGTH, MAX_SKIP_REASON_LENGTH } from '../entities';
import { createEntryTimeSchema, createOptionalTextSchema, createTypedNumberSchema } from '../forms';
import { roundTo } from '../numbers';
import type { EntryTime, Timestamp } from '../time';
import type { DoseDetails } from './doses';
import { DOSE_FRACTION_DIGIT_COUNT } from './medicines';

// Schemas are built inside functions, so that importing this module does not evaluate zod.

export interface DoseFormValues extends Omit<
  DoseDetails,
  'doseMg' | 'skipReason' | 'note' | 'entryTime'
> {
  doseMg: string;
  skipReason: string;
  note: string;
  /** Null means the time of submission. */
  entryTime: EntryTime | null;
}

export function createStrengthSchema(): z.ZodType<number, string> {
  return createTypedNumberSchema(
    doseEntrySchema.shape.doseMg,
    `Enter a number above 0 and no more than ${MAX_DOSE_MG}.`,
  ).refine(
    (doseMg) => roundTo(doseMg, DOSE_FRACTION_DIGIT_COUNT) === doseMg,
    `Use no more than ${DOSE_FRACTION_DIGIT_COUNT} decimal places.`,
  );
}

export function createDoseFormSchema(
  getNow: () => Timestamp,
): z.ZodType<DoseDetails, DoseFormValues> {
  return doseEntrySchema
    .pick({ drugName: true, status: true, injectionSite: true, plannedDate: true, packId: true })
    .partial({ plannedDate: true, packId: true })
    .extend({
      doseMg: createStrengthSchema(),
      skipReason: createOptionalTextSchema(MAX_SKIP_REASON_LENGTH),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
      entryTime: createEntryTimeSchema(getNow),
    })
    .refine(({ status, skipReason }) => status === 'taken' || skipReason !== null, {
      path: ['skipReason'],
      message: 'Choose a reason or write your own.',
    });
}
