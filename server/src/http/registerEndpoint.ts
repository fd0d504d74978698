import type { Readable } from 'node:stream';
import { errorResponseSchema, type Endpoint, type EndpointResponse } from '@cairnwell/core/api';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type * as z from 'zod';
import type { Authenticator, Session } from '../modules/accounts/sessions';
import type { ErasureLog } from '../modules/restore/erasureLog';
import { HttpError } from './httpError';
import type { UserWriteQueue } from './userWriteQueue';

declare module 'fastify' {
  interface FastifyInstance {
    authenticateRequest: Authenticator;
    enqueueUserWrite: UserWriteQueue;
    erasureLog: ErasureLog;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

/** Helmet's larger set, which it rebuilds for each request, is for the HTML pages. */
const RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

type SessionFor<Access> = Access extends 'public' ? null : Session;

type EndpointHandler<Contract extends Endpoint> = (context: {
  params: z.output<Contract['params']>;
  query: z.output<Contract['query']>;
  body: z.output<Contract['body']>;
  session: SessionFor<Contract['access']>;
  request: FastifyRequest;
}) => Promise<Contract extends { fileType: string } ? Readable : EndpointResponse<Contract>>;

interface EndpointOptions<Contract extends Endpoint> extends Pick<
  RouteShorthandOptions,
  'bodyLimit' | 'logLevel'
> {
  /** A write's erasures are logged before it is answered. Returning false saves that query. */
  canErase?: (body: z.output<Contract['body']>) => boolean;
}

/** Adds the route of `endpoint`, with its access check, validation and OpenAPI description. */
export function registerEndpoint<Contract extends Endpoint>(
  app: FastifyInstance,
  endpoint: Contract,
  handler: EndpointHandler<Contract>,
  options?: EndpointOptions<Contract>,
): void;
export function registerEndpoint(
  app: FastifyInstance,
  endpoint: Endpoint,
  handler: EndpointHandler<Endpoint>,
  { canErase = () => true, ...options }: EndpointOptions<Endpoint> = {},
): void {
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    helmet: false,
    schema: {
      summary: endpoint.summary,
      tags: endpoint.path.split('/').slice(1, 2),
      security: endpoint.access === 'public' ? [] : [{ bearerToken: [] }],
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { 200: endpoint.response, default: errorResponseSchema },
    },
    // `onRequest` precedes body parsing, so an unauthenticated upload is never read.
    async onRequest(request, reply) {
      reply.headers(RESPONSE_HEADERS);
      if (endpoint.access === 'public') return;
      request.session = await app.authenticateRequest(request.headers.authorization);
      if (endpoint.access === 'active' && request.session.account.stage !== 'active') {
        throw new HttpError(403, 'account_pending', 'Finish setting up your account first.');
      }
    },
    async handler(request, reply) {
      const { params, query, body, session } = request;
      const context = { params, query, body, session, request };
      const isWrite = endpoint.method !== 'GET';
      const response = await (isWrite && session
        ? app.enqueueUserWrite(session.userId, () => handler(context))
        : handler(context));
      if (isWrite && canErase(body)) await app.erasureLog.flushEvents();
      if (endpoint.fileType) reply.type(`${endpoint.fileType}; charset=utf-8`);
      return response;
    },
  });
}
