import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { createThemedStyles, getFontStyle, Typography, useIsStackedLayout } from '@/design';

const FIGURE_SCALE = 1.6;
/** Captures the figures, which `split` then returns at odd indexes. */
const FIGURE_PATTERN = /([\d.]+)/;

/** Shows a formatted measurement with large figures and small units. */
export function MeasurementReadout({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View aria-hidden style={styles.readout}>
      <Typography variant="label" color="textSecondary" isCentered style={styles.line}>
        {text.split(FIGURE_PATTERN).map((part, index) => (
          <Text
            key={index}
            style={index % 2 === 1 && [styles.figure, !isStacked && styles.largeFigure]}
          >
            {part}
          </Text>
        ))}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => {
  const { fontFamily, fontSize, lineHeight } = getFontStyle(theme, 'display');
  const largeLineHeight = Math.round(lineHeight * FIGURE_SCALE);
  return {
    // Mixed font sizes make a line taller than its line height, so a blank readout would be shorter.
    readout: { minHeight: largeLineHeight * 1.25, justifyContent: 'center' },
    line: { lineHeight: largeLineHeight },
    figure: { fontFamily, fontSize, color: theme.colors.text, fontVariant: ['tabular-nums'] },
    largeFigure: { fontSize: Math.round((fontSize / theme.textScale) * FIGURE_SCALE) },
  };
});
