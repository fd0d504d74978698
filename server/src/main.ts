import closeWithGrace from 'close-with-grace';
import { ConfigError, parseConfig } from './config';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const app = await startServer(parseConfig(process.env));
  const logTimeout = (timeoutMs: number): void =>
    app.log.error({ timeoutMs }, 'shutdown timed out');
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger: false, onTimeout: logTimeout } as const;
  closeWithGrace(options, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close().catch((error: unknown) => {
      app.log.error({ err: error }, 'shutdown failed');
      throw error;
    });
    app.log.info('shutdown complete');
  });
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
