import type { Account } from '@cairnwell/core/accounts';
import type { SecureStorage } from '@/services';

const RETAINED_ACCOUNTS_KEY = 'retainedAccounts';

/** An account whose store stayed on the device when another account signed in. */
type RetainedAccount = Pick<Account, 'id' | 'email'>;

export async function listRetainedAccounts(storage: SecureStorage): Promise<RetainedAccount[]> {
  const text = await storage.getItem(RETAINED_ACCOUNTS_KEY);
  return text ? (JSON.parse(text) as RetainedAccount[]) : [];
}

async function replaceEntry(
  storage: SecureStorage,
  id: string,
  replacements: RetainedAccount[],
): Promise<void> {
  const accounts = (await listRetainedAccounts(storage))
    .filter((account) => account.id !== id)
    .concat(replacements);
  if (accounts.length === 0) await storage.removeItem(RETAINED_ACCOUNTS_KEY);
  else await storage.setItem(RETAINED_ACCOUNTS_KEY, JSON.stringify(accounts));
}

export function addRetainedAccount(storage: SecureStorage, { id, email }: Account): Promise<void> {
  return replaceEntry(storage, id, [{ id, email }]);
}

export function removeRetainedAccount(storage: SecureStorage, id: string): Promise<void> {
  return replaceEntry(storage, id, []);
}
