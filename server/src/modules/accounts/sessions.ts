import { createHash, randomBytes } from 'node:crypto';
import { SESSION_LIFETIME_DAYS, type Account, type Credentials } from '@cairnwell/core/accounts';
import type { Cursor } from '@cairnwell/core/sync';
import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { sessions, users } from '../../db/schema/accounts';
import { syncState } from '../../db/schema/sync';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { toAccount, type User } from './userQueries';

const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * DAY_MS;
/** The expiry slides at most this often, so that most requests write nothing. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;
const TOKEN_BYTE_COUNT = 32;
const BEARER_PATTERN = /^Bearer (\S+)$/i;

export interface Session {
  userId: string;
  tokenHash: string;
  account: Account;
  /** The end of the user's change feed when the request was authenticated. */
  latestCursor: Cursor;
}

/** Resolves an `Authorization` header, or throws a 401 `HttpError`. */
export type Authenticator = (authorization: string | undefined) => Promise<Session>;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in again to continue.');
}

export function createAccountDeletedError(): HttpError {
  return new HttpError(401, 'account_deleted', 'This account has been deleted.');
}

export async function createSession(
  executor: QueryExecutor,
  user: User,
  now: Timestamp,
): Promise<Credentials> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: now + SESSION_LIFETIME_MS });
  return { token, account: toAccount(user) };
}

export async function revokeSession(executor: QueryExecutor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeUserSessions(
  executor: QueryExecutor,
  userId: string,
  keptTokenHash = '',
): Promise<void> {
  await executor
    .update(sessions)
    .set({ isRevoked: true })
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptTokenHash)));
}

export function createAuthenticator({ database, getNow }: AppDependencies): Authenticator {
  const sessionQuery = database
    .select({
      expiresAt: sessions.expiresAt,
      isRevoked: sessions.isRevoked,
      user: users,
      epoch: sql<string>`(select ${syncState.epoch} from ${syncState} limit 1)`,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (authorization) => {
    const token = BEARER_PATTERN.exec(authorization ?? '')?.[1];
    if (!token) throw createUnauthorizedError();
    const tokenHash = hashToken(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    const now = getNow();
    if (!row) throw createUnauthorizedError();
    if (!row.user || row.user.deletedAt !== null) throw createAccountDeletedError();
    if (row.isRevoked || row.expiresAt <= now) throw createUnauthorizedError();

    const expiresAt = now + SESSION_LIFETIME_MS;
    if (expiresAt - row.expiresAt >= SESSION_RENEWAL_INTERVAL_MS) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return {
      userId: row.user.id,
      tokenHash,
      account: toAccount(row.user),
      latestCursor: { epoch: row.epoch, revision: row.user.revision },
    };
  };
}
