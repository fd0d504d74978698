import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Path, type PathProps } from 'react-native-svg';
import { isMotionReduced, useAppTheme } from '@/design';

// Lengths are in a 100 by 100 view box whose origin is its centre.
const RING_WIDTH = 8;
const RING_RADIUS = 50 - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const LIQUID_RADIUS = 38.5;
const WAVE_HEIGHT = 2.5;
const DURATION_MS = 320;

/** Drops `collapsable`, which `Animated` adds and a browser's SVG element rejects. */
function GaugePath({
  collapsable: _collapsable,
  ...pathProps
}: PathProps & { collapsable?: boolean }): ReactElement {
  return <Path {...pathProps} />;
}

const AnimatedPath = Animated.createAnimatedComponent(GaugePath);

/** Returns a clockwise circle that starts at the top. */
function buildCirclePath(radius: number): string {
  const arc = `A ${radius} ${radius} 0 0 1 0`;
  return `M 0 ${-radius} ${arc} ${radius} ${arc} ${-radius}`;
}

/** Returns a block with a wave as its top edge, which covers `fraction` of the inner circle. */
function buildLiquidPath(fraction: number): string {
  const surfaceY = (LIQUID_RADIUS + WAVE_HEIGHT) * (1 - 2 * fraction);
  const wave = `q ${LIQUID_RADIUS / 2} ${-2 * WAVE_HEIGHT} ${LIQUID_RADIUS} 0 t ${LIQUID_RADIUS} 0`;
  return `M ${-LIQUID_RADIUS} ${surfaceY} ${wave} V 50 H ${-LIQUID_RADIUS} Z`;
}

/** `fraction` is 0 to 1. The level eases to it after each change. */
export function GaugeDrawing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useAppTheme();
  const clipId = useId();
  const [level] = useState(() => new Animated.Value(fraction));
  const targetFraction = useRef(fraction);

  useEffect(() => {
    if (targetFraction.current === fraction) return;
    targetFraction.current = fraction;
    Animated.timing(level, {
      toValue: fraction,
      duration: isMotionReduced() ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [fraction, level]);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-50 -50 100 100"
      aria-hidden
      style={StyleSheet.absoluteFill}
    >
      <Circle r={RING_RADIUS} fill="none" stroke={colors.track} strokeWidth={RING_WIDTH} />
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={LIQUID_RADIUS} />
        </ClipPath>
      </Defs>
      <AnimatedPath
        d={level.interpolate({ inputRange: [0, 1], outputRange: [0, 1].map(buildLiquidPath) })}
        clipPath={`url(#${clipId})`}
        fill={colors.water}
        fillOpacity={0.15}
      />
      <AnimatedPath
        d={buildCirclePath(RING_RADIUS)}
        fill="none"
        stroke={colors.water}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[RING_LENGTH, RING_LENGTH]}
        strokeDashoffset={level.interpolate({ inputRange: [0, 1], outputRange: [RING_LENGTH, 0] })}
        // An empty dash would still draw its round caps.
        strokeOpacity={level.interpolate({ inputRange: [0, 0.001, 1], outputRange: [0, 1, 1] })}
      />
    </Svg>
  );
}
