import type { PrivateRecipe } from '@cairnwell/core/entities';
import { buildDefaultItem, listMainFoodRefs, toPrivateRecipeFood } from '@cairnwell/core/recipes';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deleteRecord } from '@/data';
import { ActionButton, IconButton, navigateBack, RowGroup, ScreenLayout } from '@/design';
import { useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { recipesText } from '@/i18n/recipes';
import { DishHeaderCard } from '../details/DishHeaderCard';
import { IngredientsCard } from '../details/IngredientsCard';
import { MethodCard } from '../details/MethodCard';
import { ServingSheet } from '../details/ServingSheet';
import { ServingCard } from '../ServingCard';
import { PrivateRecipeLoader } from './PrivateRecipeLoader';
import { SharingRow } from './SharingRow';

function PrivateRecipeDetails({ recipe }: { recipe: PrivateRecipe }): ReactElement {
  const text = recipesText.details;
  const { id, title, ingredients, steps } = recipe;
  const food = toPrivateRecipeFood(recipe, []);
  const [isLogging, setIsLogging] = useState(false);
  const saveAndClose = useSaveChanges({ onSaved: navigateBack });
  return (
    <ScreenLayout
      title={text.title}
      headerIconButton={
        <IconButton
          label={text.edit}
          icon={Pencil}
          onPress={() => router.navigate({ pathname: '/recipes/own/editor', params: { id } })}
        />
      }
      footer={<ActionButton label={text.logAsFood} onPress={() => setIsLogging(true)} />}
    >
      <DishHeaderCard
        recipe={{ id, title, mainFoodRefs: listMainFoodRefs(ingredients) }}
        caption={recipesText.own.privacy}
      />
      <ServingCard serving={buildDefaultItem(food)} />
      <IngredientsCard recipe={recipe} />
      {steps !== null && <MethodCard steps={steps} />}
      <RowGroup>
        <SharingRow recipe={recipe} />
      </RowGroup>
      <ActionButton
        label={commonText.remove}
        icon={Trash}
        variant="destructive"
        onPress={() =>
          saveAndClose([deleteRecord('privateRecipe', id)], {
            message: foodText.formatRemoved(title),
          })
        }
      />
      {isLogging && <ServingSheet food={food} onClose={() => setIsLogging(false)} />}
    </ScreenLayout>
  );
}

export function PrivateRecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PrivateRecipeLoader
      id={id}
      followsUpdates
      renderRecipe={(recipe) => <PrivateRecipeDetails recipe={recipe} />}
    />
  );
}
