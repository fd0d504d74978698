import type { MealItem } from '@cairnwell/core/entities';
import { resolveIngredients, type Recipe } from '@cairnwell/core/recipes';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardHeader, Divider, MenuRow, SurfaceCard, Typography } from '@/design';
import { recipesText } from '@/i18n/recipes';

const text = recipesText.details;

/** Gives the weight too when the author chose a household measure, such as "1 portion". */
function describeAmount({ foodRef, grams, portionLabel }: MealItem): {
  value?: string;
  subtitle?: string;
} {
  const metricLabel = resolveIngredients([{ foodRef, grams, portionLabel: null }])[0]?.portionLabel;
  const subtitle = portionLabel === metricLabel ? null : portionLabel;
  return { value: metricLabel ?? undefined, subtitle: subtitle ?? undefined };
}

export function IngredientsCard({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <SurfaceCard>
      <CardHeader title={text.ingredients} icon={ShoppingBasket} color="food" />
      <View>
        <Typography variant="caption">{text.formatServes(recipe.servingCount)}</Typography>
        {recipe.ingredients.map((ingredient, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <MenuRow title={ingredient.name} {...describeAmount(ingredient)} />
          </Fragment>
        ))}
      </View>
    </SurfaceCard>
  );
}
