import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SIGN_IN_METHOD_NAMES, type IdentityProvider } from '@cairnwell/core/accounts';
import { jwtVerify } from 'jose';
import type { Provider } from 'oidc-provider';
import { LOOPBACK_ADDRESS } from '../environment';
import { CLIENT_ID, createOpenIdProvider } from './openIdProvider';
import { handleInteraction } from './signInPage';

const APPLE_TEAM_ID = 'DEVTEAM001';

interface IdentityServer {
  /** Server environment variables that select these issuers. */
  settings: Record<string, string>;
  providers: Record<IdentityProvider, Provider>;
  /** Signs the identity tokens of both issuers. */
  signingKey: KeyObject;
  stop(): Promise<void>;
}

/** Starts loopback OpenID issuers that stand in for Apple and Google. Port 0 selects a free port. */
export async function startIdentityServer(port: number): Promise<IdentityServer> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address();
  const origin = `http://127.0.0.1:${typeof address === 'object' ? address?.port : port}`;

  const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const providers = {
    apple: createOpenIdProvider(origin, 'apple', signingKey),
    google: createOpenIdProvider(origin, 'google', signingKey),
  };
  // Apple's client secret is a JWT that the server signs with its team's key.
  const expectedClaims = {
    issuer: APPLE_TEAM_ID,
    subject: CLIENT_ID,
    audience: providers.apple.issuer,
  };
  providers.apple.Client.prototype.compareClientSecret = (secret) =>
    jwtVerify(secret, appleKeys.publicKey, expectedClaims).then(
      () => true,
      () => false,
    );

  server.on('request', (request, response) => {
    const originalUrl = request.url ?? '';
    const name = originalUrl.startsWith('/apple/') ? 'apple' : 'google';
    const url = originalUrl.replace(`/${name}/`, '/');
    // Apple has redirected this document, so sign-in must not depend on it.
    if (name === 'apple' && url.startsWith('/.well-known/')) {
      response.writeHead(302, { location: '/moved' }).end();
      return;
    }
    // oidc-provider derives its mount path from the difference between these two.
    Object.assign(request, { originalUrl, url });
    const result = url.startsWith('/interaction/')
      ? handleInteraction(providers[name], SIGN_IN_METHOD_NAMES[name], request, response)
      : providers[name].callback()(request, response);
    result.catch((error: unknown) => response.writeHead(400).end(String(error)));
  });

  return {
    providers,
    signingKey,
    settings: {
      APPLE_ISSUER: providers.apple.issuer,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID,
      APPLE_KEY_ID: 'DEVKEY0001',
      APPLE_PRIVATE_KEY: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      GOOGLE_ISSUER: providers.google.issuer,
      GOOGLE_CLIENT_ID: CLIENT_ID,
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
