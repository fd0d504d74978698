import { hasDosingInstruction } from '@cairnwell/core/coach/classifier';
import { createTextSchema } from '@cairnwell/core/entities';
import type { FastifyBaseLogger } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import type { ModelMessage } from './coachModel';
import { DECLINED_REPLIES } from './fixedReplies';
import { listExchanges, type GeneratedReply } from './queries';
import { findReferralCategory } from './referralMarkers';
import { SYSTEM_PROMPT } from './systemPrompt';

const HISTORY_EXCHANGE_COUNT = 10;
const MAX_REPLY_LENGTH = 8000;

const replyTextSchema = createTextSchema(MAX_REPLY_LENGTH);

function createUnavailableError(): HttpError {
  return new HttpError(503, 'coach_unavailable', 'The coach is unavailable. Try again soon.');
}

/** Throws `coach_unavailable` when the model is unconfigured, slow, failing or returns no text. */
export async function requestModelReply(
  { coachModel, config, database }: AppDependencies,
  { userId, text, logger }: { userId: string; text: string; logger: FastifyBaseLogger },
): Promise<GeneratedReply> {
  if (!coachModel) throw createUnavailableError();
  const history = await listExchanges(database, userId, {
    replyKind: 'model',
    limit: HISTORY_EXCHANGE_COUNT,
  });
  const messages: ModelMessage[] = [
    { role: 'system', content: SYSTEM_PROMPT },
    ...history.reverse().flatMap(({ question, reply }): ModelMessage[] => [
      { role: 'user', content: question.text },
      { role: 'assistant', content: reply.text },
    ]),
    { role: 'user', content: text },
  ];
  const replyText = await coachModel
    .generateReply(messages, AbortSignal.timeout(config.COACH_TIMEOUT_MS))
    .then((content) => replyTextSchema.parse(content))
    .catch((error: unknown) => {
      logger.warn({ err: error }, 'coach model request failed');
      throw createUnavailableError();
    });
  const category = findReferralCategory(replyText);
  if (category) return { kind: category, text: DECLINED_REPLIES[category] };
  return hasDosingInstruction(replyText)
    ? { kind: 'replaced', text: DECLINED_REPLIES.dosing }
    : { kind: 'model', text: replyText };
}
