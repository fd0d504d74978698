import * as z from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api';
import { idSchema, localDateSchema } from '../entities';
import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './rules';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);
const boundedPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
export const passwordSchema = boundedPasswordSchema.min(1, 'Enter your password.');
export const newPasswordSchema = boundedPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
export const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter all six digits.');

export const accountSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  /** The next step that the account must pass; `active` when none remains. */
  stage: z.enum(['ageGate', 'consent', 'active']),
});
export type Account = z.infer<typeof accountSchema>;

export const credentialsSchema = z.object({ token: z.string(), account: accountSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

/** Identifies one emailed code. It is identical in shape whether or not the email is registered. */
export const codeChallengeSchema = z.object({
  challengeId: idSchema,
  resendAfterSeconds: z.number(),
});
export type CodeChallenge = z.infer<typeof codeChallengeSchema>;

/** Error codes: `rate_limited`, `mail_unavailable`. */
export const registerEndpoint = {
  method: 'POST',
  path: '/auth/register',
  summary: 'Start an email registration and send its code',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: newPasswordSchema,
    /** The caller's previous challenge. Within its resend gap, its code confirms `password`. */
    challengeId: idSchema.optional(),
  }),
  response: codeChallengeSchema,
} satisfies Endpoint;

/** Error codes: `code_incorrect`, `code_expired`, `code_locked`, `challenge_not_found`. */
export const verifyCodeEndpoint = {
  method: 'POST',
  path: '/auth/verify-code',
  summary: 'Confirm a registration code and create the pending account',
  access: 'public',
  body: z.object({ challengeId: idSchema, code: codeSchema }),
  response: credentialsSchema,
} satisfies Endpoint;

/** Error codes: `rate_limited`, `mail_unavailable`, `challenge_not_found`. */
export const resendCodeEndpoint = {
  method: 'POST',
  path: '/auth/resend',
  summary: 'Replace the code of a challenge and send it',
  access: 'public',
  body: z.object({ challengeId: idSchema }),
  response: codeChallengeSchema,
} satisfies Endpoint;

/** Error codes: `invalid_credentials`, `rate_limited`. */
export const loginEndpoint = {
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with email and password',
  access: 'public',
  body: z.object({ email: emailSchema, password: passwordSchema }),
  response: credentialsSchema,
} satisfies Endpoint;

export const logoutEndpoint = {
  method: 'POST',
  path: '/auth/logout',
  summary: 'Revoke the bearer token',
  access: 'pending',
  response: emptyResponseSchema,
} satisfies Endpoint;

/** Idempotent. Error code: `under_age` (403), after which the pending account no longer exists. */
export const ageGateEndpoint = {
  method: 'POST',
  path: '/account/age-gate',
  summary: 'Submit the date of birth',
  access: 'pending',
  body: z.object({
    dob: localDateSchema,
    /** The device's offset, so that a birthday starts at the user's midnight. */
    utcOffsetMinutes: z.int().min(-720).max(840).optional(),
  }),
  response: accountSchema,
} satisfies Endpoint;

/** Idempotent. */
export const consentEndpoint = {
  method: 'POST',
  path: '/account/consent',
  summary: 'Consent to the processing of health data',
  access: 'pending',
  response: accountSchema,
} satisfies Endpoint;

/** `account` is null after the deletion. An account that is already active is kept and returned. */
export const declineConsentEndpoint = {
  method: 'POST',
  path: '/account/decline-consent',
  summary: 'Decline consent, which deletes a pending account',
  access: 'pending',
  response: z.object({ account: accountSchema.nullable() }),
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account and revoke its tokens',
  access: 'pending',
  response: emptyResponseSchema,
} satisfies Endpoint;
