import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueDatabase } from '@/services';
import { rewindCursor, updatePullPosition } from './cursor';
import { DocumentDatabase, type DocumentReadResult, type StoredDocument } from './documentDatabase';
import { listLaunchKeys } from './launchKeys';
import { migrateSchema } from './migrations';
import { isLargeRecordKey, QUARANTINE_PREFIX } from './storageKeys';
import { upgradeDocument } from './storedRecords';
import { applyDocuments, isLoaded, type StoreState } from './storeState';
import { Transaction } from './transaction';

/** Documents parsed per task, so that a save never waits for a whole history to load. */
const LOAD_CHUNK_SIZE = 24;

export interface LocalStoreOptions {
  database: KeyValueDatabase;
  createId: () => string;
  getNow: () => number;
  reportError: (error: unknown) => void;
}

export class StoreClosedError extends Error {
  override readonly name = 'StoreClosedError';
}

/** Reports the failure of background work, except the interruption that a sign-out causes. */
export function reportTaskError(
  reporter: Pick<LocalStoreOptions, 'reportError'>,
  error: unknown,
): void {
  if (!(error instanceof StoreClosedError)) reporter.reportError(error);
}

/** One user's data on this device. Reads and transactions run one at a time, in call order. */
export class LocalStore {
  readonly state: StoreApi<StoreState>;
  private readonly enqueueTask = pLimit(1);
  /** Read but not yet in `state`. A document changes only after it is loaded, so these are current. */
  private readonly bufferedResults = new Map<string, DocumentReadResult>();
  /** The large records that a reader requested last. No other stays in memory. */
  private requestedLargeKeys: ReadonlySet<string> = new Set();
  private isClosed = false;

  private constructor(
    private readonly database: DocumentDatabase,
    readonly options: LocalStoreOptions,
  ) {
    this.state = createStore<StoreState>(() => ({
      keysByPrefix: database.listKeysByPrefix(),
      documents: new Map(),
    }));
  }

  /** Resolves once the documents that Home needs are in memory. Older months load on request. */
  static async open(options: LocalStoreOptions): Promise<LocalStore> {
    const store = new LocalStore(
      await DocumentDatabase.open(options.database, options.reportError),
      options,
    );
    await store.readDocuments(listLaunchKeys(store.state.getState(), options.getNow()));
    await store.runTransaction(migrateSchema);
    return store;
  }

  /** Reads `keys` in chunks and publishes them together, so that subscribers run once. */
  async loadDocuments(keys: readonly string[]): Promise<void> {
    const largeKeys = keys.filter(isLargeRecordKey);
    if (largeKeys.length > 0) this.requestedLargeKeys = new Set(largeKeys);
    const unloadedKeys = this.listUnloadedKeys(keys);
    if (unloadedKeys.length === 0) return;
    for (const keyChunk of chunk(unloadedKeys, LOAD_CHUNK_SIZE)) {
      await this.runExclusively(() => this.bufferDocuments(this.listUnloadedKeys(keyChunk)));
    }
    await this.runExclusively(() => this.readDocuments(unloadedKeys));
  }

  /**
   * Runs `callback` and commits its writes atomically. They reach the screen before the disk; if
   * the disk write fails they are reverted and the promise rejects.
   */
  runTransaction<Result>(
    callback: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runExclusively(() =>
      this.commitTransaction(callback).finally(() => this.unloadLargeRecords()),
    );
  }

  /** Resolves after queued work has finished. Later calls reject with `StoreClosedError`. */
  close(): Promise<void> {
    return this.enqueueTask(() => {
      this.isClosed = true;
    });
  }

  private async commitTransaction<Result>(
    callback: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    const transaction = new Transaction(this.state.getState, (keys) => this.readDocuments(keys));
    const result = await callback(transaction);
    if (transaction.changedDocuments.size === 0) return result;
    const previousState = this.state.getState();
    this.publishState(applyDocuments(previousState, transaction.changedDocuments));
    try {
      await this.database.writeDocuments(transaction.changedDocuments);
    } catch (error) {
      this.publishState(previousState);
      throw error;
    }
    return result;
  }

  private unloadLargeRecords(): void {
    const state = this.state.getState();
    const keys = [...state.documents.keys()].filter(
      (key) => isLargeRecordKey(key) && !this.requestedLargeKeys.has(key),
    );
    if (keys.length === 0) return;
    const documents = new Map(state.documents);
    keys.forEach((key) => documents.delete(key));
    this.publishState({ ...state, documents });
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => {
      if (this.isClosed) throw new StoreClosedError('the local store is closed');
      return task();
    });
  }

  /** Subscribers run synchronously, and one that throws must not leave memory and disk different. */
  private publishState(state: StoreState): void {
    try {
      this.state.setState(state);
    } catch (error) {
      this.options.reportError(error);
    }
  }

  private listUnloadedKeys(keys: readonly string[]): string[] {
    const state = this.state.getState();
    return [...new Set(keys)].filter((key) => !isLoaded(state, key));
  }

  private async bufferDocuments(unloadedKeys: readonly string[]): Promise<void> {
    const unreadKeys = unloadedKeys.filter((key) => !this.bufferedResults.has(key));
    if (unreadKeys.length === 0) return;
    const results = await this.database.readDocuments(unreadKeys);
    results.forEach((result, key) => this.bufferedResults.set(key, result));
  }

  /** An unreadable page is moved to quarantine, and the next sync pushes and pulls everything. */
  private async readDocuments(keys: readonly string[]): Promise<void> {
    const unloadedKeys = this.listUnloadedKeys(keys);
    if (unloadedKeys.length === 0) return;
    await this.bufferDocuments(unloadedKeys);
    const results = new Map<string, DocumentReadResult>();
    for (const key of unloadedKeys) {
      const result = this.bufferedResults.get(key);
      if (result) results.set(key, result);
      this.bufferedResults.delete(key);
    }
    const documents = new Map<string, StoredDocument>();
    results.forEach(({ items }, key) => documents.set(key, upgradeDocument(key, items)));
    let state = applyDocuments(this.state.getState(), documents);

    const repair = new Transaction(
      () => state,
      () => Promise.resolve(),
    );
    for (const [key, { items, unreadablePages }] of results) {
      if (unreadablePages.length === 0) continue;
      this.options.reportError(new SyntaxError(`document key=${key} is unreadable`));
      repair.setItems(
        QUARANTINE_PREFIX + this.options.createId(),
        unreadablePages.map((text) => ({ key, text })),
      );
      repair.changedDocuments.set(key, upgradeDocument(key, items));
      rewindCursor(repair);
      updatePullPosition(repair, { needsFullPush: true });
    }
    if (repair.changedDocuments.size > 0) {
      await this.database.writeDocuments(repair.changedDocuments);
      state = applyDocuments(state, repair.changedDocuments);
    }
    this.publishState(state);
  }
}
