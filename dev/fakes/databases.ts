import type { AppServices } from '@/services';
import { createMemoryStateStorage, createPersistedStore, type StateStorage } from './stateStorage';

type OpenDatabase = AppServices['openDatabase'];

export interface FakeDatabases {
  openDatabase: OpenDatabase;
  /** While set, every `setMany` rejects, as it does on a full disk. */
  setWriteFailure(isFailing: boolean): void;
  /** While set, every `getMany` rejects. It survives a reload, so that a launch can fail. */
  setReadFailure(isFailing: boolean): void;
}

export function createFakeDatabases(
  openBackingDatabase: OpenDatabase,
  storage: StateStorage = createMemoryStateStorage(),
): FakeDatabases {
  const state = createPersistedStore(storage, 'databases', { isReadFailing: false });
  let isWriteFailing = false;
  return {
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
    setReadFailure: (isReadFailing) => void state.setState({ isReadFailing }),
    openDatabase(name) {
      const database = openBackingDatabase(name);
      return {
        getAllKeys: () => database.getAllKeys(),
        getMany: (keys) =>
          state.getState().isReadFailing
            ? Promise.reject(new Error(`simulated read failure in database=${name}`))
            : database.getMany(keys),
        setMany: (entries) =>
          isWriteFailing
            ? Promise.reject(new Error(`simulated write failure in database=${name}`))
            : database.setMany(entries),
        removeMany: (keys) => database.removeMany(keys),
        clear: () => database.clear(),
      };
    },
  };
}

/** Databases that are opened under the same name share their contents. */
export function createMemoryDatabaseFactory(): OpenDatabase {
  const valuesByName = new Map<string, Map<string, string>>();
  return (name) => {
    const values = valuesByName.get(name) ?? new Map<string, string>();
    valuesByName.set(name, values);
    return {
      getAllKeys: async () => [...values.keys()],
      getMany: async (keys) =>
        Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
      setMany: async (entries) =>
        Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
      removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
      clear: async () => values.clear(),
    };
  };
}
