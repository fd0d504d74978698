import {
  filterReadingsByKind,
  getRangeStartDate,
  isEstimatedKind,
  type ChartRange,
} from '@cairnwell/core/measurements';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import {
  ActionButton,
  LoadingIndicator,
  NoticeBanner,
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
import { weightText } from '@/i18n/weight';
import { parseKindParam } from '../parseKindParam';
import { KindSwitcher } from './KindSwitcher';
import { MeasurementChartCard } from './MeasurementChartCard';
import { ReadingRow } from './ReadingRow';

/** The range applies to the chart only: the list holds every reading, so that none seems lost. */
export function MeasurementsScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState(parseKindParam(params.kind));
  const [range, setRange] = useState<ChartRange>('all');
  const today = useToday();
  const { weightUnit } = useProfile();
  const startDate = getRangeStartDate(range, today);
  const { records, isLoading } = useRecords('weightReading');
  const { records: recordsInRange } = useRecords('weightReading', { startDate });
  const readings = isLoading ? [] : filterReadingsByKind(records, kind).reverse();

  const emptyMessage = (
    <SurfaceCard>
      <StatusMessage
        icon={trackerIcons.weight}
        color="weight"
        title={weightText.empty.formatTitle(kind)}
        message={weightText.empty.message}
      />
    </SurfaceCard>
  );
  const header = (
    <>
      <FutureEntryRows entity="weightReading" />
      <KindSwitcher value={kind} onChange={setKind} />
      {isEstimatedKind(kind) && <NoticeBanner message={weightText.estimateNotice} />}
      {readings.length > 0 && (
        <>
          <RangeSelector value={range} onChange={setRange} />
          <MeasurementChartCard
            readings={filterReadingsByKind(recordsInRange, kind)}
            startDate={startDate}
            today={today}
          />
        </>
      )}
      {readings.length === 0 && (isLoading ? <LoadingIndicator /> : emptyMessage)}
      <RowGroup>
        <ConnectedSourcesRow />
      </RowGroup>
      {readings.length > 0 && <SectionTitle>{weightText.readings}</SectionTitle>}
    </>
  );

  return (
    <ScreenLayout
      title={weightText.title}
      isScrollable={false}
      footer={
        <ActionButton
          label={weightText.formatAdd(kind)}
          onPress={() => router.navigate({ pathname: '/weight/entry', params: { kind } })}
        />
      }
    >
      <VirtualList
        items={readings}
        getKey={(reading) => reading.id}
        renderItem={(reading) => (
          <ReadingRow reading={reading} weightUnit={weightUnit} today={today} />
        )}
        header={header}
      />
    </ScreenLayout>
  );
}
