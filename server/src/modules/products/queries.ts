import { getItemCode, type Product } from '@cairnwell/core/products';
import { and, between, desc, eq, getTableColumns, like, sql, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit/function/memoize';
import type { Database } from '../../db/database';
import { products, productTerms } from '../../db/schema/products';
import { listCompoundSplits, listDeletionVariants, listSearchTerms } from './searchTerms';

const RESULT_LIMIT = 20;
const MAX_QUERY_TERM_COUNT = 8;
/** A shorter prefix on its own matches too much of the table to rank quickly. */
const MIN_PREFIX_LENGTH = 3;
const MIN_CORRECTABLE_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_CORRECTION_COUNT = 3;
/** Product names hold typos too, so a term that starts this few names' words is still corrected. */
const MAX_TYPO_PRODUCT_COUNT = 20;
const MIN_CORRECTION_FREQUENCY_RATIO = 10;

const { searchRank, searchVector, ...productColumns } = getTableColumns(products);

function prepareStatements(database: Database) {
  const barcode = sql.placeholder('barcode');
  const prefixCount = database
    .select({ count: sql`coalesce(sum(${productTerms.productCount}), 0)` })
    .from(productTerms)
    .where(like(productTerms.term, sql.placeholder('prefixPattern')));
  // A typo is usually one edit, and seldom in the first letter.
  const isLikely = sql<boolean>`${productTerms.deletionVariants} && ${sql.placeholder('variants')}
    and left(${productTerms.term}, 1) = left(${sql.placeholder('prefixPattern')}, 1)`;
  return {
    selectProduct: database
      .select(productColumns)
      .from(products)
      .where(
        and(
          between(products.barcode, sql.placeholder('minBarcode'), sql.placeholder('maxBarcode')),
          sql`length(${products.barcode}) = length(${barcode})`,
        ),
      )
      .orderBy(desc(eq(products.barcode, barcode)), desc(searchRank))
      .limit(1)
      .prepare('select_product'),
    selectCorrections: database
      .select({ term: productTerms.term, isLikely })
      .from(productTerms)
      .where(
        and(
          sql`${prefixCount} <= ${MAX_TYPO_PRODUCT_COUNT}`,
          sql`${productTerms.productCount} > ${prefixCount} * ${MIN_CORRECTION_FREQUENCY_RATIO}`,
          // The subquery hides the array's length, for which the planner would skip the index.
          sql`${productTerms.deletionVariants} && (select ${sql.placeholder('candidateVariants')}::text[])`,
        ),
      )
      .orderBy(desc(isLikely), desc(productTerms.productCount))
      .limit(MAX_CORRECTION_COUNT)
      .prepare('select_product_corrections'),
    selectKnownTerms: database
      .select({ term: productTerms.term })
      .from(productTerms)
      .where(sql`${productTerms.term} = any(${sql.placeholder('terms')})`)
      .prepare('select_known_product_terms'),
  };
}

const getStatements = memoize(prepareStatements);

/** A code that holds a price also finds another pack of its item. */
export async function findProduct(
  database: Database,
  barcode: string,
): Promise<Product | undefined> {
  const minBarcode = getItemCode(barcode);
  const maxBarcode = minBarcode.padEnd(barcode.length, '9');
  const [product] = await getStatements(database).selectProduct.execute({
    barcode,
    minBarcode,
    maxBarcode,
  });
  return product && { ...product, barcode };
}

async function listCorrections(database: Database, term: string): Promise<string[]> {
  if (term.length < MIN_CORRECTABLE_LENGTH || /\d/.test(term)) return [];
  const variants = listDeletionVariants(term);
  const rows = await getStatements(database).selectCorrections.execute({
    prefixPattern: `${term}%`,
    variants,
    candidateVariants:
      term.length < MIN_LENGTH_FOR_TWO_EDITS
        ? variants
        : [...new Set(variants.flatMap(listDeletionVariants))],
  });
  return rows.filter((row) => row.isLikely === rows[0]?.isLikely).map((row) => row.term);
}

/** Keeps only splits into known terms, since each operand is evaluated again for every match. */
async function listSplitOperands(database: Database, term: string): Promise<string[]> {
  const splits = listCompoundSplits(term);
  if (splits.length === 0) return [];
  const rows = await getStatements(database).selectKnownTerms.execute({ terms: splits.flat() });
  const knownTerms = new Set(rows.map((row) => row.term));
  return splits
    .filter((parts) => parts.every((part) => knownTerms.has(part)))
    .map((parts) => parts.join(' & '));
}

function buildMatchCondition(operands: readonly string[]): SQL {
  return sql`${searchVector} @@ ${operands.join(' & ')}::tsquery`;
}

/** Every term must match. Whole words as typed come first, then corrected words, then prefixes. */
export async function searchProducts(database: Database, query: string): Promise<Product[]> {
  const terms = listSearchTerms(query).slice(0, MAX_QUERY_TERM_COUNT);
  if (terms.length === 0) return [];
  const corrections = await Promise.all(
    terms.map(async (term) => [
      ...(await listCorrections(database, term)),
      ...(await listSplitOperands(database, term)),
    ]),
  );
  const hasSelectiveTerm = terms.some((term) => term.length >= MIN_PREFIX_LENGTH);
  const prefixes = terms.map((term, index) => {
    const isPrefix =
      term.length >= MIN_PREFIX_LENGTH || (hasSelectiveTerm && index === terms.length - 1);
    return isPrefix ? `${term}:*` : term;
  });
  const addCorrections = (operand: string, index: number): string =>
    `(${[operand, ...(corrections[index] ?? [])].join(' | ')})`;
  const exactMatches = terms.map((term) => sql`(${buildMatchCondition([term])})::int`);
  return database
    .select(productColumns)
    .from(products)
    .where(buildMatchCondition(prefixes.map(addCorrections)))
    .orderBy(
      desc(sql.join(exactMatches, sql` + `)),
      desc(buildMatchCondition(terms.map(addCorrections))),
      desc(searchRank),
      products.barcode,
    )
    .limit(RESULT_LIMIT);
}
