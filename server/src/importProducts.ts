import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ConfigError } from './config';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { importDump } from './modules/products/importDump';
import { DumpError } from './modules/products/readDump';

const USAGE =
  'Usage: DATABASE_URL=postgres://… npm run products:import -- [--allow-smaller] <file.csv.gz>';

async function importProducts(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'allow-smaller': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [dumpPath] = positionals;
  const databaseUrl = process.env.DATABASE_URL;
  if (!dumpPath || positionals.length > 1 || !databaseUrl) throw new ConfigError(USAGE);

  const file = await open(dumpPath);
  const { size: byteCount } = await file.stat();
  const database = openDatabase(databaseUrl, 1);
  await migrateDatabase(database).finally(() => database.$client.end());

  const stream = file.createReadStream();
  const counts = await importDump(databaseUrl, stream, {
    allowsSmaller: values['allow-smaller'],
    onProgress: ({ rowCount, productCount }) =>
      console.error(
        `${Math.floor((stream.bytesRead * 100) / byteCount)}% read: rowCount=${rowCount} productCount=${productCount}`,
      ),
  });
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(JSON.stringify({ ...counts, peakMemoryMb }));
}

try {
  await importProducts();
} catch (error) {
  if (error instanceof DumpError)
    console.error(`Import refused; the stored products are unchanged: ${error.message}`);
  else console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
