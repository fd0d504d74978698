import { getWorkoutDate } from '@cairnwell/core/movement';
import { formatNumber } from '@cairnwell/core/numbers';
import { findBestSet, listBestValues, type ExerciseSession } from '@cairnwell/core/strength';
import { formatRelativeDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { SurfaceCard, Typography } from '@/design';
import { ChartHeadline, TimeSeriesChart, toChartTimestamp } from '@/design/charts';
import { formatSet, strengthText } from '@/i18n/strength';

const AXIS_FORMAT = {
  steps: [1, 2, 5, 10, 20, 50, 100, 200, 500],
  formatTick: (value: number): string => formatNumber(value),
};

function formatBestSet(sessions: readonly ExerciseSession[]): string {
  return formatSet(findBestSet(sessions.flatMap(({ sets }) => sets)));
}

/** `sessions` are in ascending time order, and not empty. */
export function ExerciseChartCard({
  sessions,
}: {
  sessions: readonly ExerciseSession[];
}): ReactElement {
  const today = useToday();
  const { measure, values } = listBestValues(sessions);
  const points = values.map(({ session, value }) => ({
    value,
    timestamp: toChartTimestamp(session.workout.start, session.workout.utcOffsetMinutes),
    getDescription: () => ({
      title: formatBestSet([session]),
      detail: formatRelativeDate(getWorkoutDate(session.workout), today),
    }),
  }));
  return (
    <SurfaceCard>
      <ChartHeadline
        title={formatBestSet(sessions)}
        detail={strengthText.formatBestSet(sessions.length)}
      />
      <Typography variant="captionStrong">{strengthText.measures[measure]}</Typography>
      <TimeSeriesChart
        color="movement"
        data={{ endDate: today, series: { points, trend: points, axisFormat: AXIS_FORMAT } }}
        summary={strengthText.formatChartSummary(
          strengthText.measures[measure],
          formatBestSet(sessions.slice(0, 1)),
          formatBestSet(sessions.slice(-1)),
        )}
      />
    </SurfaceCard>
  );
}
