import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { createValidationError } from '../../http/httpError';
import { normalizePassword } from './passwords';

/** A lower score means fewer than a million guesses: a listed password, a sequence or a repeat. */
const MIN_SCORE = 2;

// The limits bound the synchronous work that one request can cause.
const estimator = new ZxcvbnFactory({
  dictionary: { passwords: dictionary['passwords-common'], product: ['cairnwell'] },
  graphs: adjacencyGraphs,
  maxLength: 32,
  l33tMaxSubstitutions: 8,
});

/** Throws a validation error for `fieldName` if `password` is among the first that anyone tries. */
export function assertPasswordStrength(password: string, fieldName: string): void {
  if (estimator.check(normalizePassword(password)).score >= MIN_SCORE) return;
  const message = 'That password is too easy to guess. Try three random words.';
  throw createValidationError([{ path: [fieldName], message }]);
}
