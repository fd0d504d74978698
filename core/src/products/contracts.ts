import * as z from 'zod';
import type { Endpoint } from '../api';
import { MAX_NAME_LENGTH } from '../entities/constants';
import { BARCODE_PATTERN, normalizeBarcode } from './barcode';

const INVALID_BARCODE_MESSAGE =
  'Check the number. Enter every digit under the bars, usually 8 or 13.';

/** Parses a typed number into a normalised barcode. */
export const barcodeSchema = z.string().transform((text, context) => {
  const barcode = normalizeBarcode(text);
  if (barcode) return barcode;
  context.addIssue({ code: 'custom', message: INVALID_BARCODE_MESSAGE });
  return z.NEVER;
});

/** Null means unknown. For a drink, 1 g stands for 1 ml. */
const productSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  brand: z.string().nullable(),
  kcalPer100g: z.number(),
  proteinPer100g: z.number().nullable(),
  fibrePer100g: z.number().nullable(),
  carbohydratePer100g: z.number().nullable(),
  fatPer100g: z.number().nullable(),
  servingGrams: z.number().nullable(),
  packGrams: z.number().nullable(),
  isDrink: z.boolean(),
  isAlcoholic: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

export const getProductEndpoint = {
  method: 'GET',
  path: '/products/:barcode',
  summary: 'Get a packaged food by barcode; data from Open Food Facts, under the ODbL',
  access: 'active',
  params: z.object({
    barcode: z.string().regex(BARCODE_PATTERN, INVALID_BARCODE_MESSAGE).pipe(barcodeSchema),
  }),
  response: productSchema,
} satisfies Endpoint;

export const searchProductsEndpoint = {
  method: 'GET',
  path: '/products',
  summary: 'Search packaged foods by brand and name; `query` may hold prefixes and typos',
  access: 'active',
  query: z.object({ query: z.string().trim().max(MAX_NAME_LENGTH) }),
  response: z.object({ items: z.array(productSchema) }),
} satisfies Endpoint;
