import type { RecipeSummary } from '@cairnwell/core/recipes';
import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressTarget, radii, spaces, SurfaceCard, Typography, useIsStackedLayout } from '@/design';
import { DishIllustration } from './illustration/DishIllustration';

interface DishCardProps {
  recipe: Pick<RecipeSummary, 'id' | 'title' | 'mainFoodRefs'>;
  nutrition: string;
  caption: string;
  href: Href;
  /** Describes `children` in the card's accessible name. */
  childrenLabel?: string;
  children?: ReactNode;
}

export function DishCard({
  recipe,
  nutrition,
  caption,
  href,
  childrenLabel,
  children,
}: DishCardProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <PressTarget
      label={[recipe.title, nutrition, caption, childrenLabel].filter(Boolean).join(', ')}
      onPress={() => router.navigate(href)}
    >
      <SurfaceCard style={[styles.card, !isStacked && styles.row]}>
        <DishIllustration recipe={recipe} size={84} style={styles.illustration} />
        <View style={[styles.text, !isStacked && styles.rowText]}>
          <Typography variant="label">{recipe.title}</Typography>
          <Typography variant="captionStrong" color="food">
            {nutrition}
          </Typography>
          <Typography variant="caption">{caption}</Typography>
          {children}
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
