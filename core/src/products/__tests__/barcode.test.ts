import { expect, it } from 'vitest';
import { getItemCode, normalizeBarcode, readScannedBarcode } from '..';

it.each([
  ['012345678905', '0012345678905'],
  ['00012345678905', '0012345678905'],
  ['0 12345-67890 5', '0012345678905'],
  ['00012348', '00012348'],
  ['0000000012348', '00012348'],
  ['012345678906', null],
  ['12348', null],
  ['00000000', null],
  ['1e308', null],
])('normalises %s to %s', (text, expected) => expect(normalizeBarcode(text)).toBe(expected));

it.each([
  ['04252614', true, '0042100005264'],
  ['01234531', true, '0012300000451'],
  ['01234543', true, '0012340000053'],
  ['01234565', true, '0012345000065'],
  ['0012345000065', true, '0012345000065'],
  ['01234565', false, '01234565'],
  ['https://example.test/p/01/00012345678905/10/AB?17=270301', false, '0012345678905'],
  ['https://example.test/offers', false, null],
])('reads the scanned code %s (isUpcE=%s)', (text, isUpcE, expected) =>
  expect(readScannedBarcode({ text, isUpcE })).toBe(expected),
);

it.each([
  ['0212345002994', '0212345'],
  ['2812345002994', '2812345'],
  ['2000000000015', '2000000000015'],
  ['20123451', '20123451'],
])('gives %s the item code %s', (barcode, expected) => expect(getItemCode(barcode)).toBe(expected));
