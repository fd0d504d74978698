import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

/** Bounds memory. Real rows average under 3 kB. */
const MAX_ROW_BYTES = 8 * 1024 * 1024;
const REQUIRED_COLUMNS = [
  'code',
  'product_name',
  'countries_tags',
  'energy-kcal_100g',
  'proteins_100g',
  'carbohydrates_100g',
  'fat_100g',
] as const;

type DumpColumn =
  | (typeof REQUIRED_COLUMNS)[number]
  | `${'energy' | 'energy-kj' | 'fiber' | 'alcohol' | 'polyols' | 'erythritol'}_100g`
  | 'brands'
  | 'categories_tags'
  | 'quantity'
  | 'product_quantity'
  | 'serving_size'
  | 'serving_quantity'
  | 'unique_scans_n'
  | 'last_modified_t';

/** Returns a field of one row; an absent column reads as empty. */
export type FieldReader = (column: DumpColumn) => string;

/** The dump cannot replace the stored products. */
export class DumpError extends Error {
  override readonly name = 'DumpError';
}

/** Dumps before October 2026 quote nothing, so a quotation mark cannot delimit fields. */
function unquoteField(field: string): string {
  const isQuoted = field.startsWith('"') && field.endsWith('"') && field.includes('""');
  return isQuoted ? field.slice(1, -1).replaceAll('""', '"') : field;
}

async function* readRecords(compressedDump: Readable): AsyncGenerator<string[]> {
  const parser = parse({
    delimiter: '\t',
    record_delimiter: '\n',
    quote: false,
    bom: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_BYTES,
  });
  try {
    // `pipeline` destroys `parser` with the error of any stage, so the iteration throws it.
    yield* pipeline(compressedDump, createGunzip(), parser, () => {});
  } catch (cause) {
    throw new DumpError(`the dump is not a complete gzipped file: ${String(cause)}`, { cause });
  }
}

/** Yields each row of a gzipped dump, or null for one with the wrong number of fields. */
export async function* readDumpRows(compressedDump: Readable): AsyncGenerator<FieldReader | null> {
  const columnIndexes = new Map<string, number>();
  let columnCount = 0;
  let isLastRowComplete = true;
  for await (const fields of readRecords(compressedDump)) {
    if (columnCount === 0) {
      columnCount = fields.length;
      fields.forEach((name, index) => columnIndexes.set(name.trim(), index));
      const missingColumns = REQUIRED_COLUMNS.filter((name) => !columnIndexes.has(name));
      if (missingColumns.length > 0)
        throw new DumpError(`the dump lacks columns=${missingColumns.join(',')}`);
      continue;
    }
    isLastRowComplete = fields.length >= columnCount;
    yield fields.length === columnCount
      ? (column) => unquoteField(fields[columnIndexes.get(column) ?? columnCount] ?? '').trim()
      : null;
  }
  if (!isLastRowComplete) throw new DumpError('the dump is truncated: its last row is incomplete');
}
