import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../components/Typography';
import { createThemedStyles } from '../theme';
import { radii, spaces } from '../tokens';
import type { ChartGeometry, ChartTarget } from './chartGeometry';

const RING_SIZE = 14;

interface ChartTooltipProps {
  target: ChartTarget;
  geometry: ChartGeometry;
}

/** Marks the selected item and describes it above the chart, clear of the finger. */
export function ChartTooltip({
  target: { x, y, item },
  geometry,
}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const { title, detail } = item.getDescription();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.rule, { left: x - 0.5, height: Math.max(y, geometry.plot.bottom) }]} />
      <View style={[styles.ring, { left: x - RING_SIZE / 2, top: y - RING_SIZE / 2 }]} />
      <View style={styles.track}>
        {/* Proportional spacers keep the bubble over `x` and inside the chart at any text width. */}
        <View style={{ flexGrow: x }} />
        <View style={styles.bubble}>
          <Typography variant="label" color="onInverseSurface" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="caption" color="onInverseSurface">
            {detail}
          </Typography>
        </View>
        <View style={{ flexGrow: geometry.width - x }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.inverseSurface },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.inverseSurface,
    backgroundColor: colors.surface,
  },
  track: { position: 'absolute', left: 0, right: 0, bottom: '100%', flexDirection: 'row' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spaces.md,
    paddingVertical: spaces.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
  },
}));
