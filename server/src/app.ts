import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { logConnectionErrors } from './db/database';
import type { AppDependencies } from './dependencies';
import { registerConnectionDrain } from './http/connectionDrain';
import { handleError } from './http/errorHandler';
import { createNotFoundError } from './http/httpError';
import { logSerializers } from './http/logSerializers';
import { registerOpenApi } from './http/openApi';
import { RequestLogController } from './http/requestLog';
import { createUserWriteQueue } from './http/userWriteQueue';
import { compileValidator } from './http/validation';
import { registerAccountRoutes } from './modules/accounts/accountRoutes';
import { registerAuthRoutes } from './modules/accounts/authRoutes';
import { registerPasswordRoutes } from './modules/accounts/passwordRoutes';
import { createAuthenticator } from './modules/accounts/sessions';
import { registerCoachRoutes } from './modules/coach/routes';
import { registerExportRoutes } from './modules/export/routes';
import { registerHealthRoutes } from './modules/health/routes';
import { registerIdentityRoutes } from './modules/identity/routes';
import { registerLegalRoutes } from './modules/legal/routes';
import { registerModerationRoutes } from './modules/moderation/routes';
import { registerProductRoutes } from './modules/products/routes';
import { registerRecipeRoutes } from './modules/recipes/routes';
import { ErasureLog } from './modules/restore/erasureLog';
import { registerRoadmapRoutes } from './modules/roadmap/routes';
import { registerSyncRoutes } from './modules/sync/routes';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, database, logStream } = dependencies;
  const app = fastify({
    logger: { level: config.LOG_LEVEL, serializers: logSerializers, stream: logStream },
    logController: new RequestLogController(),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Requests on open connections are served during shutdown; the pool closes after them.
    return503OnClosing: false,
  });
  logConnectionErrors(database, app.log);
  registerConnectionDrain(app);

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));
  app.decorate('authenticateRequest', createAuthenticator(dependencies));
  app.decorate('enqueueUserWrite', createUserWriteQueue());
  app.decorate('erasureLog', new ErasureLog(dependencies, app.log));
  app.decorateRequest('session', null);

  await app.register(helmet);
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await registerOpenApi(app);

  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerIdentityRoutes(app, dependencies);
  registerPasswordRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
  registerLegalRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerCoachRoutes(app, dependencies);
  registerProductRoutes(app, dependencies);
  registerRecipeRoutes(app, dependencies);
  registerRoadmapRoutes(app, dependencies);
  registerModerationRoutes(app, dependencies);
  return app;
}
