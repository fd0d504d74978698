import { clampNumber, roundTo } from '@cairnwell/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { rulerText } from '@/i18n/ruler';
import { useServices } from '@/services';
import { useChartMetrics } from '../charts/useChartMetrics';
import { IconButton } from '../components/IconButton';
import { createThemedStyles, useIsStackedLayout } from '../theme';
import { radii, spaces } from '../tokens';
import { RulerEdgeFade } from './RulerEdgeFade';
import { getRulerHeight, RulerTicks, TICK_AREA_HEIGHT, type RulerScale } from './RulerTicks';
import { useRulerMotion } from './useRulerMotion';

const MIN_TICK_GAP = 10;
const LABEL_GAP_EM = 4.5;
/** The drawn window moves in steps of this many ticks, and reaches two steps past each edge. */
const WINDOW_STEP_TICK_COUNT = 20;
const NEEDLE_WIDTH = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RulerSliderProps {
  label: string;
  scale: RulerScale;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
  /** The readout, which stands between the step buttons. */
  children: ReactNode;
}

/** A ruler that slides under a fixed needle, with buttons that move it by one tick. */
export function RulerSlider({
  label,
  scale,
  value,
  valueText,
  onChange,
  children,
}: RulerSliderProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { system } = useServices();
  const { width, fontSize, handleLayout } = useChartMetrics();
  const tickGap = Math.max(
    MIN_TICK_GAP,
    Math.round((fontSize * LABEL_GAP_EM) / scale.labelInterval),
  );
  const minIndex = Math.round(scale.min / scale.step);
  const maxIndex = Math.round(scale.max / scale.step);
  const index = clampNumber(roundTo(value / scale.step, 2), minIndex, maxIndex);
  const windowCenter = Math.round(index / WINDOW_STEP_TICK_COUNT) * WINDOW_STEP_TICK_COUNT;
  const windowRadius = Math.ceil(width / 2 / tickGap) + 2 * WINDOW_STEP_TICK_COUNT;

  function selectIndex(nextIndex: number): void {
    if (nextIndex !== index) system.playHaptic('selection');
    onChange(roundTo(nextIndex * scale.step, 2));
  }

  const { panGesture, trackStyle, stopFling } = useRulerMotion({
    index,
    minIndex,
    maxIndex,
    tickGap,
    onIndexChange: selectIndex,
  });

  function stepValue(direction: 1 | -1): void {
    stopFling();
    const nextIndex = direction > 0 ? Math.floor(index) + 1 : Math.ceil(index) - 1;
    selectIndex(clampNumber(nextIndex, minIndex, maxIndex));
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      {isStacked && children}
      <View style={styles.controls}>
        <IconButton
          label={rulerText.decrease}
          icon={Minus}
          isRepeatable
          isTonal
          onPress={() => stepValue(-1)}
        />
        {!isStacked && <View style={styles.readout}>{children}</View>}
        <IconButton
          label={rulerText.increase}
          icon={Plus}
          isRepeatable
          isTonal
          onPress={() => stepValue(1)}
        />
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={minIndex}
          aria-valuemax={maxIndex}
          aria-valuenow={Math.round(index)}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={handleLayout}
        >
          <View style={[styles.viewport, { height: getRulerHeight(fontSize) }]}>
            <Animated.View style={[styles.track, trackStyle]}>
              <RulerTicks
                scale={scale}
                firstIndex={Math.max(minIndex, windowCenter - windowRadius)}
                lastIndex={Math.min(maxIndex, windowCenter + windowRadius)}
                tickGap={tickGap}
                fontSize={fontSize}
              />
            </Animated.View>
            <RulerEdgeFade />
            <View style={styles.needle} />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { gap: spaces.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  readout: { flex: 1 },
  viewport: { overflow: 'hidden', alignItems: 'center', pointerEvents: 'none' },
  track: { position: 'absolute', top: 0, bottom: 0, left: '50%', width: 1 },
  needle: {
    width: NEEDLE_WIDTH,
    height: TICK_AREA_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.weight,
  },
}));
