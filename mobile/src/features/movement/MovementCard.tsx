import { calculateWorkoutTotals, formatDuration } from '@cairnwell/core/movement';
import { formatNumber } from '@cairnwell/core/numbers';
import { getWeekStart } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '@/data';
import { ActionButton, Typography } from '@/design';
import { TrackerCard } from '@/features/common';
import {
  useActivitySummary,
  useHealthActions,
  useHealthStatus,
  useIsBeforeSystemPrompt,
} from '@/features/health';
import { healthText } from '@/i18n/health';
import { movementText } from '@/i18n/movement';
import { RecordButton } from './recording/RecordButton';
import { useRecordingStatusText } from './recording/useRecorder';
import { useWorkouts } from './useWorkouts';

export function MovementCard(): ReactElement {
  const today = useToday();
  const { workoutCount, durationSec } = calculateWorkoutTotals(
    useWorkouts(getWeekStart(today), today),
  );
  const summary = useActivitySummary();
  const statusText = useRecordingStatusText();
  const canGrantAccess = useHealthStatus(
    ({ access }) => access !== 'granted' && access !== 'unavailable',
  );
  const { grantAccess } = useHealthActions();
  const isBeforeSystemPrompt = useIsBeforeSystemPrompt();
  const steps = summary?.steps ?? null;

  return (
    // The title leaves no room for a chevron in a half-width card.
    <TrackerCard tracker="movement" href="/movement" trailing={false}>
      <View>
        {steps !== null && (
          <Typography variant="title">
            {formatNumber(steps)}{' '}
            <Typography variant="caption">{movementText.stepsUnit}</Typography>
          </Typography>
        )}
        {steps === null && workoutCount > 0 && (
          <Typography variant="title">{formatDuration(durationSec)}</Typography>
        )}
        {statusText ? (
          <Typography variant="captionStrong" color="movement">
            {statusText}
          </Typography>
        ) : (
          <Typography variant="caption">{movementText.formatWeekSummary(workoutCount)}</Typography>
        )}
      </View>
      {!summary && canGrantAccess && !statusText ? (
        <ActionButton
          label={isBeforeSystemPrompt ? healthText.showSteps : healthText.grantAccess}
          variant="tonal"
          size="compact"
          onPress={grantAccess}
        />
      ) : (
        <RecordButton />
      )}
    </TrackerCard>
  );
}
