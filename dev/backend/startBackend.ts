import { parseConfig } from '@cairnwell/server/config';
import { startServer } from '@cairnwell/server/server';
import { DEMO_ACCOUNT } from '../demoAccount';
import { startCannedModel } from './cannedModel';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './databases';
import { getDatabaseName, getPorts, LOOPBACK_ADDRESS, type DevPorts } from './environment';
import { startIdentityServer } from './identity/identityServer';
import { startMailServer } from './mailServer';
import { seedCommunity } from './seed/community';
import { DEMO_DAY_COUNT } from './seed/context';
import { seedProducts } from './seed/products';
import { seedAccount } from './seed/seedAccount';
import { DEV_SERVER_SETTINGS } from './serverSettings';

interface BackendOptions {
  databaseName?: string;
  /** Port 0 selects a free port. */
  ports?: DevPorts;
  /** The address that the API listens on. Stand-ins always listen on loopback. */
  apiHost?: string;
  /** The host name under which the browser opens the preview, and to which sign-in returns. */
  previewHost?: string;
  /** Drops the database first. */
  recreateDatabase?: boolean;
  seedDemoAccount?: boolean;
  /** Server environment variables that replace the development values. */
  settings?: Record<string, string>;
  getNow?: () => number;
}

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

/** Starts the production server on a local database, with stand-ins for hosted services. */
export async function startBackend({
  databaseName = getDatabaseName(),
  ports = getPorts(),
  apiHost = LOOPBACK_ADDRESS,
  previewHost = LOOPBACK_ADDRESS,
  recreateDatabase = false,
  seedDemoAccount = false,
  settings,
  getNow = Date.now,
}: BackendOptions = {}): Promise<Backend> {
  if (recreateDatabase) await dropDatabase(databaseName);
  await createDatabaseIfMissing(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);

  const cleanupTasks: (() => Promise<void>)[] = [];
  async function stopBackend(): Promise<void> {
    for (const runCleanup of cleanupTasks.splice(0).reverse()) await runCleanup();
  }

  try {
    const mailServer = await startMailServer(ports);
    cleanupTasks.push(mailServer.stop);
    const cannedModel = await startCannedModel(ports.coachModel);
    cleanupTasks.push(cannedModel.stop);
    const identityServer = await startIdentityServer(ports.identity);
    cleanupTasks.push(identityServer.stop);
    const config = parseConfig({
      ...DEV_SERVER_SETTINGS,
      PUBLIC_URL: `http://127.0.0.1:${ports.api}`,
      APP_LINK_URL: `http://${previewHost}:${ports.preview}`,
      // A phone cannot reach the loopback issuers, so it gets no Apple or Google button.
      ...(apiHost === LOOPBACK_ADDRESS && identityServer.settings),
      ...cannedModel.settings,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailServer.smtpUrl,
      HOST: apiHost,
      PORT: String(ports.api),
      CORS_ORIGINS: `http://localhost:${ports.preview},http://127.0.0.1:${ports.preview}`,
      ...settings,
    });
    const app = await startServer(config, { getNow });
    cleanupTasks.push(() => app.close());
    if (seedDemoAccount) {
      const seedOptions = {
        ...DEMO_ACCOUNT,
        dayCount: DEMO_DAY_COUNT,
        hasAllTrackers: true,
        now: getNow(),
      };
      const { account } = await seedAccount(databaseUrl, seedOptions);
      await seedCommunity(databaseUrl, account.id, seedOptions.now);
      await seedProducts(databaseUrl);
    }
    return {
      apiUrl: app.listeningOrigin,
      inboxUrl: mailServer.inboxUrl,
      databaseUrl,
      stop: stopBackend,
    };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
