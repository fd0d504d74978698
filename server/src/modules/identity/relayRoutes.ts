import { IDENTITY_PROVIDERS, type IdentityProvider } from '@cairnwell/core/accounts';
import { AUTH_RETURN_PATH } from '@cairnwell/core/appLinks';
import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { ServerConfig } from '../../config';
import { PAGE_ROUTE_OPTIONS } from '../legal/page';

const relayedFieldsSchema = z
  .object({ state: z.string(), id_token: z.string(), code: z.string(), error: z.string() })
  .partial()
  .catch({ error: 'invalid_request' });

export function getCallbackPath(provider: IdentityProvider): string {
  return `/auth/${provider}/callback`;
}

export function getReturnUrl(config: ServerConfig): string {
  return (config.APP_LINK_URL ?? config.PUBLIC_URL) + AUTH_RETURN_PATH;
}

/** Relays a provider's `form_post` to the app. No part of the request selects the destination. */
export function registerRelayRoutes(app: FastifyInstance, config: ServerConfig): void {
  // An opener policy would detach a sign-in popup from the window that waits for it.
  const options = { ...PAGE_ROUTE_OPTIONS, helmet: { crossOriginOpenerPolicy: false } };
  void app.register(async (scope) => {
    await scope.register(formbody);
    for (const provider of IDENTITY_PROVIDERS) {
      scope.post(getCallbackPath(provider), options, (request, reply) => {
        // A browser sends no fragment, so the token reaches no access log.
        const fragment = new URLSearchParams(relayedFieldsSchema.parse(request.body)).toString();
        return reply
          .header('cache-control', 'no-store')
          .redirect(`${getReturnUrl(config)}#${fragment}`, 303);
      });
    }
  });
}
