import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { createThemedStyles, radii, spaces } from '@/design';
import { speakText } from '@/i18n/speak';

const BAR_WIDTH = 6;
const MAX_BAR_HEIGHT = 72;

interface LevelIndicatorProps {
  levelStore: StoreApi<readonly number[]>;
  isActive: boolean;
}

export function LevelIndicator({ levelStore, isActive }: LevelIndicatorProps): ReactElement {
  const styles = useStyles();
  const levels = useStore(levelStore);
  return (
    <View
      accessible
      role="meter"
      aria-label={speakText.listening.level}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      style={styles.bars}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isActive && styles.activeBar,
            { height: BAR_WIDTH + level * (MAX_BAR_HEIGHT - BAR_WIDTH) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.xs,
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeBar: { backgroundColor: colors.accent },
}));
