import type { FoodEntry } from '@cairnwell/core/entities';
import { rebuildItems, toMealItem, type MealTarget } from '@cairnwell/core/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AdaptiveRow, spaces, Typography } from '@/design';
import { useSaveChanges } from '@/features/common';
import { foodText, mealNames } from '@/i18n/food';
import { formatItemNames } from '../formatting';
import { logMealItems } from '../logMealItems';
import { useFoodLibrary } from '../useFoodLibrary';

interface RepeatMealRowProps {
  target: MealTarget;
  /** The entries of the same meal on the day before. */
  previousEntries: readonly FoodEntry[];
}

/** Saves once per mount, and is mounted only while its meal has no food. */
export function RepeatMealRow({ target, previousEntries }: RepeatMealRowProps): ReactElement {
  const saveOnce = useSaveChanges({ once: true });
  const library = useFoodLibrary();
  const label = target.date ? foodText.day.repeatEarlier : foodText.day.repeat;
  return (
    <View style={styles.row}>
      <AdaptiveRow distribution="spread">
        <Typography variant="caption" numberOfLines={2}>
          {formatItemNames(previousEntries)}
        </Typography>
        <ActionButton
          label={label}
          accessibilityLabel={`${mealNames[target.meal]}: ${label}`}
          variant="tonal"
          size="compact"
          onPress={() =>
            logMealItems(saveOnce, rebuildItems(previousEntries.map(toMealItem), library), target)
          }
        />
      </AdaptiveRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spaces.xs } });
