import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  text,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { timestampMs } from './columns';
import { users } from './schema/accounts';

/** Columns of every table whose rows other users can read. */
export const postColumns = {
  id: uuid().primaryKey().defaultRandom(),
  /** Orders posts by age, and breaks ties in every other order. */
  sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  /** The name that the author chose to show. A trigger clears it with `authorId`. */
  authorName: text(),
  /** Credits the post to Cairnwell. */
  isOfficial: boolean().notNull().default(false),
  title: text().notNull(),
  hidden: boolean().notNull().default(false),
  /** A restore returned text that was since replaced. Only the author sees it until they save it. */
  isWithheld: boolean().notNull().default(false),
  createdAt: timestampMs()
    .notNull()
    .default(sql`now()`),
};

/** Indexes the posts that are not hidden. Pages scan it backwards. */
export function createFeedIndex(
  ...columns: [ExtraConfigColumn, ...ExtraConfigColumn[]]
): IndexBuilder {
  return index()
    .on(...columns)
    .where(sql`not hidden`);
}
