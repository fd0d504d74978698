import { createFakeServices, type FakeEnvironment, type FakeServices } from './createFakeServices';
import { createMemoryDatabaseFactory } from './databases';
import { createMemoryPicker, type MemoryPicker } from './memoryPicker';
import { createMemoryStateStorage } from './stateStorage';

export type MemoryServices = FakeServices & Pick<MemoryPicker, 'getOpenPicker'>;

/** Services for Node and Jest. No request leaves the process unless `overrides.fetch` sends it. */
export function createMemoryServices(overrides: Partial<FakeEnvironment> = {}): MemoryServices {
  const { DateTimePicker, getOpenPicker } = createMemoryPicker();
  const services = createFakeServices({
    storage: createMemoryStateStorage(),
    openDatabase: createMemoryDatabaseFactory(),
    apiUrl: 'https://api.cairnwell.test',
    fetch: (url) => Promise.reject(new TypeError(`overrides.fetch is required for url=${url}`)),
    DateTimePicker,
    filePicker: { pickTextFile: () => Promise.resolve(null) },
    authBrowser: { isSupported: () => true, requestIdentityProof: async () => null },
    ...overrides,
  });
  return { ...services, getOpenPicker };
}
