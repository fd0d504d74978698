import { errorResponseSchema } from '@cairnwell/core/api';
import { ENTITY_NAMES, entityRegistry } from '@cairnwell/core/entities';
import { recordVersionSchema } from '@cairnwell/core/sync';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  const schemaRegistry = z.registry<{ id?: string }>();
  schemaRegistry.add(errorResponseSchema, { id: 'errorResponse' });
  schemaRegistry.add(recordVersionSchema, { id: 'recordVersion' });
  for (const id of ENTITY_NAMES) schemaRegistry.add(entityRegistry[id].getSchema(), { id });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cairnwell API', version: '1.1.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
