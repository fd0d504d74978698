import type { MealItem } from '@cairnwell/core/entities';
import { resolveIngredients, type IngredientLists } from '@cairnwell/core/recipes';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardHeader, Divider, MenuRow, SurfaceCard, Typography } from '@/design';
import { joinDetails } from '@/i18n/common';
import { recipesText } from '@/i18n/recipes';

const text = recipesText.details;

/** Gives the weight too when the author chose a household measure, such as "1 portion". */
function describeAmount({ foodRef, grams, portionLabel }: MealItem): {
  value?: string;
  subtitle?: string;
} {
  const metricLabel = resolveIngredients([{ foodRef, grams, portionLabel: null }])[0]?.portionLabel;
  if (!metricLabel) return { value: portionLabel ?? undefined };
  const subtitle = portionLabel === metricLabel ? null : portionLabel;
  return { value: metricLabel, subtitle: subtitle ?? undefined };
}

interface IngredientsCardProps {
  recipe: IngredientLists & { servingCount: number | null; cookedGrams?: number | null };
}

export function IngredientsCard({ recipe }: IngredientsCardProps): ReactElement {
  const { servingCount, cookedGrams = null } = recipe;
  return (
    <SurfaceCard>
      <CardHeader title={text.ingredients} icon={ShoppingBasket} color="food" />
      <View>
        <Typography variant="caption">
          {joinDetails(
            servingCount !== null && text.formatServes(servingCount),
            cookedGrams !== null && text.formatCookedWeight(cookedGrams),
          )}
        </Typography>
        {recipe.ingredients.map((ingredient, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <MenuRow title={ingredient.name} {...describeAmount(ingredient)} />
          </Fragment>
        ))}
        {recipe.textIngredients.map((ingredient, index) => (
          <Fragment key={index}>
            <Divider />
            <MenuRow title={ingredient} subtitle={text.notCounted} />
          </Fragment>
        ))}
      </View>
    </SurfaceCard>
  );
}
