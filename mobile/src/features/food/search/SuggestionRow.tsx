import Check from 'lucide-react-native/icons/check';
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
} from '@/design';
import { foodText } from '@/i18n/food';

interface SuggestionRowProps {
  name: string;
  details: string;
  isAdded: boolean;
  onPress: () => void;
  onToggle: () => void;
}

export function SuggestionRow({
  name,
  details,
  isAdded,
  onPress,
  onToggle,
}: SuggestionRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <PressTarget label={`${name}, ${details}`} onPress={onPress} style={styles.text}>
        <Typography>{name}</Typography>
        <Typography variant="caption">{details}</Typography>
      </PressTarget>
      <PressTarget
        label={isAdded ? foodText.formatRemove(name) : foodText.formatAdd(name)}
        onPress={onToggle}
        style={[styles.toggle, isAdded && styles.addedToggle]}
      >
        {isAdded ? (
          <Check size={22} color={colors.onAccent} />
        ) : (
          <Plus size={22} color={colors.accent} />
        )}
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
  text: { flex: 1, justifyContent: 'center', minHeight: 58, paddingVertical: spaces.sm },
  toggle: {
    width: MIN_TARGET_SIZE,
    aspectRatio: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  addedToggle: { backgroundColor: colors.accent },
}));
