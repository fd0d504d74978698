import {
  findWorkoutAnomaly,
  formatSpeed,
  getWorkoutDurationSec,
  type DistanceUnit,
  type WorkoutFigures,
} from '@cairnwell/core/movement';
import { requestConfirmation } from '@/design';
import { anomalyText } from '@/i18n/movement';
import { formatWorkoutFigures } from '../formatWorkoutFigures';

/** Resolves with true at once for a plausible workout, and otherwise asks the user. */
export async function confirmWorkout(
  workout: WorkoutFigures,
  unit: DistanceUnit,
): Promise<boolean> {
  const anomaly = findWorkoutAnomaly(workout);
  if (!anomaly) return true;
  const speed =
    anomaly === 'tooFast'
      ? formatSpeed(workout.distanceM ?? 0, getWorkoutDurationSec(workout), unit)
      : null;
  return requestConfirmation({
    title: anomalyText.titles[anomaly],
    message: anomalyText.formatMessage(formatWorkoutFigures(workout, unit), speed),
    confirmLabel: anomalyText.confirm,
    cancelLabel: anomalyText.cancel,
  });
}
