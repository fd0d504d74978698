import { useEffect, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { findNearestTarget, type ChartGeometry, type ChartTarget } from './chartGeometry';

const SELECTION_TIMEOUT_MS = 4000;

/** Selects the item under a touch or drag, and keeps it briefly after release. A scroll cancels it. */
export function useChartSelection(geometry: ChartGeometry): {
  target: ChartTarget | undefined;
  responderProps: ViewProps;
} {
  const [selection, setSelection] = useState<{
    geometry: ChartGeometry;
    target?: ChartTarget;
    isReleased: boolean;
  } | null>(null);

  useEffect(() => {
    if (!selection?.isReleased) return;
    const timer = setTimeout(() => setSelection(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  function selectTarget({ nativeEvent }: GestureResponderEvent): void {
    const target = findNearestTarget(geometry, {
      x: nativeEvent.locationX,
      y: nativeEvent.locationY,
    });
    setSelection({ geometry, target, isReleased: false });
  }

  return {
    target: selection?.geometry === geometry ? selection.target : undefined,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: selectTarget,
      onResponderMove: selectTarget,
      onResponderRelease: () =>
        setSelection((current) => current && { ...current, isReleased: true }),
      onResponderTerminate: () => setSelection(null),
    },
  };
}
