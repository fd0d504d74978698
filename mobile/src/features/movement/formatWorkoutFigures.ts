import {
  formatDistance,
  formatDuration,
  getWorkoutDurationSec,
  type DistanceUnit,
  type WorkoutFigures,
} from '@cairnwell/core/movement';
import { joinDetails } from '@/i18n/common';
import { movementText } from '@/i18n/movement';

type DisplayedFigures = WorkoutFigures & { isDistancePartial?: boolean };

export function formatWorkoutDistance(
  { distanceM, isDistancePartial }: DisplayedFigures,
  unit: DistanceUnit,
): string | null {
  if (!distanceM) return null;
  const distance = formatDistance(distanceM, unit);
  return isDistancePartial ? movementText.formatPartialDistance(distance) : distance;
}

/** Returns "30 min · 1.55 mi". */
export function formatWorkoutFigures(workout: DisplayedFigures, unit: DistanceUnit): string {
  return joinDetails(
    formatDuration(getWorkoutDurationSec(workout)),
    formatWorkoutDistance(workout, unit),
  );
}
