import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../palettes';
import { useAppTheme } from '../theme';
import type { ChartColumn } from './ColumnChart';
import { GoalLine } from './ColumnScale';

const HEIGHT = 32;

interface ColumnPreviewProps {
  columns: readonly Pick<ChartColumn, 'value' | 'goal'>[];
  color: ColorName;
}

/** A thumbnail for a control that opens the `ColumnChart` of the same `columns`. */
export function ColumnPreview({ columns, color }: ColumnPreviewProps): ReactElement {
  const barColor = useAppTheme().colors[color];
  const scale =
    HEIGHT / Math.max(1, ...columns.flatMap(({ value, goal }) => [value ?? 0, goal ?? 0]));
  return (
    <View aria-hidden style={styles.preview}>
      {columns.map(({ value, goal }, index) => (
        <View key={index} style={styles.column}>
          {value !== null && (
            <View
              style={[
                styles.bar,
                {
                  height: value * scale,
                  backgroundColor: applyOpacity(barColor, value >= (goal ?? 0) ? 1 : 0.4),
                },
              ]}
            />
          )}
          {goal ? <GoalLine bottom={goal * scale} /> : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', width: 84, height: HEIGHT },
  column: { flex: 1, justifyContent: 'flex-end' },
  bar: { minHeight: 2, marginHorizontal: 1.5, borderRadius: 3 },
});
