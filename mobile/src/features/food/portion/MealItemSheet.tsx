import type { MealItem } from '@cairnwell/core/entities';
import { hasWeight, resolveFood } from '@cairnwell/core/food';
import { findCustomFood } from '@cairnwell/core/products';
import type { ReactElement } from 'react';
import { ProductCredit } from '../product/ProductCredit';
import { useFoodLibrary } from '../useFoodLibrary';
import type { ItemSheetProps } from './itemSheetProps';
import { PortionSheet } from './PortionSheet';
import { QuickAddSheet } from './QuickAddSheet';

/** The portion picker. An item without a weight has its figures edited instead. */
export function MealItemSheet({
  item,
  ...sheetProps
}: ItemSheetProps & { item: MealItem }): ReactElement {
  const library = useFoodLibrary();
  return hasWeight(item) ? (
    <PortionSheet {...sheetProps} item={item} food={resolveFood(item, library)}>
      {sheetProps.children}
      {findCustomFood(library.customFoods, item.foodRef)?.origin === 'openFoodFacts' && (
        <ProductCredit />
      )}
    </PortionSheet>
  ) : (
    <QuickAddSheet {...sheetProps} item={item} />
  );
}
