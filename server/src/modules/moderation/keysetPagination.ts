import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const PAGE_POST_COUNT = 20;

export interface PostPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface Pagination<KeyName extends string> {
  cursorCondition: SQL | undefined;
  order: SQL[];
  /** One more than a page, which tells whether another page follows. */
  rowLimit: number;
  buildPage<Row extends { post: Record<KeyName, number> }, Item>(
    rows: readonly Row[],
    toItem: (row: Row) => Item,
  ): PostPage<Item>;
}

/** Pages `table` by descending `(sortKeyName, sequenceNumber)`, which must have a feed index. */
export function createPagination<SortKeyName extends string>(
  table: Record<NoInfer<SortKeyName> | 'sequenceNumber', PgColumn>,
  sortKeyName: SortKeyName,
  cursor: string | undefined,
): Pagination<SortKeyName | 'sequenceNumber'> {
  const columns = [...new Set<PgColumn>([table[sortKeyName], table.sequenceNumber])];
  const cursorValues = cursor?.split('_', columns.length).map((value) => sql`${value}::bigint`);
  return {
    // Drizzle writes an array as a parenthesised list, so this is a row comparison.
    cursorCondition: cursorValues && sql`${columns} < ${cursorValues}`,
    order: columns.map((column) => desc(column)),
    rowLimit: PAGE_POST_COUNT + 1,
    buildPage(rows, toItem) {
      const lastPost = rows.length > PAGE_POST_COUNT ? rows[PAGE_POST_COUNT - 1]?.post : undefined;
      return {
        items: rows.slice(0, PAGE_POST_COUNT).map(toItem),
        nextCursor: lastPost ? `${lastPost[sortKeyName]}_${lastPost.sequenceNumber}` : null,
      };
    },
  };
}
