import { getRecordDate } from '@cairnwell/core/entities';
import { sortBy } from 'es-toolkit/array/sortBy';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  LoadingIndicator,
  ScreenLayout,
  SectionTitle,
  StatusMessage,
  SurfaceCard,
  trackerIcons,
  VirtualList,
} from '@/design';
import { FutureEntryRows } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { symptomText } from '@/i18n/symptoms';
import { formatSymptomName, wellbeingText as text } from '@/i18n/wellbeing';
import { HelpLinks } from '../HelpLinks';
import { openCheckin } from '../openCheckin';
import { openSymptom } from '../openSymptom';
import { CheckinRow } from './CheckinRow';
import { RecentDaysCard } from './RecentDaysCard';
import { SymptomRow } from './SymptomRow';

export function WellbeingScreen(): ReactElement {
  const today = useToday();
  const checkins = useRecords('wellbeingCheckin');
  const symptomEntries = useRecords('symptomEntry');
  const customSymptoms = useRecords('customSymptom').records;
  const isLoading = checkins.isLoading || symptomEntries.isLoading;
  const datedEntries = symptomEntries.records.map((entry) => ({
    ...entry,
    date: getRecordDate('symptomEntry', entry),
  }));
  const items = sortBy([...checkins.records, ...datedEntries], ['date']).reverse();
  const hasCheckedIn = checkins.records.some(({ date }) => date === today);
  return (
    <ScreenLayout
      title={trackerNames.wellbeing}
      isScrollable={false}
      headerTrailing={
        <ActionButton
          label={text.options.link}
          icon={Settings}
          variant="tonal"
          size="compact"
          onPress={() => router.navigate('/wellbeing/options')}
        />
      }
      footer={
        <AdaptiveRow>
          <ActionButton label={symptomText.add} variant="outlined" onPress={() => openSymptom()} />
          <ActionButton
            label={hasCheckedIn ? text.editTitle : text.checkIn}
            onPress={() => openCheckin()}
          />
        </AdaptiveRow>
      }
    >
      <VirtualList
        items={items}
        getKey={({ id }) => id}
        renderItem={(item) =>
          'symptom' in item ? (
            <SymptomRow entry={item} name={formatSymptomName(item, customSymptoms)} today={today} />
          ) : (
            <CheckinRow checkin={item} today={today} />
          )
        }
        header={
          <>
            <FutureEntryRows entity="wellbeingCheckin" />
            <FutureEntryRows entity="symptomEntry" />
            <RecentDaysCard today={today} />
            <HelpLinks />
            <SectionTitle>{text.history}</SectionTitle>
          </>
        }
        footer={isLoading && <LoadingIndicator />}
        emptyContent={
          isLoading ? undefined : (
            <SurfaceCard>
              <StatusMessage icon={trackerIcons.wellbeing} color="wellbeing" {...text.empty} />
            </SurfaceCard>
          )
        }
      />
    </ScreenLayout>
  );
}
