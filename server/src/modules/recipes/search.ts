import { sql, type SQL } from 'drizzle-orm';
import { recipes } from '../../db/schema/recipes';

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

export function buildSearchCondition(search: string): SQL {
  const prefixes = splitWords(search)
    .map((word) => `${word}:*`)
    .join(' & ');
  return sql`${recipes.searchVector} @@ (to_tsquery('english', ${prefixes}) || to_tsquery('simple', ${prefixes}))`;
}
