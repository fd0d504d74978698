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
  MenuRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  VirtualList,
} from '@/design';
import { FutureEntryRows, runRefreshListeners } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { movementText, recordingText, stepText } from '@/i18n/movement';
import { strengthText } from '@/i18n/strength';
import { useServices } from '@/services';
import { useDistanceUnit } from '../useDistanceUnit';
import { useWorkoutInProgress } from '../useWorkoutInProgress';
import { workoutIcons } from '../workoutTypes';
import { ActivityCard } from './ActivityCard';
import { TargetCard } from './TargetCard';
import { TargetSheet } from './TargetSheet';
import { WeekCard } from './WeekCard';

function MovementActions(): ReactElement {
  const workoutInProgress = useWorkoutInProgress();
  if (workoutInProgress) {
    return (
      <>
        <NoticeBanner icon={Timer} message={workoutInProgress.statusText} />
        <ActionButton
          label={recordingText.openWorkout}
          onPress={() => router.navigate(workoutInProgress.href)}
        />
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
        onPress={() => router.navigate('/movement/record')}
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
  const [isEditingTarget, setIsEditingTarget] = useState(false);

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
            <TargetCard onEdit={() => setIsEditingTarget(true)} />
            <RowGroup>
              <MenuRow
                icon={workoutIcons.walk}
                color="movement"
                title={stepText.history}
                onPress={() => router.navigate('/movement/steps')}
              />
              <MenuRow
                icon={workoutIcons.strength}
                color="movement"
                title={strengthText.yourExercises}
                onPress={() => router.navigate('/movement/exercises')}
              />
            </RowGroup>
          </>
        }
        emptyContent={isLoading ? <LoadingIndicator /> : emptyMessage}
        onRefresh={refreshData}
        isRefreshing={isRefreshing}
      />
      {isEditingTarget && <TargetSheet onClose={() => setIsEditingTarget(false)} />}
    </ScreenLayout>
  );
}
