import type { MealItem } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatKcal } from '@cairnwell/core/units';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, MenuRow, useIsStackedLayout } from '@/design';
import { formatItemDetails } from './formatting';

interface MealItemRowsProps<Item> {
  items: readonly Item[];
  onPress?: (item: Item, index: number) => void;
}

export function MealItemRows<Item extends MealItem>({
  items,
  onPress,
}: MealItemRowsProps<Item>): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View>
      {items.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <MenuRow
            title={item.name}
            subtitle={formatItemDetails(item)}
            value={isStacked ? formatKcal(item.kcal) : formatNumber(item.kcal)}
            accessibilityLabel={`${item.name}, ${formatItemDetails(item)}, ${formatKcal(item.kcal)}`}
            trailing={false}
            onPress={onPress && (() => onPress(item, index))}
          />
        </Fragment>
      ))}
    </View>
  );
}
