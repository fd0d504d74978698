import { subtractItems } from '@cairnwell/core/food';
import { deburr } from 'es-toolkit/string/deburr';
import type { ReactElement } from 'react';
import { RowGroup } from '@/design';
import { foodText } from '@/i18n/food';
import { formatItemsSummary } from '../formatting';
import { useRecordsByName } from '../library/useRecordsByName';
import type { MealItemListProps } from '../portion/MealItemList';
import { SuggestionRow } from './SuggestionRow';

/** The saved meals whose names contain `query`. */
export function SavedMealRows({
  query,
  items,
  onChange,
}: MealItemListProps & { query: string }): ReactElement {
  const savedMeals = useRecordsByName('savedMeal').filter(({ name }) =>
    deburr(name).toLowerCase().includes(deburr(query).toLowerCase()),
  );
  return (
    <RowGroup title={foodText.library.savedMeals}>
      {savedMeals.map((savedMeal) => {
        const otherItems = subtractItems(items, savedMeal.items);
        const isAdded = items.length - otherItems.length === savedMeal.items.length;
        const toggleMeal = (): void =>
          onChange(isAdded ? otherItems : [...items, ...savedMeal.items]);
        return (
          <SuggestionRow
            key={savedMeal.id}
            name={savedMeal.name}
            details={formatItemsSummary(savedMeal.items)}
            isAdded={isAdded}
            onPress={toggleMeal}
            onToggle={toggleMeal}
          />
        );
      })}
    </RowGroup>
  );
}
