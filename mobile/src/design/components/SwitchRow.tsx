import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../theme';
import { radii } from '../tokens';
import { PressTarget } from './PressTarget';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** Defaults to the title. */
  accessibilityLabel?: string;
}

/** The whole row is the switch. Its thumb carries a tick, so that colour is not the only signal. */
export function SwitchRow({
  value,
  onChange,
  accessibilityLabel,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <PressTarget
      role="switch"
      aria-checked={value}
      label={accessibilityLabel ?? contentProps.title}
      accessibilityHint={contentProps.subtitle}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={value ? styles.checkedThumb : styles.thumb}>
          {value && <Check size={16} strokeWidth={3} color={colors.accent} />}
        </View>
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
