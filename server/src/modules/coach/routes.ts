import {
  clearCoachMessagesEndpoint,
  isEscalation,
  listCoachMessagesEndpoint,
  postCoachMessageEndpoint,
  reportCoachReplyEndpoint,
  type CoachExchange,
} from '@cairnwell/core/coach';
import { DAY_MS } from '@cairnwell/core/time';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { createRateLimiter } from '../../http/rateLimiter';
import { registerEndpoint } from '../../http/registerEndpoint';
import { findFixedReply } from './findFixedReply';
import {
  createExchange,
  deleteMessages,
  hasCoachConsent,
  insertExchange,
  listExchanges,
  upsertReport,
} from './queries';
import { requestModelReply } from './requestModelReply';

const PAGE_EXCHANGE_COUNT = 15;

export function registerCoachRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { config, database, getNow } = dependencies;
  const messageLimiter = createRateLimiter(dependencies, {
    name: 'coachMessages',
    limit: config.COACH_DAILY_LIMIT_PER_ACCOUNT,
    windowMs: DAY_MS,
    reason: 'You’ve reached the daily limit for questions.',
  });

  async function findExchange(
    userId: string,
    filter: { questionId: string } | { replyId: string },
  ): Promise<CoachExchange | undefined> {
    return (await listExchanges(database, userId, { ...filter, limit: 1 }))[0];
  }

  registerEndpoint(
    app,
    postCoachMessageEndpoint,
    async ({ body, session: { userId }, request }) => {
      const storedExchange = await findExchange(userId, { questionId: body.id });
      if (storedExchange) return storedExchange;

      const question = { ...body, at: getNow() };
      const fixedReply = await findFixedReply(dependencies, userId, body.text);
      try {
        if (!(await hasCoachConsent(database, userId))) {
          throw new HttpError(403, 'coach_consent_required', 'Turn on the coach in Ask first.');
        }
        await messageLimiter.consumeAttempt(userId);
      } catch (error) {
        // A refusal never withholds emergency signposting. The exchange is answered but not stored.
        if (fixedReply && isEscalation(fixedReply.kind))
          return createExchange(question, fixedReply);
        throw error;
      }

      const reply =
        fixedReply ??
        (await requestModelReply(dependencies, { userId, text: body.text, logger: request.log }));
      const exchange = createExchange(question, reply);
      if (await insertExchange(database, userId, exchange)) return exchange;
      const concurrentExchange = await findExchange(userId, { questionId: body.id });
      if (concurrentExchange) return concurrentExchange;
      throw new HttpError(409, 'id_conflict', 'We couldn’t send that. Edit it and try again.');
    },
  );

  registerEndpoint(app, listCoachMessagesEndpoint, async ({ query, session }) => {
    const rows = await listExchanges(database, session.userId, {
      ...query,
      limit: PAGE_EXCHANGE_COUNT + 1,
    });
    const exchanges = rows.slice(0, PAGE_EXCHANGE_COUNT);
    const hasMore = rows.length > exchanges.length;
    return { exchanges, nextCursor: hasMore ? (exchanges.at(-1)?.cursor ?? null) : null };
  });

  registerEndpoint(app, clearCoachMessagesEndpoint, async ({ session }) => {
    await deleteMessages(database, session.userId);
    return {};
  });

  registerEndpoint(app, reportCoachReplyEndpoint, async ({ params, body, session: { userId } }) => {
    const exchange = await findExchange(userId, { replyId: params.id });
    if (!exchange) throw createNotFoundError();
    await upsertReport(database, exchange, { userId, reason: body.reason, reportedAt: getNow() });
    return {};
  });
}
