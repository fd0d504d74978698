import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { TOAST_CLEARANCE } from '../overlays/ToastOutlet';
import { createThemedStyles } from '../theme';
import { radii, spaces } from '../tokens';
import { Divider } from './Divider';

interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins the items into one card; `cards` separates items that are cards themselves. */
  appearance?: 'rows' | 'cards';
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyContent?: ReactElement;
  onEndReached?: () => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** Fills a `ScreenLayout` whose `isScrollable` is false. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  appearance = 'rows',
  header,
  footer,
  emptyContent,
  onEndReached,
  onRefresh,
  isRefreshing = false,
}: VirtualListProps<Item>): ReactElement {
  const styles = useStyles();
  // A browser gives a covered screen no size, so FlashList would mount every row to fill it.
  const isMeasurable = useIsFocused() || Platform.OS !== 'web';

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    if (appearance === 'cards') return <View style={styles.card}>{renderItem(item, index)}</View>;
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlashList
      data={isMeasurable ? items : []}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={items.length === 0 ? emptyContent : null}
      onEndReached={isMeasurable ? onEndReached : null}
      onRefresh={onRefresh}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ name, colors, borderWidth }) => {
  const edgeWidth = name === 'light' ? 0 : borderWidth;
  return {
    content: {
      paddingHorizontal: spaces.lg,
      paddingTop: spaces.xs,
      paddingBottom: TOAST_CLEARANCE,
    },
    header: { gap: spaces.md, paddingBottom: spaces.md },
    footer: { gap: spaces.md, paddingTop: spaces.md },
    card: { paddingBottom: spaces.md },
    row: {
      paddingHorizontal: spaces.lg,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: edgeWidth,
      borderRightWidth: edgeWidth,
    },
    firstRow: {
      paddingTop: spaces.xs,
      borderTopWidth: edgeWidth,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastRow: {
      paddingBottom: spaces.xs,
      borderBottomWidth: edgeWidth,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  };
});
