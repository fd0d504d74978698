import {
  formatDistance,
  formatPace,
  formatSpeed,
  formatStopwatch,
  getElapsedSec,
  isRecordingPartial,
  type Recording,
} from '@cairnwell/core/movement';
import { SECOND_MS } from '@cairnwell/core/time';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, Divider, IconBadge, spaces, SurfaceCard, Typography } from '@/design';
import { movementText, recordingText } from '@/i18n/movement';
import { Statistic } from '../Statistic';
import { useDistanceUnit } from '../useDistanceUnit';
import { workoutIcons } from '../workoutTypes';
import { useRecorderState } from './useRecorder';

function useStopwatchTime(recording: Recording): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = recording.pausedAt === null;
  useEffect(() => {
    if (!isRunning) return;
    // Twice a second, so that timer drift never skips a displayed second.
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS / 2);
    return () => clearInterval(timer);
  }, [isRunning]);
  return now;
}

export function RecordingReadout({ recording }: { recording: Recording }): ReactElement {
  const { type, distanceM, points, pausedAt } = recording;
  const unit = useDistanceUnit();
  const now = useStopwatchTime(recording);
  const elapsedSec = getElapsedSec(recording, now);
  const formatRate = type === 'ride' ? formatSpeed : formatPace;
  const isLocationDenied = useRecorderState((state) => state.isLocationDenied);
  const isRunning = pausedAt === null;
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.stopwatch}>
        {isRunning && <IconBadge icon={workoutIcons[type]} color="movement" isLarge />}
        <Typography
          variant="label"
          color={isRunning ? 'movement' : 'textSecondary'}
          aria-live="polite"
        >
          {isRunning ? recordingText.recording : recordingText.paused}
        </Typography>
        <Typography variant="figure" role="timer" allowFontScaling={false} style={styles.time}>
          {formatStopwatch(elapsedSec)}
        </Typography>
      </View>
      {(!isLocationDenied || points.length > 0) && (
        <>
          <Divider />
          <AdaptiveRow>
            <Statistic
              isCentered
              label={movementText.distance}
              value={formatDistance(distanceM, unit)}
            />
            <Statistic
              isCentered
              label={type === 'ride' ? movementText.speed : movementText.pace}
              value={
                isRecordingPartial(recording, now) ? null : formatRate(distanceM, elapsedSec, unit)
              }
            />
          </AdaptiveRow>
        </>
      )}
      {isRunning && !isLocationDenied && (
        <Typography variant="caption" isCentered>
          {points.length > 0 ? recordingText.tracking : recordingText.searching}
        </Typography>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  stopwatch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spaces.sm },
  // Fixed, because it exceeds every text size and "10:00:00" must fit a 320 pt screen.
  time: { fontSize: 56, lineHeight: 68, fontVariant: ['tabular-nums'] },
});
