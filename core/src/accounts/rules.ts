import type { LocalDate } from '../time';

export const MINIMUM_AGE_YEARS = 18;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_SECONDS = 600;
export const CODE_RESEND_GAP_SECONDS = 60;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

/** Returns completed years on `today`. A 29 February birthday falls on 1 March in common years. */
export function calculateAge(dateOfBirth: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) < dateOfBirth.slice(5) ? yearCount - 1 : yearCount;
}
