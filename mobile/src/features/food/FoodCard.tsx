import { sumKcal } from '@cairnwell/core/food';
import { formatNumber } from '@cairnwell/core/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayRecords, useProfile, useToday } from '@/data';
import { spaces, Typography } from '@/design';
import { TrackerCard } from '@/features/common';
import { AddFoodButtons } from './AddFoodButtons';
import { formatKcalSuffix } from './formatting';
import { NutrientMeters } from './NutrientMeters';

export function FoodCard(): ReactElement {
  const today = useToday();
  const { records } = useDayRecords('foodEntry', today);
  const { kcalGoal } = useProfile();
  return (
    <TrackerCard
      tracker="food"
      href="/food"
      trailing={
        <Typography variant="label">
          {formatNumber(sumKcal(records))}{' '}
          <Typography variant="caption">{formatKcalSuffix(kcalGoal)}</Typography>
        </Typography>
      }
    >
      <View style={styles.meters}>
        <NutrientMeters items={records} date={today} />
      </View>
      <AddFoodButtons />
    </TrackerCard>
  );
}

const styles = StyleSheet.create({ meters: { paddingBottom: spaces.xs } });
