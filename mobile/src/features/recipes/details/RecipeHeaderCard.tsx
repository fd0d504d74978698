import type { Recipe } from '@cairnwell/core/recipes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spaces, SurfaceCard, Typography, WrapRow } from '@/design';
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

const styles = StyleSheet.create({
  illustration: { padding: spaces.md, borderRadius: radii.field },
  averages: { justifyContent: 'space-between' },
});
