import { rm } from 'node:fs/promises';

await rm(new URL('../src/db/migrations', import.meta.url), { recursive: true, force: true });
