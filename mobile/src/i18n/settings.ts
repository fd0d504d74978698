import type { TextSize, ThemePreference, VolumeUnit, WeightUnit } from '@cairnwell/core/entities';
import type { DistanceUnit } from '@cairnwell/core/movement';

export const settingsText = {
  title: 'Settings',
  sections: { preferences: 'Make it yours', data: 'Your data' },
  simpleHome: { title: 'Simple Home', subtitle: 'Just the essentials, with large buttons' },
  trackers: {
    title: 'Trackers',
    formatSummary: (enabledCount: number, totalCount: number): string =>
      `${enabledCount} of ${totalCount} on`,
    note: 'A tracker that you turn off is hidden everywhere. Its entries are kept for when you turn it on again.',
  },
  appearance: {
    title: 'Appearance',
    formatSummary: (textSize: string, theme: string): string => `${textSize} text · ${theme} theme`,
    textSize: 'Text size',
    theme: 'Theme',
    sampleGlyph: 'A',
    preview: 'This is how text looks across Cairnwell.',
  },
  units: {
    title: 'Units',
    weight: 'Weight and height',
    volume: 'Drinks',
    distance: 'Distance',
    formatExample: (value: string): string => `For example, ${value}`,
    note: 'Changing a unit changes how your entries are shown. The entries stay the same.',
  },
};

export const textSizeNames: Record<TextSize, string> = {
  1: 'Standard',
  2: 'Large',
  3: 'Larger',
  4: 'Largest',
};

export const themeNames: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  highContrast: 'High contrast',
};

export const unitSummaries: Record<WeightUnit | VolumeUnit | DistanceUnit, string> = {
  stLb: 'Stones and pounds',
  kg: 'Kilograms',
  ml: 'Millilitres',
  flOz: 'Fluid ounces',
  mi: 'Miles',
  km: 'Kilometres',
};
