import { buildMealItem, createMetricSelection, findFoodById } from '@cairnwell/core/catalogue';
import { deriveRecordId } from '@cairnwell/core/entities';
import { recipeInputSchema, type RecipeInput } from '@cairnwell/core/recipes';
import type { Database } from '../../db/database';
import { recipes } from '../../db/schema/recipes';
import { buildRecipeValues } from './queries';
import { STARTER_RECIPES, type RecipeDefinition } from './starterRecipes';

export function parseRecipeDefinition({
  amounts,
  steps,
  ...definition
}: RecipeDefinition): RecipeInput {
  const ingredients = Object.entries(amounts).map(([foodId, amount]) => {
    const food = findFoodById(foodId);
    if (!food) throw new RangeError(`foodId=${foodId} is not in the catalogue`);
    return buildMealItem(
      food,
      typeof amount === 'number'
        ? createMetricSelection(food, amount)
        : { ...food.defaultSelection, ...amount },
    );
  });
  return recipeInputSchema.parse({
    ...definition,
    ingredients,
    steps: steps.join('\n'),
    authorName: null,
  });
}

/** Adds those that are missing. An existing row keeps its ratings and stays hidden if it is. */
export async function installStarterRecipes(database: Database): Promise<void> {
  const rows = Object.entries(STARTER_RECIPES).map(([key, definition]) => ({
    ...buildRecipeValues(deriveRecordId('starterRecipe', key), parseRecipeDefinition(definition)),
    isOfficial: true,
  }));
  // The feed lists later rows first.
  await database.insert(recipes).values(rows.reverse()).onConflictDoNothing();
}
