import type { CodeChallenge } from '@cairnwell/core/accounts';
import { SECOND_MS, type Timestamp } from '@cairnwell/core/time';
import { create } from 'zustand';

export interface Registration {
  email: string;
  challengeId: string;
  resendAt: Timestamp;
}

/** The sign-up that awaits its code. It is not in route parameters, so a link cannot supply one. */
export const useRegistration = create<Registration | null>(() => null);

export function setRegistration(
  email: string,
  { challengeId, resendAfterSeconds }: CodeChallenge,
): void {
  useRegistration.setState(
    { email, challengeId, resendAt: Date.now() + resendAfterSeconds * SECOND_MS },
    true,
  );
}

export function clearRegistration(): void {
  useRegistration.setState(null, true);
}
