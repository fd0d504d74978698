import type { FoodEntry } from '@cairnwell/core/entities';
import { sumKcal, sumNutrient } from '@cairnwell/core/food';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatKcal } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/data';
import { ProgressBar, SurfaceCard, Typography, WrapRow } from '@/design';
import { foodText } from '@/i18n/food';
import { NutrientMeters } from '../NutrientMeters';

export function DayTotalsCard({ entries }: { entries: readonly FoodEntry[] }): ReactElement {
  const { kcalGoal } = useProfile();
  const kcal = sumKcal(entries);
  const hasPartialTotal =
    sumNutrient(entries, 'proteinG').isPartial || sumNutrient(entries, 'fibreG').isPartial;
  return (
    <SurfaceCard role="group" aria-label={foodText.day.totals}>
      <WrapRow accessible style={styles.headline}>
        <Typography variant="display">{formatNumber(kcal)}</Typography>
        <Typography variant="caption">
          {kcalGoal === null ? 'kcal' : foodText.day.formatKcalGoal(formatKcal(kcalGoal))}
        </Typography>
      </WrapRow>
      {kcalGoal !== null && (
        <ProgressBar label={foodText.nutrients.kcal} fraction={kcal / kcalGoal} color="food" />
      )}
      <NutrientMeters items={entries} />
      {hasPartialTotal && <Typography variant="caption">{foodText.day.partialTotal}</Typography>}
      {entries.length === 0 && <Typography variant="caption">{foodText.day.empty}</Typography>}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'baseline' } });
