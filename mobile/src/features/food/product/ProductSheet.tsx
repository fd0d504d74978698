import { toCustomFood } from '@cairnwell/core/products';
import { useState, type ReactElement } from 'react';
import { foodText } from '@/i18n/food';
import { useServices } from '@/services';
import { CustomFoodSheet } from '../library/CustomFoodSheet';
import { ProductPortionSheet, type ProductSheetProps } from './ProductPortionSheet';

/** Picks a portion of a packaged food, whose label the user can correct first. */
export function ProductSheet({
  packagedFood: initialFood,
  ...sheetProps
}: ProductSheetProps): ReactElement {
  const { system } = useServices();
  const [newId] = useState(() => system.createId());
  const [packagedFood, setPackagedFood] = useState(initialFood);
  const [isCorrecting, setIsCorrecting] = useState(false);
  return isCorrecting ? (
    <CustomFoodSheet
      initialFields={toCustomFood(packagedFood, newId)}
      notice={foodText.product.correctionNotice}
      onSaved={setPackagedFood}
      onClose={() => setIsCorrecting(false)}
    />
  ) : (
    <ProductPortionSheet
      {...sheetProps}
      packagedFood={packagedFood}
      newId={newId}
      onCorrect={() => setIsCorrecting(true)}
    />
  );
}
