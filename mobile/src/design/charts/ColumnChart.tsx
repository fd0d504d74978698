import { formatNumber } from '@cairnwell/core/numbers';
import { nice } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressTarget } from '../components/PressTarget';
import { Typography } from '../components/Typography';
import { applyOpacity, type ColorName } from '../palettes';
import { useIsStackedLayout, useAppTheme } from '../theme';
import { spaces } from '../tokens';
import { ColumnScale, GoalLine } from './ColumnScale';

const PLOT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const SCALE_WIDTH = 44;

export interface ChartColumn {
  label: string;
  /** The column's accessible name. */
  description: string;
  /** Null when unknown. */
  value: number | null;
  /** The goal that applied to this column. */
  goal?: number | null;
}

interface ColumnChartProps {
  label: string;
  columns: readonly ChartColumn[];
  color: ColorName;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Up to ten selectable columns, measured from zero. */
export function ColumnChart({
  label,
  columns,
  color,
  selectedIndex,
  onSelect,
}: ColumnChartProps): ReactElement {
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const [, maxValue] = nice(
    0,
    Math.max(2, ...columns.flatMap(({ value, goal }) => [value ?? 0, goal ?? 0])),
    4,
  );
  const getHeight = (value: number): number => (PLOT_HEIGHT * value) / maxValue;
  // Large text leaves no room beside the columns, so only the top line is labelled.
  const scaleLabels = [maxValue, maxValue / 2, 0].map((value, index) =>
    isStacked && index > 0 ? '' : formatNumber(value, 1),
  );
  return (
    <View style={isStacked ? styles.stackedChart : styles.chart}>
      <ColumnScale labels={scaleLabels} height={PLOT_HEIGHT} />
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.columns, isStacked ? styles.fullWidth : styles.besideScale]}
      >
        {columns.map((column, index) => {
          const isSelected = index === selectedIndex;
          const barColor = column.value === null ? colors.track : colors[color];
          const barStyle = {
            height: Math.max(MIN_BAR_HEIGHT, getHeight(column.value ?? 0)),
            borderColor: barColor,
            backgroundColor: applyOpacity(barColor, isSelected ? 1 : 0.2),
          };
          return (
            <PressTarget
              key={index}
              role="radio"
              aria-checked={isSelected}
              label={column.description}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <View style={styles.plot}>
                <View style={[styles.bar, barStyle]} />
                {column.goal ? <GoalLine bottom={getHeight(column.goal)} /> : null}
              </View>
              <Typography
                variant={isSelected ? 'captionStrong' : 'caption'}
                maxFontSizeMultiplier={1.1}
                isCentered
              >
                {column.label.replace(' ', '\n')}
              </Typography>
            </PressTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spaces.xl },
  stackedChart: { marginTop: spaces.xxl },
  columns: { flexDirection: 'row' },
  besideScale: { marginLeft: SCALE_WIDTH },
  // The negative margin keeps six columns 44 pt wide on a 320 pt screen.
  fullWidth: { marginHorizontal: -spaces.sm },
  column: { flex: 1, gap: spaces.xs },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: spaces.xxl, borderRadius: spaces.sm, borderWidth: 1 },
});
