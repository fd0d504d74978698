import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '../palettes';
import { createThemedStyles, useAppTheme } from '../theme';
import { MIN_TARGET_SIZE, radii } from '../tokens';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
  color?: ColorName;
  isTonal?: boolean;
  isDisabled?: boolean;
  /** Accepts fast repeated taps, as a stepper must. */
  isRepeatable?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'accent',
  isTonal,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      disabled={isDisabled}
      style={[styles.button, isTonal && styles.tonal]}
    >
      <Icon size={22} color={colors[color]} />
    </PressTarget>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tonal: { backgroundColor: colors.accentContainer, ...containerBorder },
}));
