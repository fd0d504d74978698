import { isDosingRequest } from './dosing';
import { EMERGENCY_MATCHERS, isCrisis } from './emergencies';
import { normalizeWording } from './normalizeWording';

export type GuardCategory = 'urgent' | 'crisis' | 'dosing' | 'general';

/** Classifies `message` alone, by explicit wording. `general` leaves the verdict to the model. */
export function classifyMessage(message: string): GuardCategory {
  const text = normalizeWording(message);
  if (EMERGENCY_MATCHERS.some((isMatch) => isMatch(text))) return 'urgent';
  if (isCrisis(text)) return 'crisis';
  return isDosingRequest(text) ? 'dosing' : 'general';
}
