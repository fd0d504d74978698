import type { KeyValueDatabase } from '@/services';

/** Holds the values that belong to the installation and outlive a sign-out. */
export const DEVICE_DATABASE_NAME = 'cairnwell-device';

export async function readDatabaseValue(
  database: KeyValueDatabase,
  key: string,
): Promise<string | null> {
  return (await database.getMany([key]))[key] ?? null;
}
