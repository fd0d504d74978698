import {
  calculateServing,
  createRecipeFood,
  getRecipeEndpoint,
  toIngredientLists,
} from '@cairnwell/core/recipes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useEndpointQuery } from '@/data';
import { ActionButton, ScreenLayout } from '@/design';
import { PostOptionsButton } from '@/features/moderation';
import { getAvailablePost, PostStatus } from '@/features/posts';
import { recipesText } from '@/i18n/recipes';
import { ServingCard } from '../ServingCard';
import { IngredientsCard } from './IngredientsCard';
import { MethodCard } from './MethodCard';
import { RatingCard } from './RatingCard';
import { RecipeHeaderCard } from './RecipeHeaderCard';
import { ServingSheet } from './ServingSheet';

export function RecipeDetailsScreen(): ReactElement {
  const text = recipesText.details;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(getRecipeEndpoint, { params: { id } });
  const recipe = getAvailablePost(query);
  const [isLogging, setIsLogging] = useState(false);
  const editAction = {
    label: text.edit,
    onPress: () => router.navigate({ pathname: '/recipes/editor', params: { id } }),
  };
  return (
    <ScreenLayout
      title={text.title}
      headerIconButton={
        recipe && <PostOptionsButton postKind="recipe" post={recipe} editAction={editAction} />
      }
      footer={recipe && <ActionButton label={text.logAsFood} onPress={() => setIsLogging(true)} />}
    >
      <PostStatus query={query} />
      {recipe && (
        <>
          <RecipeHeaderCard recipe={recipe} />
          <ServingCard serving={calculateServing(recipe)} />
          <IngredientsCard recipe={{ ...recipe, ...toIngredientLists(recipe.ingredients) }} />
          <MethodCard steps={recipe.steps} />
          <RatingCard recipe={recipe} />
          {isLogging && (
            <ServingSheet food={createRecipeFood(recipe)} onClose={() => setIsLogging(false)} />
          )}
        </>
      )}
    </ScreenLayout>
  );
}
