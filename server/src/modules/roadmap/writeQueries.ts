import type { RoadmapStatus, Suggestion } from '@cairnwell/core/roadmap';
import type { Timestamp } from '@cairnwell/core/time';
import { and, eq, ne, notExists, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { roadmapFollows, roadmapItems, roadmapVotes } from '../../db/schema/roadmap';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { runWithLockedPost, type PostAccess } from '../moderation/posts';

function buildKeyCondition(
  table: typeof roadmapVotes | typeof roadmapFollows,
  { postId, userId }: PostAccess,
): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.itemId, postId));
}

export function setVote(
  executor: QueryExecutor,
  access: PostAccess,
  hasVoted: boolean,
): Promise<void> {
  const vote = { userId: access.userId, itemId: access.postId };
  return runWithLockedPost(executor, roadmapItems, access, (transaction) =>
    hasVoted
      ? transaction.insert(roadmapVotes).values(vote).onConflictDoNothing()
      : transaction.delete(roadmapVotes).where(buildKeyCondition(roadmapVotes, access)),
  );
}

export function setFollow(
  executor: QueryExecutor,
  access: PostAccess,
  isFollowing: boolean,
): Promise<void> {
  const seenStatus = sql`(select status from ${roadmapItems} where id = ${access.postId})`;
  const follow = { userId: access.userId, itemId: access.postId, seenStatus };
  return runWithLockedPost(executor, roadmapItems, access, (transaction) =>
    isFollowing
      ? transaction.insert(roadmapFollows).values(follow).onConflictDoNothing()
      : transaction.delete(roadmapFollows).where(buildKeyCondition(roadmapFollows, access)),
  );
}

/** `seenStatus` comes from the client, so a change made after its last read stays unread. */
export function setSeenStatus(
  executor: QueryExecutor,
  access: PostAccess,
  seenStatus: RoadmapStatus,
): Promise<void> {
  return runWithLockedPost(executor, roadmapItems, access, (transaction) =>
    transaction
      .update(roadmapFollows)
      .set({ seenStatus })
      .where(buildKeyCondition(roadmapFollows, access)),
  );
}

/** A repeated id replaces the text, until another user votes for it or staff give it a status. */
export function upsertSuggestion(
  executor: QueryExecutor,
  access: PostAccess,
  suggestion: Suggestion,
  now: Timestamp,
): Promise<void> {
  const { postId, userId } = access;
  return executor.transaction(async (transaction) => {
    const otherVotes = transaction
      .select()
      .from(roadmapVotes)
      .where(and(eq(roadmapVotes.itemId, postId), ne(roadmapVotes.userId, userId)));
    const { rowCount } = await transaction
      .insert(roadmapItems)
      .values({ ...suggestion, id: postId, authorId: userId, createdAt: now })
      .onConflictDoUpdate({
        target: roadmapItems.id,
        set: suggestion,
        setWhere: and(
          eq(roadmapItems.authorId, userId),
          eq(roadmapItems.status, 'suggested'),
          notExists(otherVotes),
        ),
      });
    if (!rowCount) {
      const message = 'This idea is already on the roadmap. Discard the draft to start another.';
      throw new HttpError(409, 'already_shared', message);
    }
    await setVote(transaction, access, true);
    await setFollow(transaction, access, true);
  });
}

export function withdrawSuggestion(executor: QueryExecutor, access: PostAccess): Promise<void> {
  const idCondition = eq(roadmapItems.id, access.postId);
  return runWithLockedPost(executor, roadmapItems, access, async (transaction, { authorId }) => {
    if (authorId !== access.userId) throw createNotFoundError();
    await transaction
      .delete(roadmapItems)
      .where(and(idCondition, eq(roadmapItems.status, 'suggested')));
    await transaction.update(roadmapItems).set({ authorId: null }).where(idCondition);
  });
}
