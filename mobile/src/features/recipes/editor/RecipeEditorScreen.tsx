import { getRecipeEndpoint } from '@cairnwell/core/recipes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useEndpointQuery } from '@/data';
import { ScreenLayout } from '@/design';
import { getAvailablePost, PostStatus } from '@/features/posts';
import { recipesText } from '@/i18n/recipes';
import { PrivateRecipeLoader } from '../own/PrivateRecipeLoader';
import { SharedRecipeForm } from './SharedRecipeForm';

function ExistingRecipeEditor({ id }: { id: string }): ReactElement {
  const query = useEndpointQuery(getRecipeEndpoint, { params: { id } });
  const recipe = getAvailablePost(query);
  if (recipe) return <SharedRecipeForm key={id} recipe={recipe} />;
  return (
    <ScreenLayout title={recipesText.details.edit}>
      <PostStatus query={query} />
    </ScreenLayout>
  );
}

/** Edits the recipe of the route's `id` parameter, shares a copy of `privateId`, or shares a new one. */
export function RecipeEditorScreen(): ReactElement {
  const { id, privateId } = useLocalSearchParams<{ id?: string; privateId?: string }>();
  if (privateId)
    return (
      <PrivateRecipeLoader
        id={privateId}
        renderRecipe={(recipe) => <SharedRecipeForm privateRecipe={recipe} />}
      />
    );
  return id ? <ExistingRecipeEditor id={id} /> : <SharedRecipeForm />;
}
