import type { MealItem } from '@cairnwell/core/entities';
import { hasWeight, resolveFood } from '@cairnwell/core/food';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import type { ItemSheetProps } from './itemSheetProps';
import { PortionSheet } from './PortionSheet';
import { QuickAddSheet } from './QuickAddSheet';

/** The portion picker. An item without a weight has its figures edited instead. */
export function MealItemSheet({
  item,
  ...sheetProps
}: ItemSheetProps & { item: MealItem }): ReactElement {
  const customFoods = useRecords('customFood').records;
  return hasWeight(item) ? (
    <PortionSheet {...sheetProps} item={item} food={resolveFood(item, customFoods)} />
  ) : (
    <QuickAddSheet {...sheetProps} item={item} />
  );
}
