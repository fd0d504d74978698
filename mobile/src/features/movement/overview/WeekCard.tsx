import {
  calculateWorkoutTotals,
  findWeeklyTarget,
  formatDistance,
  formatDuration,
  getWorkoutDate,
  getWorkoutDurationSec,
  type DistanceUnit,
  type MergedWorkout,
  type WorkoutWeek,
} from '@cairnwell/core/movement';
import {
  addDays,
  formatCompactDate,
  formatDayAndMonth,
  getWeekStart,
  toLocalTime,
  type LocalDate,
} from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile, useRecords } from '@/data';
import { MenuRow, RowGroup, spaces, Typography, useIsStackedLayout } from '@/design';
import { joinDetails } from '@/i18n/common';
import { formatSourceNames, getWorkoutName, movementText, targetText } from '@/i18n/movement';
import { formatWorkoutDistance } from '../formatWorkoutFigures';
import { workoutIcons } from '../workoutTypes';
import { WeekBars } from './WeekBars';

interface DisplayProps {
  unit: DistanceUnit;
  today: LocalDate;
}

function formatWeekTitle(weekStart: LocalDate, today: LocalDate): string {
  if (weekStart === getWeekStart(today)) return movementText.thisWeek;
  if (addDays(weekStart, 7) === getWeekStart(today)) return movementText.lastWeek;
  return movementText.formatWeekTitle(formatDayAndMonth(weekStart, today));
}

function WorkoutListItem({
  workout,
  unit,
  today,
}: DisplayProps & { workout: MergedWorkout }): ReactElement {
  const { id, type, start, utcOffsetMinutes, sourceLabel, records, original } = workout;
  const sourceNames = records.length > 1 ? formatSourceNames(records) : sourceLabel;
  const time = `${formatCompactDate(getWorkoutDate(workout), today)}, ${toLocalTime(start, utcOffsetMinutes)}`;
  return (
    <MenuRow
      icon={workoutIcons[type]}
      color="movement"
      title={joinDetails(getWorkoutName(workout), formatWorkoutDistance(workout, unit))}
      subtitle={joinDetails(time, sourceNames, original && movementText.edited)}
      value={formatDuration(getWorkoutDurationSec(workout))}
      onPress={() => router.navigate({ pathname: '/movement/workout', params: { id } })}
    />
  );
}

export function WeekCard({
  week,
  unit,
  today,
}: DisplayProps & { week: WorkoutWeek }): ReactElement {
  const isStacked = useIsStackedLayout();
  const { workoutCount, durationSec, distanceM } = calculateWorkoutTotals(week.workouts);
  const { records: goalChanges } = useRecords('goalChange');
  const target = targetText.formatTarget(
    findWeeklyTarget(useProfile(), goalChanges, week.weekStart),
  );
  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <Typography variant="label" role="heading">
            {formatWeekTitle(week.weekStart, today)}
          </Typography>
          <Typography variant="caption">
            {joinDetails(
              movementText.formatWorkoutCount(workoutCount),
              formatDuration(durationSec),
              distanceM ? formatDistance(distanceM, unit, 1) : null,
            )}
          </Typography>
          {target !== null && <Typography variant="caption">{target}</Typography>}
        </View>
        {!isStacked && <WeekBars {...week} />}
      </View>
      {week.workouts.map((workout) => (
        <WorkoutListItem key={workout.id} workout={workout} unit={unit} today={today} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.md,
    paddingVertical: spaces.md,
  },
  headerText: { flex: 1 },
});
