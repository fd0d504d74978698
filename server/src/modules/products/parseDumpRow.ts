import { customFoodSchema, MAX_NAME_LENGTH } from '@cairnwell/core/entities';
import { roundTo } from '@cairnwell/core/numbers';
import {
  convertKjToKcal,
  findLabelProblem,
  getItemCode,
  normalizeBarcode,
  type Product,
} from '@cairnwell/core/products';
import { unescape } from 'es-toolkit/string/unescape';
import type { FieldReader } from './readDump';

const MAX_BRAND_LENGTH = 40;
const ALCOHOL_GRAMS_PER_ML = 0.789;
const MAX_SOFT_DRINK_ALCOHOL_PERCENT = 0.5;
/** Excludes oils and sauces, which are also sold by volume. */
const MAX_DRINK_KCAL = 250;
const DRINK_TAGS = ['en:beverages', 'en:milks', 'en:dairy-drinks'];
const VOLUME_PATTERN = /\d ?(ml|cl|l|litres?|pints?)\b/i;
const WEIGHT_PATTERN = /\d ?k?g\b/i;

const labelSchema = customFoodSchema.pick({
  kcalPer100g: true,
  proteinPer100g: true,
  fibrePer100g: true,
  carbohydratePer100g: true,
  fatPer100g: true,
});

export type RowRejection =
  'otherCountry' | 'invalidBarcode' | 'noName' | 'noEnergy' | 'implausibleFigures';

export interface DumpProduct extends Product {
  scanCount: number;
  /** Epoch seconds. The latest row wins when a barcode repeats. */
  modifiedAt: number;
}

/** Empty text is unknown. Other text that is not a number gives NaN, which no schema accepts. */
function parseNumber(text: string): number | null {
  return text === '' ? null : roundTo(Number(text), 2);
}

function parseCount(text: string): number {
  return /^\d{1,15}$/.test(text) ? Number(text) : 0;
}

function parsePortionGrams(text: string): number | null {
  if (text === '') return null;
  return customFoodSchema.shape.servingGrams.safeParse(roundTo(Number(text), 1)).data ?? null;
}

/** Returns one line of at most `maxLength` code units, without a split surrogate pair. */
function cleanText(text: string, maxLength: number): string {
  return unescape(text)
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase())
    .slice(0, maxLength)
    .replace(/[\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ')
    .trim();
}

/** Returns the first brand. Some are slugs: `young-s` becomes "Young’s", and `m-s` "M&S". */
function parseBrand(brands: string): string | null {
  const brand = (brands.split(',')[0] ?? '').replace(/^[a-z]{2}:/, '');
  const name = /^[a-z\d-]+$/.test(brand)
    ? brand
        .replace(/\b([a-z])-([a-z])\b/, '$1&$2')
        .replace(/-s\b/g, '’s')
        .replaceAll('-', ' ')
        .replace(/(?<=^|[ &])[a-z]/g, (letter) => letter.toUpperCase())
    : brand;
  return cleanText(name, MAX_BRAND_LENGTH) || null;
}

/** The dump does not say whether figures are per 100 g or per 100 ml. */
function isDrinkRow(readField: FieldReader, categories: readonly string[]): boolean {
  const measures = `${readField('quantity')} ${readField('serving_size')}`;
  const isSoldByVolume = VOLUME_PATTERN.test(measures);
  if (categories.length === 0) return isSoldByVolume;
  return (
    DRINK_TAGS.some((tag) => categories.includes(tag)) &&
    (isSoldByVolume || !WEIGHT_PATTERN.test(measures))
  );
}

/** Returns the product in a row of the dump, or the reason for dropping the row. */
export function parseDumpRow(readField: FieldReader): DumpProduct | RowRejection {
  if (!readField('countries_tags').split(',').includes('en:united-kingdom')) return 'otherCountry';
  const barcode = normalizeBarcode(readField('code'));
  if (!barcode) return 'invalidBarcode';
  const name = cleanText(readField('product_name'), MAX_NAME_LENGTH);
  if (!/\p{L}/u.test(name)) return 'noName';
  const kj = parseNumber(readField('energy-kj_100g') || readField('energy_100g'));
  const kcal =
    parseNumber(readField('energy-kcal_100g')) ?? (kj && roundTo(convertKjToKcal(kj), 1));
  if (kcal === null) return 'noEnergy';

  const label = labelSchema.safeParse({
    kcalPer100g: kcal,
    proteinPer100g: parseNumber(readField('proteins_100g')),
    fibrePer100g: parseNumber(readField('fiber_100g')),
    carbohydratePer100g: parseNumber(readField('carbohydrates_100g')),
    fatPer100g: parseNumber(readField('fat_100g')),
  }).data;
  const categories = readField('categories_tags').split(',').filter(Boolean);
  const alcoholPercent =
    parseNumber(readField('alcohol_100g')) ||
    (categories.includes('en:alcoholic-beverages') ? null : 0);
  const otherEnergySources = {
    alcoholGrams: alcoholPercent && alcoholPercent * ALCOHOL_GRAMS_PER_ML,
    polyolGrams: parseNumber(readField('polyols_100g')) || 0,
    erythritolGrams: parseNumber(readField('erythritol_100g')) || 0,
  };
  if (!label || findLabelProblem(label, otherEnergySources)) return 'implausibleFigures';

  const hasFixedWeight = getItemCode(barcode) === barcode;
  return {
    barcode,
    name,
    brand: parseBrand(readField('brands')),
    ...label,
    servingGrams: parsePortionGrams(readField('serving_quantity')),
    packGrams: hasFixedWeight ? parsePortionGrams(readField('product_quantity')) : null,
    isDrink: kcal <= MAX_DRINK_KCAL && isDrinkRow(readField, categories),
    isAlcoholic: alcoholPercent === null || alcoholPercent > MAX_SOFT_DRINK_ALCOHOL_PERCENT,
    scanCount: parseCount(readField('unique_scans_n')),
    modifiedAt: parseCount(readField('last_modified_t')),
  };
}
