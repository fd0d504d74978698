import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { ServerConfig } from './config';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { AppDependencies } from './dependencies';
import { createJobHandlers } from './jobs/jobHandlers';
import { JobQueue } from './jobs/jobQueue';
import { createSmtpMailer } from './mail/smtpMailer';
import { createOpenAiCoachModel } from './modules/coach/openAiCoachModel';
import { installStarterRecipes } from './modules/recipes/installStarterRecipes';

/** Builds the real adapters, which connect on first use. */
export function createDependencies(config: ServerConfig): AppDependencies {
  return {
    config,
    database: openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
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

/** Migrates and listens. Closing the returned app releases its dependencies. */
export async function startServer(
  config: ServerConfig,
  overrides: Partial<Omit<AppDependencies, 'config' | 'database'>> = {},
): Promise<FastifyInstance> {
  const dependencies: AppDependencies = { ...createDependencies(config), ...overrides };
  const { database } = dependencies;
  const app = await buildApp(dependencies);
  app.addHook('onClose', () => closeDependencies(dependencies));

  try {
    await migrateDatabase(database);
    await installStarterRecipes(database);
    await dependencies.jobQueue.startWorkers(createJobHandlers(dependencies), app.log);
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
