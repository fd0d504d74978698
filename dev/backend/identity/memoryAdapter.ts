import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one oidc-provider model for the life of the process. The library checks expiry itself. */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async () => undefined,
    consume: async (id) => void payloads.set(id, { ...payloads.get(id), consumed: true }),
    destroy: async (id) => void payloads.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}
