import { getRecipeEndpoint } from '@cairnwell/core/recipes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useEndpointQuery } from '@/data';
import { ScreenLayout } from '@/design';
import { getAvailablePost, PostStatus } from '@/features/posts';
import { recipesText } from '@/i18n/recipes';
import { RecipeForm } from './RecipeForm';

function ExistingRecipeEditor({ id }: { id: string }): ReactElement {
  const query = useEndpointQuery(getRecipeEndpoint, { params: { id } });
  const recipe = getAvailablePost(query);
  if (recipe) return <RecipeForm key={id} recipe={recipe} />;
  return (
    <ScreenLayout title={recipesText.details.edit}>
      <PostStatus query={query} />
    </ScreenLayout>
  );
}

/** Edits the recipe of the route's `id` parameter, or else shares a new one. */
export function RecipeEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <ExistingRecipeEditor id={id} /> : <RecipeForm />;
}
