import type { StoredDocument } from './documentDatabase';
import { getKeyPrefix } from './storageKeys';

/** Immutable in-memory mirror of one user's database. */
export interface StoreState {
  /** Every stored key, loaded or not, grouped by prefix in ascending order. */
  keysByPrefix: ReadonlyMap<string, readonly string[]>;
  /** The documents that have been read so far. */
  documents: ReadonlyMap<string, StoredDocument>;
}

const EMPTY_LIST: readonly never[] = [];

export function listKeys(state: StoreState, prefix: string): readonly string[] {
  return state.keysByPrefix.get(prefix) ?? EMPTY_LIST;
}

/** An absent key counts as loaded: its document is empty. */
export function isLoaded(state: StoreState, key: string): boolean {
  return state.documents.has(key) || !listKeys(state, getKeyPrefix(key)).includes(key);
}

/** Items were validated when written, and the key determines their type. */
export function getItems<Item>(documents: StoreState['documents'], key: string): readonly Item[] {
  return (documents.get(key) ?? EMPTY_LIST) as readonly Item[];
}

/** Returns the single value stored at `key`. */
export function getValue<Value>(
  documents: StoreState['documents'],
  key: string,
): Value | undefined {
  return getItems<{ value: Value }>(documents, key)[0]?.value;
}

export function applyDocuments(
  state: StoreState,
  changedDocuments: ReadonlyMap<string, StoredDocument>,
): StoreState {
  const documents = new Map(state.documents);
  const keysByPrefix = new Map(state.keysByPrefix);
  for (const [key, items] of changedDocuments) {
    const prefix = getKeyPrefix(key);
    const keys = keysByPrefix.get(prefix) ?? [];
    if (items.length === 0) {
      documents.delete(key);
      keysByPrefix.set(
        prefix,
        keys.filter((otherKey) => otherKey !== key),
      );
    } else {
      documents.set(key, items);
      if (!keys.includes(key)) keysByPrefix.set(prefix, [...keys, key].sort());
    }
  }
  return { documents, keysByPrefix };
}
