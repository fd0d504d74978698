import type { AuthorBlock, PostReference, PostReportReason } from '@cairnwell/core/moderation';
import type { Timestamp } from '@cairnwell/core/time';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { authorBlocks, postReports } from '../../db/schema/moderation';
import { HttpError } from '../../http/httpError';
import { postTables, runWithLockedPost } from './posts';

const MAX_BLOCK_COUNT = 500;

interface PostAction extends PostReference {
  userId: string;
  now: Timestamp;
}

export function upsertReport(
  database: Database,
  action: PostAction & { reason: PostReportReason },
): Promise<void> {
  const { postKind, postId, userId, reason, now } = action;
  const postColumnName = `${postKind}Id` as const;
  const report = { reason, reportedAt: now, resolvedAt: null };
  return runWithLockedPost(database, postTables[postKind], action, (transaction) =>
    transaction
      .insert(postReports)
      .values({ ...report, userId, [postColumnName]: postId })
      .onConflictDoUpdate({
        target: [postReports[postColumnName], postReports.userId],
        set: report,
      }),
  );
}

export function insertBlock(database: Database, action: PostAction): Promise<void> {
  const { postKind, postId, userId, now } = action;
  return runWithLockedPost(database, postTables[postKind], action, async (transaction, post) => {
    const { authorId, authorName, title } = post;
    if (authorId === null || authorId === userId)
      throw new HttpError(409, 'not_blockable', 'This author can’t be blocked.');
    if (
      (await transaction.$count(authorBlocks, eq(authorBlocks.userId, userId))) >= MAX_BLOCK_COUNT
    ) {
      const message = `You can block up to ${MAX_BLOCK_COUNT} authors. Unblock one in Settings first.`;
      throw new HttpError(409, 'too_many_blocks', message);
    }
    await transaction
      .insert(authorBlocks)
      .values({ userId, authorId, authorName, postId, postTitle: title, createdAt: now })
      .onConflictDoNothing();
  });
}

export function listBlocks(database: Database, userId: string): Promise<AuthorBlock[]> {
  const { id, authorName, postId } = authorBlocks;
  const { recipe, roadmapItem } = postTables;
  const isHidden = sql`${recipe.hidden} or ${roadmapItem.hidden}`;
  const postTitle = sql<string | null>`case when ${isHidden} then null
    else ${authorBlocks.postTitle} end`;
  return database
    .select({ id, authorName, postTitle })
    .from(authorBlocks)
    .leftJoin(recipe, eq(recipe.id, postId))
    .leftJoin(roadmapItem, eq(roadmapItem.id, postId))
    .where(eq(authorBlocks.userId, userId))
    .orderBy(desc(authorBlocks.createdAt));
}

export async function deleteBlock(
  database: Database,
  userId: string,
  blockId: string,
): Promise<void> {
  await database
    .delete(authorBlocks)
    .where(and(eq(authorBlocks.userId, userId), eq(authorBlocks.id, blockId)));
}
