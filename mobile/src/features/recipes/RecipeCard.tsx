import type { RecipeSummary } from '@cairnwell/core/recipes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressTarget, radii, spaces, SurfaceCard, Typography, useIsStackedLayout } from '@/design';
import { moderationText } from '@/i18n/moderation';
import { recipesText } from '@/i18n/recipes';
import { DishIllustration } from './illustration/DishIllustration';
import { describeRatings, RatingSummary } from './RatingSummary';

export function RecipeCard({ recipe }: { recipe: RecipeSummary }): ReactElement {
  const isStacked = useIsStackedLayout();
  const nutrition = recipesText.formatNutrition(recipe.kcalPerServing, recipe.proteinPerServing);
  const byline = moderationText.formatByline(recipe.author);
  return (
    <PressTarget
      label={[recipe.title, nutrition, byline, describeRatings(recipe)].join(', ')}
      onPress={() => router.navigate(`/recipes/${recipe.id}`)}
    >
      <SurfaceCard style={[styles.card, !isStacked && styles.row]}>
        <DishIllustration recipe={recipe} size={84} style={styles.illustration} />
        <View style={[styles.text, !isStacked && styles.rowText]}>
          <Typography variant="label">{recipe.title}</Typography>
          <Typography variant="captionStrong" color="food">
            {nutrition}
          </Typography>
          <Typography variant="caption">{byline}</Typography>
          {recipe.ratingCount > 0 && <RatingSummary recipe={recipe} />}
        </View>
      </SurfaceCard>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { padding: spaces.md },
  row: { flexDirection: 'row' },
  illustration: { padding: spaces.sm, borderRadius: radii.field },
  text: { justifyContent: 'center', gap: 2 },
  rowText: { flex: 1 },
});
