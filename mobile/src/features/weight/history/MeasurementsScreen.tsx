import {
  filterReadingsByKind,
  getRangeStartDate,
  hasWeightReading,
  isEstimatedKind,
  listChartReadings,
  type ChartRange,
} from '@cairnwell/core/measurements';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import {
  ActionButton,
  LoadingIndicator,
  MenuRow,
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
import { totalText } from '@/i18n/weightProgress';
import { parseKindParam } from '../parseKindParam';
import { BmiNotice } from './BmiNotice';
import { KindSwitcher } from './KindSwitcher';
import { MeasurementChartCard } from './MeasurementChartCard';
import { ReadingRow } from './ReadingRow';

/** The range applies to the chart only: the list holds every reading, so that none seems lost. */
export function MeasurementsScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState(parseKindParam(params.kind));
  const [range, setRange] = useState<ChartRange>('all');
  const today = useToday();
  const { weightUnit, heightCm } = useProfile();
  const startDate = getRangeStartDate(range, today);
  const { records, isLoading } = useRecords('weightReading');
  const { records: recordsInRange } = useRecords('weightReading', { startDate });
  const readings = isLoading ? [] : filterReadingsByKind(records, kind).reverse();
  const isDerived = kind === 'bmi' && heightCm !== null;
  const hasChart = readings.length > 0 || (isDerived && !isLoading && hasWeightReading(records));
  const entryKind = isDerived ? 'weight' : kind;

  const emptyMessage = (
    <SurfaceCard>
      <StatusMessage
        icon={trackerIcons.weight}
        color="weight"
        title={weightText.empty.formatTitle(entryKind)}
        message={weightText.empty.message}
      />
    </SurfaceCard>
  );
  const header = (
    <>
      <FutureEntryRows entity="weightReading" />
      <KindSwitcher value={kind} onChange={setKind} />
      {isEstimatedKind(kind) && <NoticeBanner message={weightText.estimateNotice} />}
      {kind === 'bmi' && <BmiNotice />}
      {hasChart && (
        <>
          <RangeSelector value={range} onChange={setRange} />
          <MeasurementChartCard
            readings={listChartReadings(recordsInRange, kind, heightCm)}
            startDate={startDate}
            today={today}
          />
        </>
      )}
      {isLoading && <LoadingIndicator />}
      {!isLoading && !hasChart && entryKind !== 'bmi' && emptyMessage}
      <RowGroup>
        {kind === 'weight' && (
          <MenuRow
            icon={Flag}
            title={totalText.title}
            onPress={() => router.navigate('/weight/total')}
          />
        )}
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
          label={weightText.formatAdd(entryKind)}
          onPress={() =>
            router.navigate({ pathname: '/weight/entry', params: { kind: entryKind } })
          }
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
