import type { RecipeSummary } from '@cairnwell/core/recipes';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spaces, SurfaceCard, Typography } from '@/design';
import { DishIllustration } from '../illustration/DishIllustration';

interface DishHeaderCardProps {
  recipe: Pick<RecipeSummary, 'id' | 'title' | 'mainFoodRefs'>;
  caption: string;
  children?: ReactNode;
}

export function DishHeaderCard({ recipe, caption, children }: DishHeaderCardProps): ReactElement {
  return (
    <SurfaceCard>
      <DishIllustration recipe={recipe} size={140} style={styles.illustration} />
      <View>
        <Typography variant="title" role="heading">
          {recipe.title}
        </Typography>
        <Typography variant="caption">{caption}</Typography>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: spaces.md, borderRadius: radii.field },
});
