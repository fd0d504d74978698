import { RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { rewindCursor } from './cursor';
import { stampQueuedWrites } from './stampQueuedWrites';
import { RECORD_SCHEMA_VERSION_KEY, SCHEMA_VERSION_KEY } from './storageKeys';
import type { Transaction } from './transaction';
import { upgradeTreatment } from './upgradeTreatment';

async function upgradeFromVersion1(transaction: Transaction): Promise<void> {
  await stampQueuedWrites(transaction);
  await upgradeTreatment(transaction);
}

/**
 * The entry at index `n` upgrades a database, outbox included, from version `n + 1` to `n + 2`.
 * A new entity, enum value or field with a default needs no entry.
 */
const MIGRATIONS: readonly ((transaction: Transaction) => Promise<void>)[] = [upgradeFromVersion1];

const SCHEMA_VERSION = MIGRATIONS.length + 1;

export async function migrateSchema(transaction: Transaction): Promise<void> {
  const storedVersion = transaction.getValue<number>(SCHEMA_VERSION_KEY) ?? SCHEMA_VERSION;
  if (storedVersion > SCHEMA_VERSION) {
    throw new RangeError(`schemaVersion=${storedVersion} exceeds SCHEMA_VERSION=${SCHEMA_VERSION}`);
  }
  for (const runMigration of MIGRATIONS.slice(storedVersion - 1)) await runMigration(transaction);
  transaction.setValue(SCHEMA_VERSION_KEY, SCHEMA_VERSION);

  // The cursor may have passed changes that the previous release could not read.
  if (transaction.getValue(RECORD_SCHEMA_VERSION_KEY) !== RECORD_SCHEMA_VERSION)
    rewindCursor(transaction);
  transaction.setValue(RECORD_SCHEMA_VERSION_KEY, RECORD_SCHEMA_VERSION);
}
