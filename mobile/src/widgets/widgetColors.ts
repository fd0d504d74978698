// The iOS layout registry loads this module, and resolves only relative imports.
import { palettes } from '../design/palettes';
import type { WidgetKind } from './widgetCatalogue';

type HexColor = `#${string}`;

export type ColorScheme = 'light' | 'dark';
export type WidgetColors = Record<
  'surface' | 'track' | 'text' | 'textSecondary' | 'tint',
  HexColor
>;

function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

export function getWidgetColors(kind: WidgetKind, scheme: ColorScheme): WidgetColors {
  const palette = palettes[scheme];
  return {
    surface: toHexColor(palette.surface),
    track: toHexColor(palette.track),
    text: toHexColor(palette.text),
    textSecondary: toHexColor(palette.textSecondary),
    tint: toHexColor(palette[kind]),
  };
}
