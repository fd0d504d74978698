import { sumKcal } from '@cairnwell/core/food';
import { formatKcal } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayRecords, useToday } from '@/data';
import { spaces, Typography } from '@/design';
import { TrackerCard } from '@/features/common';
import { AddFoodButtons } from './AddFoodButtons';
import { NutrientMeters } from './NutrientMeters';

export function FoodCard(): ReactElement {
  const { records } = useDayRecords('foodEntry', useToday());
  return (
    <TrackerCard
      tracker="food"
      href="/food"
      trailing={<Typography variant="label">{formatKcal(sumKcal(records))}</Typography>}
    >
      <View style={styles.meters}>
        <NutrientMeters items={records} />
      </View>
      <AddFoodButtons />
    </TrackerCard>
  );
}

const styles = StyleSheet.create({ meters: { paddingBottom: spaces.xs } });
