import type { TextSize } from '@cairnwell/core/entities';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { palettes, type Palette, type ThemeName } from './palettes';
import { textScales, textVariants, type TextVariant } from './tokens';

/** Below this width, in points at the default text size, side-by-side content stacks. */
const MIN_COLUMN_LAYOUT_WIDTH = 335;

export interface Theme {
  name: ThemeName;
  colors: Palette;
  /** The user's text size, which multiplies the system's font scale. */
  textScale: number;
  borderWidth: number;
  /** Border for tinted containers, which have no fill in high contrast. */
  containerBorder: Pick<ViewStyle, 'borderWidth' | 'borderColor'>;
}

export function createTheme(name: ThemeName, textSize: TextSize): Theme {
  const colors = palettes[name];
  const isHighContrast = name === 'highContrast';
  return {
    name,
    colors,
    textScale: textScales[textSize],
    borderWidth: isHighContrast ? 2 : 1,
    containerBorder: isHighContrast ? { borderWidth: 2, borderColor: colors.border } : {},
  };
}

export const ThemeContext = createContext<Theme>(createTheme('light', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function getFontStyle(
  theme: Theme,
  variant: TextVariant,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  return {
    fontFamily,
    fontSize: Math.round(fontSize * theme.textScale),
    lineHeight: Math.round(lineHeight * theme.textScale),
  };
}

/** Returns a hook that provides a style sheet, built once per theme. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useThemedStyles() {
    return getStyles(useTheme());
  };
}

/** True on a narrow screen or with large text, where rows should become columns. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useTheme().textScale * fontScale) < MIN_COLUMN_LAYOUT_WIDTH;
}
