import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, useAppTheme } from '../theme';
import { MIN_TARGET_SIZE, radii, spaces } from '../tokens';
import { PressTarget } from './PressTarget';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <PressTarget
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && (
        <Check size={16} strokeWidth={3} color={colors.onAccent} />
      )}
      <Typography variant="label" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Typography>
    </PressTarget>
  );
}

/** Wraps chips or tags onto as many lines as they need. */
export function WrapRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().row, style]} />;
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.xs,
    maxWidth: '100%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spaces.lg,
    paddingVertical: spaces.xs,
    borderRadius: radii.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
