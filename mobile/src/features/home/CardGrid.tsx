import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaces, useIsStackedLayout } from '@/design';
import type { HomeCard } from './homeCards';

export function CardGrid({ cards }: { cards: readonly HomeCard[] }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.grid}>
      {cards.map(({ tracker, width, Card }) => (
        <View key={tracker} style={styles[isStacked ? 'full' : width]}>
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
