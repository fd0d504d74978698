import type { Workout } from '@cairnwell/core/entities';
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
import { AdaptiveRow, Divider } from '@/design';
import { movementText } from '@/i18n/movement';
import { Statistic } from '../Statistic';
import { useDistanceUnit } from '../useDistanceUnit';

export function WorkoutStatistics({ workout }: { workout: Workout }): ReactElement {
  const preferredUnit = useDistanceUnit();
  const { distanceM, pausedSec } = workout;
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
        {renderInBothUnits(movementText.distance, (unit) =>
          distanceM === null ? null : formatDistance(distanceM, unit),
        )}
        <Statistic
          label={movementText.duration}
          value={formatStopwatch(durationSec)}
          detail={
            pausedSec > 0 ? movementText.detail.formatPaused(formatDuration(pausedSec)) : null
          }
        />
      </AdaptiveRow>
      {distanceM !== null && (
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
