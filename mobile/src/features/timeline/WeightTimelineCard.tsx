import {
  filterReadingsByKind,
  getRangeStartDate,
  STRENGTH_PERIOD_EXTENSION_DAY_COUNT,
  type ChartRange,
} from '@cairnwell/core/measurements';
import { addDays } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords, useToday } from '@/data';
import { CardHeader, LoadingIndicator, SurfaceCard, trackerIcons } from '@/design';
import { trackerNames } from '@/i18n/common';
import { timelineText } from '@/i18n/timeline';
import { TimelineChart } from './TimelineChart';
import { useTimelineContent } from './useTimelineContent';

/** About the height of the headline and chart, so that the cards below do not jump. */
const PLACEHOLDER_HEIGHT = 360;

/** Weights and doses on one time axis. Renders nothing until an enabled tracker has an entry. */
export function WeightTimelineCard({ range = 'all' }: { range?: ChartRange }): ReactElement | null {
  const today = useToday();
  const { hasWeights, hasDoses } = useTimelineContent();
  const startDate = getRangeStartDate(range, today);
  const readings = useRecords('weightReading', { startDate });
  const plans = useRecords('medicationPlan').records;
  const doses = useRecords('doseEntry', {
    startDate: startDate && addDays(startDate, -STRENGTH_PERIOD_EXTENSION_DAY_COUNT),
  });
  if (!hasWeights && !hasDoses) return null;

  const tracker = hasWeights ? 'weight' : 'medication';
  const weightTitle = hasDoses ? timelineText.weightAndDoses : trackerNames.weight;
  const title = hasWeights ? weightTitle : timelineText.doses;
  return (
    <SurfaceCard role="group" aria-label={title}>
      <CardHeader
        title={title}
        icon={trackerIcons[tracker]}
        color={tracker}
        onPress={hasWeights ? () => router.navigate('/weight') : undefined}
      />
      {readings.isLoading || doses.isLoading ? (
        <View style={styles.placeholder}>
          <LoadingIndicator />
        </View>
      ) : (
        <TimelineChart
          weights={hasWeights ? filterReadingsByKind(readings.records, 'weight') : []}
          doses={hasDoses ? doses.records : []}
          plans={plans}
          startDate={startDate}
          today={today}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: PLACEHOLDER_HEIGHT, justifyContent: 'center' },
});
