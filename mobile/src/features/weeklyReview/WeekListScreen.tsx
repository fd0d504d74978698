import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { LoadingIndicator, MenuRow, ScreenLayout, StatusMessage, VirtualList } from '@/design';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';
import { useAllWeeks, useWeekNumbers } from './useReviewWeeks';

export function NoWeeksMessage({ isLoading }: { isLoading: boolean }): ReactElement {
  if (isLoading) return <LoadingIndicator />;
  return <StatusMessage icon={CalendarDays} title={text.emptyTitle} message={text.emptyMessage} />;
}

export function WeekListScreen(): ReactElement {
  const today = useToday();
  const weeks = useAllWeeks();
  const getWeekNumber = useWeekNumbers();
  return (
    <ScreenLayout title={text.listTitle} isScrollable={false}>
      <VirtualList
        items={[...(weeks ?? [])].reverse()}
        getKey={({ startDate }) => startDate}
        emptyContent={<NoWeeksMessage isLoading={!weeks} />}
        renderItem={(week) => {
          const weekNumber = getWeekNumber(week);
          return (
            <MenuRow
              title={formatWeekDates(week, today)}
              subtitle={weekNumber === null ? undefined : text.formatTitle(weekNumber)}
              onPress={() =>
                router.navigate({ pathname: '/weeks/review', params: { date: week.startDate } })
              }
            />
          );
        }}
      />
    </ScreenLayout>
  );
}
