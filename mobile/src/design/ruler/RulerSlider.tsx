import { clampNumber, roundTo } from '@cairnwell/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { rulerText } from '@/i18n/ruler';
import { useServices } from '@/services';
import { useChartMetrics } from '../charts/useChartMetrics';
import { IconButton } from '../components/IconButton';
import { useIsStackedLayout } from '../theme';
import { spaces } from '../tokens';
import { getRulerHeight, type RulerScale } from './RulerTicks';
import { RulerTrack, type RulerTrackHandle } from './RulerTrack';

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
  const isStacked = useIsStackedLayout();
  const { system } = useServices();
  const { width, fontSize, handleLayout } = useChartMetrics();
  const trackRef = useRef<RulerTrackHandle>(null);
  // The track evaluates Reanimated, which takes as long as rendering the rest of the form.
  const hasPainted = useDeferredValue(true, false);
  const minIndex = Math.round(scale.min / scale.step);
  const maxIndex = Math.round(scale.max / scale.step);
  const index = clampNumber(roundTo(value / scale.step, 2), minIndex, maxIndex);

  function selectIndex(nextIndex: number): void {
    if (nextIndex !== index) system.playHaptic('selection');
    onChange(roundTo(nextIndex * scale.step, 2));
  }

  function stepValue(direction: 1 | -1): void {
    trackRef.current?.stopFling();
    const nextIndex = direction > 0 ? Math.floor(index) + 1 : Math.ceil(index) - 1;
    selectIndex(clampNumber(nextIndex, minIndex, maxIndex));
  }

  return (
    <View style={styles.root}>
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
        style={{ height: getRulerHeight(fontSize) }}
      >
        {hasPainted && (
          <RulerTrack
            ref={trackRef}
            scale={scale}
            width={width}
            fontSize={fontSize}
            index={index}
            minIndex={minIndex}
            maxIndex={maxIndex}
            onIndexChange={selectIndex}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: spaces.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  readout: { flex: 1 },
});
