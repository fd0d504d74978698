import type { RecipeSummary } from '@cairnwell/core/recipes';
import type { ReactElement } from 'react';
import { moderationText } from '@/i18n/moderation';
import { recipesText } from '@/i18n/recipes';
import { DishCard } from './DishCard';
import { describeRatings, RatingSummary } from './RatingSummary';

export function RecipeCard({ recipe }: { recipe: RecipeSummary }): ReactElement {
  return (
    <DishCard
      recipe={recipe}
      nutrition={recipesText.formatNutrition(recipe.kcalPerServing, recipe.proteinPerServing)}
      caption={moderationText.formatByline(recipe.author)}
      href={`/recipes/${recipe.id}`}
      childrenLabel={describeRatings(recipe)}
    >
      {recipe.ratingCount > 0 && <RatingSummary recipe={recipe} />}
    </DishCard>
  );
}
