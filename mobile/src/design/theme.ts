import type { TextSize } from '@cairnwell/core/entities';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { palettes, type Palette, type ThemeName } from './palettes';
import { textScales, textVariants, type TextVariant } from './tokens';

/** Below this width, in points at the default text size, side-by-side content stacks. */
const MIN_COLUMN_LAYOUT_WIDTH = 335;

export interface AppTheme {
  name: ThemeName;
  colors: Palette;
  /** The user's text size, which multiplies the system's font scale. */
  textScale: number;
  borderWidth: number;
  /** Border for tinted containers, which have no fill in high contrast. */
  containerBorder: Pick<ViewStyle, 'borderWidth' | 'borderColor'>;
}

export function createTheme(name: ThemeName, textSize: TextSize): AppTheme {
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

export const ThemeContext = createContext<AppTheme>(createTheme('light', 1));

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

export function getFontStyle(
  theme: AppTheme,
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
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  function getStyles(theme: AppTheme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useThemedStyles() {
    return getStyles(useAppTheme());
  };
}

/** True on a narrow screen or with large text, where rows should become columns. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useAppTheme().textScale * fontScale) < MIN_COLUMN_LAYOUT_WIDTH;
}
