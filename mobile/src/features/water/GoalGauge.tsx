import { formatDrinkVolume, formatVolumeAmount } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfile } from '@/data';
import { fontFamilies, Typography, useAppTheme } from '@/design';
import { waterText } from '@/i18n/water';
import { formatWaterProgress } from './formatting';
import { GaugeDrawing } from './GaugeDrawing';

/** In points at the default text size. */
const DIAMETERS = { compact: 92, large: 168 };
/** Fits a card on a 320 pt screen. */
const MAX_DIAMETER = 240;

interface GoalGaugeProps {
  totalMl: number;
  goalMl: number;
  size: keyof typeof DIAMETERS;
}

/** The ring grows with the text size, so that its figures stay inside it. */
export function GoalGauge({ totalMl, goalMl, size }: GoalGaugeProps): ReactElement {
  const { volumeUnit } = useProfile();
  const { textScale } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const diameter = Math.min(DIAMETERS[size] * textScale * fontScale, MAX_DIAMETER);
  const formatGoal = size === 'large' ? formatDrinkVolume : formatVolumeAmount;
  return (
    <View
      accessible
      role="img"
      aria-label={formatWaterProgress(totalMl, goalMl, volumeUnit)}
      style={[styles.gauge, { width: diameter, height: diameter }]}
    >
      <GaugeDrawing fraction={Math.min(totalMl / goalMl, 1)} />
      <Typography variant={size === 'large' ? 'display' : 'label'} style={styles.total}>
        {formatVolumeAmount(totalMl, volumeUnit)}
      </Typography>
      <Typography variant="caption" isCentered>
        {waterText.formatGoalSuffix(formatGoal(goalMl, volumeUnit))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  total: { fontFamily: fontFamilies.bold, marginBottom: -3 },
});
