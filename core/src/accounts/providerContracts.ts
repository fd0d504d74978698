import * as z from 'zod';
import type { Endpoint } from '../api';
import { credentialsSchema } from './contracts';
import { IDENTITY_PROVIDERS } from './rules';

const MAX_TOKEN_LENGTH = 8192;

const providerSettingsSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  /** The server callback that receives the provider's `form_post`. */
  redirectUri: z.string(),
  /** The address to which that callback relays the response. */
  returnUrl: z.string(),
});
export type ProviderSettings = z.infer<typeof providerSettingsSchema>;

const identityProofSchema = z.object({
  idToken: z.string().min(1).max(MAX_TOKEN_LENGTH),
  /** The provider received the hexadecimal SHA-256 of this value. */
  nonce: z.string().min(32).max(128),
  /** Apple's authorization code. */
  code: z.string().min(1).max(MAX_TOKEN_LENGTH).optional(),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

export const listProvidersEndpoint = {
  method: 'GET',
  path: '/auth/providers',
  summary: 'List the configured identity providers',
  access: 'public',
  response: z.object({
    providers: z.array(providerSettingsSchema),
    /** Configured providers that the server cannot reach. Absent when there are none. */
    unavailableProviders: z.array(z.enum(IDENTITY_PROVIDERS)).optional(),
  }),
} satisfies Endpoint;

const providerSignInContract = {
  method: 'POST',
  access: 'public',
  body: identityProofSchema,
  response: credentialsSchema,
} as const;

/** Error codes: `invalid_identity_token`, `account_exists`, `provider_unavailable`. */
export const providerSignInEndpoints = {
  apple: { ...providerSignInContract, path: '/auth/apple', summary: 'Sign in with Apple' },
  google: { ...providerSignInContract, path: '/auth/google', summary: 'Sign in with Google' },
} satisfies Record<string, Endpoint>;
