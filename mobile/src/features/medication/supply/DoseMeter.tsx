import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, ProgressBar, radii, spaces } from '@/design';
import { supplyText } from '@/i18n/supply';

/** More segments than this are too narrow to count at a glance. */
const MAX_SEGMENT_COUNT = 12;

interface DoseMeterProps {
  doseCount: number;
  remainingCount: number;
}

export function DoseMeter({ doseCount, remainingCount }: DoseMeterProps): ReactElement {
  const styles = useStyles();
  if (doseCount > MAX_SEGMENT_COUNT)
    return (
      <ProgressBar
        label={supplyText.formatRemaining(remainingCount)}
        fraction={remainingCount / doseCount}
        color="medication"
      />
    );
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: doseCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < remainingCount && styles.filledSegment]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { flexDirection: 'row', gap: spaces.xs },
  segment: { flex: 1, height: spaces.sm, borderRadius: radii.pill, backgroundColor: colors.track },
  filledSegment: { backgroundColor: colors.medication },
}));
