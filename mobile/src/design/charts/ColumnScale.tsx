import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Typography } from '../components/Typography';
import { createThemedStyles, useAppTheme } from '../theme';

const GOAL_LINE_WIDTH = 1.5;

interface ColumnScaleProps {
  /** From the top line down to zero. */
  labels: readonly string[];
  height: number;
}

/** Evenly spaced grid lines behind the columns, each labelled at its left end. */
export function ColumnScale({ labels, height }: ColumnScaleProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.scale, { height }]}>
      {labels.map((label, index) => (
        <View
          key={index}
          style={[styles.gridLine, { bottom: height * (1 - index / (labels.length - 1)) }]}
        >
          <Typography variant="caption" maxFontSizeMultiplier={1}>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

/** A dashed line across its parent, `bottom` points above its lower edge. */
export function GoalLine({ bottom }: { bottom: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.goalLine, { bottom }]}>
      <Svg width="100%" height={GOAL_LINE_WIDTH}>
        <Line
          x1={0}
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={colors.text}
          strokeWidth={GOAL_LINE_WIDTH}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  goalLine: { position: 'absolute', left: 0, right: 0, height: GOAL_LINE_WIDTH },
}));
