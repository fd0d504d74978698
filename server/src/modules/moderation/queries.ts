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
  const access = { postId, userId, ignoresUserFilters: true };
  return runWithLockedPost(database, postTables[postKind], access, (transaction) =>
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
  const access = { postId, userId, ignoresUserFilters: true };
  return runWithLockedPost(database, postTables[postKind], access, async (transaction, post) => {
    const { authorName, title } = post;
    if (post.isOfficial || post.authorId === userId)
      throw new HttpError(409, 'not_blockable', 'This author can’t be blocked.');
    const blocks = await transaction
      .select({ postId: authorBlocks.postId })
      .from(authorBlocks)
      .where(eq(authorBlocks.userId, userId));
    if (blocks.some((block) => block.postId === postId)) return;
    if (blocks.length >= MAX_BLOCK_COUNT) {
      const message = `You can block up to ${MAX_BLOCK_COUNT} authors and posts. Unblock one in Settings first.`;
      throw new HttpError(409, 'too_many_blocks', message);
    }
    const authorId = authorName === null ? null : post.authorId;
    await transaction
      .insert(authorBlocks)
      .values({ userId, authorId, authorName, postId, postTitle: title, createdAt: now })
      .onConflictDoNothing();
  });
}

export function listBlocks(database: Database, userId: string): Promise<AuthorBlock[]> {
  const { id, authorName, postId } = authorBlocks;
  const { recipe, roadmapItem } = postTables;
  const isRemoved = sql`coalesce(${recipe.hidden}, ${roadmapItem.hidden}, true)`;
  const postTitle = sql<string | null>`case when ${isRemoved} then null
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
