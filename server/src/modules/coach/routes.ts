import { randomUUID } from 'node:crypto';
import type { Account } from '@cairnwell/core/accounts';
import {
  clearCoachMessagesEndpoint,
  listCoachMessagesEndpoint,
  postCoachMessageEndpoint,
  reportCoachReplyEndpoint,
} from '@cairnwell/core/coach';
import { toLocalDate, type LocalDate } from '@cairnwell/core/time';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { CoachModelError } from './coachModel';
import { findGuardReply, generateReply, type GeneratedReply } from './generateReply';
import * as queries from './queries';
import { createCoachQuota } from './quota';

const PAGE_EXCHANGE_COUNT = 15;
const HISTORY_EXCHANGE_COUNT = 10;

function createUnavailableError(): HttpError {
  return new HttpError(503, 'coach_unavailable', 'The coach is unavailable. Try again soon.');
}

export function registerCoachRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { coachModel, database, getNow } = dependencies;
  const quota = createCoachQuota(dependencies);

  async function requestReply(
    account: Account,
    { text, today = toLocalDate(getNow(), 0) }: { text: string; today?: LocalDate },
    logger: FastifyBaseLogger,
  ): Promise<GeneratedReply> {
    if (!coachModel) throw createUnavailableError();
    const filter = { limit: HISTORY_EXCHANGE_COUNT };
    const exchanges = await queries.listExchanges(database, account.id, filter);
    const message = { text, history: exchanges.reverse(), today };
    try {
      return await quota.runModelRequest(account, () => generateReply(coachModel, message));
    } catch (error) {
      if (!(error instanceof CoachModelError)) throw error;
      logger.warn({ err: error }, 'coach model request failed');
      throw createUnavailableError();
    }
  }

  registerEndpoint(app, postCoachMessageEndpoint, async ({ body, session, request }) => {
    const { userId, account } = session;
    const [storedExchange] = await queries.listExchanges(database, userId, { questionId: body.id });
    if (storedExchange) return storedExchange;

    const question = { id: body.id, text: body.text, at: getNow() };
    const replyFields = { id: randomUUID(), at: question.at, isReported: false };
    const guardReply = findGuardReply(body.text);
    try {
      if (!(await queries.hasCoachConsent(database, userId))) {
        throw new HttpError(403, 'coach_consent_required', 'Turn on the coach in Ask first.');
      }
      await quota.consumeAttempt(account);
    } catch (error) {
      // The guard answers without consent and past every limit, but then nothing is stored.
      if (guardReply && error instanceof HttpError)
        return { question, reply: { ...guardReply, ...replyFields }, isUnstored: true };
      throw error;
    }

    const reply = guardReply ?? (await requestReply(account, body, request.log));
    const exchange = { question, reply: { ...reply, ...replyFields } };
    if (await queries.insertExchange(database, userId, exchange)) return exchange;
    const [duplicate] = await queries.listExchanges(database, userId, { questionId: body.id });
    if (duplicate) return duplicate;
    throw new HttpError(409, 'id_conflict', 'We couldn’t send that. Edit it and try again.');
  });

  registerEndpoint(app, listCoachMessagesEndpoint, async ({ query, session }) => {
    const filter = { ...query, limit: PAGE_EXCHANGE_COUNT + 1 };
    const rows = await queries.listExchanges(database, session.userId, filter);
    const exchanges = rows.slice(0, PAGE_EXCHANGE_COUNT);
    const hasMore = rows.length > exchanges.length;
    return { exchanges, nextCursor: hasMore ? (exchanges.at(-1)?.cursor ?? null) : null };
  });

  registerEndpoint(app, clearCoachMessagesEndpoint, async ({ session }) => {
    await queries.deleteMessages(database, session.userId);
    return {};
  });

  registerEndpoint(app, reportCoachReplyEndpoint, async ({ params, body, session: { userId } }) => {
    const [exchange] = await queries.listExchanges(database, userId, { replyId: params.id });
    if (!exchange) throw createNotFoundError();
    await queries.upsertReport(database, exchange, { ...body, userId, reportedAt: getNow() });
    return {};
  });
}
