import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum cost for Argon2id, which is the library's default algorithm. Memory is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode accented letters. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function computePasswordHash(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Does equal work without a `passwordHash`, so that timing does not reveal a missing account. */
export async function matchesPasswordHash(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await computePasswordHash(password);
  return false;
}
