import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressTarget } from '../components/PressTarget';
import { Typography } from '../components/Typography';
import { applyOpacity, type ColorName } from '../palettes';
import { useIsStackedLayout, useAppTheme } from '../theme';
import { spaces } from '../tokens';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

interface ColumnChartProps {
  label: string;
  /** `description` is the column's accessible name. A null `value` is unknown. */
  columns: readonly { label: string; description: string; value: number | null }[];
  color: ColorName;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Up to six selectable columns, measured from zero. */
export function ColumnChart({
  label,
  columns,
  color,
  selectedIndex,
  onSelect,
}: ColumnChartProps): ReactElement {
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const maxValue = Math.max(1, ...columns.map(({ value }) => value ?? 0));
  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {columns.map((column, index) => {
        const isSelected = index === selectedIndex;
        const barColor = column.value === null ? colors.track : colors[color];
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * (column.value ?? 0)) / maxValue),
          borderColor: barColor,
          backgroundColor: applyOpacity(barColor, isSelected ? 1 : 0.2),
        };
        return (
          <PressTarget
            key={column.label}
            role="radio"
            aria-checked={isSelected}
            label={column.description}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, barStyle]} />
            </View>
            <Typography
              variant={isSelected ? 'captionStrong' : 'caption'}
              maxFontSizeMultiplier={1.1}
              isCentered
            >
              {isStacked ? column.label.replace(' ', '\n') : column.label}
            </Typography>
          </PressTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps six columns 44 pt wide on a 320 pt screen.
  chart: { flexDirection: 'row', marginHorizontal: -spaces.sm },
  column: { flex: 1, alignItems: 'center', gap: spaces.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: spaces.xxl, borderRadius: spaces.sm, borderWidth: 1 },
});
