import { useWindowDimensions, type ViewStyle } from 'react-native';
import { getFontStyle, useAppTheme } from '@/design';

/** The line's height is fixed, so that a sync notice never moves the cards. */
export function useStatusLineStyle(): ViewStyle {
  const { lineHeight } = getFontStyle(useAppTheme(), 'caption');
  const { fontScale } = useWindowDimensions();
  return { height: Math.ceil(lineHeight * fontScale), justifyContent: 'center', zIndex: 1 };
}
