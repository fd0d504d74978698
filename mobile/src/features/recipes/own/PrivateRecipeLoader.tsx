import type { PrivateRecipe } from '@cairnwell/core/entities';
import { rebuildItems } from '@cairnwell/core/food';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { RecordLoader } from '@/features/common';
import { recipesText } from '@/i18n/recipes';

interface PrivateRecipeLoaderProps {
  id: string;
  followsUpdates?: boolean;
  /** Receives the recipe with the current figures of its ingredients. */
  renderRecipe: (recipe: PrivateRecipe) => ReactElement;
}

export function PrivateRecipeLoader({
  id,
  followsUpdates,
  renderRecipe,
}: PrivateRecipeLoaderProps): ReactElement {
  const library = { customFoods: useRecords('customFood').records, ownFoods: [] };
  return (
    <RecordLoader
      key={id}
      entity="privateRecipe"
      id={id}
      tracker="food"
      title={recipesText.details.title}
      notFoundText={recipesText.own.missing}
      followsUpdates={followsUpdates}
      renderRecord={(recipe) =>
        renderRecipe({ ...recipe, ingredients: rebuildItems(recipe.ingredients, library) })
      }
    />
  );
}
