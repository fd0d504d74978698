import { expect, it } from 'vitest';
import { calculateAge, codeSchema, emailSchema } from '..';

it.each([
  ['2009-03-08', '2027-03-07', 17],
  ['2009-03-08', '2027-03-08', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2009-12-31', '2027-01-01', 17],
])('calculates the age of someone born %s on %s as %d', (dateOfBirth, today, expectedAge) => {
  expect(calculateAge(dateOfBirth, today)).toBe(expectedAge);
});

it('normalises an email address', () => {
  expect(emailSchema.parse(" Sam.O'Neill+1@Example.co.uk ")).toBe("sam.o'neill+1@example.co.uk");
});

it.each(['sam', 'a@example.test,b@example.test', 'a@example.test\nBcc: b@example.test'])(
  'refuses email=%j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

it('accepts exactly six digits as a code', () => {
  const codes = ['012345', '12345', '1234567', '12345a'];
  expect(codes.filter((code) => codeSchema.safeParse(code).success)).toEqual(['012345']);
});
