import type * as z from 'zod';
import {
  localDateSchema,
  supplyPackSchema,
  type MedicationPlan,
  type SupplyPack,
} from '../entities';
import { createTypedNumberSchema } from '../forms';
import type { LocalDate } from '../time';

/** Weekly injections are usually dispensed four doses at a time. Other pack sizes vary. */
const WEEKLY_PACK_DOSE_COUNT = 4;
const DEFAULT_REORDER_LEAD_DAYS = 7;

/** The fields of a pack that the user chooses. */
export interface PackSettings extends Pick<
  SupplyPack,
  'doseCount' | 'useByDate' | 'reorderLeadDays'
> {
  openedDate: LocalDate;
}

export interface PackFormValues extends Omit<PackSettings, 'doseCount'> {
  doseCount: string;
}

export function createPackFormValues(
  plan: MedicationPlan,
  pack: SupplyPack | undefined,
  today: LocalDate,
): PackFormValues {
  return {
    doseCount: String(pack?.doseCount ?? (plan.intervalDays === 7 ? WEEKLY_PACK_DOSE_COUNT : '')),
    openedDate: pack?.openedDate ?? today,
    useByDate: pack?.useByDate ?? null,
    reorderLeadDays: pack ? pack.reorderLeadDays : DEFAULT_REORDER_LEAD_DAYS,
  };
}

/** `openedDate` may be in the future: it marks the first dose that counts, and logs nothing. */
export function createPackFormSchema(): z.ZodType<PackSettings, PackFormValues> {
  const { doseCount } = supplyPackSchema.shape;
  return supplyPackSchema
    .pick({ useByDate: true, reorderLeadDays: true })
    .extend({
      openedDate: localDateSchema,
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
