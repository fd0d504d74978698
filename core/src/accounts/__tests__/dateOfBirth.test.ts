import { expect, it } from 'vitest';
import { createDateOfBirthSchema } from '..';

it.each([
  ['27', '3', '1975', '1975-03-27'],
  [' 1', '01', '1980', '1980-01-01'],
  ['29', '2', '2000', '2000-02-29'],
  ['29', '2', '1999', 'That isn’t a real date. Check the day, month and year.'],
  ['3', '27', '1975', 'That isn’t a real date. Check the day, month and year.'],
  ['27', '3', '75', 'Enter all four digits of the year.'],
  ['', '3', '1975', 'Enter the day, month and year.'],
  ['8', '1', '2027', 'Enter a date in the past.'],
])('parses day=%s month=%s year=%s as %s', (day, month, year, expected) => {
  const result = createDateOfBirthSchema('2027-01-07').safeParse({ day, month, year });
  expect(result.data ?? result.error?.issues[0]?.message).toBe(expected);
});
