import { DAY_MS, HOUR_MS } from '@cairnwell/core/time';
import { eq } from 'drizzle-orm';
import type { AppDependencies } from '../../dependencies';
import { createValidationError } from '../../http/httpError';
import { createRateLimiter, type RateLimiter } from '../../http/rateLimiter';
import { createPostUnavailableError, type PostAccess, type PostTable } from './posts';
import { findObjectionableWord } from './wordFilter';

/** Recipes and ideas together. */
const DAILY_POST_LIMIT = 20;
/** Saves, ratings, votes, follows, reports and blocks together. */
const HOURLY_ACTION_LIMIT = 300;

/** `texts` is keyed by request field. Throws an `HttpError` when the post may not be saved. */
type PostingGuard = (access: PostAccess, texts: Record<string, string | null>) => Promise<void>;

export function createActionLimiter(dependencies: AppDependencies): RateLimiter {
  return createRateLimiter(dependencies, {
    name: 'postActions',
    limit: HOURLY_ACTION_LIMIT,
    windowMs: HOUR_MS,
    reason: 'That’s a lot of changes in a short time.',
  });
}

export function createPostingGuard(dependencies: AppDependencies, table: PostTable): PostingGuard {
  const actionLimiter = createActionLimiter(dependencies);
  const postLimiter = createRateLimiter(dependencies, {
    name: 'posts',
    limit: DAILY_POST_LIMIT,
    windowMs: DAY_MS,
    reason: `You can share up to ${DAILY_POST_LIMIT} recipes and ideas a day.`,
  });
  return async ({ postId, userId }, texts) => {
    await actionLimiter.consumeAttempt(userId);
    const postText = Object.values(texts).join(' ');
    const issues = Object.entries(texts).flatMap(([field, text]) => {
      const word = text && findObjectionableWord(text, field === 'authorName' ? '' : postText);
      return word
        ? { path: [field], message: `Others will read this. Please reword “${word}”.` }
        : [];
    });
    if (issues.length > 0) throw createValidationError(issues);

    const [storedPost] = await dependencies.database
      .select({ authorId: table.authorId, hidden: table.hidden })
      .from(table)
      .where(eq(table.id, postId));
    if (!storedPost) await postLimiter.consumeAttempt(userId);
    else if (storedPost.hidden || storedPost.authorId !== userId)
      throw createPostUnavailableError();
  };
}
