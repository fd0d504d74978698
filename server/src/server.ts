import { HOUR_MS } from '@cairnwell/core/time';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { ServerConfig } from './config';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { AppDependencies } from './dependencies';
import { createSmtpMailer } from './mail/smtpMailer';
import { createOpenAiCoachModel } from './modules/coach/openAiCoachModel';
import { deleteExpiredRows } from './modules/accounts/retention';

/** Builds the real adapters, migrates and listens. Closing the returned app releases them all. */
export async function startServer(
  config: ServerConfig,
  overrides: Partial<Omit<AppDependencies, 'config' | 'database'>> = {},
): Promise<FastifyInstance> {
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const dependencies: AppDependencies = {
    config,
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    coachModel: createOpenAiCoachModel(config),
    getNow: Date.now,
    ...overrides,
  };
  const app = await buildApp(dependencies);
  const retentionTimer = setInterval(() => {
    deleteExpiredRows(database, dependencies.getNow()).catch((error: unknown) =>
      app.log.error({ err: error }, 'deleting expired rows failed'),
    );
  }, HOUR_MS);
  app.addHook('onClose', async () => {
    clearInterval(retentionTimer);
    await database.$client.end();
  });

  try {
    await migrateDatabase(database);
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
