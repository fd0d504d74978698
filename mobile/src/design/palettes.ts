const light = {
  background: '#F3F7F6',
  surface: '#FFFFFF',
  border: '#DFE8E6',
  /** Outline of inputs and switches; at least 3:1 against `surface`. */
  outline: '#7A8E8B',
  /** Unfilled part of a ring or bar. */
  track: '#DFE8E6',
  text: '#10211F',
  textSecondary: '#526663',
  /** Differs from `text` in every theme, so that an empty field does not look filled in. */
  placeholder: '#526663',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentContainer: '#DDF5F0',
  header: '#0F766E',
  onHeader: '#FFFFFF',
  medication: '#0F766E',
  water: '#0369A1',
  food: '#B45309',
  weight: '#6D28D9',
  movement: '#15803D',
  wellbeing: '#BE185D',
  otherMedicines: '#0F766E',
  readings: '#6D28D9',
  error: '#B91C1C',
  errorContainer: '#FDECEC',
  inverseSurface: '#10211F',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#5EEAD4',
  scrim: '#06110F99',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0A1514',
  surface: '#132322',
  border: '#243B39',
  outline: '#5F7C78',
  track: '#243B39',
  text: '#EEF6F4',
  textSecondary: '#9DB5B1',
  placeholder: '#9DB5B1',
  accent: '#5EEAD4',
  onAccent: '#06201D',
  accentContainer: '#16403B',
  header: '#115E59',
  onHeader: '#FFFFFF',
  medication: '#5EEAD4',
  water: '#7DD3FC',
  food: '#FCD34D',
  weight: '#C4B5FD',
  movement: '#86EFAC',
  wellbeing: '#F9A8D4',
  otherMedicines: '#5EEAD4',
  readings: '#C4B5FD',
  error: '#FCA5A5',
  errorContainer: '#3B1C1C',
  inverseSurface: '#EEF6F4',
  onInverseSurface: '#10211F',
  inverseAccent: '#0B5F58',
  scrim: '#000000B3',
};

const highContrast: Palette = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  border: '#000000',
  outline: '#000000',
  track: '#C9C9C9',
  text: '#000000',
  textSecondary: '#000000',
  placeholder: '#595959',
  accent: '#003D38',
  onAccent: '#FFFFFF',
  accentContainer: '#FFFFFF',
  header: '#003D38',
  onHeader: '#FFFFFF',
  medication: '#003D38',
  water: '#003D38',
  food: '#003D38',
  weight: '#003D38',
  movement: '#003D38',
  wellbeing: '#003D38',
  otherMedicines: '#003D38',
  readings: '#003D38',
  error: '#7F1D1D',
  errorContainer: '#FFFFFF',
  inverseSurface: '#000000',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#FFFFFF',
  scrim: '#000000B3',
};

export const palettes = { light, dark, highContrast };
export type ThemeName = keyof typeof palettes;

/** Returns the six-digit hex `color` with an alpha channel; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
