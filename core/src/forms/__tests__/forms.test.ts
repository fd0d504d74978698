import { expect, test } from 'vitest';
import * as z from 'zod';
import {
  allowBlank,
  createEntryTimeSchema,
  createOptionalTextSchema,
  createTypedNumberSchema,
} from '..';

const doseSchema = createTypedNumberSchema(z.number().positive().max(100), 'Check the dose.');
const NOW = Date.parse('2027-06-10T09:00:00Z');
const entryTimeSchema = createEntryTimeSchema(() => NOW);

test('a typed number accepts a decimal comma', () => {
  expect(doseSchema.parse('2,5')).toBe(2.5);
});

test.each(['250', '0', '', 'two'])('the typed number "%s" fails with one message', (text) => {
  expect(doseSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'Check the dose.' }]);
});

test('an optional field turns blank text into null, and still checks other text', () => {
  expect(allowBlank(doseSchema).parse('  ')).toBeNull();
  expect(allowBlank(doseSchema).safeParse('250').success).toBe(false);
});

test('optional text is trimmed, limited and free of NUL', () => {
  const schema = createOptionalTextSchema(5);
  expect(schema.parse(' away ')).toBe('away');
  expect(schema.safeParse('abroad').success).toBe(false);
  expect(schema.safeParse('a\0b').success).toBe(false);
});

test('a null entry time resolves to now, with the local offset', () => {
  expect(entryTimeSchema.parse(null)).toEqual({ timestamp: NOW, utcOffsetMinutes: 60 });
});

test.each([
  ['2072-01-01', 'Choose a time that is not in the future.'],
  ['1960-01-01', 'Choose a more recent date.'],
])('an entry dated %s is refused', (date, message) => {
  const { error } = entryTimeSchema.safeParse({ timestamp: Date.parse(date), utcOffsetMinutes: 0 });
  expect(error?.issues).toMatchObject([{ message }]);
});
