import type { SummaryRange } from '@cairnwell/core/progress';
import { formatDayAndMonth } from '@cairnwell/core/time';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CardHeader, SurfaceCard, trackerIcons, Typography } from '@/design';
import { SelectableColumns } from '@/design/charts';
import { progressText } from '@/i18n/progress';
import { createMetricColumn } from './metricColumns';
import type { DailyMetric } from './useDailyMetrics';

const text = progressText.weekly;

interface WeeklyCardProps {
  metric: DailyMetric;
  /** Oldest first, ending with this week. */
  weeks: readonly Required<SummaryRange>[];
}

export function WeeklyCard({ metric, weeks }: WeeklyCardProps): ReactElement {
  const { tracker } = metric;
  const title = text.titles[metric.name];
  const columns = weeks.map((week, index) =>
    createMetricColumn(metric, week, {
      label: dayjs(week.startDate).format('D MMM'),
      name:
        [text.thisWeek, text.lastWeek][weeks.length - 1 - index] ??
        text.formatWeek(formatDayAndMonth(week.startDate, week.startDate)),
    }),
  );
  return (
    <SurfaceCard>
      <CardHeader
        title={title}
        icon={trackerIcons[tracker]}
        color={tracker}
        onPress={() => router.navigate(`/${tracker}`)}
      />
      {columns.some(({ value }) => value !== null) ? (
        <SelectableColumns label={title} columns={columns} color={tracker} />
      ) : (
        <Typography variant="caption">{text.unknownNutrient}</Typography>
      )}
    </SurfaceCard>
  );
}
