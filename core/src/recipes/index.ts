export {
  deleteRecipeEndpoint,
  getRecipeEndpoint,
  listRecipesEndpoint,
  putRecipeEndpoint,
  rateRecipeEndpoint,
  RATING_SCORE_RANGE,
  RATING_SCORES,
  RECIPE_SORTS,
  recipeRatingSchema,
  type Recipe,
  type RecipeQuery,
  type RecipeRating,
  type RecipeSort,
  type RecipeSummary,
} from './contracts';
export { calculateServing, createRecipeFood } from './nutrition';
export {
  recipeFormSchema,
  recipeInputSchema,
  resolveIngredients,
  SERVING_COUNT_RANGE,
  splitSteps,
  type RecipeFormValues,
  type RecipeInput,
} from './recipeInput';
