import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { ServerConfig } from './config';
import {
  JOB_TIMEOUTS,
  logConnectionErrors,
  openDatabase,
  REQUEST_TIMEOUTS,
  type SqlTimeouts,
} from './db/database';
import { migrateDatabase } from './db/migrate';
import type { AppDependencies } from './dependencies';
import { createJobHandlers } from './jobs/jobHandlers';
import { JobQueue } from './jobs/jobQueue';
import { createSmtpMailer } from './mail/smtpMailer';
import { createOpenAiCoachModel } from './modules/coach/openAiCoachModel';
import { installStarterRecipes } from './modules/recipes/installStarterRecipes';

const JOB_POOL_SIZE = 2;

/** Builds the real adapters, which connect on first use. Without `timeouts`, SQL has no limit. */
export function createDependencies(config: ServerConfig, timeouts?: SqlTimeouts): AppDependencies {
  return {
    config,
    database: openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, timeouts),
    jobQueue: new JobQueue(config.DATABASE_URL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    coachModel: createOpenAiCoachModel(config),
    getNow: Date.now,
  };
}

export async function closeDependencies({ jobQueue, database }: AppDependencies): Promise<void> {
  await jobQueue.close();
  await database.$client.end();
}

/** Uses a connection without timeouts, because a migration may rewrite a large table. */
async function prepareDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<void> {
  const database = openDatabase(databaseUrl, 1);
  logConnectionErrors(database, logger);
  try {
    await migrateDatabase(database);
    await installStarterRecipes(database);
  } finally {
    await database.$client.end();
  }
}

/** Migrates and listens. Closing the returned app releases its dependencies. */
export async function startServer(
  config: ServerConfig,
  overrides: Partial<Omit<AppDependencies, 'config' | 'database'>> = {},
): Promise<FastifyInstance> {
  const dependencies: AppDependencies = {
    ...createDependencies(config, REQUEST_TIMEOUTS),
    ...overrides,
  };
  const app = await buildApp(dependencies);
  const jobDatabase = openDatabase(config.DATABASE_URL, JOB_POOL_SIZE, JOB_TIMEOUTS);
  logConnectionErrors(jobDatabase, app.log);
  app.addHook('onClose', async () => {
    await dependencies.jobQueue.close();
    await app.erasureLog.stopPolling();
    await Promise.all([jobDatabase.$client.end(), dependencies.database.$client.end()]);
  });

  try {
    // First, so that an upgrade with an unusable directory leaves the schema unchanged.
    await app.erasureLog.checkDirectory();
    await prepareDatabase(config.DATABASE_URL, app.log);
    app.erasureLog.startPolling();
    const jobHandlers = createJobHandlers({ ...dependencies, database: jobDatabase });
    await dependencies.jobQueue.startWorkers(jobHandlers, app.log);
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
