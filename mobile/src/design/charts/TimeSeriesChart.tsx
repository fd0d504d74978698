import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../palettes';
import { ChartCanvas } from './ChartCanvas';
import type { ChartData } from './chartData';
import { createChartGeometry } from './chartGeometry';
import { ChartLegend } from './ChartLegend';
import { listLegendEntries } from './chartMarks';
import { ChartTooltip } from './ChartTooltip';
import { useChartMetrics } from './useChartMetrics';
import { useChartSelection } from './useChartSelection';

export interface TimeSeriesChartProps {
  data: ChartData;
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Defaults to `weight`. */
  color?: ColorName;
}

/** Readings with their trend, above optional rows of markers and bands on the same time axis. */
export function TimeSeriesChart({ data, summary, color }: TimeSeriesChartProps): ReactElement {
  const { width, fontSize, handleLayout } = useChartMetrics();
  const geometry = useMemo(
    () => createChartGeometry(data, width, fontSize),
    [data, width, fontSize],
  );
  const { target, responderProps } = useChartSelection(geometry);
  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout} {...responderProps}>
      <View style={styles.content}>
        <ChartCanvas color={color} geometry={geometry} />
        <ChartLegend color={color} entries={listLegendEntries(data, geometry)} />
        {target && <ChartTooltip target={target} geometry={geometry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, so no descendant may receive one.
  content: { pointerEvents: 'none', userSelect: 'none' },
});
