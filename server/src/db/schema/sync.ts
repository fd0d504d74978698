import type { EntityName } from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { recordColumns } from '../recordColumns';

/** Holds one row. Changing `epoch` invalidates every cursor. */
export const syncState = pgTable(
  'sync_state',
  {
    isSingleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
    /** 1 until `upgradeStoredRecords` has run. */
    recordSchemaVersion: integer().notNull().default(1),
  },
  (table) => [check('single_row', sql`${table.isSingleton}`)],
);

/** An id is in its entity's table or in this one, never in both. */
export const tombstones = pgTable(
  'tombstones',
  { ...recordColumns, entity: text().$type<EntityName>().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.entity, table.id] }),
    index().on(table.userId, table.revision),
  ],
);
