import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { appendCheckDigit } from '@cairnwell/core/products';
import { importDump } from '../importDump';

const DEFAULT_ROW = {
  code: '',
  product_name: 'Oat biscuits',
  brands: 'Kilnside',
  countries_tags: 'en:ireland,en:united-kingdom',
  categories_tags: '',
  quantity: '',
  product_quantity: '',
  serving_quantity: '',
  unique_scans_n: '',
  last_modified_t: '1',
  'energy-kcal_100g': '410',
  energy_100g: '',
  alcohol_100g: '',
  fiber_100g: '',
  proteins_100g: '10',
  carbohydrates_100g: '70',
  fat_100g: '10',
};

export const createBarcode = (index: number) => appendCheckDigit(String(952_100_000_000 + index));

export function createDumpText(rows: object[]) {
  const records = rows.map((row, index) =>
    Object.values({ ...DEFAULT_ROW, code: createBarcode(index), ...row }),
  );
  return [Object.keys(DEFAULT_ROW), ...records].map((fields) => `${fields.join('\t')}\n`).join('');
}

export const importBytes = (server, bytes: Buffer, options = {}) =>
  importDump(server.config.DATABASE_URL, Readable.from(bytes), options);

export const importRows = (server, rows: object[], options = {}) =>
  importBytes(server, gzipSync(createDumpText(rows)), options);
