import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { preventPhraseBreaks } from '@/i18n/common';
import type { ColorName } from '../palettes';
import { createThemedStyles, getFontStyle, useAppTheme } from '../theme';
import type { TextVariant } from '../tokens';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and to `text` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color,
  isCentered,
  style,
  children,
  ...textProps
}: TypographyProps): ReactElement {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  // Enlarged text wraps every few words. The two largest variants have no room for a whole phrase.
  const keepsPhrases = useAppTheme().textScale > 1 && variant !== 'figure' && variant !== 'display';
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        colorStyles[colorName],
        isCentered && styles.centered,
        style,
      ]}
    >
      {keepsPhrases && typeof children === 'string' ? preventPhraseBreaks(children) : children}
    </Text>
  );
}

const useStyles = createThemedStyles((theme) => ({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  figure: getFontStyle(theme, 'figure'),
  display: getFontStyle(theme, 'display'),
  title: getFontStyle(theme, 'title'),
  label: getFontStyle(theme, 'label'),
  body: getFontStyle(theme, 'body'),
  captionStrong: getFontStyle(theme, 'captionStrong'),
  caption: getFontStyle(theme, 'caption'),
}));

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
