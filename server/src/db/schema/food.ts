import { MEALS, PORTION_GRAMS_RANGE, type MealItem } from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { checkNonNegative, checkRange, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';

export const mealEnum = pgEnum('meal', MEALS);

export const foodEntries = pgTable(
  'food_entries',
  {
    ...recordColumns,
    foodRef: text().notNull(),
    name: text().notNull(),
    grams: doublePrecision(),
    portionLabel: text(),
    kcal: doublePrecision().notNull(),
    proteinG: doublePrecision(),
    fibreG: doublePrecision(),
    carbohydrateG: doublePrecision(),
    fatG: doublePrecision(),
    isEstimate: boolean().notNull(),
    meal: mealEnum().notNull(),
    at: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    viaVoice: boolean().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    checkRange(table.grams, PORTION_GRAMS_RANGE),
    checkNonNegative(table.kcal),
    ...[table.proteinG, table.fibreG, table.carbohydrateG, table.fatG].map(checkNonNegative),
  ],
);

export const customFoods = pgTable(
  'custom_foods',
  {
    ...recordColumns,
    name: text().notNull(),
    servingGrams: doublePrecision().notNull(),
    kcalPer100g: doublePrecision().notNull(),
    proteinPer100g: doublePrecision(),
    fibrePer100g: doublePrecision(),
    carbohydratePer100g: doublePrecision(),
    fatPer100g: doublePrecision(),
  },
  (table) => [
    ...createRecordKeys(table),
    checkRange(table.servingGrams, PORTION_GRAMS_RANGE),
    checkNonNegative(table.kcalPer100g),
    ...[table.proteinPer100g, table.fibrePer100g, table.carbohydratePer100g, table.fatPer100g].map(
      (column) => checkRange(column, { min: 0, max: 100 }),
    ),
  ],
);

export const savedMeals = pgTable(
  'saved_meals',
  {
    ...recordColumns,
    name: text().notNull(),
    items: json().$type<MealItem[]>().notNull(),
    byteCount: integer().generatedAlwaysAs(sql`octet_length(items::text)`),
  },
  (table) => createRecordKeys(table),
);
