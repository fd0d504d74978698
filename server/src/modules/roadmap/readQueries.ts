import type { RoadmapFilter, RoadmapItem, RoadmapQuery } from '@cairnwell/core/roadmap';
import { and, count, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { roadmapFollows, roadmapItems, roadmapVotes } from '../../db/schema/roadmap';
import { createPagination, type PostPage } from '../moderation/keysetPagination';
import {
  createPostUnavailableError,
  isVisibleTo,
  toPost,
  type PostAccess,
} from '../moderation/posts';

const SORT_KEY_NAMES = { mostVotes: 'voteCount', newest: 'sequenceNumber' } as const;
const UNREAD_CONDITION = ne(roadmapFollows.seenStatus, roadmapItems.status);

function buildJoinCondition(
  table: typeof roadmapVotes | typeof roadmapFollows,
  userId: string,
): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.itemId, roadmapItems.id));
}

function buildFilterCondition(filter: RoadmapFilter, userId: string): SQL | undefined {
  if (filter === 'all') return undefined;
  if (filter === 'following') return eq(roadmapFollows.userId, userId);
  return filter === 'unread' ? UNREAD_CONDITION : eq(roadmapItems.status, filter);
}

async function readPage(
  database: Database,
  userId: string,
  condition: SQL | undefined,
  { sort, cursor }: Omit<RoadmapQuery, 'filter'> = { sort: 'newest' },
): Promise<PostPage<RoadmapItem>> {
  const pagination = createPagination(roadmapItems, SORT_KEY_NAMES[sort], cursor);
  const rows = await database
    .select({
      post: roadmapItems,
      voterId: roadmapVotes.userId,
      seenStatus: roadmapFollows.seenStatus,
    })
    .from(roadmapItems)
    .leftJoin(roadmapVotes, buildJoinCondition(roadmapVotes, userId))
    .leftJoin(roadmapFollows, buildJoinCondition(roadmapFollows, userId))
    .where(and(isVisibleTo(roadmapItems, userId), condition, pagination.cursorCondition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows, ({ post, voterId, seenStatus }) => ({
    ...toPost(post, userId),
    body: post.body,
    status: post.status,
    voteCount: post.voteCount,
    hasVoted: voterId !== null,
    isFollowing: seenStatus !== null,
    hasUnreadUpdate: seenStatus !== null && seenStatus !== post.status,
  }));
}

export function listRoadmapItems(
  database: Database,
  userId: string,
  query: RoadmapQuery,
): Promise<PostPage<RoadmapItem>> {
  return readPage(database, userId, buildFilterCondition(query.filter, userId), query);
}

/** Throws a 404 `HttpError` unless the item is visible to the user. */
export async function getRoadmapItem(
  database: Database,
  { postId, userId }: PostAccess,
): Promise<RoadmapItem> {
  const [item] = (await readPage(database, userId, eq(roadmapItems.id, postId))).items;
  if (!item) throw createPostUnavailableError();
  return item;
}

export async function countUnreadUpdates(database: Database, userId: string): Promise<number> {
  const [row] = await database
    .select({ unreadCount: count() })
    .from(roadmapItems)
    .innerJoin(roadmapFollows, buildJoinCondition(roadmapFollows, userId))
    .where(and(isVisibleTo(roadmapItems, userId), UNREAD_CONDITION));
  return row?.unreadCount ?? 0;
}
