import type { FoodEntry } from '@cairnwell/core/entities';
import { NUTRIENTS, sumKcal, sumNutrient } from '@cairnwell/core/food';
import { formatNumber } from '@cairnwell/core/numbers';
import type { LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGoalOnDate } from '@/data';
import { AdaptiveRow, ProgressBar, SurfaceCard, Typography, WrapRow } from '@/design';
import { foodText } from '@/i18n/food';
import { formatKcalSuffix } from '../formatting';
import { NutrientMeter, NutrientMeters } from '../NutrientMeters';

export function DayTotalsCard({
  entries,
  date,
}: {
  entries: readonly FoodEntry[];
  date: LocalDate;
}): ReactElement {
  const kcalGoal = useGoalOnDate('kcalGoal', date);
  const kcal = sumKcal(entries);
  const hasPartialTotal = NUTRIENTS.some((nutrient) => sumNutrient(entries, nutrient).isPartial);
  return (
    <SurfaceCard role="group" aria-label={foodText.day.totals}>
      <WrapRow accessible style={styles.headline}>
        <Typography variant="display">{formatNumber(kcal)}</Typography>
        <Typography variant="caption">{formatKcalSuffix(kcalGoal)}</Typography>
      </WrapRow>
      {kcalGoal !== null && (
        <ProgressBar label={foodText.nutrients.kcal} fraction={kcal / kcalGoal} color="food" />
      )}
      <NutrientMeters items={entries} date={date} />
      <AdaptiveRow>
        <NutrientMeter items={entries} nutrient="carbohydrateG" goalGrams={null} />
        <NutrientMeter items={entries} nutrient="fatG" goalGrams={null} />
      </AdaptiveRow>
      {hasPartialTotal && <Typography variant="caption">{foodText.day.partialTotal}</Typography>}
      {entries.length === 0 && <Typography variant="caption">{foodText.day.empty}</Typography>}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'baseline' } });
