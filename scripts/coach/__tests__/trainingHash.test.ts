import { TRAINING_HASH } from '@cairnwell/core/coach/classifier';
import { expect, it } from 'vitest';
import { hashExamples, readExamples } from '../readExamples';

it('the model was trained from the current examples and normalisation', () => {
  expect(TRAINING_HASH, 'run `npm run coach:train`').toBe(hashExamples(readExamples()));
});
