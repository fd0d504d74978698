import type { TextSize } from '@cairnwell/core/entities';

export const spaces = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { badge: 10, field: 14, card: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const fontFamilies = {
  regular: 'Manrope-Regular',
  semibold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
} as const;

export const textVariants = {
  figure: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 46 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 29 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof textVariants;

export const textScales: Record<TextSize, number> = { 1: 1, 2: 1.15, 3: 1.3, 4: 1.5 };
