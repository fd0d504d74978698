import { calculateTrend, getReadingValue } from '@cairnwell/core/measurements';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Typography, type LabelledAction } from '@/design';
import { Sparkline } from '@/design/charts';
import { SimpleTrackerCard, TrackerCard } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { weightText } from '@/i18n/weight';
import { useWeightSummary } from './useWeightSummary';

const ADD_WEIGHT_ACTION: LabelledAction = {
  label: weightText.formatAdd('weight'),
  onPress: () => router.navigate('/weight/entry'),
};

export function WeightCard(): ReactElement {
  const { summary, value, detail } = useWeightSummary();
  const points = (summary?.recentReadings ?? []).map((reading) => ({
    timestamp: reading.measuredAt,
    value: getReadingValue(reading),
  }));
  return (
    <TrackerCard tracker="weight" href="/weight">
      <View>
        <Typography variant={summary ? 'title' : 'label'}>{value}</Typography>
        <Typography variant="caption">{detail}</Typography>
      </View>
      <Sparkline points={calculateTrend(points)} />
      <ActionButton {...ADD_WEIGHT_ACTION} variant="tonal" size="compact" />
    </TrackerCard>
  );
}

export function SimpleWeightCard(): ReactElement {
  const { value } = useWeightSummary();
  return (
    <SimpleTrackerCard
      title={trackerNames.weight}
      value={value}
      href="/weight"
      action={ADD_WEIGHT_ACTION}
    />
  );
}
