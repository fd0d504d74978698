import { findFoodById } from '@cairnwell/core/catalogue';
import type { MealItem } from '@cairnwell/core/entities';
import { buildSuggestedItem } from '@cairnwell/core/food';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActionButton, BottomSheet, FieldFrame, type FieldRef } from '@/design';
import { MealItemList, FoodSearchList } from '@/features/food';
import { recipesText } from '@/i18n/recipes';

const STAPLE_FOOD_IDS = ['egg-raw', 'chicken-breast-raw', 'onion', 'tinned-tomatoes', 'olive-oil'];

interface IngredientsFieldProps {
  items: readonly MealItem[];
  error?: string;
  ref: FieldRef;
  onChange: (items: MealItem[]) => void;
}

/** Returns the ingredients that were found by search, newest first, and then the staples. */
function listSuggestions(items: readonly MealItem[]): MealItem[] {
  const staples = STAPLE_FOOD_IDS.flatMap((id) => findFoodById(id) ?? []);
  return [
    ...items.filter(({ foodRef }) => !STAPLE_FOOD_IDS.includes(foodRef)).reverse(),
    ...staples.map((food) => buildSuggestedItem(food)),
  ];
}

export function IngredientsField({
  items,
  error,
  ref,
  onChange,
}: IngredientsFieldProps): ReactElement {
  const text = recipesText.form;
  const [isSearching, setIsSearching] = useState(false);
  const closeSheet = (): void => setIsSearching(false);
  return (
    <FieldFrame ref={ref} label={recipesText.details.ingredients} error={error}>
      {items.length > 0 && <MealItemList items={items} onChange={onChange} />}
      <ActionButton
        label={text.addIngredients}
        icon={Plus}
        variant="tonal"
        size="compact"
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <BottomSheet
          title={text.addIngredients}
          onClose={closeSheet}
          footer={<ActionButton label={text.formatDone(items.length)} onPress={closeSheet} />}
        >
          <FoodSearchList
            isWeightRequired
            autoFocus
            items={items}
            onChange={onChange}
            initialSuggestions={{ title: text.suggestions, items: listSuggestions(items) }}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
