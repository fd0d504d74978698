import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartText } from '@/i18n/charts';
import { ChartCanvas } from './ChartCanvas';
import type { ChartData } from './chartData';
import { createChartGeometry, type ChartGeometry } from './chartGeometry';
import { ChartLegend, type LegendEntry } from './ChartLegend';
import { ChartTooltip } from './ChartTooltip';
import { useChartMetrics } from './useChartMetrics';
import { useChartSelection } from './useChartSelection';

interface TimeSeriesChartProps {
  data: ChartData;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

function listLegendEntries(
  { series: { goal } }: ChartData,
  geometry: ChartGeometry,
): LegendEntry[] {
  const entries: LegendEntry[] = [];
  if (geometry.trendPath) entries.push({ mark: 'trend', label: chartText.trend });
  if (goal && geometry.goalY !== null) entries.push({ mark: 'goal', label: goal.label });
  if (geometry.markerPaths.filledPath) entries.push({ mark: 'marker', label: chartText.marker });
  if (geometry.markerPaths.hollowPath)
    entries.push({ mark: 'hollowMarker', label: chartText.hollowMarker });
  return entries;
}

/** Readings with their trend, above optional rows of markers and bands on the same time axis. */
export function TimeSeriesChart({ data, summary }: TimeSeriesChartProps): ReactElement {
  const { width, fontSize, handleLayout } = useChartMetrics();
  const geometry = useMemo(
    () => createChartGeometry(data, width, fontSize),
    [data, width, fontSize],
  );
  const { target, responderProps } = useChartSelection(geometry);
  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout} {...responderProps}>
      <View style={styles.content}>
        <ChartCanvas geometry={geometry} />
        <ChartLegend entries={listLegendEntries(data, geometry)} />
        {target && <ChartTooltip target={target} geometry={geometry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, so no descendant may receive one.
  content: { pointerEvents: 'none', userSelect: 'none' },
});
