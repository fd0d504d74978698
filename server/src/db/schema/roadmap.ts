import { ROADMAP_STATUSES } from '@cairnwell/core/roadmap';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { checkNonNegative } from '../columns';
import { createFeedIndex, postColumns } from '../postColumns';
import { users } from './accounts';

export const roadmapStatusEnum = pgEnum('roadmap_status', ROADMAP_STATUSES);

export const roadmapItems = pgTable(
  'roadmap_items',
  {
    ...postColumns,
    body: text().notNull(),
    status: roadmapStatusEnum().notNull().default('suggested'),
    /** A trigger on `roadmap_votes` maintains it. */
    voteCount: integer().notNull().default(0),
  },
  (table) => [
    createFeedIndex(table.sequenceNumber),
    createFeedIndex(table.voteCount, table.sequenceNumber),
    createFeedIndex(table.status, table.sequenceNumber),
    createFeedIndex(table.status, table.voteCount, table.sequenceNumber),
    index().on(table.authorId),
    checkNonNegative(table.voteCount),
  ],
);

const userItemColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  itemId: uuid()
    .notNull()
    .references(() => roadmapItems.id, { onDelete: 'cascade' }),
};

export const roadmapVotes = pgTable('roadmap_votes', userItemColumns, (table) => [
  primaryKey({ columns: [table.userId, table.itemId] }),
  index().on(table.itemId),
]);

export const roadmapFollows = pgTable(
  'roadmap_follows',
  {
    ...userItemColumns,
    /** An update is unread while this differs from the item's status, however that was changed. */
    seenStatus: roadmapStatusEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] }), index().on(table.itemId)],
);
