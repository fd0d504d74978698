import type { VitalReading } from '@cairnwell/core/entities';
import type { ChartRange } from '@cairnwell/core/measurements';
import { formatRelativeDateTime, type LocalDate } from '@cairnwell/core/time';
import { formatVital } from '@cairnwell/core/vitals';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  LoadingIndicator,
  MenuRow,
  RowGroup,
  ScreenLayout,
  SectionTitle,
  StatusMessage,
  SurfaceCard,
  trackerIcons,
  VirtualList,
} from '@/design';
import { RangeSelector } from '@/design/charts';
import { FutureEntryRows } from '@/features/common';
import { ConnectedSourcesRow } from '@/features/health';
import { joinDetails, trackerNames } from '@/i18n/common';
import { readingsText as text } from '@/i18n/readings';
import { describeVitalContext } from './descriptions';
import { useInitialVitalKind } from './useLatestVital';
import { VitalChartCard } from './VitalChartCard';
import { VitalKindOptions } from './VitalKindOptions';

function VitalRow({ reading, today }: { reading: VitalReading; today: LocalDate }): ReactElement {
  const { id, kind, measuredAt, utcOffsetMinutes, note } = reading;
  return (
    <MenuRow
      title={formatVital(kind, reading)}
      titleVariant="label"
      subtitle={joinDetails(
        formatRelativeDateTime(measuredAt, today, utcOffsetMinutes),
        describeVitalContext(reading),
        note,
      )}
      onPress={() => router.navigate({ pathname: '/readings/entry', params: { id } })}
    />
  );
}

/** The range applies to the chart only: the list holds every reading of the kind. */
export function ReadingsScreen(): ReactElement {
  const [kind, setKind] = useState(useInitialVitalKind());
  const [range, setRange] = useState<ChartRange>('all');
  const today = useToday();
  const { records, isLoading } = useRecords('vitalReading');
  const readings = isLoading ? [] : records.filter((record) => record.kind === kind).reverse();
  const hasReadings = readings.length > 0;

  const header = (
    <>
      <FutureEntryRows entity="vitalReading" />
      <VitalKindOptions value={kind} onChange={setKind} />
      {hasReadings && <RangeSelector value={range} onChange={setRange} />}
      {hasReadings && <VitalChartCard kind={kind} range={range} />}
      {isLoading && <LoadingIndicator />}
      {!isLoading && !hasReadings && (
        <SurfaceCard>
          <StatusMessage icon={trackerIcons.readings} color="readings" {...text.empty[kind]} />
        </SurfaceCard>
      )}
      <RowGroup>{kind !== 'hba1c' && <ConnectedSourcesRow />}</RowGroup>
      {hasReadings && <SectionTitle>{text.history}</SectionTitle>}
    </>
  );

  return (
    <ScreenLayout
      title={trackerNames.readings}
      isScrollable={false}
      footer={
        <ActionButton
          label={text.add}
          onPress={() => router.navigate({ pathname: '/readings/entry', params: { kind } })}
        />
      }
    >
      <VirtualList
        items={readings}
        getKey={({ id }) => id}
        renderItem={(reading) => <VitalRow reading={reading} today={today} />}
        header={header}
      />
    </ScreenLayout>
  );
}
