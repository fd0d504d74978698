import type * as z from 'zod';
import { supplyPackSchema, type EntityFields } from '../entities';
import { createTypedNumberSchema } from '../forms';

/** The fields of a pack that the user chooses. */
export type PackSettings = Omit<EntityFields<'supplyPack'>, 'drugName' | 'createdAt'>;

export interface PackFormValues extends Omit<PackSettings, 'doseCount'> {
  doseCount: string;
}

/** `openedDate` may be in the future: it marks the first dose that counts, and logs nothing. */
export function createPackFormSchema(): z.ZodType<PackSettings, PackFormValues> {
  const { doseCount } = supplyPackSchema.shape;
  return supplyPackSchema
    .pick({ openedDate: true, useByDate: true, reorderLeadDays: true })
    .extend({
      doseCount: createTypedNumberSchema(
        doseCount,
        `Enter a whole number from ${doseCount.minValue} to ${doseCount.maxValue}.`,
      ),
    })
    .refine(({ openedDate, useByDate }) => useByDate === null || useByDate >= openedDate, {
      path: ['useByDate'],
      message: 'This is before the opened date. Check both dates.',
    });
}
