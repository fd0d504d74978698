import { createHash, randomUUID, type KeyObject } from 'node:crypto';
import type { IdentityProof, IdentityProvider } from '@cairnwell/core/accounts';
import { SignJWT, type JWTPayload } from 'jose';
import type { Provider } from 'oidc-provider';
import { CLIENT_ID } from './openIdProvider';

/** A server redeems these authorization codes only with this `PUBLIC_URL`. */
export const PROOF_PUBLIC_URL = 'http://127.0.0.1';

export async function issueAppleCode(issuer: Provider, accountId: string): Promise<string> {
  const client = await issuer.Client.find(CLIENT_ID);
  if (!client) throw new Error(`issuer has no client with clientId=${CLIENT_ID}`);
  const grant = new issuer.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid');
  return new issuer.AuthorizationCode({
    accountId,
    client,
    grantId: await grant.save(),
    gty: 'authorization_code',
    scope: 'openid',
    redirectUri: `${PROOF_PUBLIC_URL}/auth/apple/callback`,
  }).save();
}

/** Returns what the app posts after a sign-in, by default for a new subject, without a browser. */
export async function createIdentityProof(
  issuers: { providers: Record<IdentityProvider, Provider>; signingKey: KeyObject },
  provider: IdentityProvider,
  { sub = randomUUID(), ...claims }: JWTPayload,
): Promise<IdentityProof> {
  const nonce = randomUUID();
  const idToken = await new SignJWT({
    iss: issuers.providers[provider].issuer,
    aud: CLIENT_ID,
    sub,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(issuers.signingKey);
  return { idToken, nonce, code: await issueAppleCode(issuers.providers.apple, sub) };
}
