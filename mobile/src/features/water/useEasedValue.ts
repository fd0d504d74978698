import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DURATION_MS = 320;

/**
 * Returns a value that eases to `target` after each change, or jumps there under reduced motion.
 * It starts at `target` and requests no frame while it is there.
 */
export function useEasedValue(target: number): number {
  const [value, setValue] = useState(target);
  const currentValue = useRef(target);

  useEffect(() => {
    const distance = target - currentValue.current;
    if (distance === 0) return;
    let isCancelled = false;
    let startTime: number | undefined;

    function applyProgress(progress: number): void {
      if (isCancelled) return;
      currentValue.current = target - distance * (1 - progress) ** 3;
      setValue(currentValue.current);
      if (progress < 1) requestAnimationFrame(drawFrame);
    }

    function drawFrame(frameTime: number): void {
      if (startTime === undefined) startTime = frameTime;
      applyProgress(Math.min((frameTime - startTime) / DURATION_MS, 1));
    }

    AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => (isReduced ? applyProgress(1) : requestAnimationFrame(drawFrame)),
      // An unreadable setting is treated as reduced motion.
      () => applyProgress(1),
    );
    return () => {
      isCancelled = true;
    };
  }, [target]);

  return value;
}
