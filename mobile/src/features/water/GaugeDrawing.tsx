import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '@/design';
import { useEasedValue } from './useEasedValue';

// Lengths are in a 100 by 100 view box whose origin is its centre.
const RING_WIDTH = 8;
const RING_RADIUS = 50 - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const LIQUID_RADIUS = 38.5;

/** Returns a clockwise circle that starts at the top. */
function buildCirclePath(radius: number): string {
  const arc = `A ${radius} ${radius} 0 0 1 0`;
  return `M 0 ${-radius} ${arc} ${radius} ${arc} ${-radius}`;
}

/** Returns the inner circle filled to `fraction` of its height, with a wave as its top edge. */
function buildLiquidPath(fraction: number): string {
  const surfaceY = LIQUID_RADIUS * (1 - 2 * fraction);
  const halfWidth = Math.sqrt(Math.max(LIQUID_RADIUS ** 2 - surfaceY ** 2, 0));
  const arc = `A ${LIQUID_RADIUS} ${LIQUID_RADIUS} 0 0 1`;
  return [
    `M ${-halfWidth} ${surfaceY}`,
    `Q ${-halfWidth / 2} ${surfaceY - halfWidth ** 2 / 300} 0 ${surfaceY}`,
    `T ${halfWidth} ${surfaceY}`,
    `${arc} 0 ${LIQUID_RADIUS}`,
    `${arc} ${-halfWidth} ${surfaceY}`,
  ].join(' ');
}

/** `fraction` is 0 to 1. Only this component renders during the animation. */
export function GaugeDrawing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useAppTheme();
  const easedFraction = useEasedValue(fraction);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-50 -50 100 100"
      aria-hidden
      style={StyleSheet.absoluteFill}
    >
      <Circle r={RING_RADIUS} fill="none" stroke={colors.track} strokeWidth={RING_WIDTH} />
      {easedFraction > 0 && (
        <>
          <Path d={buildLiquidPath(easedFraction)} fill={colors.water} fillOpacity={0.15} />
          <Path
            d={buildCirclePath(RING_RADIUS)}
            fill="none"
            stroke={colors.water}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={`${easedFraction * RING_LENGTH} ${RING_LENGTH}`}
          />
        </>
      )}
    </Svg>
  );
}
