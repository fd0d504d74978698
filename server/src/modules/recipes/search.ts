import { listSpellings } from '@cairnwell/core/catalogue';
import { sql, type SQL } from 'drizzle-orm';
import { recipes } from '../../db/schema/recipes';

/** A word in at least about 4% of recipes fills a page from this many rows of the feed. */
const WINDOW_ROW_COUNT = 500;

/** Keeps only letters and digits, without accents, so no input is read as `tsquery` syntax. */
function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\p{M}'’]/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Holds stems, so that "berry" finds "berries", and whole words, so that any prefix finds them. */
export function buildSearchVector(texts: readonly string[]): SQL {
  const words = splitWords(texts.join(' ')).join(' ');
  return sql`strip(to_tsvector('english', ${words}) || to_tsvector('simple', ${words}))`;
}

/**
 * Returns two conditions that select a page's ids. `withinWindow` filters the next rows of the feed,
 * and is complete only if it fills the page; `bySearchIndex` sorts every match from the GIN index.
 * PostgreSQL overestimates matches of a prefix, so unaided it scans the whole feed for a rare word.
 */
export function buildSearchConditions(
  search: string,
  {
    feedCondition,
    order,
    rowLimit,
  }: { feedCondition: SQL | undefined; order: SQL[]; rowLimit: number },
): Record<'withinWindow' | 'bySearchIndex', SQL> {
  const prefixes = splitWords(search)
    .map((word) => `(${[`${word}:*`, ...listSpellings(word)].join(' | ')})`)
    .join(' & ');
  const isMatch = sql`${recipes.searchVector} @@ (to_tsquery('english', ${prefixes}) || to_tsquery('simple', ${prefixes}))`;
  const orderClause = sql`order by ${sql.join(order, sql`, `)}`;
  return {
    withinWindow: sql`${recipes.id} = any(array(
      select id from (select * from ${recipes} where ${feedCondition} ${orderClause} limit ${WINDOW_ROW_COUNT}) as ${recipes}
      where ${isMatch} ${orderClause} limit ${rowLimit}))`,
    // `offset 0` keeps the outer order and limit out of the subquery's plan.
    bySearchIndex: sql`${recipes.id} = any(array(
      select id from (select * from ${recipes} where ${isMatch} offset 0) as ${recipes}
      where ${feedCondition} ${orderClause} limit ${rowLimit}))`,
  };
}
