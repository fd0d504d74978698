import type { TimedValue } from '@cairnwell/core/measurements';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useAppTheme } from '../theme';
import { getMarkStyles } from './markStyles';
import { createSparklinePath, SPARKLINE_SIZE } from './sparklinePath';

/** A decorative line that stretches to its container. Adjacent text must state the change. */
export function Sparkline({ points }: { points: readonly TimedValue[] }): ReactElement | null {
  const { trend } = getMarkStyles(useAppTheme());
  const { width, height } = SPARKLINE_SIZE;
  const path = createSparklinePath(points);
  if (!path) return null;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <Path d={path} {...trend} vectorEffect="non-scaling-stroke" />
    </Svg>
  );
}
