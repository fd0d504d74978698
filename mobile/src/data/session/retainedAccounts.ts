import { accountDetailsEndpoint, type Account, type Credentials } from '@cairnwell/core/accounts';
import type { SecureStorage } from '@/services';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';

const RETAINED_ACCOUNTS_KEY = 'retainedAccounts';

/** An email is verified and unique, so another id that had it is the same user's former account. */
export function isSameUser(first: Account, second: Account): boolean {
  return first.id === second.id || (first.email !== null && first.email === second.email);
}

/** Returns the last credentials of each account whose store stayed when its session was replaced. */
export async function listRetainedAccounts(storage: SecureStorage): Promise<Credentials[]> {
  const text = await storage.getItem(RETAINED_ACCOUNTS_KEY);
  return text ? (JSON.parse(text) as Credentials[]) : [];
}

async function replaceEntry(
  storage: SecureStorage,
  id: string,
  replacements: Credentials[],
): Promise<void> {
  const accounts = (await listRetainedAccounts(storage))
    .filter(({ account }) => account.id !== id)
    .concat(replacements);
  if (accounts.length === 0) await storage.removeItem(RETAINED_ACCOUNTS_KEY);
  else await storage.setItem(RETAINED_ACCOUNTS_KEY, JSON.stringify(accounts));
}

export function addRetainedAccount(
  storage: SecureStorage,
  { token, account }: Credentials,
): Promise<void> {
  return replaceEntry(storage, account.id, [{ token, account }]);
}

export function removeRetainedAccount(storage: SecureStorage, id: string): Promise<void> {
  return replaceEntry(storage, id, []);
}

/** The server answers `account_deleted` also for a token of `api` that it had already revoked. */
export async function isAccountDeleted(api: ApiClient): Promise<boolean> {
  try {
    await api.sendRequest(accountDetailsEndpoint, {});
    return false;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    return error.detail.code === 'account_deleted';
  }
}
