import { filterReadingsByKind } from '@cairnwell/core/measurements';
import { listAvailableSections } from '@cairnwell/core/report';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import { useDeferredValue, type ReactElement } from 'react';
import { useProfile, useRecords } from '@/data';
import { reportText } from '@/i18n/report';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import { DoseCycleLink } from './doseCycle/DoseCycleLink';
import { LinkCard } from './LinkCard';
import { MilestoneCard } from './MilestoneCard';
import { StrengthChangesCard } from './StrengthChangesCard';
import { hasWeeklyTracker, WeeklyCards } from './WeeklyCards';

/** The cards under the timeline. They render, and read their own records, only after the chart. */
export function ProgressDetails(): ReactElement | null {
  const { enabledFeatures } = useProfile();
  const { records: readings, isLoading: areReadingsLoading } = useRecords('weightReading');
  const { records: doses, isLoading: areDosesLoading } = useRecords('doseEntry');
  const isChartShown = useDeferredValue(!areReadingsLoading && !areDosesLoading, false);
  if (!isChartShown) return null;
  const weights = enabledFeatures.includes('weight')
    ? filterReadingsByKind(readings, 'weight')
    : [];
  const hasReviewFigures =
    hasWeeklyTracker(enabledFeatures) ||
    enabledFeatures.includes('weight') ||
    enabledFeatures.includes('wellbeing');
  return (
    <>
      <MilestoneCard weights={weights} />
      {hasReviewFigures && (
        <LinkCard title={weeklyReviewText.listTitle} icon={CalendarDays} href="/weeks" />
      )}
      {listAvailableSections(enabledFeatures).length > 0 && (
        <LinkCard title={reportText.link} icon={FileText} href="/summary" />
      )}
      <DoseCycleLink />
      {enabledFeatures.includes('medication') && (
        <StrengthChangesCard doses={doses} weights={weights} />
      )}
      <WeeklyCards />
    </>
  );
}
