import { clampNumber } from '@cairnwell/core/numbers';
import { isDateInRange, type DailySummary, type SummaryRange } from '@cairnwell/core/progress';
import {
  addDays,
  countDaysBetween,
  formatDayAndMonth,
  formatWeekday,
  type LocalDate,
} from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, spaces, Typography, useAppTheme, type ColorName } from '@/design';
import { joinLabelParts } from '@/i18n/common';

const MIN_DAY_COUNT = 7;
const MAX_DAY_COUNT = 31;
const PLOT_HEIGHT = 44;
const MIN_COLUMN_HEIGHT = 3;

/** Returns the days that the chart of `range` shows: at least a week, and at most the last month. */
function listChartDates({ startDate, endDate }: SummaryRange): LocalDate[] {
  const rangeDayCount = startDate ? countDaysBetween(startDate, endDate) + 1 : Infinity;
  const length = clampNumber(rangeDayCount, MIN_DAY_COUNT, MAX_DAY_COUNT);
  return Array.from({ length }, (_, index) => addDays(endDate, index + 1 - length));
}

/** Returns the range that covers both `range` and its chart. */
export function extendRangeForChart({ startDate, endDate }: SummaryRange): SummaryRange {
  const weekStartDate = addDays(endDate, 1 - MIN_DAY_COUNT);
  return { startDate: startDate && startDate > weekStartDate ? weekStartDate : startDate, endDate };
}

interface DayColumnsProps {
  /** Earlier days are drawn in a lighter tint. */
  range: SummaryRange;
  days: DailySummary['days'];
  color: ColorName;
  formatValue: (value: number) => string;
}

export function DayColumns({
  range,
  days,
  color,
  formatValue,
}: DayColumnsProps): ReactElement | null {
  const { colors } = useAppTheme();
  const dates = listChartDates(range);
  const values = dates.map((date) => days.findLast((day) => day.date === date)?.value ?? null);
  if (values.every((value) => value === null)) return null;
  const maxValue = Math.max(1, ...values.map((value) => value ?? 0));
  const dateLabels = dates.map((date) => formatDayAndMonth(date, date));
  const isWeek = dates.length === MIN_DAY_COUNT;
  const axisLabels = isWeek
    ? dates.map((date) => formatWeekday(date).slice(0, 2))
    : [dateLabels[0], dateLabels.at(-1)];
  const summary = values.map(
    (value, index) => value !== null && `${dateLabels[index]}: ${formatValue(value)}`,
  );
  return (
    <View accessible role="img" aria-label={joinLabelParts(...summary)} style={styles.chart}>
      <View style={[styles.plot, isWeek && styles.week]}>
        {dates.map((date, index) => {
          const value = values[index] ?? null;
          const tint = value === null ? colors.track : colors[color];
          const columnStyle = {
            height: Math.max(MIN_COLUMN_HEIGHT, (PLOT_HEIGHT * (value ?? 0)) / maxValue),
            borderColor: tint,
            backgroundColor: applyOpacity(tint, isDateInRange(date, range) ? 1 : 0.2),
          };
          return <View key={date} style={[styles.column, columnStyle]} />;
        })}
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label) => (
          <Typography
            key={label}
            variant="caption"
            maxFontSizeMultiplier={1}
            isCentered
            style={isWeek && styles.weekday}
          >
            {label}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spaces.xs },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  week: { gap: spaces.lg, paddingHorizontal: spaces.sm },
  column: { flex: 1, borderRadius: spaces.xs, borderWidth: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
