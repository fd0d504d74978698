import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useAppTheme } from '../theme';

/** Fades both ends of the ruler into the card, so that no label is cut off sharply. */
export function RulerEdgeFade(): ReactElement {
  const gradientId = useId();
  const { surface } = useAppTheme().colors;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={surface} />
          <Stop offset={0.2} stopColor={surface} stopOpacity={0} />
          <Stop offset={0.8} stopColor={surface} stopOpacity={0} />
          <Stop offset={1} stopColor={surface} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
