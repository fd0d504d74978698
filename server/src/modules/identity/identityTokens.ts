import { createHash } from 'node:crypto';
import { emailSchema, type IdentityProof, type IdentityProvider } from '@cairnwell/core/accounts';
import { SECOND_MS } from '@cairnwell/core/time';
import { errors, jwtVerify } from 'jose';
import * as z from 'zod';
import type { ServerConfig } from '../../config';
import { usedNonces } from '../../db/schema/accounts';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { createAppleMetadata, createMetadataLoader, type MetadataLoader } from './openIdIssuer';

const CLOCK_TOLERANCE_SECONDS = 30;
/** jose's codes for a key set that could not be fetched; its other codes describe the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.unknown().optional(),
  email_verified: z.unknown().optional(),
});

export interface ProviderClient {
  provider: IdentityProvider;
  clientId: string;
  /** Accepted values of the `iss` claim. */
  issuers: string[];
  loadMetadata: MetadataLoader;
}

export interface VerifiedIdentity {
  subject: string;
  /** Null unless the provider has verified it. */
  email: string | null;
}

export function createInvalidTokenError(): HttpError {
  return new HttpError(
    401,
    'invalid_identity_token',
    'We couldn’t confirm that sign-in. Please try again.',
  );
}

/** Returns a client for each provider that has a client id. */
export function createProviderClients(config: ServerConfig): ProviderClient[] {
  const { APPLE_CLIENT_ID, APPLE_ISSUER, GOOGLE_CLIENT_ID, GOOGLE_ISSUER } = config;
  const clients: ProviderClient[] = [];
  if (APPLE_CLIENT_ID) {
    const metadata = createAppleMetadata(APPLE_ISSUER);
    clients.push({
      provider: 'apple',
      clientId: APPLE_CLIENT_ID,
      issuers: [APPLE_ISSUER],
      loadMetadata: () => Promise.resolve(metadata),
    });
  }
  if (GOOGLE_CLIENT_ID) {
    // Google's issuer appears with and without its scheme.
    const issuers = [GOOGLE_ISSUER, GOOGLE_ISSUER.replace(/^https?:\/\//, '')];
    const loadMetadata = createMetadataLoader(GOOGLE_ISSUER);
    clients.push({ provider: 'google', clientId: GOOGLE_CLIENT_ID, issuers, loadMetadata });
  }
  return clients;
}

/** Checks signature, issuer, audience, expiry and nonce, then marks the nonce as used. */
export async function redeemIdentityToken(
  { database, getNow }: AppDependencies,
  client: ProviderClient,
  { idToken, nonce }: IdentityProof,
): Promise<VerifiedIdentity> {
  const { getKey } = await client.loadMetadata();
  const { payload } = await jwtVerify(idToken, getKey, {
    algorithms: ['RS256'],
    issuer: client.issuers,
    audience: client.clientId,
    currentDate: new Date(getNow()),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    const isTokenInvalid =
      error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
    throw isTokenInvalid ? createInvalidTokenError() : error;
  });
  const claims = claimsSchema.safeParse(payload).data;
  const nonceHash = createHash('sha256').update(nonce).digest('hex');
  if (claims?.nonce !== nonceHash) throw createInvalidTokenError();

  const expiresAt = (claims.exp + CLOCK_TOLERANCE_SECONDS) * SECOND_MS;
  const { rowCount } = await database
    .insert(usedNonces)
    .values({ nonceHash, expiresAt })
    .onConflictDoNothing();
  if (rowCount !== 1) throw createInvalidTokenError();

  // Apple may send the flag as a string.
  const isEmailVerified = claims.email_verified === true || claims.email_verified === 'true';
  const email = isEmailVerified ? emailSchema.safeParse(claims.email).data : undefined;
  return { subject: claims.sub, email: email ?? null };
}
