import {
  blockAuthorEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  reportPostEndpoint,
} from '@cairnwell/core/moderation';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createActionLimiter } from './postingGuard';
import { deleteBlock, insertBlock, listBlocks, upsertReport } from './queries';

export function registerModerationRoutes(
  app: FastifyInstance,
  dependencies: AppDependencies,
): void {
  const { database, getNow } = dependencies;
  const actionLimiter = createActionLimiter(dependencies);

  registerEndpoint(app, reportPostEndpoint, async ({ body, session: { userId } }) => {
    await actionLimiter.consumeAttempt(userId);
    await upsertReport(database, { ...body, userId, now: getNow() });
    return {};
  });

  registerEndpoint(app, blockAuthorEndpoint, async ({ body, session: { userId } }) => {
    await actionLimiter.consumeAttempt(userId);
    await insertBlock(database, { ...body, userId, now: getNow() });
    return {};
  });

  registerEndpoint(app, listBlocksEndpoint, async ({ session }) => ({
    blocks: await listBlocks(database, session.userId),
  }));

  registerEndpoint(app, deleteBlockEndpoint, async ({ params, session }) => {
    await deleteBlock(database, session.userId, params.id);
    return {};
  });
}
