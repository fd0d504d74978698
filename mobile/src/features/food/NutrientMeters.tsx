import type { MealItem } from '@cairnwell/core/entities';
import { sumNutrient, type Nutrient, type NutrientTotal } from '@cairnwell/core/food';
import { formatNumber } from '@cairnwell/core/numbers';
import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoalOnDate } from '@/data';
import { AdaptiveRow, ProgressBar, spaces, Typography } from '@/design';
import { foodText } from '@/i18n/food';

interface NutrientMeterProps {
  items: readonly MealItem[];
  nutrient: Nutrient;
  goalGrams: number | null;
}

function formatTotal({ grams, isPartial }: NutrientTotal, goalGrams: number | null): string {
  if (grams === null) return foodText.unknown;
  return `${formatNumber(grams)}${isPartial ? '+' : ''}${goalGrams ? ` / ${goalGrams}` : ''} g`;
}

export function NutrientMeter({ items, nutrient, goalGrams }: NutrientMeterProps): ReactElement {
  const name = foodText.nutrients[nutrient];
  const total = sumNutrient(items, nutrient);
  return (
    <View style={styles.meter}>
      <View accessible style={[styles.labels, goalGrams !== null && styles.spreadLabels]}>
        <Typography variant="caption">{name}</Typography>
        <Typography variant="captionStrong">{formatTotal(total, goalGrams)}</Typography>
      </View>
      {goalGrams !== null && (
        <ProgressBar label={name} fraction={(total.grams ?? 0) / goalGrams} color="food" />
      )}
    </View>
  );
}

/** Protein and fibre totals, each with a bar if it had a goal on `date`. */
export function NutrientMeters({
  items,
  date,
}: {
  items: readonly MealItem[];
  date: LocalDate;
}): ReactElement {
  const proteinGoalG = useGoalOnDate('proteinGoalG', date);
  const fibreGoalG = useGoalOnDate('fibreGoalG', date);
  return (
    <AdaptiveRow>
      <NutrientMeter items={items} nutrient="proteinG" goalGrams={proteinGoalG} />
      <NutrientMeter items={items} nutrient="fibreG" goalGrams={fibreGoalG} />
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spaces.xs },
  labels: { flexDirection: 'row', gap: spaces.sm },
  spreadLabels: { justifyContent: 'space-between' },
});
