import type { EntityName } from '@cairnwell/core/entities';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { getTableConfig, type PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { readVersionPage } from '../sync/pageQueries';

/** Each page is its own query, so a slow download holds no connection. */
const PAGE_ROW_COUNT = 1000;

export type PageReader = (database: Database, userId: string) => AsyncIterable<readonly unknown[]>;

/** A record that is edited during the export gets a later revision; it is yielded only once. */
export async function* readRecordPages(
  database: Database,
  userId: string,
  entity: EntityName,
): AsyncGenerator<unknown[]> {
  const exportedIds = new Set<string>();
  let position = { lastRevision: 0, hasMore: true };
  while (position.hasMore) {
    const afterRevision = position.lastRevision;
    const page = await readVersionPage(database, {
      userId,
      entity,
      afterRevision,
      limit: PAGE_ROW_COUNT,
    });
    const versions = page.versions.filter(({ id }) => !exportedIds.has(id));
    for (const { id } of versions) exportedIds.add(id);
    yield versions.map(({ record }) => record);
    position = page;
  }
}

/**
 * Reads the rows whose `ownerColumn` is the user, ordered by `keyColumn`, which must be unique among
 * them. It omits `omittedColumns` and every reference to a user, which may be another person's id.
 */
export function createTableReader(
  ownerColumn: PgColumn,
  keyColumn: PgColumn,
  omittedColumns: readonly PgColumn[] = [],
): PageReader {
  const { table } = ownerColumn;
  const userColumns = getTableConfig(table)
    .foreignKeys.map((foreignKey) => foreignKey.reference())
    .flatMap(({ foreignTable, columns }) => (foreignTable === users ? columns : []));
  const omittedNames = [...omittedColumns, ...userColumns].map(({ name }) => name);
  const fields = Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([, { name }]) => !omittedNames.includes(name)),
  );
  return async function* readTablePages(database, userId) {
    let lastKey: unknown;
    do {
      const rows = await database
        .select({ key: keyColumn, fields })
        .from(table)
        .where(
          and(eq(ownerColumn, userId), lastKey === undefined ? undefined : gt(keyColumn, lastKey)),
        )
        .orderBy(keyColumn)
        .limit(PAGE_ROW_COUNT);
      yield rows.map((row) => row.fields);
      lastKey = rows[PAGE_ROW_COUNT - 1]?.key;
    } while (lastKey !== undefined);
  };
}
