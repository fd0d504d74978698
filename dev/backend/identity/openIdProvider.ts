import { randomUUID, type KeyObject } from 'node:crypto';
import type { IdentityProvider } from '@cairnwell/core/accounts';
import { interactionPolicy, Provider } from 'oidc-provider';
import { createMemoryAdapter } from './memoryAdapter';

export const CLIENT_ID = 'cairnwell-development';
const TTL_SECONDS = 3600;
const APPLE_ROUTES = {
  authorization: '/auth/authorize',
  token: '/auth/token',
  revocation: '/auth/revoke',
  jwks: '/auth/keys',
};
const MODEL_NAMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'];

/** Returns an issuer at `<origin>/<name>`, whose subject is the email address that the user enters. */
export function createOpenIdProvider(
  origin: string,
  name: IdentityProvider,
  signingKey: KeyObject,
): Provider {
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }));
  return new Provider(`${origin}/${name}`, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: randomUUID(),
        token_endpoint_auth_method: 'client_secret_post',
        // A native client may redirect over HTTP to any loopback port.
        application_type: 'native',
        redirect_uris: [`http://127.0.0.1/auth/${name}/callback`],
        response_types: ['code id_token', 'id_token'],
        grant_types: ['authorization_code', 'implicit', 'refresh_token'],
      },
    ],
    routes: name === 'apple' ? APPLE_ROUTES : {},
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { path: `/${name}`, sameSite: 'lax' } },
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: false,
    features: {
      devInteractions: { enabled: false },
      revocation: { enabled: true, allowedPolicy: () => true },
    },
    interactions: { policy, url: (_context, { uid }) => `/${name}/interaction/${uid}` },
    pkce: { required: () => false },
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    ttl: Object.fromEntries(MODEL_NAMES.map((modelName) => [modelName, TTL_SECONDS])),
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({
        sub: accountId,
        email: accountId,
        email_verified: name === 'apple' ? 'true' : true,
      }),
    }),
    // The default error page loads a web font.
    renderError(context, output) {
      context.body = output;
    },
  });
}
