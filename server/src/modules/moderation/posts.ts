import type { Author, Post, PostKind } from '@cairnwell/core/moderation';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { authorBlocks } from '../../db/schema/moderation';
import { recipes } from '../../db/schema/recipes';
import { roadmapItems } from '../../db/schema/roadmap';
import { createNotFoundError } from '../../http/httpError';

export const postTables = { recipe: recipes, roadmapItem: roadmapItems };
export type PostTable = (typeof postTables)[PostKind];

/** A post, and the user who reads it or acts on it. */
export interface PostAccess {
  postId: string;
  userId: string;
}

type PostRow = PostTable['$inferSelect'];

function getAuthorKind({ isOfficial, authorId }: PostRow, userId: string): Author['kind'] {
  if (isOfficial) return 'official';
  if (authorId === null) return 'deleted';
  return authorId === userId ? 'self' : 'member';
}

export function toPost(row: PostRow, userId: string): Post {
  const { id, title, createdAt, authorName } = row;
  return { id, title, createdAt, author: { kind: getAuthorKind(row, userId), name: authorName } };
}

/**
 * The condition of every query for posts: not hidden, and not by an author whom `userId` blocked.
 * Named and anonymous posts are blocked separately, or a block would reveal an anonymous author.
 */
export function isVisibleTo(table: PostTable, userId: string): SQL {
  return sql`not ${table.hidden} and not exists (
    select from ${authorBlocks}
    where ${authorBlocks.userId} = ${userId} and ${authorBlocks.authorId} = ${table.authorId}
      and (${authorBlocks.authorName} is null) = (${table.authorName} is null))`;
}

/**
 * Runs `task` in a transaction that holds the post's row lock, so the post is neither hidden nor
 * deleted meanwhile. Throws a 404 `HttpError` unless the post is visible to the user.
 */
export function runWithLockedPost(
  executor: QueryExecutor,
  table: PostTable,
  { postId, userId }: PostAccess,
  task: (
    transaction: QueryExecutor,
    post: Pick<PostRow, 'authorId' | 'authorName' | 'title'>,
  ) => Promise<unknown>,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    const [post] = await transaction
      .select({ authorId: table.authorId, authorName: table.authorName, title: table.title })
      .from(table)
      .where(and(eq(table.id, postId), isVisibleTo(table, userId)))
      .for('no key update');
    if (!post) throw createNotFoundError();
    await task(transaction, post);
  });
}

/** Unlinks the user's posts, and deletes the blocks that hold a copy of the user's name. */
export async function anonymizePosts(transaction: QueryExecutor, userId: string): Promise<void> {
  for (const table of Object.values(postTables))
    await transaction.update(table).set({ authorId: null }).where(eq(table.authorId, userId));
  await transaction.delete(authorBlocks).where(eq(authorBlocks.authorId, userId));
}
