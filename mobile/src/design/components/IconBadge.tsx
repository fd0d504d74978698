import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../palettes';
import { useAppTheme } from '../theme';
import { radii } from '../tokens';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  isLarge?: boolean;
}

export function IconBadge({
  icon: Icon,
  color = 'accent',
  isLarge = false,
}: IconBadgeProps): ReactElement {
  const tint = useAppTheme().colors[color];
  return (
    <View
      style={[styles.badge, isLarge && styles.large, { backgroundColor: applyOpacity(tint, 0.13) }]}
    >
      <Icon size={isLarge ? 28 : 18} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 32,
    height: 32,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56, borderRadius: 18 },
});
