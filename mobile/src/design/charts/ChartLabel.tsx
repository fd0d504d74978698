import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useAppTheme } from '../theme';
import { fontFamilies } from '../tokens';
import { BASELINE_OFFSET_EM } from './textMetrics';

interface ChartLabelProps {
  text: string;
  x: number;
  centerY: number;
  fontSize: number;
  anchor?: 'start' | 'middle';
  isAccented?: boolean;
}

export function ChartLabel({
  text,
  x,
  centerY,
  fontSize,
  anchor = 'middle',
  isAccented = false,
}: ChartLabelProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      x={x}
      y={centerY + fontSize * BASELINE_OFFSET_EM}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={isAccented ? fontFamilies.semibold : fontFamilies.regular}
      fill={isAccented ? colors.accent : colors.textSecondary}
    >
      {text}
    </Text>
  );
}
