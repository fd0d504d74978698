import { getDistanceUnit, mergeOverlappingWorkouts } from '@cairnwell/core/movement';
import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { getWorkoutName, movementText } from '@/i18n/movement';
import { strengthText } from '@/i18n/strength';
import { formatWorkoutFigures } from './formatWorkoutFigures';
import { workoutIcons } from './workoutTypes';

export const movementLog: TrackerLog = {
  tiles: [
    {
      title: logText.tiles.exercise,
      icon: workoutIcons.strength,
      getHref: (date) => ({ pathname: '/movement/entry', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.movement, icon: trackerIcons.movement, href: '/movement' }],
  entities: ['workout'],
  marginDayCount: 1,
  listEntries: (getRecords, profile) =>
    mergeOverlappingWorkouts(getRecords('workout')).map((workout) => {
      const { id, type, start, utcOffsetMinutes, exercises } = workout;
      return {
        id,
        time: { timestamp: start, utcOffsetMinutes },
        icon: workoutIcons[type],
        title: getWorkoutName(workout),
        details: joinDetails(
          formatWorkoutFigures(workout, getDistanceUnit(profile)),
          exercises.length > 0 ? strengthText.formatExerciseCount(exercises.length) : null,
          workout.original && movementText.edited,
        ),
        href: { pathname: '/movement/workout', params: { id } },
      };
    }),
};
