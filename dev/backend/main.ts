import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { DatabaseError } from 'pg';
import { DEMO_ACCOUNT } from '../demoAccount';
import { DatabaseConnectionError } from './databases';
import { getDatabaseName, getPorts } from './environment';
import { spawnExpo } from './expoProcess';
import { startBackend } from './startBackend';

/** SQLSTATE `duplicate_object` and `duplicate_table`. */
const SCHEMA_CONFLICT_CODES: readonly unknown[] = ['42710', '42P07'];

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--device requires a network interface with an IPv4 address');
  return lanInterface.address;
}

/** Returns one line for a failure with a known remedy, and any other error unchanged. */
function describeStartupError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  if (error instanceof DatabaseConnectionError) return error.message;
  if (error.message.includes('EADDRINUSE')) {
    return `${error.message}. Set CAIRNWELL_PORT_BASE to use other ports.`;
  }
  if (error.cause instanceof DatabaseError && SCHEMA_CONFLICT_CODES.includes(error.cause.code)) {
    return `Database ${getDatabaseName()} has another schema. Erase it with: npm run dev -- --reset`;
  }
  return error;
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      device: { type: 'boolean' },
      'backend-only': { type: 'boolean' },
      reset: { type: 'boolean' },
    },
  });
  const ports = getPorts();
  const backend = await startBackend({
    ports,
    apiHost: flags.device ? getLanAddress() : undefined,
    previewHost: 'localhost',
    recreateDatabase: flags.reset,
    seedDemoAccount: true,
  });
  const shutdown = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await backend.stop();
  });

  console.log('\nCairnwell is running.\n');
  if (!flags['backend-only']) {
    const expo = spawnExpo(flags.device ? 'device' : 'preview', ports.preview, backend);
    process.once('exit', () => expo.kill());
    expo.once('exit', (exitCode) => {
      if (exitCode) throw new Error(`expo start ended with exitCode=${exitCode}`);
      shutdown.close();
    });
    if (!flags.device) console.log(`  App         http://localhost:${ports.preview}`);
  }
  console.log(`  API         ${backend.apiUrl} (described at /openapi.json)`);
  console.log(`  Mail inbox  ${backend.inboxUrl}`);
  console.log(`  Demo login  ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}\n`);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
