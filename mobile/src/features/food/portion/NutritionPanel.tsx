import type { MealItem } from '@cairnwell/core/entities';
import { NUTRIENTS } from '@cairnwell/core/food';
import { formatGrams, formatKcal } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spaces, Tag, Typography, useIsStackedLayout } from '@/design';
import { foodText } from '@/i18n/food';

const NO_VALUE = '–';

function formatNutrient(grams: number | null): string {
  return grams === null ? foodText.unknown : formatGrams(grams, 1);
}

/** `item` is absent while the typed amount is invalid. */
export function NutritionPanel({ item }: { item: MealItem | undefined }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Typography variant="title" aria-live="polite">
          {item ? formatKcal(item.kcal) : NO_VALUE}
        </Typography>
        {item?.isEstimate && <Tag label={foodText.estimate} tone="accent" />}
      </View>
      <View style={!isStacked && styles.row}>
        {NUTRIENTS.map((nutrient) => (
          <View key={nutrient} accessible style={isStacked && [styles.row, styles.stackedNutrient]}>
            <Typography variant="caption">{foodText.nutrients[nutrient]}</Typography>
            <Typography variant="label">
              {item ? formatNutrient(item[nutrient]) : NO_VALUE}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  panel: {
    gap: spaces.sm,
    padding: spaces.lg,
    borderRadius: radii.field,
    backgroundColor: colors.background,
    ...containerBorder,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spaces.sm },
  stackedNutrient: { alignItems: 'baseline' },
}));
