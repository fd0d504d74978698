import type { CustomFood, SavedMeal } from '@cairnwell/core/entities';
import { listPreferredFoods } from '@cairnwell/core/products';
import { formatKcal } from '@cairnwell/core/units';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActionButton, MenuRow, RowGroup, ScreenLayout } from '@/design';
import { joinDetails } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { formatItemsSummary, formatMetricAmount } from '../formatting';
import { ProductCredit } from '../product/ProductCredit';
import { CustomFoodSheet } from './CustomFoodSheet';
import { SavedMealSheet } from './SavedMealSheet';
import { useRecordsByName } from './useRecordsByName';
import { useSavedMeals } from './useSavedMeals';

type OpenSheet =
  { type: 'customFood'; customFood?: CustomFood } | { type: 'savedMeal'; savedMeal: SavedMeal };

export function FoodLibraryScreen(): ReactElement {
  const customFoods = listPreferredFoods(useRecordsByName('customFood'));
  const savedMeals = useSavedMeals();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const text = foodText.library;

  function renderFoodRows(origin: CustomFood['origin']): ReactElement[] {
    return customFoods
      .filter((customFood) => customFood.origin === origin)
      .map((customFood) => (
        <MenuRow
          key={customFood.id}
          title={customFood.name}
          subtitle={joinDetails(
            customFood.brand,
            text.formatEnergy(
              formatKcal(customFood.kcalPer100g),
              formatMetricAmount(customFood, 100),
            ),
          )}
          onPress={() => setSheet({ type: 'customFood', customFood })}
        />
      ));
  }

  const ownRows = renderFoodRows('user');
  const productRows = renderFoodRows('openFoodFacts');
  return (
    <ScreenLayout
      title={text.title}
      footer={
        <ActionButton
          label={foodText.customFood.createTitle}
          icon={Plus}
          onPress={() => setSheet({ type: 'customFood' })}
        />
      }
    >
      <RowGroup title={text.savedMeals}>
        {savedMeals.length === 0 && <MenuRow {...text.noSavedMeals} />}
        {savedMeals.map((savedMeal) => (
          <MenuRow
            key={savedMeal.id}
            title={savedMeal.name}
            subtitle={formatItemsSummary(savedMeal.items)}
            onPress={() => setSheet({ type: 'savedMeal', savedMeal })}
          />
        ))}
      </RowGroup>
      <RowGroup title={text.customFoods}>
        {ownRows.length === 0 ? <MenuRow {...text.noCustomFoods} /> : ownRows}
      </RowGroup>
      <RowGroup title={text.products}>{productRows}</RowGroup>
      {productRows.length > 0 && <ProductCredit />}
      {sheet?.type === 'customFood' && (
        <CustomFoodSheet initialFields={sheet.customFood} onClose={closeSheet} />
      )}
      {sheet?.type === 'savedMeal' && (
        <SavedMealSheet savedMeal={sheet.savedMeal} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}
