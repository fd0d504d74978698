import * as z from 'zod';
import { allowBlank, createTypedNumberSchema } from '../forms';
import { roundTo } from '../numbers';
import { AMOUNT_FRACTION_DIGIT_COUNT } from './display';

export function formatAmountInput(amount: number | null): string {
  return String(amount ?? '');
}

/** Refuses an amount that would be displayed as a different one. Blank text becomes null. */
export function createAmountSchema(): z.ZodType<number | null, string> {
  return allowBlank(
    createTypedNumberSchema(
      z
        .number()
        .positive()
        .max(1_000_000)
        .refine((amount) => roundTo(amount, AMOUNT_FRACTION_DIGIT_COUNT) === amount),
      'Enter a number above 0, such as 500 or 2.5.',
    ),
  );
}
