import type { FoodItem } from '@cairnwell/core/entities';
import { resolveIngredients, splitSteps, type Recipe } from '@cairnwell/core/recipes';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardHeader,
  Divider,
  MenuRow,
  radii,
  spacing,
  SurfaceCard,
  Typography,
  WrapRow,
} from '@/design';
import { moderationText } from '@/i18n/moderation';
import { recipesText } from '@/i18n/recipes';
import { DishIllustration } from '../illustration/DishIllustration';
import { formatAverage, RatingSummary } from '../RatingSummary';

const text = recipesText.details;

export function RecipeHeaderCard({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <SurfaceCard>
      <DishIllustration recipe={recipe} size={140} style={styles.illustration} />
      <View>
        <Typography variant="title" role="heading">
          {recipe.title}
        </Typography>
        <Typography variant="caption">{moderationText.formatByline(recipe.author)}</Typography>
      </View>
      <WrapRow style={styles.averages}>
        <RatingSummary recipe={recipe} />
        {recipe.averageDifficulty !== null && (
          <Typography variant="caption">
            {text.formatAverageDifficulty(formatAverage(recipe.averageDifficulty))}
          </Typography>
        )}
      </WrapRow>
    </SurfaceCard>
  );
}

/** Gives the weight too when the author chose a household measure, such as "1 portion". */
function describeAmount({ foodRef, grams, portionLabel }: FoodItem): {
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

export function MethodCard({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <SurfaceCard>
      <CardHeader title={text.method} icon={CookingPot} color="food" />
      {splitSteps(recipe.steps).map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <Typography variant="label" color="food" isCentered style={styles.stepNumber}>
            {index + 1}
          </Typography>
          <Typography style={styles.stepText}>{step}</Typography>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: spacing.md, borderRadius: radii.field },
  averages: { justifyContent: 'space-between' },
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: { flexShrink: 0, minWidth: spacing.xxl },
  stepText: { flex: 1 },
});
