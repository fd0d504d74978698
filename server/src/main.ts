import closeWithGrace from 'close-with-grace';
import { ConfigError, parseConfig } from './config';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const app = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
  });
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
