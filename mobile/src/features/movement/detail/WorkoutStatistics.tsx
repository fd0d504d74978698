import { RECORDED_WORKOUT_TYPES, type Workout } from '@cairnwell/core/entities';
import {
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  formatStopwatch,
  getWorkoutDurationSec,
  type DistanceUnit,
} from '@cairnwell/core/movement';
import type { ReactElement } from 'react';
import { AdaptiveRow, Divider, Typography } from '@/design';
import { movementText } from '@/i18n/movement';
import { Statistic } from '../Statistic';
import { useDistanceUnit } from '../useDistanceUnit';

export function WorkoutStatistics({ workout }: { workout: Workout }): ReactElement {
  const preferredUnit = useDistanceUnit();
  const { distanceM, pausedSec, isDistancePartial } = workout;
  const showsDistance =
    distanceM !== null || RECORDED_WORKOUT_TYPES.some((type) => type === workout.type);
  const distanceLabel = isDistancePartial
    ? movementText.detail.partialDistance
    : movementText.distance;
  const durationSec = getWorkoutDurationSec(workout);

  function renderInBothUnits(
    label: string,
    formatValue: (unit: DistanceUnit) => string | null,
  ): ReactElement {
    return (
      <Statistic
        label={label}
        value={formatValue(preferredUnit)}
        detail={formatValue(preferredUnit === 'mi' ? 'km' : 'mi')}
      />
    );
  }

  return (
    <>
      <AdaptiveRow>
        {showsDistance &&
          renderInBothUnits(distanceLabel, (unit) =>
            distanceM === null ? null : formatDistance(distanceM, unit),
          )}
        <Statistic
          label={movementText.duration}
          // Without a distance beside it, "20:00" reads as a time of day.
          value={showsDistance ? formatStopwatch(durationSec) : formatDuration(durationSec)}
          detail={
            pausedSec > 0 ? movementText.detail.formatPaused(formatDuration(pausedSec)) : null
          }
        />
      </AdaptiveRow>
      {isDistancePartial && (
        <Typography variant="caption">{movementText.detail.partialNotice}</Typography>
      )}
      {distanceM !== null && !isDistancePartial && (
        <>
          <Divider />
          <AdaptiveRow>
            {renderInBothUnits(movementText.pace, (unit) =>
              formatPace(distanceM, durationSec, unit),
            )}
            {renderInBothUnits(movementText.speed, (unit) =>
              formatSpeed(distanceM, durationSec, unit),
            )}
          </AdaptiveRow>
        </>
      )}
    </>
  );
}
