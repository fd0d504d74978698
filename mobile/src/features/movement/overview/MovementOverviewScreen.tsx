import { groupWorkoutsByWeek } from '@cairnwell/core/movement';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  LoadingIndicator,
  NoticeBanner,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  VirtualList,
} from '@/design';
import { FutureEntryRows, runRefreshListeners } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { movementText, recordingText } from '@/i18n/movement';
import { useServices } from '@/services';
import { useRecordingStatusText } from '../recording/useRecorder';
import { useDistanceUnit } from '../useDistanceUnit';
import { ActivityCard } from './ActivityCard';
import { WeekCard } from './WeekCard';

function MovementActions(): ReactElement {
  const statusText = useRecordingStatusText();
  const openRecorder = (): void => router.navigate('/movement/record');
  if (statusText) {
    return (
      <>
        <NoticeBanner icon={Timer} message={statusText} />
        <ActionButton label={recordingText.openWorkout} onPress={openRecorder} />
      </>
    );
  }
  return (
    <AdaptiveRow>
      <ActionButton
        label={movementText.addByHand}
        variant="outlined"
        onPress={() => router.navigate('/movement/entry')}
      />
      <ActionButton
        label={movementText.record}
        accessibilityLabel={movementText.recordWorkout}
        icon={Play}
        onPress={openRecorder}
      />
    </AdaptiveRow>
  );
}

export function MovementOverviewScreen(): ReactElement {
  const today = useToday();
  const unit = useDistanceUnit();
  const { crashReporter } = useServices();
  const { records, isLoading } = useRecords('workout');
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshData(): void {
    setIsRefreshing(true);
    void runRefreshListeners(crashReporter).then(() => setIsRefreshing(false));
  }

  const emptyMessage = (
    <SurfaceCard>
      <StatusMessage icon={Route} color="movement" {...movementText.empty} />
    </SurfaceCard>
  );
  return (
    <ScreenLayout title={trackerNames.movement} isScrollable={false} footer={<MovementActions />}>
      <VirtualList
        appearance="cards"
        items={groupWorkoutsByWeek(records)}
        getKey={(week) => week.weekStart}
        renderItem={(week) => <WeekCard week={week} unit={unit} today={today} />}
        header={
          <>
            <FutureEntryRows entity="workout" />
            <ActivityCard />
          </>
        }
        emptyContent={isLoading ? <LoadingIndicator /> : emptyMessage}
        onRefresh={refreshData}
        isRefreshing={isRefreshing}
      />
    </ScreenLayout>
  );
}
