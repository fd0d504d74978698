import * as z from 'zod';
import { HEIGHT_CM_RANGE, type WeightUnit } from '../entities';
import { formatNumber, parseTypedNumber } from '../numbers';
import { convertFeetToCm, INCHES_PER_FOOT, splitIntoFeetAndInches } from '../units';

/** The text of a height field. Only the parts of the user's unit are read. */
export interface HeightInput {
  cm: string;
  feet: string;
  inches: string;
}

type HeightParseResult = { cm: number | null } | { message: string };

/** Returns the field text for `cm`, or blank text for null. */
export function createHeightInput(cm: number | null): HeightInput {
  if (cm === null) return { cm: '', feet: '', inches: '' };
  const { feet, inches } = splitIntoFeetAndInches(cm);
  return { cm: formatNumber(cm, 1), feet: String(feet), inches: String(inches) };
}

function validateHeight(cm: number | null, example: string): HeightParseResult {
  const isInRange = cm !== null && cm >= HEIGHT_CM_RANGE.min && cm <= HEIGHT_CM_RANGE.max;
  return isInRange ? { cm } : { message: `Enter your height, like ${example}.` };
}

function parseCentimetres({ cm }: HeightInput): HeightParseResult {
  return cm === '' ? { cm: null } : validateHeight(parseTypedNumber(cm), '168 cm');
}

function parseFeetAndInches(input: HeightInput): HeightParseResult {
  if (input.feet === '' && input.inches === '') return { cm: null };
  const feet = parseTypedNumber(input.feet);
  const inches = parseTypedNumber(input.inches || '0');
  // "5.6" may mean 5 ft 6 in or 5 ft 7.2 in.
  if (feet === null || !Number.isInteger(feet))
    return { message: 'Enter whole feet, and the rest in inches.' };
  if (inches === null || inches >= INCHES_PER_FOOT)
    return { message: `Enter fewer than ${INCHES_PER_FOOT} inches.` };
  return validateHeight(convertFeetToCm(feet, inches), '5 ft 6 in');
}

/** Parses a height field into cm; blank becomes null. Those who weigh in stones type feet. */
export function createOptionalHeightInputSchema(
  weightUnit: WeightUnit,
): z.ZodType<number | null, HeightInput> {
  const partSchema = z.string().trim();
  return z
    .object({ cm: partSchema, feet: partSchema, inches: partSchema })
    .transform((input, context) => {
      const result = weightUnit === 'kg' ? parseCentimetres(input) : parseFeetAndInches(input);
      if ('cm' in result) return result.cm;
      context.addIssue(result.message);
      return z.NEVER;
    });
}
