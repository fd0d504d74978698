import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampMs } from '../columns';

/**
 * Triggers add a row in the transaction of each erasure, also for a moderator's SQL. The id stays
 * after the event is logged, so a backup states exactly which events it already includes.
 */
export const erasureEvents = pgTable(
  'erasure_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text().notNull(),
    /** `hash_subject` of the row's key. Null once the event is in the erasure log. */
    subjectHash: text(),
    occurredAt: timestampMs()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    index()
      .on(table.occurredAt)
      .where(sql`${table.subjectHash} is not null`),
  ],
);
