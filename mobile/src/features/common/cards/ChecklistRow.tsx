import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  PressTarget,
  radii,
  spaces,
  Typography,
  useAppTheme,
  type LabelledAction,
} from '@/design';
import { joinLabelParts } from '@/i18n/common';

const MARK_ICONS = { unlogged: undefined, taken: Check, skipped: Minus, add: Plus };

interface ChecklistRowProps {
  title: string;
  detail?: string;
  mark: keyof typeof MARK_ICONS;
  markAction: LabelledAction;
  isLarge?: boolean;
  onPress: () => void;
}

export function ChecklistRow({
  title,
  detail,
  mark,
  markAction,
  isLarge,
  onPress,
}: ChecklistRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const Icon = MARK_ICONS[mark];
  return (
    <View style={[styles.row, isLarge && styles.largeRow]}>
      <PressTarget label={joinLabelParts(title, detail)} onPress={onPress} style={styles.text}>
        <Typography variant={isLarge ? 'label' : 'body'}>{title}</Typography>
        {detail ? <Typography variant={isLarge ? 'body' : 'caption'}>{detail}</Typography> : null}
      </PressTarget>
      <PressTarget
        {...markAction}
        role={mark === 'add' ? 'button' : 'checkbox'}
        aria-checked={mark === 'add' ? undefined : mark === 'taken'}
        style={styles.markTarget}
      >
        <View style={[styles.mark, isLarge && styles.largeMark, styles[mark]]}>
          {Icon && (
            <Icon
              size={isLarge ? 28 : 18}
              strokeWidth={3}
              color={mark === 'taken' ? colors.onAccent : colors.accent}
            />
          )}
        </View>
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, name }) => ({
  row: { flexDirection: 'row', gap: spaces.sm, paddingVertical: spaces.xs },
  largeRow: { paddingVertical: spaces.sm },
  text: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  markTarget: { alignItems: 'flex-end', justifyContent: 'center', minWidth: 56 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  largeMark: { width: 56, height: 56 },
  unlogged: { borderColor: colors.textSecondary },
  skipped: { borderColor: colors.accent },
  taken: { borderColor: colors.accent, backgroundColor: colors.accent },
  add: {
    borderColor: name === 'highContrast' ? colors.border : colors.accentContainer,
    backgroundColor: colors.accentContainer,
  },
}));
