import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useAppTheme } from '../theme';
import { spaces } from '../tokens';

const BASE_FONT_SIZE = 12;
/** Larger labels would leave no room for the plot on a 320 pt screen. */
const MAX_FONT_SIZE = 22;
/** The padding of a screen and of a card, on both sides. */
const CARD_CONTENT_INSET = 4 * spaces.lg;

interface ChartMetrics {
  width: number;
  fontSize: number;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Until it is measured, `width` is that of a full-width card's content, so the first render can draw. */
export function useChartMetrics(): ChartMetrics {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { textScale } = useAppTheme();
  const [width, setWidth] = useState(Math.round(windowWidth) - CARD_CONTENT_INSET);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures as 0.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  }

  const fontSize = Math.min(Math.round(BASE_FONT_SIZE * textScale * fontScale), MAX_FONT_SIZE);
  return { width, fontSize, handleLayout };
}
