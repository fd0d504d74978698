import { formatNumber, roundTo } from '@cairnwell/core/numbers';
import type { RecipeSummary } from '@cairnwell/core/recipes';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaces, Typography, useAppTheme } from '@/design';
import { formatDifficulty, recipesText } from '@/i18n/recipes';

export function formatAverage(average: number): string {
  return roundTo(average, 1).toFixed(1);
}

export function describeRatings({
  averageStars,
  averageDifficulty,
  ratingCount,
}: RecipeSummary): string {
  if (averageStars === null || averageDifficulty === null) return recipesText.unrated;
  return `${formatDifficulty(averageDifficulty)}, ${recipesText.formatRated(formatAverage(averageStars), ratingCount)}`;
}

export function RatingSummary({ recipe }: { recipe: RecipeSummary }): ReactElement {
  const { colors, textScale } = useAppTheme();
  const { averageStars, averageDifficulty, ratingCount } = recipe;
  if (averageStars === null || averageDifficulty === null)
    return <Typography variant="caption">{recipesText.unrated}</Typography>;
  return (
    <View accessible role="img" aria-label={describeRatings(recipe)} style={styles.row}>
      <Typography variant="caption">{`${formatDifficulty(averageDifficulty)} ·`}</Typography>
      <Star size={15 * textScale} color={colors.food} fill={colors.food} />
      <Typography variant="captionStrong" color="text">
        {formatAverage(averageStars)}
      </Typography>
      <Typography variant="caption">{`(${formatNumber(ratingCount)})`}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spaces.xs },
});
