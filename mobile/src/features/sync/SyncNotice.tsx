import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TARGET_SIZE,
  PressTarget,
  spaces,
  Typography,
  useAppTheme,
  type ColorName,
} from '@/design';
import { conditionIcons } from './conditionIcons';
import { useSyncSummary } from './useSyncSummary';

interface SyncNoticeProps {
  color: ColorName;
  /** Shown while there is no notice. */
  fallback?: ReactNode;
}

/** One caption line. Its 44 pt target overflows a parent that has a fixed, smaller height. */
export function SyncNotice({ color, fallback }: SyncNoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { condition, notice } = useSyncSummary();
  if (!notice) return fallback;
  const Icon = conditionIcons[condition];
  const isActionRequired = condition === 'expired' || condition === 'rejected';
  return (
    <PressTarget
      label={notice}
      onPress={() => router.navigate(condition === 'expired' ? '/sign-in-again' : '/sync')}
      style={styles.notice}
    >
      <View>
        <Icon size={16} color={colors[color]} />
      </View>
      <Typography
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={isActionRequired && styles.link}
      >
        {notice}
      </Typography>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  link: { textDecorationLine: 'underline' },
});
