// The fixtures hold invented values in real layouts. Their expected results are model-labelled.
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { roundTo } from '../../numbers';
import { toLocalDate, toLocalTime } from '../../time';
import { findReviewReasons } from '..';
import { readText } from './support';

const FIXTURE_DIRECTORY = new URL('./fixtures/', import.meta.url);
const readFixture = (fileName: string) =>
  readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');

test.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv')))('%s', (name) => {
  const expected = JSON.parse(readFixture(name.replace(/csv$/, 'expected.json')));
  const result = readText(readFixture(name), expected.options);
  const { rows, errors } = result;
  const reasons = findReviewReasons(result);
  expect(
    rows
      .filter(({ type }) => type === 'dose' || type === 'weight')
      .map((row) => ({
        ...row,
        [row.hasTime ? 'localDateTime' : 'localDate']:
          toLocalDate(row.timestamp) + (row.hasTime ? `T${toLocalTime(row.timestamp)}` : ''),
        weightKg: roundTo(row.value, 2),
        needsReview: reasons.has(row),
      })),
  ).toMatchObject(expected.rows);
  expect(errors).toMatchObject(expected.errors);
  expect(new Set(readText(readFixture(name)).questions.keys())).toEqual(
    new Set(expected.requiredOptions),
  );
});
