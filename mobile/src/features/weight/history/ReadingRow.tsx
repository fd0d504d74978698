import type { WeightReading, WeightUnit } from '@cairnwell/core/entities';
import { formatEntryTime, type LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MenuRow, spaces, Tag, Typography, WrapRow } from '@/design';
import { joinDetails, joinLabelParts } from '@/i18n/common';
import { weightText } from '@/i18n/weight';
import { describeOriginal } from '../describeOriginal';
import { formatReadingValue } from '../measurementSeries';

interface ReadingRowProps {
  reading: WeightReading;
  weightUnit: WeightUnit;
  today: LocalDate;
}

export function ReadingRow({ reading, weightUnit, today }: ReadingRowProps): ReactElement {
  const value = formatReadingValue(reading, weightUnit);
  const time = formatEntryTime(reading.measuredAt, reading, today);
  const source = weightText.formatSource(reading);
  const estimate = reading.isEstimate ? weightText.estimate : null;
  const original = describeOriginal(reading, weightUnit, today);
  const correction = original ? weightText.formatCorrected(original) : null;
  return (
    <MenuRow
      title={value}
      titleVariant="label"
      subtitle={joinDetails(time, source)}
      accessibilityLabel={joinLabelParts(value, time, source, estimate, correction)}
      onPress={() => router.navigate({ pathname: '/weight/entry', params: { id: reading.id } })}
    >
      {estimate ? (
        <WrapRow style={styles.tags}>
          <Tag label={estimate} />
        </WrapRow>
      ) : null}
      {correction ? (
        <Typography variant="captionStrong" color="accent">
          {correction}
        </Typography>
      ) : null}
    </MenuRow>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: spaces.xs } });
