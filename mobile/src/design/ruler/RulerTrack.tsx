import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { RulerEdgeFade } from './RulerEdgeFade';
import { RulerTicks, TICK_AREA_HEIGHT, type RulerScale } from './RulerTicks';
import { useRulerMotion, type RulerMotionOptions } from './useRulerMotion';

const MIN_TICK_GAP = 10;
const LABEL_GAP_EM = 4.5;
/** The drawn window moves in steps of this many ticks, and reaches two steps past each edge. */
const WINDOW_STEP_TICK_COUNT = 20;
const NEEDLE_WIDTH = 4;

export interface RulerTrackHandle {
  stopFling: () => void;
}

interface RulerTrackProps extends Omit<RulerMotionOptions, 'tickGap'> {
  ref: Ref<RulerTrackHandle>;
  scale: RulerScale;
  width: number;
  fontSize: number;
}

/** The ticks that a drag slides under the needle. It fills its parent. */
export function RulerTrack({
  ref,
  scale,
  width,
  fontSize,
  ...motionOptions
}: RulerTrackProps): ReactElement {
  const styles = useStyles();
  const { index, minIndex, maxIndex } = motionOptions;
  const tickGap = Math.max(
    MIN_TICK_GAP,
    Math.round((fontSize * LABEL_GAP_EM) / scale.labelInterval),
  );
  const windowCenter = Math.round(index / WINDOW_STEP_TICK_COUNT) * WINDOW_STEP_TICK_COUNT;
  const windowRadius = Math.ceil(width / 2 / tickGap) + 2 * WINDOW_STEP_TICK_COUNT;
  const { panGesture, trackStyle, stopFling } = useRulerMotion({ ...motionOptions, tickGap });
  useImperativeHandle(ref, () => ({ stopFling }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.target}>
          <View style={styles.viewport}>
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
  target: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden', alignItems: 'center', pointerEvents: 'none' },
  track: { position: 'absolute', top: 0, bottom: 0, left: '50%', width: 1 },
  needle: {
    width: NEEDLE_WIDTH,
    height: TICK_AREA_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.weight,
  },
}));
