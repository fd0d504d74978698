import { formatDuration, listDailyWorkoutTotals, type WorkoutWeek } from '@cairnwell/core/movement';
import { formatWeekday } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spaces } from '@/design';

const BAR_HEIGHT = 36;
const BAR_WIDTH = 6;
/** A full bar is one hour, or the week's longest day if that is longer. */
const MIN_SCALE_SEC = 3600;

export function WeekBars(week: WorkoutWeek): ReactElement {
  const styles = useStyles();
  const days = listDailyWorkoutTotals(week);
  const scaleSec = Math.max(MIN_SCALE_SEC, ...days.map(({ durationSec }) => durationSec));
  const summary = days
    .filter(({ workoutCount }) => workoutCount > 0)
    .map(({ date, durationSec }) => `${formatWeekday(date)} ${formatDuration(durationSec)}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {days.map(({ date, workoutCount, durationSec }) => (
        <View key={date} style={styles.track}>
          {workoutCount > 0 && (
            <View
              style={[
                styles.bar,
                { height: Math.max(BAR_WIDTH, (BAR_HEIGHT * durationSec) / scaleSec) },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spaces.xs },
  track: {
    width: BAR_WIDTH,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  bar: { borderRadius: radii.pill, backgroundColor: colors.movement },
}));
