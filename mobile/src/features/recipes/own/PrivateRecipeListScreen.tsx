import type { PrivateRecipe } from '@cairnwell/core/entities';
import { buildDefaultItem, listMainFoodRefs, toPrivateRecipeFood } from '@cairnwell/core/recipes';
import { router } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { ActionButton, ScreenLayout, StatusMessage, VirtualList } from '@/design';
import { foodText } from '@/i18n/food';
import { recipesText } from '@/i18n/recipes';
import { DishCard } from '../DishCard';

export function PrivateRecipeListScreen(): ReactElement {
  const customFoods = useRecords('customFood').records;
  const recipes = [...useRecords('privateRecipe').records].sort((left, right) =>
    left.title.localeCompare(right.title),
  );

  function renderRecipe(recipe: PrivateRecipe): ReactElement {
    const { id, title, ingredients } = recipe;
    const item = buildDefaultItem(toPrivateRecipeFood(recipe, customFoods));
    return (
      <DishCard
        recipe={{ id, title, mainFoodRefs: listMainFoodRefs(ingredients) }}
        nutrition={recipesText.formatNutrition(item.kcal, item.proteinG)}
        caption={recipesText.details.formatBasis(item)}
        href={`/recipes/own/${id}`}
      />
    );
  }

  return (
    <ScreenLayout
      title={foodText.ownRecipes}
      isScrollable={false}
      footer={
        <ActionButton
          label={recipesText.own.create}
          icon={Plus}
          onPress={() => router.navigate('/recipes/own/editor')}
        />
      }
    >
      <VirtualList
        appearance="cards"
        items={recipes}
        getKey={({ id }) => id}
        renderItem={renderRecipe}
        emptyContent={<StatusMessage icon={CookingPot} color="food" {...recipesText.own.empty} />}
      />
    </ScreenLayout>
  );
}
