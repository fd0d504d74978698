import * as z from 'zod';
import { localDateSchema } from '../entities';
import type { LocalDate } from '../time';

export interface TypedDate {
  day: string;
  month: string;
  year: string;
}

const datePartSchema = z.string().trim();

/** Parses a typed date of birth. A two-digit year is refused, because its century is ambiguous. */
export function createDateOfBirthSchema(today: LocalDate): z.ZodType<LocalDate, TypedDate> {
  return z
    .object({ day: datePartSchema, month: datePartSchema, year: datePartSchema })
    .refine(({ day, month, year }) => day && month && year, 'Enter the day, month and year.')
    .refine(({ year }) => /^\d{4}$/.test(year), 'Enter all four digits of the year.')
    .transform(
      ({ day, month, year }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    )
    .pipe(
      z
        .string()
        .refine(
          (date) => localDateSchema.safeParse(date).success,
          'That isn’t a real date. Check the day, month and year.',
        )
        .refine((date) => date <= today, 'Enter a date in the past.'),
    );
}
