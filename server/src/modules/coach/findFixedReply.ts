import { classifyMessage, findRecordTopic } from '@cairnwell/core/coach/classifier';
import { HOUR_MS } from '@cairnwell/core/time';
import type { AppDependencies } from '../../dependencies';
import { buildRecordsReply, DECLINED_REPLIES, PRECAUTION_REPLY } from './fixedReplies';
import { listExchanges, type GeneratedReply } from './queries';

const CONTEXT_EXCHANGE_COUNT = 10;
const CONTEXT_DURATION_MS = 12 * HOUR_MS;

/** Returns null when `text` may go to the model. */
export async function findFixedReply(
  { database, getNow }: AppDependencies,
  userId: string,
  text: string,
): Promise<GeneratedReply | null> {
  const recentExchanges = await listExchanges(database, userId, {
    since: getNow() - CONTEXT_DURATION_MS,
    limit: CONTEXT_EXCHANGE_COUNT,
  });
  const { category, isPrecaution } = classifyMessage(
    text,
    recentExchanges
      .map(({ question, reply }) => ({ text: question.text, replyKind: reply.kind }))
      .reverse(),
  );
  if (category !== 'general')
    return { kind: category, text: isPrecaution ? PRECAUTION_REPLY : DECLINED_REPLIES[category] };
  const recordTopic = findRecordTopic(text);
  return recordTopic && { kind: 'records', text: buildRecordsReply(recordTopic) };
}
