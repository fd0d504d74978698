import type { CustomFood, SavedMeal } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActionButton, MenuRow, RowGroup, ScreenLayout } from '@/design';
import { foodText } from '@/i18n/food';
import { formatItemsSummary } from '../formatting';
import { CustomFoodSheet } from './CustomFoodSheet';
import { SavedMealSheet } from './SavedMealSheet';
import { useRecordsByName } from './useRecordsByName';

type OpenSheet =
  { type: 'customFood'; customFood?: CustomFood } | { type: 'savedMeal'; savedMeal: SavedMeal };

export function FoodLibraryScreen(): ReactElement {
  const customFoods = useRecordsByName('customFood');
  const savedMeals = useRecordsByName('savedMeal');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const text = foodText.library;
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
        {customFoods.length === 0 && <MenuRow {...text.noCustomFoods} />}
        {customFoods.map((customFood) => (
          <MenuRow
            key={customFood.id}
            title={customFood.name}
            subtitle={text.formatKcalPer100g(formatNumber(customFood.kcalPer100g))}
            onPress={() => setSheet({ type: 'customFood', customFood })}
          />
        ))}
      </RowGroup>
      {sheet?.type === 'customFood' && (
        <CustomFoodSheet customFood={sheet.customFood} onClose={closeSheet} />
      )}
      {sheet?.type === 'savedMeal' && (
        <SavedMealSheet savedMeal={sheet.savedMeal} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}
