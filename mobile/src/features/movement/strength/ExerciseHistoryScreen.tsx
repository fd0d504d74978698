import { getWorkoutDate } from '@cairnwell/core/movement';
import { groupExerciseHistory } from '@cairnwell/core/strength';
import { formatRelativeDate } from '@cairnwell/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { patchRecord, useRecord, useRecords, useToday } from '@/data';
import { IconButton, LoadingIndicator, MenuRow, ScreenLayout, VirtualList } from '@/design';
import { useSaveChanges } from '@/features/common';
import { formatSets, strengthText } from '@/i18n/strength';
import { ExerciseChartCard } from './ExerciseChartCard';
import { NoSetsCard } from './NoSetsCard';

export function ExerciseHistoryScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const today = useToday();
  const { records, isLoading } = useRecords('workout');
  const { record: customExercise } = useRecord('customExercise', id);
  const saveChanges = useSaveChanges();
  const sessions = isLoading ? [] : (groupExerciseHistory(records).get(id) ?? []);
  const retireButton = customExercise?.isRetired === false && (
    <IconButton
      label={strengthText.retire}
      icon={Trash}
      color="error"
      onPress={() =>
        saveChanges([patchRecord('customExercise', id, { isRetired: true })], {
          message: strengthText.retired,
        })
      }
    />
  );
  return (
    <ScreenLayout
      title={(customExercise ?? sessions.at(-1))?.name ?? strengthText.exercises}
      isScrollable={false}
      headerIconButton={retireButton}
    >
      <VirtualList
        items={[...sessions].reverse()}
        getKey={({ workout }) => workout.id}
        renderItem={({ workout, sets }) => (
          <MenuRow
            title={formatRelativeDate(getWorkoutDate(workout), today)}
            subtitle={formatSets(sets)}
            onPress={() =>
              router.navigate({ pathname: '/movement/workout', params: { id: workout.id } })
            }
          />
        )}
        header={sessions.length > 0 && <ExerciseChartCard sessions={sessions} />}
        emptyContent={isLoading ? <LoadingIndicator /> : <NoSetsCard />}
      />
    </ScreenLayout>
  );
}
