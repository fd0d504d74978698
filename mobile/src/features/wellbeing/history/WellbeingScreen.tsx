import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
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
import { wellbeingText as text } from '@/i18n/wellbeing';
import { HelpLink } from '../HelpLink';
import { openCheckin } from '../openCheckin';
import { CheckinRow } from './CheckinRow';
import { RecentDaysCard } from './RecentDaysCard';

export function WellbeingScreen(): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('wellbeingCheckin');
  const checkins = [...records].reverse();
  const hasCheckedIn = checkins.some(({ date }) => date === today);
  return (
    <ScreenLayout
      title={trackerNames.wellbeing}
      isScrollable={false}
      footer={
        <ActionButton
          label={hasCheckedIn ? text.editToday : text.checkIn}
          onPress={() => openCheckin()}
        />
      }
    >
      <VirtualList
        items={checkins}
        getKey={({ id }) => id}
        renderItem={(checkin) => <CheckinRow checkin={checkin} today={today} />}
        header={
          <>
            <FutureEntryRows entity="wellbeingCheckin" />
            <RecentDaysCard today={today} />
            <HelpLink />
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
