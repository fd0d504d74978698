import {
  ENTITY_NAMES,
  entityRegistry,
  type EntityName,
  type EntityRecord,
} from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { group } from 'd3-array';
import { chunk } from 'es-toolkit/array/chunk';
import { getRecordKey, getRecordPrefix, getTombstoneKey, getTombstonePrefix } from './storageKeys';
import { toRecordVersion, toStoredRecord, type StoredRecord } from './storedRecords';
import type { Transaction } from './transaction';

const LARGE_GROUP_SIZE = 10;

interface Tombstone {
  id: string;
  updatedAt: number;
}

/** Replaces `previous` with `next`. Without `next` the id is removed and leaves no tombstone. */
export interface VersionUpdate {
  previous: RecordVersion | undefined;
  next: RecordVersion | undefined;
}

function getVersionKey({ entity, id, record }: RecordVersion): string {
  return record ? getRecordKey(entity, record) : getTombstoneKey(entity, id);
}

/** Returns the stored version of each of `ids`. Older months load only if an id is not in memory. */
export async function findVersions(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<Map<string, RecordVersion>> {
  const versions = new Map<string, RecordVersion>();
  const remainingIds = new Set(ids);
  const prefix = getRecordPrefix(entity);

  async function searchDocuments<Item extends Tombstone>(
    keys: readonly string[],
    toVersion: (item: Item) => RecordVersion,
  ): Promise<void> {
    if (remainingIds.size === 0) return;
    await transaction.loadDocuments(keys);
    for (const key of [...new Set(keys)].reverse()) {
      for (const item of transaction.getItems<Item>(key)) {
        if (remainingIds.delete(item.id)) versions.set(item.id, toVersion(item));
      }
      if (remainingIds.size === 0) return;
    }
  }

  const searchRecords = (keys: readonly string[]): Promise<void> =>
    searchDocuments<StoredRecord>(keys, (record) => toRecordVersion(entity, record));
  await searchRecords(transaction.listLoadedKeys(prefix));
  await searchDocuments(
    [...remainingIds].map((id) => getTombstoneKey(entity, id)),
    (tombstone) => ({ entity, ...tombstone, record: null }),
  );
  await searchRecords(
    entityRegistry[entity].isLarge
      ? [...remainingIds].map((id) => prefix + id)
      : transaction.listKeys(prefix),
  );
  return versions;
}

function listVersionKeys(transaction: Transaction, entity: EntityName): string[] {
  return [getRecordPrefix(entity), getTombstonePrefix(entity)].flatMap((prefix) =>
    transaction.listKeys(prefix),
  );
}

/** Divides every record and tombstone into groups that fit in memory, one transaction each. */
export function listVersionKeyGroups(
  transaction: Transaction,
): { entity: EntityName; keys: string[] }[] {
  return ENTITY_NAMES.flatMap((entity) => {
    const allKeys = listVersionKeys(transaction, entity);
    const groups = entityRegistry[entity].isLarge ? chunk(allKeys, LARGE_GROUP_SIZE) : [allKeys];
    return groups.map((keys) => ({ entity, keys }));
  });
}

/** Returns the records and tombstones of `entity` in the documents `keys`, by default all. */
export async function listVersions(
  transaction: Transaction,
  entity: EntityName,
  keys: readonly string[] = listVersionKeys(transaction, entity),
): Promise<RecordVersion[]> {
  const recordKeys = keys.filter((key) => key.startsWith(getRecordPrefix(entity)));
  const tombstoneKeys = keys.filter((key) => key.startsWith(getTombstonePrefix(entity)));
  await transaction.loadDocuments(keys);
  const records = recordKeys.flatMap((key) => transaction.getItems<StoredRecord>(key));
  const tombstones = tombstoneKeys.flatMap((key) => transaction.getItems<Tombstone>(key));
  return [
    ...records.map((record) => toRecordVersion(entity, record)),
    ...tombstones.map((tombstone) => ({ entity, ...tombstone, record: null })),
  ];
}

/** Returns every record of `entity`, as screens read it. */
export async function listRecords<Name extends EntityName>(
  transaction: Transaction,
  entity: Name,
): Promise<EntityRecord<Name>[]> {
  const keys = transaction.listKeys(getRecordPrefix(entity));
  await transaction.loadDocuments(keys);
  return keys.flatMap((key) => transaction.getItems<EntityRecord<Name>>(key));
}

function sortRecords<Name extends EntityName>(entity: Name, records: EntityRecord<Name>[]): void {
  const { getTimestamp } = entityRegistry[entity];
  if (getTimestamp) records.sort((left, right) => getTimestamp(left) - getTimestamp(right));
}

/** Applies `updates`, which hold at most one entry per id. Equal timestamps keep insertion order. */
export async function writeVersions(
  transaction: Transaction,
  entity: EntityName,
  updates: readonly VersionUpdate[],
): Promise<void> {
  const removals = group(
    updates.flatMap(({ previous }) => previous ?? []),
    getVersionKey,
  );
  const additions = group(
    updates.flatMap(({ next }) => next ?? []),
    getVersionKey,
  );
  const keys = [...new Set([...removals.keys(), ...additions.keys()])];
  await transaction.loadDocuments(keys);

  function mergeItems<Item extends Tombstone>(key: string, addedItems: readonly Item[]): Item[] {
    const itemsById = new Map<string, Item | null>();
    for (const item of transaction.getItems<Item>(key)) itemsById.set(item.id, item);
    for (const { id } of removals.get(key) ?? []) itemsById.set(id, null);
    for (const item of addedItems) itemsById.set(item.id, item);
    return [...itemsById.values()].filter((item) => item !== null);
  }

  for (const key of keys) {
    const versions = additions.get(key) ?? [];
    if (key.startsWith(getTombstonePrefix(entity))) {
      transaction.setItems(
        key,
        mergeItems(
          key,
          versions.map(({ id, updatedAt }) => ({ id, updatedAt })),
        ),
      );
    } else {
      const records = mergeItems(
        key,
        versions.flatMap((version) => toStoredRecord(version) ?? []),
      );
      sortRecords(entity, records);
      transaction.setItems(key, records);
    }
  }
}
