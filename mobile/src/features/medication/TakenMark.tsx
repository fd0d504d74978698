import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spaces, useAppTheme } from '@/design';

/** Decorates a headline that already says that the dose was taken. */
export function TakenMark(): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.mark}>
      <Check size={18} strokeWidth={3} color={colors.onAccent} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { padding: spaces.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
