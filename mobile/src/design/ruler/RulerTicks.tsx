import { roundTo } from '@cairnwell/core/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { ChartLabel } from '../charts/ChartLabel';
import { useAppTheme } from '../theme';

export interface RulerScale {
  min: number;
  max: number;
  /** The tick at `index` has the value `index * step`. */
  step: number;
  /** Ticks from one label to the next; even, so that a longer tick falls halfway. */
  labelInterval: number;
  formatLabel: (value: number) => string;
}

export const TICK_AREA_HEIGHT = 48;
const TICK_TOP = 8;
const TICK_LENGTHS = { minor: 14, halfway: 22, labelled: 32 };

interface RulerTicksProps {
  scale: RulerScale;
  firstIndex: number;
  lastIndex: number;
  tickGap: number;
  fontSize: number;
}

export function getRulerHeight(fontSize: number): number {
  return TICK_AREA_HEIGHT + 2 * fontSize;
}

/** Draws a window of the ruler, with the tick at `index` placed `index * tickGap` from the origin. */
export function RulerTicks({
  scale,
  firstIndex,
  lastIndex,
  tickGap,
  fontSize,
}: RulerTicksProps): ReactElement {
  const { colors } = useAppTheme();
  const { step, labelInterval, formatLabel } = scale;
  const margin = (labelInterval * tickGap) / 2;
  const getX = (index: number): number => margin + (index - firstIndex) * tickGap;
  const indexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );

  function getTickLength(index: number): number {
    if (index % labelInterval === 0) return TICK_LENGTHS.labelled;
    return index % (labelInterval / 2) === 0 ? TICK_LENGTHS.halfway : TICK_LENGTHS.minor;
  }

  return (
    <View aria-hidden style={[styles.window, { left: firstIndex * tickGap - margin }]}>
      <Svg width={getX(lastIndex) + margin} height={getRulerHeight(fontSize)}>
        <Path
          d={indexes.map((index) => `M${getX(index)},${TICK_TOP}v${getTickLength(index)}`).join('')}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        {indexes
          .filter((index) => index % labelInterval === 0)
          .map((index) => (
            <ChartLabel
              key={index}
              text={formatLabel(roundTo(index * step, 2))}
              x={getX(index)}
              centerY={TICK_AREA_HEIGHT + fontSize}
              fontSize={fontSize}
            />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ window: { position: 'absolute', top: 0 } });
