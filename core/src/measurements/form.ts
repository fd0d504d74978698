import * as z from 'zod';
import { MEASUREMENT_RANGES, type MeasurementKind, type WeightUnit } from '../entities';
import { createEntryTimeSchema, createTypedNumberSchema } from '../forms';
import { formatNumber } from '../numbers';
import type { EntryTime, Timestamp } from '../time';
import { createWeightInput, createWeightInputSchema, type WeightInput } from '../units';
import { formatAmount, getDisplayUnit } from './display';
import type { MeasurementEntry } from './readings';

/** A weight is typed into `weight`, and every other kind into `amount`. */
interface MeasurementInput {
  weight: WeightInput;
  amount: string;
}

export interface MeasurementFormValues extends MeasurementInput {
  entryTime: EntryTime | null;
}

export function createMeasurementInput(
  kind: MeasurementKind,
  value: number | null,
  weightUnit: WeightUnit,
): MeasurementInput {
  if (kind === 'weight' || value === null) return { weight: createWeightInput(value), amount: '' };
  const amount = getDisplayUnit(kind, weightUnit).convertToAmount(value);
  return { weight: createWeightInput(null), amount: formatNumber(amount, 1) };
}

/** Returns the lowest and highest whole amounts of the display unit that can be stored. */
export function getAmountRange(
  kind: MeasurementKind,
  weightUnit: WeightUnit,
): { min: number; max: number } {
  const { convertToAmount } = getDisplayUnit(kind, weightUnit);
  const { min, max } = MEASUREMENT_RANGES[kind];
  return { min: Math.ceil(convertToAmount(min)), max: Math.floor(convertToAmount(max)) };
}

function createAmountSchema(
  kind: MeasurementKind,
  weightUnit: WeightUnit,
): z.ZodType<number, string> {
  const unit = getDisplayUnit(kind, weightUnit);
  const { min, max } = getAmountRange(kind, weightUnit);
  return createTypedNumberSchema(
    z
      .number()
      .min(min)
      .max(max)
      .transform((amount) => unit.convertToStoredValue(amount)),
    `Enter a number between ${min} and ${formatAmount(max, unit)}.`,
  );
}

/** Returns the typed value in the storage unit, or null while it is blank or invalid. */
export function parseMeasurementInput(
  kind: MeasurementKind,
  { weight, amount }: MeasurementInput,
  weightUnit: WeightUnit,
): number | null {
  const result =
    kind === 'weight'
      ? createWeightInputSchema(weightUnit).safeParse(weight)
      : createAmountSchema(kind, weightUnit).safeParse(amount);
  return result.data ?? null;
}

export function createMeasurementFormSchema(
  kind: MeasurementKind,
  weightUnit: WeightUnit,
  getNow: () => Timestamp,
): z.ZodType<MeasurementEntry, MeasurementFormValues> {
  const shape = {
    weight: z.custom<WeightInput>(),
    amount: z.string(),
    entryTime: createEntryTimeSchema(getNow),
  };
  return kind === 'weight'
    ? z
        .object({ ...shape, weight: createWeightInputSchema(weightUnit) })
        .transform(({ weight, entryTime }) => ({ value: weight, entryTime }))
    : z
        .object({ ...shape, amount: createAmountSchema(kind, weightUnit) })
        .transform(({ amount, entryTime }) => ({ value: amount, entryTime }));
}
