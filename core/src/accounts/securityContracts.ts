import * as z from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api';
import { localDateSchema, timestampSchema } from '../entities';
import {
  newPasswordSchema,
  passwordSchema,
  registerEndpoint,
  verifyCodeEndpoint,
} from './contracts';
import { DELETION_KEYWORD, SIGN_IN_METHODS } from './rules';

export const deletionFormSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text): boolean => text.trim() === DELETION_KEYWORD,
      `Type ${DELETION_KEYWORD} in capital letters.`,
    ),
});

export const accountDetailsEndpoint = {
  method: 'GET',
  path: '/account',
  summary: 'Get the sign-in method, date of birth and time of consent',
  access: 'active',
  response: z.object({
    signInMethod: z.enum(SIGN_IN_METHODS),
    consentedAt: timestampSchema.nullable(),
    /** The date of birth. A 1.0.0 server omits it. */
    dob: localDateSchema.nullish(),
  }),
} satisfies Endpoint;

/** `password` takes effect only with the code of the returned challenge. */
export const forgotPasswordEndpoint = {
  ...registerEndpoint,
  path: '/auth/forgot-password',
  summary: 'Start a password reset and send its code',
} satisfies Endpoint;

/** Also has the error code `password_unchanged`. */
export const resetPasswordEndpoint = {
  ...verifyCodeEndpoint,
  path: '/auth/reset-password',
  summary: 'Confirm a reset code, replace the password and revoke every earlier token',
} satisfies Endpoint;

/** An incorrect `currentPassword` is a field error, because a 401 would end the session. */
export const changePasswordEndpoint = {
  method: 'POST',
  path: '/account/password',
  summary: 'Change the password and revoke every other token',
  access: 'active',
  body: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const logoutAllEndpoint = {
  method: 'POST',
  path: '/auth/logout-all',
  summary: 'Revoke every token of the account',
  access: 'active',
  response: emptyResponseSchema,
} satisfies Endpoint;
