import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_SECONDS = 0.16;
/** Points per second. A slower release stops on the nearest tick. */
const MIN_FLING_VELOCITY = 250;
const FLING_DURATION_MS = 480;
const SNAP_DURATION_MS = 120;
const MAX_ANIMATED_TICK_COUNT = 10;

export interface RulerMotionOptions {
  /** The controlled position, in ticks. It is fractional for a value between two ticks. */
  index: number;
  minIndex: number;
  maxIndex: number;
  tickGap: number;
  /** Called for each tick that a drag or fling reaches, and never for a change of `index`. */
  onIndexChange: (index: number) => void;
}

interface RulerMotion {
  panGesture: ReturnType<typeof usePanGesture>;
  trackStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  stopFling: () => void;
}

/** Moves the ruler on the UI thread: under the finger while it is dragged, and otherwise to `index`. */
export function useRulerMotion({
  index,
  minIndex,
  maxIndex,
  tickGap,
  onIndexChange,
}: RulerMotionOptions): RulerMotion {
  const position = useSharedValue(index);
  const isUserDriven = useSharedValue(false);

  useEffect(() => {
    if (isUserDriven.get()) return;
    const isNear = Math.abs(index - position.get()) <= MAX_ANIMATED_TICK_COUNT;
    position.set(isNear ? withTiming(index, { duration: SNAP_DURATION_MS }) : index);
  }, [index, position, isUserDriven]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (currentIndex, previousIndex) => {
      if (isUserDriven.get() && previousIndex !== null && currentIndex !== previousIndex) {
        scheduleOnRN(onIndexChange, currentIndex);
      }
    },
  );

  const panGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-16, 16],
    onActivate: () => {
      'worklet';
      cancelAnimation(position);
      isUserDriven.set(true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / tickGap, minIndex, maxIndex));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const isFling = Math.abs(velocityX) >= MIN_FLING_VELOCITY;
      const distance = isFling ? (velocityX * FLING_PROJECTION_SECONDS) / tickGap : 0;
      const targetIndex = Math.round(clamp(position.get() - distance, minIndex, maxIndex));
      const duration = isFling ? FLING_DURATION_MS : SNAP_DURATION_MS;
      position.set(
        withTiming(targetIndex, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
          if (!isFinished) return;
          isUserDriven.set(false);
          // With reduced motion the animation ends before the reaction sees its target.
          scheduleOnRN(onIndexChange, targetIndex);
        }),
      );
    },
  });

  const trackStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: -position.get() * tickGap }],
  }));

  function stopFling(): void {
    cancelAnimation(position);
    isUserDriven.set(false);
  }

  return { panGesture, trackStyle, stopFling };
}
