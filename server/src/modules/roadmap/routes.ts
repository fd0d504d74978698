import {
  countUnreadUpdatesEndpoint,
  getRoadmapItemEndpoint,
  listRoadmapEndpoint,
  putSuggestionEndpoint,
  setFollowEndpoint,
  setSeenStatusEndpoint,
  setVoteEndpoint,
  withdrawSuggestionEndpoint,
  type RoadmapItem,
} from '@cairnwell/core/roadmap';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../db/database';
import { roadmapItems } from '../../db/schema/roadmap';
import type { AppDependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createActionLimiter, createPostingGuard } from '../moderation/postingGuard';
import type { PostAccess } from '../moderation/posts';
import { countUnreadUpdates, getRoadmapItem, listRoadmapItems } from './readQueries';
import {
  setFollow,
  setSeenStatus,
  setVote,
  upsertSuggestion,
  withdrawSuggestion,
} from './writeQueries';

export function registerRoadmapRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;
  const actionLimiter = createActionLimiter(dependencies);
  const checkPost = createPostingGuard(dependencies, roadmapItems);

  async function updateItem<Value>(
    access: PostAccess,
    setValue: (database: Database, access: PostAccess, value: Value) => Promise<void>,
    value: Value,
  ): Promise<RoadmapItem> {
    await actionLimiter.consumeAttempt(access.userId);
    await setValue(database, access, value);
    return getRoadmapItem(database, access);
  }

  registerEndpoint(app, listRoadmapEndpoint, ({ query, session }) =>
    listRoadmapItems(database, session.userId, query),
  );

  registerEndpoint(app, countUnreadUpdatesEndpoint, async ({ session }) => ({
    unreadCount: await countUnreadUpdates(database, session.userId),
  }));

  registerEndpoint(app, getRoadmapItemEndpoint, ({ params, session: { userId } }) =>
    getRoadmapItem(database, { postId: params.id, userId }),
  );

  registerEndpoint(app, putSuggestionEndpoint, async ({ params, body, session: { userId } }) => {
    const access = { postId: params.id, userId };
    await checkPost(access, body);
    await upsertSuggestion(database, access, body, getNow());
    return getRoadmapItem(database, access);
  });

  registerEndpoint(app, withdrawSuggestionEndpoint, async ({ params, session: { userId } }) => {
    await withdrawSuggestion(database, { postId: params.id, userId });
    return {};
  });

  registerEndpoint(app, setVoteEndpoint, ({ params, body, session: { userId } }) =>
    updateItem({ postId: params.id, userId }, setVote, body.hasVoted),
  );

  registerEndpoint(app, setFollowEndpoint, ({ params, body, session: { userId } }) =>
    updateItem({ postId: params.id, userId }, setFollow, body.isFollowing),
  );

  registerEndpoint(app, setSeenStatusEndpoint, ({ params, body, session: { userId } }) =>
    updateItem({ postId: params.id, userId }, setSeenStatus, body.status),
  );
}
