import type { Recipe } from '@cairnwell/core/recipes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography, WrapRow } from '@/design';
import { moderationText } from '@/i18n/moderation';
import { recipesText } from '@/i18n/recipes';
import { formatAverage, RatingSummary } from '../RatingSummary';
import { DishHeaderCard } from './DishHeaderCard';

const text = recipesText.details;

export function RecipeHeaderCard({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <DishHeaderCard recipe={recipe} caption={moderationText.formatByline(recipe.author)}>
      <WrapRow style={styles.averages}>
        <RatingSummary recipe={recipe} />
        {recipe.averageDifficulty !== null && (
          <Typography variant="caption">
            {text.formatAverageDifficulty(formatAverage(recipe.averageDifficulty))}
          </Typography>
        )}
      </WrapRow>
    </DishHeaderCard>
  );
}

const styles = StyleSheet.create({
  averages: { justifyContent: 'space-between' },
});
