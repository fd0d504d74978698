import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { LoadingIndicator, ScreenLayout, StatusMessage, VirtualList } from '@/design';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { useEndedWeeks, useWeekNumbers } from './useReviewWeeks';
import { WeekRow } from './WeekRow';

export function NoWeeksMessage({ isLoading }: { isLoading: boolean }): ReactElement {
  if (isLoading) return <LoadingIndicator />;
  return <StatusMessage icon={CalendarDays} title={text.emptyTitle} message={text.emptyMessage} />;
}

export function WeekListScreen(): ReactElement {
  const weeks = useEndedWeeks();
  const getWeekNumber = useWeekNumbers();
  return (
    <ScreenLayout title={text.listTitle} isScrollable={false}>
      <VirtualList
        items={[...(weeks ?? [])].reverse()}
        getKey={({ startDate }) => startDate}
        emptyContent={<NoWeeksMessage isLoading={!weeks} />}
        renderItem={(week) => <WeekRow week={week} weekNumber={getWeekNumber(week)} />}
      />
    </ScreenLayout>
  );
}
