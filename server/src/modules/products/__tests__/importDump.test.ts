import { gzipSync } from 'node:zlib';
import { beforeEach, expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { findProduct } from '../queries';
import { createBarcode, createDumpText, importBytes, importRows } from './support';

const server = await createTestServer();
const createRows = (length: number, fields = {}) => Array.from({ length }, () => fields);
const countByName = () =>
  server.queryRows('select name, count(*)::int from products group by name');
const WINE = {
  'energy-kcal_100g': '75',
  proteins_100g: '0',
  carbohydrates_100g: '2',
  fat_100g: '0',
};

beforeEach(() => server.queryRows('delete from products'));

it('counts each dropped row under its reason, and keeps the latest of a repeated barcode', async () => {
  const counts = await importRows(server, [
    { product_name: 'Earlier name' },
    { code: `0${createBarcode(0)}`, product_name: 'Later name', last_modified_t: '2' },
    { product_name: 'Extra\tfield' },
    { countries_tags: 'en:france' },
    { code: '9521000000002' },
    { product_name: ' ' },
    { 'energy-kcal_100g': '' },
    { 'energy-kcal_100g': '1715' },
    { 'energy-kcal_100g': '98' },
    { fat_100g: '-1' },
    { fat_100g: 'ten' },
  ]);
  expect(counts).toEqual({
    rowCount: 11,
    productCount: 1,
    droppedRowCounts: {
      duplicateBarcode: 1,
      malformedRow: 1,
      otherCountry: 1,
      invalidBarcode: 1,
      noName: 1,
      noEnergy: 1,
      implausibleFigures: 4,
    },
  });
  expect(await countByName()).toEqual([{ name: 'Later name', count: 1 }]);
});

it.each([
  [{}, { fibrePer100g: null, servingGrams: null, packGrams: null, isDrink: false }],
  [{ product_name: '"Thin 10"" pizza"' }, { name: 'Thin 10" pizza' }],
  [{ product_name: '"Best ever pizza' }, { name: '"Best ever pizza' }],
  [{ product_name: 'oat\0 \r\\cakes' }, { name: 'Oat \\cakes' }],
  [{ product_name: `${'A'.repeat(119)}🍪` }, { name: 'A'.repeat(119) }],
  [{ brands: 'old-miller-s,Kilnside' }, { brand: 'Old Miller’s' }],
  [{ product_name: 'Oats &amp; seeds' }, { name: 'Oats & seeds' }],
  [{ brands: '' }, { brand: null }],
  [{ 'energy-kcal_100g': '', energy_100g: '1715' }, { kcalPer100g: 409.9 }],
  [
    { serving_quantity: '22.5', product_quantity: '25000' },
    { servingGrams: 22.5, packGrams: null },
  ],
  [
    { ...WINE, alcohol_100g: '12', quantity: '75 cl' },
    { kcalPer100g: 75, isDrink: true, isAlcoholic: true },
  ],
  [
    { ...WINE, categories_tags: 'en:beverages,en:alcoholic-beverages' },
    { isDrink: true, isAlcoholic: true },
  ],
  [{ categories_tags: 'en:beverages', quantity: '400 g' }, { isDrink: false }],
])('reads %j', async (row, expected) => {
  await importRows(server, [row, {}]);
  expect(await findProduct(server.database, createBarcode(0))).toMatchObject(expected);
});

const completeText = createDumpText(createRows(1200, { product_name: 'New' }));
it.each([
  ['a truncated download', gzipSync(completeText).subarray(0, -20), 'unexpected end of file'],
  ['text cut before compression', gzipSync(completeText.slice(0, -20)), 'truncated'],
  ['an uncompressed file', Buffer.from(completeText), 'incorrect header check'],
  [
    'a dump without a nutrient column',
    gzipSync(completeText.replace('fat_100g', 'x')),
    'columns=fat_100g',
  ],
  ['an empty dump', gzipSync(createDumpText([])), 'no usable UK product'],
  ['a sharply smaller dump', gzipSync(createDumpText(createRows(7))), 'productCount=7'],
  [
    'a dump with emptied nutrients',
    gzipSync(createDumpText(createRows(10, { proteins_100g: '' }))),
    'proteinFigureCount=0',
  ],
])('refuses %s and keeps the stored products', async (_name, bytes, expectedMessage) => {
  await importRows(server, createRows(10, { product_name: 'Old' }));
  await expect(importBytes(server, bytes)).rejects.toThrow(expectedMessage);
  expect(await countByName()).toEqual([{ name: 'Old', count: 10 }]);
});

it('accepts a smaller dump on request', async () => {
  await importRows(server, createRows(10));
  await importRows(server, [{ product_name: 'New' }], { allowsSmaller: true });
  expect(await countByName()).toEqual([{ name: 'New', count: 1 }]);
});

it('shows a reader either all the old products or all the new', async () => {
  await importRows(server, createRows(10, { product_name: 'Old' }));
  const observedStates = new Set([JSON.stringify(await countByName())]);
  let isRunning = true;
  const pendingImport = importBytes(server, gzipSync(completeText)).finally(
    () => (isRunning = false),
  );
  while (isRunning) observedStates.add(JSON.stringify(await countByName()));
  await pendingImport;
  observedStates.add(JSON.stringify(await countByName()));
  expect([...observedStates]).toEqual([
    '[{"name":"Old","count":10}]',
    '[{"name":"New","count":1200}]',
  ]);
});
