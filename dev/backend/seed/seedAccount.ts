import { emailSchema, type Credentials } from '@cairnwell/core/accounts';
import type { RecordVersion } from '@cairnwell/core/sync';
import type { Timestamp } from '@cairnwell/core/time';
import { openDatabase, type Database } from '@cairnwell/server/db/database';
import { computePasswordHash } from '@cairnwell/server/modules/accounts/passwords';
import { createSession } from '@cairnwell/server/modules/accounts/sessions';
import {
  createUser,
  deleteUser,
  findUserByEmail,
  type User,
} from '@cairnwell/server/modules/accounts/userQueries';
import { applyWrites } from '@cairnwell/server/modules/sync/applyWrites';
import { group } from 'd3-array';
import { generateSeedVersions } from './index';

interface SeedOptions {
  email: string;
  password: string;
  /** Days of history; 0 seeds only the profile. */
  dayCount: number;
  now?: Timestamp;
  /** Also enables and seeds the trackers that are off by default. */
  hasAllTrackers?: boolean;
}

async function storeVersions(
  database: Database,
  userId: string,
  versions: readonly RecordVersion[],
): Promise<void> {
  for (const [entity, writes] of group(versions, (version) => version.entity)) {
    const results = await applyWrites(database, userId, entity, writes);
    const error = results.find((result) => result.error)?.error;
    if (error) {
      throw new Error(
        `seed for entity=${entity} has invalid fields=${JSON.stringify(error.fields)}`,
      );
    }
  }
}

async function createSeededUser(
  database: Database,
  { email, password, dayCount, now, hasAllTrackers }: SeedOptions & { now: Timestamp },
): Promise<User> {
  const versions = generateSeedVersions(dayCount, now, hasAllTrackers);
  const user = await createUser(
    database,
    { email, dob: '1976-05-14', consentedAt: now, createdAt: now },
    { provider: 'email', subject: email, passwordHash: await computePasswordHash(password) },
  );
  if (!user) throw new Error(`email=${email} was registered while it was being seeded`);
  try {
    await storeVersions(database, user.id, versions);
  } catch (error) {
    // A partial history would otherwise be kept by the next run.
    await deleteUser(database, user.id);
    throw error;
  }
  return user;
}

/**
 * Creates an active account with history in a migrated database, and returns a new session for it.
 * An account that already has `options.email` is left unchanged.
 */
export async function seedAccount(databaseUrl: string, options: SeedOptions): Promise<Credentials> {
  const email = emailSchema.parse(options.email);
  const now = options.now ?? Date.now();
  const database = openDatabase(databaseUrl, 1);
  try {
    const user =
      (await findUserByEmail(database, email)) ??
      (await createSeededUser(database, { ...options, email, now }));
    return await createSession(database, user, Math.max(now, Date.now()));
  } finally {
    await database.$client.end();
  }
}
