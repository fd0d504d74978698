import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaces, useIsStackedLayout } from '@/design';
import type { TrackerDefinition } from '@/features/common';

export function CardGrid({ cards }: { cards: readonly TrackerDefinition[] }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.grid}>
      {cards.map(({ tracker, cardWidth, Card }) => (
        <View key={tracker} style={styles[isStacked ? 'full' : cardWidth]}>
          <Card />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.md },
  full: { width: '100%' },
  // Two fit in a row with the gap and three do not; one alone grows to fill the row.
  half: { width: '40%', flexGrow: 1 },
});
