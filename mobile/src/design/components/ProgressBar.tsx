import { clampNumber } from '@cairnwell/core/numbers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../palettes';
import { createThemedStyles, useAppTheme } from '../theme';
import { radii } from '../tokens';

interface ProgressBarProps {
  label: string;
  /** 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.pill },
}));
