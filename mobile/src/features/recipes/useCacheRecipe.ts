import { getRecipeEndpoint, listRecipesEndpoint, type Recipe } from '@cairnwell/core/recipes';
import { getEndpointKey, useUserQueryClient } from '@/data';

/** Returns the function that shows a recipe from a write's response, and refreshes the feed. */
export function useCacheRecipe(): (recipe: Recipe) => Promise<void> {
  const queryClient = useUserQueryClient();
  return async (recipe) => {
    const queryKey = getEndpointKey(getRecipeEndpoint, { params: { id: recipe.id } });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, recipe);
    void queryClient.invalidateQueries({ queryKey: getEndpointKey(listRecipesEndpoint) });
  };
}
