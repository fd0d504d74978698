import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import closeWithGrace from 'close-with-grace';
import * as z from 'zod';
import { seedProducts } from '../../../dev/backend/seed/products';
import { seedAccount } from '../../../dev/backend/seed/seedAccount';
import { startBackend } from '../../../dev/backend/startBackend';
import { DATABASE_NAME, PORTS, SEED_PATH } from '../environment';
import { exportPreview } from './exportPreview';
import { createStaticHandler } from './staticFiles';

const seedRequestSchema = z.object({
  email: z.string(),
  password: z.string(),
  dayCount: z.int().min(0),
  now: z.int(),
  hasAllTrackers: z.boolean().optional(),
});

const [exportDirectory, backend] = await Promise.all([
  exportPreview(),
  startBackend({ databaseName: DATABASE_NAME, ports: PORTS, recreateDatabase: true }),
]);
await seedProducts(backend.databaseUrl);
const serveStaticFile = createStaticHandler(exportDirectory);

async function handleSeedRequest(request: IncomingMessage): Promise<string> {
  const options = seedRequestSchema.parse(await json(request));
  return JSON.stringify(await seedAccount(backend.databaseUrl, options));
}

// A long seed blocks the event loop, and an idle timeout would then close a socket with a request.
createServer({ keepAliveTimeout: 0 }, (request, response) => {
  if (request.url !== SEED_PATH) return serveStaticFile(request, response);
  handleSeedRequest(request).then(
    (body) => response.end(body),
    (error: unknown) => response.writeHead(500).end(String(error)),
  );
}).listen(PORTS.preview, '127.0.0.1');

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await backend.stop();
});
