import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/data';
import { spaces, useIsStackedLayout } from '@/design';
import type { TrackerDefinition } from '@/features/common';
import { ReviewPrompt } from '@/features/weeklyReview';

/** Later cards are at most partly on screen, so they render after the first frame. */
const INITIAL_CARD_COUNT = 4;

export function CardGrid({ cards }: { cards: readonly TrackerDefinition[] }): ReactElement {
  const isStacked = useIsStackedLayout();
  const { simpleHome } = useProfile();
  const promptIndex = cards[0]?.tracker === 'medication' ? 1 : 0;
  const cardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  const cells = cards.slice(0, cardCount).map(({ tracker, cardWidth, Card }) => (
    <View key={tracker} style={styles[isStacked ? 'full' : cardWidth]}>
      <Card />
    </View>
  ));
  return (
    <View style={styles.grid}>
      {cells.slice(0, promptIndex)}
      {!simpleHome && <ReviewPrompt />}
      {cells.slice(promptIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.md },
  full: { width: '100%' },
  // Two fit in a row with the gap and three do not; one alone grows to fill the row.
  half: { width: '40%', flexGrow: 1 },
});
