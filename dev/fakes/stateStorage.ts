import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Synchronous storage for state that a device keeps across launches. `localStorage` satisfies it. */
export interface StateStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export function createMemoryStateStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Returns a store whose JSON state is restored from `storage` synchronously. */
export function createPersistedStore<State extends object>(
  storage: StateStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `fake:${name}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}
