import { ENTITY_NAMES } from '@cairnwell/core/entities';
import { eq } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import type { Database } from '../../db/database';
import { challenges, identities, sessions, users } from '../../db/schema/accounts';
import { chatMessages, coachReports } from '../../db/schema/coach';
import { authorBlocks, postReports } from '../../db/schema/moderation';
import { recipeRatings, recipes } from '../../db/schema/recipes';
import { roadmapFollows, roadmapItems, roadmapVotes } from '../../db/schema/roadmap';
import { tombstones } from '../../db/schema/sync';
import { getEntityTableName } from '../sync/entitySql';
import { createTableReader, readRecordPages, type PageReader } from './pageReaders';

const entitySections = ENTITY_NAMES.map((entity): [string, PageReader] => [
  toCamelCase(getEntityTableName(entity)),
  (database, userId) => readRecordPages(database, userId, entity),
]);

/** The daily cap on codes keeps these within one page. */
async function* readChallengePages(database: Database, userId: string): AsyncGenerator<object[]> {
  yield await database
    .select({ purpose: challenges.purpose, expiresAt: challenges.expiresAt })
    .from(challenges)
    .innerJoin(users, eq(users.email, challenges.email))
    .where(eq(users.id, userId));
}

/** The arrays of the JSON export. Each key is its table's name in camel case. */
export const exportSections: Record<string, PageReader> = {
  users: createTableReader(users.id, users.id),
  identities: createTableReader(identities.userId, identities.provider, [
    identities.passwordHash,
    identities.encryptedRefreshToken,
  ]),
  sessions: createTableReader(sessions.userId, sessions.tokenHash, [sessions.tokenHash]),
  challenges: readChallengePages,
  ...Object.fromEntries(entitySections),
  tombstones: createTableReader(tombstones.userId, tombstones.revision),
  chatMessages: createTableReader(chatMessages.userId, chatMessages.sequenceNumber),
  coachReports: createTableReader(coachReports.userId, coachReports.replyId),
  recipes: createTableReader(recipes.authorId, recipes.sequenceNumber, [
    recipes.searchVector,
    recipes.ratingSortKey,
    recipes.easeSortKey,
    recipes.proteinSortKey,
  ]),
  recipeRatings: createTableReader(recipeRatings.userId, recipeRatings.recipeId),
  roadmapItems: createTableReader(roadmapItems.authorId, roadmapItems.sequenceNumber),
  roadmapVotes: createTableReader(roadmapVotes.userId, roadmapVotes.itemId),
  roadmapFollows: createTableReader(roadmapFollows.userId, roadmapFollows.itemId),
  postReports: createTableReader(postReports.userId, postReports.id),
  authorBlocks: createTableReader(authorBlocks.userId, authorBlocks.id),
};
