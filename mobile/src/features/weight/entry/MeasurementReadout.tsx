import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaces, Typography } from '@/design';

/** Larger than the display style at any text size, so it does not scale with that setting. */
const FIGURE_FONT = { fontSize: 44, lineHeight: 56 };

/** Shows a formatted measurement with large figures and small units. */
export function MeasurementReadout({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={styles.readout}>
      <View style={styles.line}>
        {text.split(' ').map((word, index) => {
          const isFigure = /\d/.test(word);
          return (
            <Typography
              key={index}
              variant={isFigure ? 'display' : 'label'}
              color={isFigure ? 'text' : 'textSecondary'}
              style={isFigure && [styles.figure, index > 0 && styles.laterFigure]}
            >
              {word}
            </Typography>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: FIGURE_FONT.lineHeight + spaces.sm, justifyContent: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spaces.xs,
  },
  figure: FIGURE_FONT,
  laterFigure: { marginLeft: spaces.sm },
});
