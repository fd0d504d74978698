import type { Readable } from 'node:stream';
import { parseDumpRow, type DumpProduct, type RowRejection } from './parseDumpRow';
import { readDumpRows } from './readDump';
import { replaceProducts, type ReplacementOptions } from './replaceProducts';

const PROGRESS_INTERVAL_ROW_COUNT = 50_000;

/** When the import ends, `rowCount` is `productCount` plus every count in `droppedRowCounts`. */
export interface ImportCounts {
  rowCount: number;
  productCount: number;
  droppedRowCounts: Record<RowRejection | 'malformedRow' | 'duplicateBarcode', number>;
}

interface ImportOptions extends ReplacementOptions {
  /** Called at intervals, and after the last row. */
  onProgress?: (counts: ImportCounts) => void;
}

/** Replaces the stored products with the UK rows of Open Food Facts' gzipped CSV dump. */
export async function importDump(
  databaseUrl: string,
  compressedDump: Readable,
  { onProgress, ...options }: ImportOptions = {},
): Promise<ImportCounts> {
  const counts: ImportCounts = {
    rowCount: 0,
    productCount: 0,
    droppedRowCounts: {
      malformedRow: 0,
      otherCountry: 0,
      invalidBarcode: 0,
      noName: 0,
      noEnergy: 0,
      implausibleFigures: 0,
      duplicateBarcode: 0,
    },
  };

  async function* readProducts(): AsyncGenerator<DumpProduct> {
    for await (const readField of readDumpRows(compressedDump)) {
      const result = readField ? parseDumpRow(readField) : 'malformedRow';
      counts.rowCount += 1;
      if (typeof result === 'string') counts.droppedRowCounts[result] += 1;
      else {
        counts.productCount += 1;
        yield result;
      }
      if (counts.rowCount % PROGRESS_INTERVAL_ROW_COUNT === 0) onProgress?.(counts);
    }
    onProgress?.(counts);
  }

  const productCount = await replaceProducts(databaseUrl, readProducts(), options);
  counts.droppedRowCounts.duplicateBarcode = counts.productCount - productCount;
  return { ...counts, productCount };
}
