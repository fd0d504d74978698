import { getTableColumns } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { Client } from 'pg';
import { products } from '../../db/schema/products';
import type { DumpProduct } from './parseDumpRow';
import { DumpError } from './readDump';
import { listSearchTerms } from './searchTerms';

const BATCH_SIZE = 500;
/** A dump with a smaller share of the stored products is taken to be defective. */
const MIN_RETAINED_FRACTION = 0.8;
const COLUMNS = Object.entries(getTableColumns(products));
const STAGED_COLUMN_DEFINITIONS = [
  ...COLUMNS.map(([key, column]) => `"${key}" ${column.getSQLType()}`),
  '"modifiedAt" bigint',
].join(', ');

const SWAP_STATEMENTS = `
  delete from products;
  insert into products (${COLUMNS.map(([key]) => toSnakeCase(key)).join(', ')})
    select distinct on (barcode) ${COLUMNS.map(([key]) => `"${key}"`).join(', ')}
    from staged_products order by barcode, "modifiedAt" desc;
  delete from product_terms;
  insert into product_terms (term, product_count, deletion_variants)
    select word, ndoc, array(
      select overlay(word placing '' from letter_index for 1)
      from generate_series(1, length(word) + 1) as letter_index)
    from ts_stat('select search_vector from products')`;

export interface ReplacementOptions {
  /** Accepts a source with far fewer products than are stored. */
  allowsSmaller?: boolean;
}

async function stageBatch(client: Client, batch: readonly DumpProduct[]): Promise<void> {
  const rows = batch.map((product) => {
    const terms = listSearchTerms(`${product.brand ?? ''} ${product.name}`);
    // Popular products come first, and those with few words beyond the query's.
    const searchRank = Math.log1p(product.scanCount) - terms.length;
    return { ...product, searchRank, searchVector: terms.join(' ') };
  });
  await client.query(
    `insert into staged_products
     select * from json_to_recordset($1) as batch (${STAGED_COLUMN_DEFINITIONS})`,
    [JSON.stringify(rows)],
  );
}

async function queryCount(client: Client, expression: string, table: string): Promise<number> {
  const { rows } = await client.query<{ count: string }>(
    `select count(${expression}) from ${table}`,
  );
  return Number(rows[0]?.count);
}

function checkRetainedCount(name: string, stagedCount: number, storedCount: number): void {
  if (stagedCount >= storedCount * MIN_RETAINED_FRACTION) return;
  throw new DumpError(
    `${name}=${stagedCount} is under ${MIN_RETAINED_FRACTION * 100}% of the stored ${storedCount}; pass --allow-smaller to accept it`,
  );
}

/**
 * Stages `source` in a temporary table, then replaces every product in one transaction, which
 * blocks no reader. Returns the number of distinct products. Any failure keeps the stored ones.
 */
export async function replaceProducts(
  databaseUrl: string,
  source: AsyncIterable<DumpProduct> | Iterable<DumpProduct>,
  { allowsSmaller = false }: ReplacementOptions = {},
): Promise<number> {
  // Not pooled: closing the connection drops the table and the lock, and no request timeout applies.
  const client = new Client({ connectionString: databaseUrl, keepAlive: true });
  // Without a listener a cut connection ends the process. The next query rejects instead.
  client.on('error', () => {});
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('cairnwell.products'))`);
    await client.query(`create temporary table staged_products (${STAGED_COLUMN_DEFINITIONS})`);
    const batch: DumpProduct[] = [];
    for await (const product of source) {
      if (batch.push(product) === BATCH_SIZE) await stageBatch(client, batch.splice(0));
    }
    await stageBatch(client, batch);

    const productCount = await queryCount(client, 'distinct barcode', 'staged_products');
    if (productCount === 0) throw new DumpError('the dump has no usable UK product');
    if (!allowsSmaller) {
      checkRetainedCount('productCount', productCount, await queryCount(client, '*', 'products'));
      // A dump can keep its rows and lose their nutrients.
      checkRetainedCount(
        'proteinFigureCount',
        await queryCount(client, '"proteinPer100g"', 'staged_products'),
        await queryCount(client, toSnakeCase('proteinPer100g'), 'products'),
      );
    }
    // The statements of one query run as one transaction.
    await client.query(SWAP_STATEMENTS);
    await client.query('vacuum analyze products, product_terms');
    return productCount;
  } finally {
    await client.end();
  }
}
