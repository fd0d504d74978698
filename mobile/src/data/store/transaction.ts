import type { StoredDocument } from './documentDatabase';
import { getKeyPrefix } from './storageKeys';
import { getItems, isLoaded, listKeys, type StoreState } from './storeState';

/** Buffers document writes, which the store then commits atomically. Reads see earlier writes. */
export class Transaction {
  readonly changedDocuments = new Map<string, StoredDocument>();

  constructor(
    private readonly getState: () => StoreState,
    readonly loadDocuments: (keys: readonly string[]) => Promise<void>,
  ) {}

  listKeys(prefix: string): readonly string[] {
    const storedKeys = listKeys(this.getState(), prefix);
    const changedKeys = [...this.changedDocuments.keys()].filter(
      (key) => getKeyPrefix(key) === prefix,
    );
    return changedKeys.length === 0
      ? storedKeys
      : [...new Set([...storedKeys, ...changedKeys])].sort();
  }

  listLoadedKeys(prefix: string): readonly string[] {
    const { documents } = this.getState();
    return this.listKeys(prefix).filter(
      (key) => documents.has(key) || this.changedDocuments.has(key),
    );
  }

  getItems<Item>(key: string): readonly Item[] {
    if (this.changedDocuments.has(key)) return getItems(this.changedDocuments, key);
    const state = this.getState();
    if (!isLoaded(state, key)) throw new Error(`document key=${key} was read before it was loaded`);
    return getItems(state.documents, key);
  }

  setItems(key: string, items: readonly object[]): void {
    this.changedDocuments.set(key, items);
  }

  getValue<Value>(key: string): Value | undefined {
    return this.getItems<{ value: Value }>(key)[0]?.value;
  }

  /** Stores `value` unless it equals the stored one. `undefined` removes it. */
  setValue(key: string, value: unknown): void {
    if (JSON.stringify(value) === JSON.stringify(this.getValue(key))) return;
    this.setItems(key, value === undefined ? [] : [{ value }]);
  }
}
