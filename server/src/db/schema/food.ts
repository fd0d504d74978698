import { FOOD_ORIGINS, MEALS, PORTION_GRAMS_RANGE, type MealItem } from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { checkNonNegative, checkPositive, checkRange, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';

export const mealEnum = pgEnum('meal', MEALS);
export const foodOriginEnum = pgEnum('food_origin', FOOD_ORIGINS);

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
    fluidMl: integer(),
    servingGrams: doublePrecision(),
    meal: mealEnum().notNull(),
    at: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    viaVoice: boolean().notNull(),
    createdAt: timestampMs(),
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
    brand: text(),
    barcode: text(),
    origin: foodOriginEnum().notNull().default('user'),
    isDrink: boolean().notNull().default(false),
    isAlcoholic: boolean().notNull().default(false),
    hasServing: boolean().notNull().default(true),
    servingGrams: doublePrecision().notNull(),
    packGrams: doublePrecision(),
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

export const privateRecipes = pgTable(
  'private_recipes',
  {
    ...recordColumns,
    title: text().notNull(),
    ingredients: json().$type<MealItem[]>().notNull(),
    textIngredients: text().array().notNull(),
    steps: text(),
    servingCount: integer(),
    cookedGrams: doublePrecision(),
    sharedRecipeId: uuid(),
    createdAt: timestampMs().notNull(),
    byteCount: integer().generatedAlwaysAs(
      sql`octet_length(ingredients::text) + coalesce(octet_length(steps), 0)`,
    ),
  },
  (table) => [
    ...createRecordKeys(table),
    ...[table.servingCount, table.cookedGrams].map(checkPositive),
  ],
);

export const drinkPresets = pgTable(
  'drink_presets',
  {
    ...recordColumns,
    name: text().notNull(),
    ml: integer().notNull(),
    item: json().$type<MealItem>(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [...createRecordKeys(table), checkPositive(table.ml)],
);
