import * as z from 'zod';
import {
  DRINK_ML_RANGE,
  WATER_GOAL_ML_RANGE,
  createRangeSchema,
  type VolumeUnit,
} from '../entities';
import { createEntryTimeSchema, createTypedNumberSchema } from '../forms';
import { formatNumber } from '../numbers';
import type { EntryTime, Timestamp } from '../time';
import {
  convertMlToVolume,
  convertVolumeToMl,
  ML_PER_FLUID_OUNCE,
  VOLUME_UNIT_SYMBOLS,
} from '../units';

/** Rounds both bounds inwards, so that each is accepted when typed as shown. */
function formatRangeMessage(rangeMl: { min: number; max: number }, unit: VolumeUnit): string {
  const mlPerUnit = unit === 'ml' ? 1 : ML_PER_FLUID_OUNCE;
  const min = formatNumber(Math.ceil((rangeMl.min * 10) / mlPerUnit) / 10, 1);
  const max = formatNumber(Math.floor((rangeMl.max * 10) / mlPerUnit) / 10, 1);
  return `Enter an amount from ${min} to ${max} ${VOLUME_UNIT_SYMBOLS[unit]}.`;
}

/** Parses text in `unit` to ml. An unchanged amount keeps `storedMl`, which fl oz would round. */
export function createVolumeSchema(
  rangeMl: { min: number; max: number },
  unit: VolumeUnit,
  storedMl: number | undefined,
): z.ZodType<number, string> {
  const mlSchema = z
    .number()
    .transform((amount) =>
      storedMl !== undefined && amount === convertMlToVolume(storedMl, unit)
        ? storedMl
        : convertVolumeToMl(amount, unit),
    )
    .pipe(createRangeSchema(rangeMl));
  return createTypedNumberSchema(mlSchema, formatRangeMessage(rangeMl, unit));
}

/** `amount` is typed in `unit` and parsed to ml. */
export function createDrinkFormSchema(
  unit: VolumeUnit,
  getNow: () => Timestamp,
  storedMl?: number,
): z.ZodType<
  { amount: number; entryTime: EntryTime },
  { amount: string; entryTime: EntryTime | null }
> {
  return z.object({
    amount: createVolumeSchema(DRINK_ML_RANGE, unit, storedMl),
    entryTime: createEntryTimeSchema(getNow),
  });
}

/** `amount` is typed in `unit` and parsed to ml. */
export function createWaterGoalFormSchema(
  unit: VolumeUnit,
  storedMl: number,
): z.ZodType<{ amount: number }, { amount: string }> {
  return z.object({ amount: createVolumeSchema(WATER_GOAL_ML_RANGE, unit, storedMl) });
}
