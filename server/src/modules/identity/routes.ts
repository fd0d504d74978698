import {
  listProvidersEndpoint,
  providerSignInEndpoints,
  SIGN_IN_METHOD_NAMES,
  type ProviderSettings,
} from '@cairnwell/core/accounts';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/clientNetwork';
import { HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createAuthRateLimiters } from '../accounts/rateLimiters';
import { createSession } from '../accounts/sessions';
import { createAppleTokenClient } from './appleTokens';
import { registerAssociationRoutes } from './associationRoutes';
import { createProviderClients, redeemIdentityToken, type ProviderClient } from './identityTokens';
import { findOrCreateUser } from './providerUsers';
import { getCallbackPath, getReturnUrl, registerRelayRoutes } from './relayRoutes';
import { registerReturnPageRoutes } from './returnPageRoutes';

export function registerIdentityRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, database, getNow } = dependencies;
  const clients = createProviderClients(config);
  const appleTokenClient = createAppleTokenClient(config);
  const { signInByAddress } = createAuthRateLimiters(dependencies);

  async function loadSettings({
    provider,
    clientId,
    loadMetadata,
  }: ProviderClient): Promise<ProviderSettings> {
    return {
      provider,
      clientId,
      authorizationEndpoint: (await loadMetadata()).authorization_endpoint,
      redirectUri: config.PUBLIC_URL + getCallbackPath(provider),
      returnUrl: getReturnUrl(config),
    };
  }

  registerEndpoint(app, listProvidersEndpoint, async ({ request }) => {
    const providers: ProviderSettings[] = [];
    for (const result of await Promise.allSettled(clients.map(loadSettings))) {
      if (result.status === 'fulfilled') providers.push(result.value);
      else request.log.error({ err: result.reason }, 'identity provider discovery failed');
    }
    const unavailableProviders = clients
      .map(({ provider }) => provider)
      .filter((provider) => !providers.some((settings) => settings.provider === provider));
    return { providers, ...(unavailableProviders.length > 0 && { unavailableProviders }) };
  });

  for (const client of clients) {
    const { provider } = client;
    registerEndpoint(app, providerSignInEndpoints[provider], async ({ body, request }) => {
      function throwProviderError(error: unknown): never {
        if (error instanceof HttpError) throw error;
        request.log.error({ err: error, provider }, 'identity verification failed');
        const message = `We couldn’t check that with ${SIGN_IN_METHOD_NAMES[provider]}. Try again soon.`;
        throw new HttpError(503, 'provider_unavailable', message);
      }

      await signInByAddress.consumeAttempt(getClientNetwork(request));
      const identity = await redeemIdentityToken(dependencies, client, body).catch(
        throwProviderError,
      );
      const encryptedRefreshToken =
        provider === 'apple'
          ? await appleTokenClient
              .exchangeCode(body.code, identity.subject)
              .catch(throwProviderError)
          : null;
      const user = await findOrCreateUser(dependencies, {
        ...identity,
        provider,
        encryptedRefreshToken,
      });
      await signInByAddress.refundAttempt(getClientNetwork(request));
      return createSession(database, user, getNow());
    });
  }

  registerRelayRoutes(app, config);
  registerReturnPageRoutes(app);
  registerAssociationRoutes(app, config);
}
