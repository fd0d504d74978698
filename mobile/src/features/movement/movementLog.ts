import {
  formatDistance,
  formatDuration,
  getDistanceUnit,
  getWorkoutDurationSec,
  mergeOverlappingWorkouts,
} from '@cairnwell/core/movement';
import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { joinDetails, trackerNames } from '@/i18n/common';
import { logText } from '@/i18n/log';
import { workoutNames } from '@/i18n/movement';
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
      const { id, type, start, utcOffsetMinutes, distanceM } = workout;
      return {
        id,
        time: { timestamp: start, utcOffsetMinutes },
        icon: workoutIcons[type],
        title: workoutNames[type],
        details: joinDetails(
          formatDuration(getWorkoutDurationSec(workout)),
          distanceM ? formatDistance(distanceM, getDistanceUnit(profile)) : null,
        ),
        href: { pathname: '/movement/workout', params: { id } },
      };
    }),
};
