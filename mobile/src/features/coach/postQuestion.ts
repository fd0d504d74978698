import { postCoachMessageEndpoint, type CoachExchange } from '@cairnwell/core/coach';
import { SECOND_MS, toLocalDate } from '@cairnwell/core/time';
import { hasErrorCode, type ActiveSession } from '@/data';

/** Bounded, because no other question can be sent meanwhile. */
const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

export interface Question {
  id: string;
  text: string;
}

/**
 * Sends `question` at once, because it may be an emergency. While the consent is still in the
 * outbox the server stores nothing, so the request is then repeated once, after a sync.
 */
export async function postQuestion(
  { api, syncEngine }: ActiveSession,
  question: Question,
  onReply: (exchange: CoachExchange) => Promise<void>,
): Promise<void> {
  const input = { body: { ...question, today: toLocalDate(Date.now()) } };
  try {
    const exchange = await api.sendRequest(postCoachMessageEndpoint, input);
    await onReply(exchange);
    if (!exchange.isUnstored) return;
  } catch (error) {
    if (!hasErrorCode(error, 'coach_consent_required')) throw error;
  }
  await syncEngine.waitForSync(SYNC_TIMEOUT_MS);
  await onReply(await api.sendRequest(postCoachMessageEndpoint, input));
}
