import type { LocalDate } from '../time';

export const MINIMUM_AGE_YEARS = 18;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_SECONDS = 600;
export const CODE_RESEND_GAP_SECONDS = 60;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const PENDING_ACCOUNT_LIFETIME_DAYS = 7;
export const SESSION_LIFETIME_DAYS = 180;
export const DELETION_KEYWORD = 'DELETE';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const SIGN_IN_METHODS = ['email', ...IDENTITY_PROVIDERS] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** Each completes the phrase "sign in with". */
export const SIGN_IN_METHOD_NAMES: Record<SignInMethod, string> = {
  email: 'your email and password',
  apple: 'Apple',
  google: 'Google',
};

/** Returns completed years on `today`. A 29 February birthday falls on 1 March in common years. */
export function calculateAge(dateOfBirth: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) < dateOfBirth.slice(5) ? yearCount - 1 : yearCount;
}

export function isUnderAge(dateOfBirth: LocalDate, today: LocalDate): boolean {
  return calculateAge(dateOfBirth, today) < MINIMUM_AGE_YEARS;
}
