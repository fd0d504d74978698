import { createPrivateKey } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';
import type { ServerConfig } from '../../config';
import { computeKeyedHash } from '../../keyedHash';
import { createInvalidTokenError } from './identityTokens';
import { createAppleMetadata, sendProviderRequest } from './openIdIssuer';
import { getCallbackPath } from './relayRoutes';

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Apple requires that deleting an account revokes its refresh token. */
interface AppleTokenClient {
  /** Returns the refresh token of `subject`, encrypted with a key derived from `AUTH_SECRET`. */
  exchangeCode(code: string | undefined, subject: string): Promise<string>;
  revokeToken(encryptedRefreshToken: string): Promise<void>;
}

async function createClientCredentials(config: ServerConfig): Promise<Record<string, string>> {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_PRIVATE_KEY)
    throw new Error('APPLE_CLIENT_ID and its key are required for Apple token requests');
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuer(APPLE_TEAM_ID)
    .setSubject(APPLE_CLIENT_ID)
    .setAudience(config.APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(APPLE_PRIVATE_KEY));
  return { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
}

export function createAppleTokenClient(config: ServerConfig): AppleTokenClient {
  const metadata = createAppleMetadata(config.APPLE_ISSUER);
  const encryptionKey = Buffer.from(
    computeKeyedHash(config.AUTH_SECRET, 'refreshTokenKey'),
    'base64url',
  );
  return {
    async exchangeCode(code, subject) {
      if (!code) throw createInvalidTokenError();
      const text = await sendProviderRequest(metadata.token_endpoint, {
        ...(await createClientCredentials(config)),
        grant_type: 'authorization_code',
        redirect_uri: config.PUBLIC_URL + getCallbackPath('apple'),
        code,
      });
      const tokens = tokenResponseSchema.parse(JSON.parse(text));
      // The response came from Apple directly, so its signature adds nothing.
      if (decodeJwt(tokens.id_token).sub !== subject) throw createInvalidTokenError();
      return new CompactEncrypt(Buffer.from(tokens.refresh_token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey);
    },

    async revokeToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, encryptionKey);
      await sendProviderRequest(metadata.revocation_endpoint, {
        ...(await createClientCredentials(config)),
        token: Buffer.from(plaintext).toString(),
        token_type_hint: 'refresh_token',
      });
    },
  };
}
