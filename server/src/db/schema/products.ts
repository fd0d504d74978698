import { boolean, doublePrecision, index, integer, pgTable, real, text } from 'drizzle-orm/pg-core';
import { tsvector } from '../columns';

/** Derived from Open Food Facts. An import replaces every row. */
export const products = pgTable(
  'products',
  {
    barcode: text().primaryKey(),
    name: text().notNull(),
    brand: text(),
    kcalPer100g: doublePrecision().notNull(),
    proteinPer100g: doublePrecision(),
    fibrePer100g: doublePrecision(),
    carbohydratePer100g: doublePrecision(),
    fatPer100g: doublePrecision(),
    servingGrams: doublePrecision(),
    packGrams: doublePrecision(),
    isDrink: boolean().notNull(),
    isAlcoholic: boolean().notNull().default(false),
    /** Orders equally good matches, highest first. */
    searchRank: real().notNull(),
    searchVector: tsvector().notNull(),
  },
  (table) => [index().using('gin', table.searchVector)],
);

/** Every term of `products.searchVector`, for spelling correction without a PostgreSQL extension. */
export const productTerms = pgTable(
  'product_terms',
  {
    term: text().notNull(),
    productCount: integer().notNull(),
    /** The term, and the term without each one of its letters. */
    deletionVariants: text().array().notNull(),
  },
  (table) => [
    index().on(table.term.op('text_pattern_ops')),
    index().using('gin', table.deletionVariants),
  ],
);
