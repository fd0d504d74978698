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

/** Builds the real adapters, migrates and listens. Closing the returned app releases them all. */
export async function startServer(
  config: ServerConfig,
  overrides: Partial<Omit<AppDependencies, 'config' | 'database'>> = {},
): Promise<FastifyInstance> {
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const dependencies: AppDependencies = {
    config,
    database,
    jobQueue: new JobQueue(config.DATABASE_URL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    coachModel: createOpenAiCoachModel(config),
    getNow: Date.now,
    ...overrides,
  };
  const app = await buildApp(dependencies);
  app.addHook('onClose', async () => {
    await dependencies.jobQueue.close();
    await database.$client.end();
  });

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
