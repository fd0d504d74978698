import { createHmac } from 'node:crypto';

/** Returns the HMAC of `parts`, for values that are guessable from a plain hash. */
export function computeKeyedHash(secret: string, ...parts: readonly string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
