import type { Tracker } from '../../entities';
import { normalizeWording } from './normalizeWording';
import { hasRecordQuestion, TRACKER_MATCHERS } from './vocabulary/records';

export type RecordTopic = Tracker | 'progress';

/** Returns where the answer is when `message` asks about the user's own records, otherwise null. */
export function findRecordTopic(message: string): RecordTopic | null {
  const text = normalizeWording(message);
  if (!hasRecordQuestion(text)) return null;
  return TRACKER_MATCHERS.find(([, isMatch]) => isMatch(text))?.[0] ?? 'progress';
}
