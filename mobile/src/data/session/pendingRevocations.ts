import { logoutEndpoint } from '@cairnwell/core/accounts';
import pLimit from 'p-limit';
import type { AppServices, SecureStorage } from '@/services';
import { createApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';

const TOKENS_KEY = 'pendingRevocations';

const enqueueUpdate = pLimit(1);

async function listTokens(storage: SecureStorage): Promise<string[]> {
  return (await storage.getItem(TOKENS_KEY))?.split(' ') ?? [];
}

function updateTokens(
  storage: SecureStorage,
  getTokens: (tokens: string[]) => string[],
): Promise<void> {
  return enqueueUpdate(async () => {
    const tokens = getTokens(await listTokens(storage));
    if (tokens.length === 0) await storage.removeItem(TOKENS_KEY);
    else await storage.setItem(TOKENS_KEY, tokens.join(' '));
  });
}

export function addPendingRevocation(storage: SecureStorage, token: string): Promise<void> {
  return updateTokens(storage, (tokens) => [...tokens, token]);
}

/** Keeps each token until the server has revoked or refused it. */
export async function sendPendingRevocations({
  network,
  secureStorage,
}: Pick<AppServices, 'network' | 'secureStorage'>): Promise<void> {
  for (const token of await listTokens(secureStorage)) {
    try {
      await createApiClient({ network, token }).sendRequest(logoutEndpoint, {});
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    }
    await updateTokens(secureStorage, (tokens) => tokens.filter((other) => other !== token));
  }
}
