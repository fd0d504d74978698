import type { WeeklyValue } from '@cairnwell/core/progress';
import { formatDayAndMonth } from '@cairnwell/core/time';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardHeader, SurfaceCard, trackerIcons, Typography } from '@/design';
import { ColumnChart } from '@/design/charts';
import { progressText } from '@/i18n/progress';

const text = progressText.weekly;

interface WeeklyCardProps {
  tracker: keyof typeof text.titles;
  /** Oldest first, ending with this week. */
  weeks: readonly WeeklyValue[];
  formatValue: (value: number) => string;
}

function describeValue(
  { value, loggedDayCount, isPartial }: WeeklyValue,
  formatValue: WeeklyCardProps['formatValue'],
): string {
  if (value === null) return loggedDayCount === 0 ? text.notLogged : text.unknown;
  return isPartial ? text.formatLowerBound(formatValue(value)) : formatValue(value);
}

function describeWeek({ weekStart, loggedDayCount }: WeeklyValue, weeksAgo: number): string {
  const name =
    [text.thisWeek, text.lastWeek][weeksAgo] ??
    text.formatWeek(formatDayAndMonth(weekStart, weekStart));
  return loggedDayCount === 0 ? name : `${name} · ${text.formatLoggedDays(loggedDayCount)}`;
}

export function WeeklyCard({ tracker, weeks, formatValue }: WeeklyCardProps): ReactElement {
  const [chosenIndex, setChosenIndex] = useState<number>();
  const selectedIndex = chosenIndex ?? weeks.findLastIndex((week) => week.loggedDayCount > 0);
  const columns = weeks.map((week, index) => {
    const figure = describeValue(week, formatValue);
    const period = describeWeek(week, weeks.length - 1 - index);
    const label = dayjs(week.weekStart).format('D MMM');
    return { figure, period, label, description: `${period}: ${figure}`, value: week.value };
  });
  const selectedColumn = columns[selectedIndex];
  const title = text.titles[tracker];
  return (
    <SurfaceCard>
      <CardHeader
        title={title}
        icon={trackerIcons[tracker]}
        color={tracker}
        onPress={() => router.navigate(`/${tracker}`)}
      />
      {selectedColumn ? (
        <>
          <View accessible>
            <Typography variant="title">{selectedColumn.figure}</Typography>
            <Typography variant="caption">{selectedColumn.period}</Typography>
          </View>
          <ColumnChart
            label={title}
            columns={columns}
            color={tracker}
            selectedIndex={selectedIndex}
            onSelect={setChosenIndex}
          />
        </>
      ) : (
        <Typography variant="caption">{text.formatEmpty(weeks.length)}</Typography>
      )}
    </SurfaceCard>
  );
}
