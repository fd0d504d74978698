import { calculateWorkoutTotals, formatDuration } from '@cairnwell/core/movement';
import { formatNumber } from '@cairnwell/core/numbers';
import { getWeekStart } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data';
import { MIN_TARGET_SIZE, PressTarget, spaces, Typography } from '@/design';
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
import { useWorkoutInProgress } from './useWorkoutInProgress';
import { useWorkouts } from './useWorkouts';

export function MovementCard(): ReactElement {
  const today = useToday();
  const { workoutCount, durationSec } = calculateWorkoutTotals(
    useWorkouts(getWeekStart(today), today),
  );
  const summary = useActivitySummary();
  const statusText = useWorkoutInProgress()?.statusText;
  const canGrantAccess = useHealthStatus(
    ({ access }) => access !== 'granted' && access !== 'unavailable',
  );
  const { grantAccess } = useHealthActions();
  const promptLabel = useIsBeforeSystemPrompt()
    ? healthText.showSteps
    : movementText.grantHealthAccess;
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
      {!summary && canGrantAccess && !statusText && (
        <PressTarget label={promptLabel} onPress={grantAccess} style={styles.prompt}>
          <Typography variant="captionStrong" color="accent" style={styles.promptText}>
            {promptLabel}
          </Typography>
        </PressTarget>
      )}
      <RecordButton />
    </TrackerCard>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: MIN_TARGET_SIZE, marginTop: -spaces.sm, justifyContent: 'center' },
  promptText: { textDecorationLine: 'underline' },
});
