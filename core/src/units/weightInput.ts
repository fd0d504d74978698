import * as z from 'zod';
import { MEASUREMENT_RANGES, type WeightUnit } from '../entities/constants';
import { clampNumber, formatNumber, parseTypedNumber } from '../numbers';
import {
  convertStonesToKg,
  KG_PER_POUND,
  KG_PER_STONE,
  POUNDS_PER_STONE,
  splitIntoStonesAndPounds,
} from './weight';

const MAX_POUND_ROUNDING_KG = 0.05 * KG_PER_POUND;

/** The text of a weight field. Only the parts of the user's unit are read. */
export interface WeightInput {
  kg: string;
  stones: string;
  pounds: string;
}

type WeightParseResult = { kg: number | null } | { message: string };

/** Returns the field text for `kg`, or blank text for null. */
export function createWeightInput(kg: number | null): WeightInput {
  if (kg === null) return { kg: '', stones: '', pounds: '' };
  const { stones, pounds } = splitIntoStonesAndPounds(kg);
  return { kg: formatNumber(kg, 1), stones: String(stones), pounds: String(pounds) };
}

/** True when one more digit would exceed the highest weight, so that typing can move to pounds. */
export function isStonesTextComplete(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) * 10 * KG_PER_STONE > MEASUREMENT_RANGES.weight.max;
}

function validateRange(kg: number | null, unit: WeightUnit): WeightParseResult {
  const { min, max } = MEASUREMENT_RANGES.weight;
  if (kg !== null && kg >= min && kg <= max) return { kg };
  const bounds =
    unit === 'kg'
      ? `${min} and ${max} kg`
      : `${Math.ceil(min / KG_PER_STONE)} and ${Math.floor(max / KG_PER_STONE)} st`;
  return { message: `Enter a weight between ${bounds}.` };
}

function parseWeightInput(input: WeightInput, unit: WeightUnit): WeightParseResult {
  if ((unit === 'kg' ? input.kg : input.stones + input.pounds).trim() === '') return { kg: null };
  if (unit === 'kg') return validateRange(parseTypedNumber(input.kg), unit);
  const stones = parseTypedNumber(input.stones.trim() || '0');
  const pounds = parseTypedNumber(input.pounds.trim() || '0');
  if (stones === null || pounds === null) return validateRange(null, unit);
  // "13.5" may mean 13 st 5 lb or 13 st 7 lb. Its ".5" is in `pounds` if the focus has advanced.
  if (!Number.isInteger(stones) || /^[.,]/.test(input.pounds))
    return { message: 'Enter whole stones, and the rest in pounds.' };
  if (stones > 0 && pounds >= POUNDS_PER_STONE) {
    return { message: `Enter fewer than ${POUNDS_PER_STONE} pounds.` };
  }
  // A weight at a bound of the range is shown to 0.1 lb, which can lie just outside it.
  const kg = convertStonesToKg(stones, pounds);
  const boundedKg = clampNumber(kg, MEASUREMENT_RANGES.weight.min, MEASUREMENT_RANGES.weight.max);
  return validateRange(Math.abs(boundedKg - kg) <= MAX_POUND_ROUNDING_KG ? boundedKg : kg, unit);
}

/** Parses a weight field into kg. A blank field becomes null. */
export function createOptionalWeightInputSchema(
  unit: WeightUnit,
): z.ZodType<number | null, WeightInput> {
  return z
    .object({ kg: z.string(), stones: z.string(), pounds: z.string() })
    .transform((input, context) => {
      const result = parseWeightInput(input, unit);
      if ('kg' in result) return result.kg;
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    });
}

/** Parses a weight field into kg. */
export function createWeightInputSchema(unit: WeightUnit): z.ZodType<number, WeightInput> {
  return createOptionalWeightInputSchema(unit).pipe(z.number('Enter a weight.'));
}
