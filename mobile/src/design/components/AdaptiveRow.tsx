import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../theme';
import { spaces } from '../tokens';

interface AdaptiveRowProps {
  children: ReactNode;
  /** `equal` gives each child the same width; `spread` moves children to both ends. */
  distribution?: 'equal' | 'spread';
}

/** A row that becomes a column on a narrow screen or with large text. */
export function AdaptiveRow({ children, distribution = 'equal' }: AdaptiveRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  if (distribution === 'spread')
    return <View style={isStacked ? styles.column : [styles.row, styles.spread]}>{children}</View>;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spaces.md },
  row: { flexDirection: 'row', gap: spaces.md },
  spread: { alignItems: 'center', justifyContent: 'space-between' },
  cell: { flex: 1 },
});
