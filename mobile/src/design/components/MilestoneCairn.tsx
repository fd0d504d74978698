import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { Ellipse, Svg } from 'react-native-svg';
import { CAIRN_STONES, CAIRN_VIEW_BOX_SIZE } from '../cairnGeometry';
import type { ColorName } from '../palettes';
import { isMotionReduced } from '../reducedMotion';
import { useAppTheme } from '../theme';

/** More stones would be too thin to tell apart. */
const MAX_STONE_COUNT = 9;
const DROP_DURATION_MS = 900;
const VIEW_BOX = `0 0 ${CAIRN_VIEW_BOX_SIZE} ${CAIRN_VIEW_BOX_SIZE}`;

/** Returns the mark's own stones or, for a taller cairn, thinner ones. The bottom stone is first. */
function listStones(stoneCount: number): typeof CAIRN_STONES {
  if (stoneCount <= CAIRN_STONES.length) return CAIRN_STONES.slice(0, stoneCount);
  const drawnCount = Math.min(stoneCount, MAX_STONE_COUNT);
  const pitch = (CAIRN_VIEW_BOX_SIZE - 1) / drawnCount;
  return Array.from({ length: drawnCount }, (_, index) => ({
    cx: CAIRN_VIEW_BOX_SIZE / 2 + (index % 2 === 0 ? 0.7 : -0.7),
    cy: CAIRN_VIEW_BOX_SIZE - (index + 0.5) * pitch,
    rx: 21 - (15 * index) / (drawnCount - 1),
    ry: pitch * 0.43,
    opacity: 1 - (0.45 * index) / (drawnCount - 1),
  }));
}

function DropAnimation({
  distance,
  children,
}: {
  distance: number;
  children: ReactNode;
}): ReactElement {
  const [progress] = useState(() => new Animated.Value(isMotionReduced() ? 1 : 0));
  useEffect(() => {
    if (isMotionReduced()) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DROP_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-distance, 0] });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { opacity: progress, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}

interface MilestoneCairnProps {
  size: number;
  stoneCount: number;
  color?: ColorName;
  /** `next` outlines the stone to come; `new` lowers the last one into position. */
  topStone?: 'next' | 'new';
}

export function MilestoneCairn({
  size,
  stoneCount,
  color = 'accent',
  topStone,
}: MilestoneCairnProps): ReactElement {
  const paint = useAppTheme().colors[color];
  const outline = { fill: 'none', stroke: paint, strokeDasharray: '2.5 2', opacity: 1 };
  const ellipses = listStones(stoneCount + (topStone === 'next' ? 1 : 0)).map(
    (stone, index, { length }) => (
      <Ellipse
        key={stone.cy}
        {...stone}
        fill={paint}
        {...(topStone === 'next' && index === length - 1 && outline)}
      />
    ),
  );
  const renderLayer = (children: ReactNode): ReactElement => (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {children}
    </Svg>
  );
  return (
    <View aria-hidden>
      {renderLayer(topStone === 'new' ? ellipses.slice(0, -1) : ellipses)}
      {topStone === 'new' && (
        <DropAnimation distance={size / 2}>{renderLayer(ellipses.at(-1))}</DropAnimation>
      )}
    </View>
  );
}
