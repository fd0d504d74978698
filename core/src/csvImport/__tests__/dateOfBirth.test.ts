import { expect, test } from 'vitest';
import { describeText } from './support';

test('refuses a row dated before dateOfBirth', () => {
  const text = 'Date,Weight (kg)\n1976-05-13,95\n1976-05-14,94';
  expect(describeText(text, { dateOfBirth: '1976-05-14' })).toEqual([
    '1976-05-14 94 kg',
    'line 2 before_birth',
  ]);
});
