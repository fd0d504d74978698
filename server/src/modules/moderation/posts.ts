import type { Author, Post, PostKind } from '@cairnwell/core/moderation';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { authorBlocks, postReports } from '../../db/schema/moderation';
import { recipes } from '../../db/schema/recipes';
import { roadmapItems } from '../../db/schema/roadmap';
import { HttpError } from '../../http/httpError';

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
  const { id, title, createdAt, authorName, isWithheld } = row;
  const author = { kind: getAuthorKind(row, userId), name: authorName };
  return { id, title, createdAt, author, ...(isWithheld && { isWithheld }) };
}

export function createPostUnavailableError(): HttpError {
  const message = 'This is no longer available. Its author or a moderator may have removed it.';
  return new HttpError(404, 'not_found', message);
}

/**
 * The condition of every query for posts: not hidden or withheld, and neither reported nor blocked by
 * `userId`. A block extends only from a named post to named posts; hiding a second anonymous post
 * would reveal who wrote it.
 */
export function isVisibleTo(table: PostTable, userId: string): SQL {
  const reportedId = table === recipes ? postReports.recipeId : postReports.roadmapItemId;
  return sql`not ${table.hidden} and (not ${table.isWithheld} or ${table.authorId} = ${userId})
    and ${table.id} not in (
      select unnest(${authorBlocks.formerlyNamedPostIds} || ${authorBlocks.postId})
      from ${authorBlocks} where ${authorBlocks.userId} = ${userId})
    and (${table.authorName} is null or ${table.authorId} not in (
      select ${authorBlocks.authorId} from ${authorBlocks}
      where ${authorBlocks.userId} = ${userId} and ${authorBlocks.authorName} is not null))
    and (${table.authorId} = ${userId} or ${table.id} not in (
      select ${reportedId} from ${postReports}
      where ${postReports.userId} = ${userId} and ${reportedId} is not null))`;
}

/**
 * Runs `task` in a transaction that holds the post's row lock, so the post is neither hidden nor
 * deleted meanwhile. Throws a 404 `HttpError` unless the post is visible to the user or, with
 * `ignoresUserFilters`, to anyone.
 */
export function runWithLockedPost(
  executor: QueryExecutor,
  table: PostTable,
  { postId, userId, ignoresUserFilters }: PostAccess & { ignoresUserFilters?: boolean },
  task: (
    transaction: QueryExecutor,
    post: Pick<PostRow, 'authorId' | 'authorName' | 'title' | 'isOfficial'>,
  ) => Promise<unknown>,
): Promise<void> {
  const { authorId, authorName, title, isOfficial } = table;
  const condition = ignoresUserFilters ? not(table.hidden) : isVisibleTo(table, userId);
  return executor.transaction(async (transaction) => {
    const [post] = await transaction
      .select({ authorId, authorName, title, isOfficial })
      .from(table)
      .where(and(eq(table.id, postId), condition))
      .for('no key update');
    if (!post) throw createPostUnavailableError();
    await task(transaction, post);
  });
}

/** Unlinks the user's posts, and then the blocks of the user, which keep those posts hidden. */
export async function anonymizePosts(transaction: QueryExecutor, userId: string): Promise<void> {
  for (const table of Object.values(postTables))
    await transaction.update(table).set({ authorId: null }).where(eq(table.authorId, userId));
  await transaction
    .update(authorBlocks)
    .set({ authorId: null, authorName: null })
    .where(eq(authorBlocks.authorId, userId));
}
