import { CODE_LIFETIME_SECONDS, type CodeChallenge } from '@cairnwell/core/accounts';
import { SECOND_MS } from '@cairnwell/core/time';
import * as z from 'zod';
import { create } from 'zustand';
import type { AppServices } from '@/services';

const STORAGE_KEY = 'pendingChallenge';

const pendingChallengeSchema = z.object({
  purpose: z.enum(['registration', 'passwordReset']),
  email: z.string(),
  /** The account that was signed in when the code was requested. */
  accountId: z.string().optional(),
  challengeId: z.string(),
  resendAt: z.number(),
  expiresAt: z.number(),
});
export type PendingChallenge = z.infer<typeof pendingChallengeSchema>;

type ChallengeServices = Pick<AppServices, 'secureStorage' | 'crashReporter'>;

/** The request that awaits its code. It is not in route parameters, so a link cannot supply one. */
export const usePendingChallenge = create<PendingChallenge | null>(() => null);

/** Also stores it, because the system may end the app while the user reads their mail. */
export function setPendingChallenge(
  { secureStorage, crashReporter }: ChallengeServices,
  { purpose, email, accountId }: Pick<PendingChallenge, 'purpose' | 'email' | 'accountId'>,
  { challengeId, resendAfterSeconds }: CodeChallenge,
): void {
  const resendAt = Date.now() + resendAfterSeconds * SECOND_MS;
  const expiresAt = Date.now() + CODE_LIFETIME_SECONDS * SECOND_MS;
  const challenge = { purpose, email, accountId, challengeId, resendAt, expiresAt };
  usePendingChallenge.setState(challenge, true);
  secureStorage
    .setItem(STORAGE_KEY, JSON.stringify(challenge))
    .catch((error: unknown) => crashReporter.reportError(error));
}

/** The next launch no longer asks for the code. This launch can still repeat the request. */
export function dismissPendingChallenge({ secureStorage, crashReporter }: ChallengeServices): void {
  secureStorage.removeItem(STORAGE_KEY).catch((error: unknown) => crashReporter.reportError(error));
}

export function clearPendingChallenge(services: ChallengeServices): void {
  usePendingChallenge.setState(null, true);
  dismissPendingChallenge(services);
}

/**
 * Resolves with true if an earlier launch left a challenge for `accountId`, which is undefined when
 * signed out. Clears one that has expired or belongs to another session.
 */
export async function restorePendingChallenge(
  services: ChallengeServices,
  accountId?: string,
): Promise<boolean> {
  const text = await services.secureStorage.getItem(STORAGE_KEY);
  if (!text) return false;
  const challenge = pendingChallengeSchema.parse(JSON.parse(text));
  if (challenge.expiresAt <= Date.now() || challenge.accountId !== accountId) {
    clearPendingChallenge(services);
    return false;
  }
  if (usePendingChallenge.getState()) return false;
  usePendingChallenge.setState(challenge, true);
  return true;
}
