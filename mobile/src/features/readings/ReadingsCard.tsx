import { VITAL_KINDS, type VitalReading } from '@cairnwell/core/entities';
import { addDays, formatRelativeDateTime, type LocalDate } from '@cairnwell/core/time';
import { formatVitalFigure, VITAL_UNITS } from '@cairnwell/core/vitals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile, useRecords, useToday } from '@/data';
import { ActionButton, spaces, Typography, type LabelledAction } from '@/design';
import { SimpleTrackerCard, TrackerCard } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { readingsText as text, vitalNames } from '@/i18n/readings';
import { useLatestVital } from './useLatestVital';

const RECENT_DAY_COUNT = 30;
const ADD_ACTION: LabelledAction = {
  label: text.add,
  onPress: () => router.navigate('/readings/entry'),
};

function formatTime({ measuredAt, utcOffsetMinutes }: VitalReading, today: LocalDate): string {
  return formatRelativeDateTime(measuredAt, today, utcOffsetMinutes);
}

/** Shows `latest`, and the last recent reading of each other kind. */
function LatestFigures({ latest }: { latest: VitalReading }): ReactElement {
  const today = useToday();
  const { records } = useRecords('vitalReading', { startDate: addDays(today, -RECENT_DAY_COUNT) });
  const readings = VITAL_KINDS.flatMap((kind) =>
    kind === latest.kind ? latest : (records.findLast((record) => record.kind === kind) ?? []),
  );
  return (
    <View style={styles.figures}>
      {readings.map((reading) => (
        <View key={reading.kind} accessible style={styles.figure}>
          <Typography variant="captionStrong">{vitalNames[reading.kind]}</Typography>
          <Typography variant="title">
            {formatVitalFigure(reading.kind, reading)}{' '}
            <Typography variant="caption">{VITAL_UNITS[reading.kind]}</Typography>
          </Typography>
          <Typography variant="caption">{formatTime(reading, today)}</Typography>
        </View>
      ))}
    </View>
  );
}

export function ReadingsCard(): ReactElement {
  const today = useToday();
  const latest = useLatestVital();
  const { discreetMode } = useProfile();
  return (
    <TrackerCard tracker="readings" href="/readings">
      {latest && !discreetMode ? (
        <LatestFigures latest={latest} />
      ) : (
        <Typography variant="caption">
          {latest ? joinDetails(text.lastReading, formatTime(latest, today)) : text.cardHint}
        </Typography>
      )}
      <ActionButton {...ADD_ACTION} variant="tonal" size="compact" />
    </TrackerCard>
  );
}

export function SimpleReadingsCard(): ReactElement {
  const today = useToday();
  const latest = useLatestVital();
  const { discreetMode } = useProfile();
  const cardProps = {
    title: trackerNames.readings,
    href: '/readings',
    action: ADD_ACTION,
  } as const;
  if (!latest) return <SimpleTrackerCard {...cardProps} value={text.noReadings} />;
  return (
    <SimpleTrackerCard
      {...cardProps}
      value={discreetMode ? text.lastReading : formatVitalFigure(latest.kind, latest)}
      detail={joinDetails(!discreetMode && vitalNames[latest.kind], formatTime(latest, today))}
    />
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.md },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
