import { listAvailableSections } from '@cairnwell/core/report';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow, RowGroup, trackerIcons } from '@/design';
import { doseCycleText } from '@/i18n/doseCycle';
import { reportText } from '@/i18n/report';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import { useDoseCycle } from './doseCycle/useDoseCycle';

export function ProgressLinks(): ReactElement {
  const { enabledFeatures } = useProfile();
  const { cycle } = useDoseCycle();
  const hasReviewFigures = enabledFeatures.some((tracker) => tracker !== 'medication');
  return (
    <RowGroup>
      {hasReviewFigures && (
        <MenuRow
          title={weeklyReviewText.listTitle}
          icon={CalendarDays}
          onPress={() => router.navigate('/weeks')}
        />
      )}
      {listAvailableSections(enabledFeatures).length > 0 && (
        <MenuRow
          title={reportText.link}
          icon={FileText}
          onPress={() => router.navigate('/summary')}
        />
      )}
      {cycle && (
        <MenuRow
          title={doseCycleText.link}
          icon={trackerIcons.wellbeing}
          color="wellbeing"
          onPress={() => router.navigate('/how-you-felt')}
        />
      )}
    </RowGroup>
  );
}
