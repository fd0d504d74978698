import { addDays, countDaysBetween, formatFullDate, formatWeekday } from '@cairnwell/core/time';
import type { ReviewWeek } from '@cairnwell/core/weeklyReview';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data';
import { MenuRow, spaces, trackerIcons, useIsStackedLayout } from '@/design';
import { ColumnPreview, SelectableColumns } from '@/design/charts';
import { createMetricColumn, type DailyMetric } from '@/features/progress';
import { preventFigureBreaks } from '@/i18n/common';

interface MetricRowProps {
  metric: DailyMetric;
  week: ReviewWeek;
  title: string;
  subtitle: string;
}

/** A week's figure, which expands into its days. */
export function MetricRow({ metric, week, title, subtitle }: MetricRowProps): ReactElement {
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const { tracker } = metric;
  const columns = Array.from(
    { length: countDaysBetween(week.startDate, week.endDate) + 1 },
    (_, index) => {
      const date = addDays(week.startDate, index);
      return createMetricColumn(
        metric,
        { startDate: date, endDate: date },
        { label: formatWeekday(date).slice(0, 1), name: formatFullDate(date, today) },
      );
    },
  );
  const hasValues = columns.some(({ value }) => value !== null);
  return (
    <View>
      <MenuRow
        icon={isStacked ? undefined : trackerIcons[tracker]}
        color={tracker}
        title={preventFigureBreaks(title)}
        titleVariant="label"
        subtitle={preventFigureBreaks(subtitle)}
        trailing={
          hasValues && !isStacked ? <ColumnPreview columns={columns} color={tracker} /> : undefined
        }
        onPress={hasValues ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && (
        <View style={styles.days}>
          <SelectableColumns label={title} color={tracker} columns={columns} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ days: { paddingBottom: spaces.md } });
