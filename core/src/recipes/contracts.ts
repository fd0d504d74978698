import * as z from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api';
import { mealItemSchema } from '../entities';
import { idParamsSchema, MAX_POST_TITLE_LENGTH, postCursorSchema, postSchema } from '../moderation';
import { recipeInputSchema } from './recipeInput';

export const RECIPE_SORTS = ['topRated', 'newest', 'easiest', 'mostProtein'] as const;
export type RecipeSort = (typeof RECIPE_SORTS)[number];

export const RATING_SCORES = [1, 2, 3, 4, 5] as const;
export const RATING_SCORE_RANGE = { min: 1, max: RATING_SCORES.length } as const;

function createScoreSchema(message: string): z.ZodInt {
  return z.int(message).min(RATING_SCORE_RANGE.min, message).max(RATING_SCORE_RANGE.max, message);
}

export const recipeRatingSchema = z.object({
  stars: createScoreSchema('Choose 1 to 5 stars.'),
  difficulty: createScoreSchema('Choose how hard it was to make.'),
});
export type RecipeRating = z.infer<typeof recipeRatingSchema>;

const recipeSummarySchema = postSchema.extend({
  kcalPerServing: z.number(),
  proteinPerServing: z.number().nullable(),
  ratingCount: z.int(),
  averageStars: z.number().nullable(),
  averageDifficulty: z.number().nullable(),
  /** Catalogue ids of the heaviest ingredients, heaviest first. */
  mainFoodRefs: z.array(z.string()),
});
export type RecipeSummary = z.infer<typeof recipeSummarySchema>;

const recipeSchema = recipeSummarySchema.extend({
  servingCount: z.int(),
  ingredients: z.array(mealItemSchema.extend({ grams: z.number().nullable() })),
  steps: z.string(),
  ownRating: recipeRatingSchema.nullable(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const listRecipesEndpoint = {
  method: 'GET',
  path: '/recipes',
  summary: 'List recipes; `search` matches the start of words in titles and ingredients',
  access: 'active',
  query: z.object({
    sort: z.enum(RECIPE_SORTS).default('topRated'),
    search: z.string().trim().max(MAX_POST_TITLE_LENGTH).optional(),
    cursor: postCursorSchema,
  }),
  response: z.object({ items: z.array(recipeSummarySchema), nextCursor: z.string().nullable() }),
} satisfies Endpoint;
export type RecipeQuery = z.output<typeof listRecipesEndpoint.query>;

const recipeContract = {
  path: '/recipes/:id',
  access: 'active',
  params: idParamsSchema,
  response: recipeSchema,
} as const;

export const getRecipeEndpoint = {
  ...recipeContract,
  method: 'GET',
  summary: 'Read a recipe',
} satisfies Endpoint;

/** Error code: `rate_limited`. */
export const putRecipeEndpoint = {
  ...recipeContract,
  method: 'PUT',
  summary: 'Share a recipe under a new id, or edit the caller’s own',
  body: recipeInputSchema,
} satisfies Endpoint;

export const deleteRecipeEndpoint = {
  ...recipeContract,
  method: 'DELETE',
  summary: 'Delete the caller’s recipe with its ratings',
  response: emptyResponseSchema,
} satisfies Endpoint;

export const rateRecipeEndpoint = {
  ...recipeContract,
  method: 'PUT',
  path: '/recipes/:id/rating',
  summary: 'Give or replace the caller’s rating',
  body: recipeRatingSchema,
} satisfies Endpoint;
