import type { Credentials } from '@cairnwell/core/accounts';
import type { SecureStorage } from '@/services';

const CREDENTIALS_KEY = 'credentials';

/** The value was validated when the server sent it, so the launch path loads no schema. */
export async function readCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const text = await storage.getItem(CREDENTIALS_KEY);
  return text ? (JSON.parse(text) as Credentials) : null;
}

export function writeCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(CREDENTIALS_KEY);
}
