import type { WeighedMealItem } from '@cairnwell/core/food';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { CardHeader, SurfaceCard, Typography } from '@/design';
import { NutritionPanel } from '@/features/food';
import { recipesText } from '@/i18n/recipes';

export function ServingCard({ serving }: { serving: WeighedMealItem }): ReactElement {
  const text = recipesText.details;
  return (
    <SurfaceCard>
      <CardHeader
        title={text.formatBasis(serving)}
        icon={Utensils}
        color="food"
        trailing={
          serving.servingGrams !== undefined && (
            <Typography variant="caption">{text.formatBodyWeight(serving.grams)}</Typography>
          )
        }
      />
      <NutritionPanel item={serving} />
    </SurfaceCard>
  );
}
