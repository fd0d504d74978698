import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';

const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;
const APPLE_KEY_SETTINGS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const secureUrlSchema = z
  .url('must be a URL')
  .regex(SECURE_URL_PATTERN, 'must use https:// unless its host is loopback')
  .transform((url) => url.replace(/\/$/, ''));

function isAppleSigningKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

/** The environment variables of Apple and Google sign-in. */
export const identitySettingsShape = {
  PUBLIC_URL: secureUrlSchema,
  APP_LINK_URL: secureUrlSchema.optional(),
  APPLE_ISSUER: secureUrlSchema.default('https://appleid.apple.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isAppleSigningKey, 'must be the contents of a .p8 key file')
    .optional(),
  GOOGLE_ISSUER: secureUrlSchema.default('https://accounts.google.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
};

export function checkAppleSettings(
  settings: Record<string, unknown>,
  context: z.RefinementCtx,
): void {
  if (!settings.APPLE_CLIENT_ID) return;
  for (const name of APPLE_KEY_SETTINGS) {
    if (!settings[name])
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'is required with APPLE_CLIENT_ID',
      });
  }
}
