import { ENTITY_NAMES } from '@cairnwell/core/entities';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit/array/groupBy';
import { entityTables } from '../../db/entityTables';
import { identities, users } from '../../db/schema/accounts';
import { chatMessages } from '../../db/schema/coach';
import { recipeRatings } from '../../db/schema/recipes';
import { roadmapFollows, roadmapVotes } from '../../db/schema/roadmap';
import { profiles } from '../../db/schema/settings';
import { tombstones } from '../../db/schema/sync';
import type { AppDependencies } from '../../dependencies';
import { deleteAccount } from '../accounts/deletion';
import { postTables } from '../moderation/posts';
import { applyWrites } from '../sync/applyWrites';

/** Repeats one type of erasure on the rows whose keys have `hashes`. */
type Replayer = (dependencies: AppDependencies, hashes: readonly string[]) => Promise<unknown>;

/** `keys` are in the order in which the table's trigger passes them to `record_erasure`. */
function matchSubjects(hashes: readonly string[], ...keys: (PgColumn | SQL | string)[]): SQL {
  const keyValues = keys.map((key) => sql`${key}::text`);
  return sql`hash_subject${keyValues} in (select unnest(${sql.param(hashes)}::text[]))`;
}

function createRowDeleter(userColumn: PgColumn, keyColumn: PgColumn): Replayer {
  return ({ database }, hashes) =>
    database.delete(userColumn.table).where(matchSubjects(hashes, userColumn, keyColumn));
}

function createPostUpdater(
  values: { authorId: null } | { authorName: null } | { hidden: boolean } | { isWithheld: true },
): Replayer {
  return async ({ database }, hashes) => {
    for (const table of Object.values(postTables))
      await database.update(table).set(values).where(matchSubjects(hashes, table.id));
  };
}

/** Returns how many accounts the database held. */
export async function deleteAccounts(
  dependencies: AppDependencies,
  hashes: readonly string[],
): Promise<number> {
  const rows = await dependencies.database
    .select({ id: users.id })
    .from(users)
    .where(matchSubjects(hashes, users.id));
  for (const { id } of rows) await deleteAccount(dependencies, id);
  return rows.length;
}

const deletePosts: Replayer = async ({ database }, hashes) => {
  for (const table of Object.values(postTables))
    await database.delete(table).where(matchSubjects(hashes, table.id));
};

/** Each tombstone only just follows its row, so a record that a phone created again still wins. */
const deleteRecords: Replayer = async ({ database }, hashes) => {
  for (const entity of ENTITY_NAMES) {
    const rows = await database
      .select({
        userId: sql<string>`user_id`,
        id: sql<string>`id`,
        updatedAt: sql`updated_at`.mapWith(tombstones.updatedAt),
      })
      .from(entityTables[entity])
      .where(matchSubjects(hashes, sql`user_id`, entity, sql`id`));
    for (const [userId, userRows] of Object.entries(groupBy(rows, (row) => row.userId))) {
      const writes = userRows.map(({ id, updatedAt }) => ({
        id,
        updatedAt: updatedAt + 1,
        record: null,
      }));
      await applyWrites(database, userId, entity, writes);
    }
  }
};

/** Dated now, so that a phone that missed the withdrawal cannot return the consent. */
const withdrawCoachConsents: Replayer = async ({ database, getNow }, hashes) => {
  const rows = await database.select().from(profiles).where(matchSubjects(hashes, profiles.userId));
  for (const { userId, id, updatedAt } of rows) {
    const version = { id, updatedAt: Math.max(getNow(), updatedAt + 1) };
    const write = { ...version, record: { ...version, coachConsentAt: null } };
    const [result] = await applyWrites(database, userId, 'profile', [write]);
    if (result?.error) throw new Error(`consent withdrawal refused with code=${result.error.code}`);
  }
};

/** By event type, except `accountDeleted`. A replaced value is removed: the log has no new one. */
export const replayersByType: Readonly<Record<string, Replayer>> = {
  passwordChanged: ({ database }, hashes) =>
    database
      .update(identities)
      .set({ passwordHash: null })
      .where(matchSubjects(hashes, identities.userId)),
  emailChanged: ({ database }, hashes) =>
    database.update(users).set({ email: null }).where(matchSubjects(hashes, users.id)),
  coachConsentWithdrawn: withdrawCoachConsents,
  recordDeleted: deleteRecords,
  chatMessageDeleted: createRowDeleter(chatMessages.userId, chatMessages.id),
  voteWithdrawn: createRowDeleter(roadmapVotes.userId, roadmapVotes.itemId),
  followWithdrawn: createRowDeleter(roadmapFollows.userId, roadmapFollows.itemId),
  ratingChanged: createRowDeleter(recipeRatings.userId, recipeRatings.recipeId),
  postDeleted: deletePosts,
  postAnonymized: createPostUpdater({ authorId: null }),
  postNameRemoved: createPostUpdater({ authorName: null }),
  postEdited: createPostUpdater({ isWithheld: true }),
  postHidden: createPostUpdater({ hidden: true }),
  postUnhidden: createPostUpdater({ hidden: false }),
};
