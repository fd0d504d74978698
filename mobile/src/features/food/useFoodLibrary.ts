import { toFood } from '@cairnwell/core/catalogue';
import type { FoodLibrary } from '@cairnwell/core/food';
import { listPreferredFoods } from '@cairnwell/core/products';
import { toPrivateRecipeFood } from '@cairnwell/core/recipes';
import { useMemo } from 'react';
import { useRecords } from '@/data';

/** Returns the user's foods and recipes. The result changes identity only with them. */
export function useFoodLibrary(): FoodLibrary {
  const customFoods = useRecords('customFood').records;
  const recipes = useRecords('privateRecipe').records;
  return useMemo(() => {
    const ownFoods = [
      ...listPreferredFoods(customFoods).map(toFood),
      ...recipes.map((recipe) => toPrivateRecipeFood(recipe, customFoods)),
    ];
    return { customFoods, ownFoods };
  }, [customFoods, recipes]);
}
