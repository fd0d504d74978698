import { TEXT_SIZES, type TextSize } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { createThemedStyles, fontFamilies, PressTarget, radii, spaces } from '@/design';
import { settingsText, textSizeNames } from '@/i18n/settings';

/** In points. Fixed, so that the options keep their size while the rest of the screen scales. */
const GLYPH_SIZES: Record<TextSize, number> = { 1: 15, 2: 19, 3: 24, 4: 30 };

interface TextSizePickerProps {
  value: TextSize;
  onChange: (textSize: TextSize) => unknown;
}

export function TextSizePicker({ value, onChange }: TextSizePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={settingsText.appearance.textSize} style={styles.row}>
      {TEXT_SIZES.map((textSize) => (
        <PressTarget
          key={textSize}
          role="radio"
          label={textSizeNames[textSize]}
          aria-checked={textSize === value}
          onPress={() => onChange(textSize)}
          style={[styles.option, textSize === value && styles.selectedOption]}
        >
          <Text
            allowFontScaling={false}
            style={[
              styles.glyph,
              textSize === value && styles.selectedGlyph,
              { fontSize: GLYPH_SIZES[textSize] },
            ]}
          >
            {settingsText.appearance.sampleGlyph}
          </Text>
        </PressTarget>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  row: { flexDirection: 'row', gap: spaces.sm },
  option: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  selectedOption: { backgroundColor: colors.accent },
  glyph: { fontFamily: fontFamilies.bold, color: colors.accent },
  selectedGlyph: { color: colors.onAccent },
}));
