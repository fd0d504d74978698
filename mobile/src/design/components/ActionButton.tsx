import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../palettes';
import { createThemedStyles, useAppTheme } from '../theme';
import { MIN_TARGET_SIZE, spaces } from '../tokens';
import { PressTarget } from './PressTarget';
import { Typography } from './Typography';

const LABEL_COLORS = {
  filled: 'onAccent',
  tonal: 'accent',
  outlined: 'accent',
  plain: 'accent',
  destructive: 'error',
} as const satisfies Record<string, ColorName>;

interface ActionButtonProps {
  label: string;
  /** A fuller accessible name; it should contain `label`. */
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'compact' | 'regular' | 'large';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const colorName = LABEL_COLORS[variant];
  const color = useAppTheme().colors[colorName];
  return (
    <PressTarget
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.base, styles[size], styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Typography variant={size === 'large' ? 'title' : 'label'} color={colorName} isCentered>
        {label}
      </Typography>
    </PressTarget>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth, containerBorder }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.sm,
    paddingVertical: spaces.sm,
    borderRadius: 36,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spaces.lg },
  regular: { minHeight: 52, paddingHorizontal: spaces.lg },
  large: { minHeight: 72, paddingHorizontal: spaces.xl },
  filled: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentContainer, ...containerBorder },
  outlined: { backgroundColor: colors.surface, borderWidth, borderColor: colors.accent },
  plain: { paddingHorizontal: spaces.sm },
  destructive: { backgroundColor: colors.surface, borderWidth, borderColor: colors.error },
}));
