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
export {
  buildDefaultItem,
  calculateServing,
  createRecipeFood,
  listMainFoodRefs,
  toPrivateRecipeFood,
} from './nutrition';
export {
  privateRecipeFormSchema,
  recipeYieldSchema,
  sharedRecipeFormSchema,
  toRecipeFormValues,
  type RecipeFields,
  type RecipeFormValues,
} from './recipeForm';
export {
  joinAuthorText,
  recipeInputSchema,
  resolveIngredients,
  SERVING_COUNT_RANGE,
  splitSteps,
  toIngredientLists,
  type IngredientLists,
  type RecipeInput,
} from './recipeInput';
