import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaces, Typography } from '@/design';

export function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Typography aria-hidden color="accent" style={styles.bullet}>
            •
          </Typography>
          <Typography selectable>{item}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spaces.sm },
  item: { flexDirection: 'row', gap: spaces.sm },
  bullet: { flexShrink: 0 },
});
