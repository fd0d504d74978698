import type { FieldStamps } from '@cairnwell/core/sync';
import {
  bigint,
  index,
  jsonb,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { timestampMs } from './columns';
import { users } from './schema/accounts';

/** Columns of every synchronised table. The others are named after the record's fields. */
export const recordColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
  updatedAt: timestampMs().notNull(),
};

/** For an entity with `fieldMerge`. `fieldStamps` is null while the record was written whole. */
export const fieldMergeColumns = { fieldStamps: jsonb().$type<FieldStamps>() };

export const provenanceColumns = {
  source: text().notNull(),
  sourceLabel: text(),
  externalId: text(),
};

export function createRecordKeys(
  table: Record<keyof typeof recordColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ];
}
