import type { Endpoint } from '@cairnwell/core/api';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { AppDependencies } from '../../dependencies';
import { createUnavailableError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';

const healthEndpoint = {
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: z.object({ status: z.string() }),
} satisfies Endpoint;

export function registerHealthRoutes(app: FastifyInstance, { database }: AppDependencies): void {
  registerEndpoint(
    app,
    healthEndpoint,
    async ({ request }) => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        request.log.error({ err: error }, 'health check failed');
        throw createUnavailableError();
      }
      return { status: 'ok' };
    },
    { logLevel: 'warn' },
  );
}
