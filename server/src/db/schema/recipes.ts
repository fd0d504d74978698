import type { MealItem } from '@cairnwell/core/entities';
import { RATING_SCORE_RANGE, SERVING_COUNT_RANGE } from '@cairnwell/core/recipes';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { checkNonNegative, checkRange, timestampMs, tsvector } from '../columns';
import { createFeedIndex, postColumns } from '../postColumns';
import { users } from './accounts';

export const recipes = pgTable(
  'recipes',
  {
    ...postColumns,
    servingCount: smallint().notNull(),
    /** Nutrients are copied from the catalogue when the recipe is saved. */
    ingredients: jsonb().$type<MealItem[]>().notNull(),
    steps: text().notNull(),
    kcalPerServing: integer().notNull(),
    proteinPerServing: doublePrecision(),
    searchVector: tsvector().notNull(),
    /** A trigger on `recipe_ratings` maintains this and the two totals. */
    ratingCount: integer().notNull().default(0),
    starTotal: integer().notNull().default(0),
    difficultyTotal: integer().notNull().default(0),
    /** Orders by the average as shown, to one decimal, and then by the number of ratings. */
    ratingSortKey: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(round(star_total * 10.0 / nullif(rating_count, 0)) * 1e9 + rating_count, 0)`,
      ),
    /** Like `ratingSortKey`. Unrated recipes come last, with the fewest ingredients first. */
    easeSortKey: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce((50 - round(difficulty_total * 10.0 / nullif(rating_count, 0))) * 1e9 + rating_count, -jsonb_array_length(ingredients))`,
      ),
    proteinSortKey: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`coalesce(round(protein_per_serving * 10), -1)`),
  },
  (table) => [
    createFeedIndex(table.sequenceNumber),
    createFeedIndex(table.ratingSortKey, table.sequenceNumber),
    createFeedIndex(table.easeSortKey, table.sequenceNumber),
    createFeedIndex(table.proteinSortKey, table.sequenceNumber),
    index().using('gin', table.searchVector),
    index().on(table.authorId),
    checkRange(table.servingCount, SERVING_COUNT_RANGE),
    checkNonNegative(table.ratingCount),
  ],
);

export const recipeRatings = pgTable(
  'recipe_ratings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipeId: uuid()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    stars: smallint().notNull(),
    difficulty: smallint().notNull(),
    /** Excludes the rating from the recipe's totals. */
    isByAuthor: boolean().notNull().default(false),
    updatedAt: timestampMs().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.recipeId] }),
    index().on(table.recipeId),
    checkRange(table.stars, RATING_SCORE_RANGE),
    checkRange(table.difficulty, RATING_SCORE_RANGE),
  ],
);
