import { execSync } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';
/** Drizzle cannot express triggers, so this migration is a source file. */
const TRIGGERS_PATH = `${MIGRATIONS_DIRECTORY}/0001_triggers.sql`;

const triggersSql = await readFile(TRIGGERS_PATH);
await rm(`${MIGRATIONS_DIRECTORY}/meta`, { recursive: true, force: true });
try {
  execSync('drizzle-kit generate --name initial', { stdio: 'inherit' });
  execSync('drizzle-kit generate --custom --name triggers', { stdio: 'inherit' });
} finally {
  await writeFile(TRIGGERS_PATH, triggersSql);
}
