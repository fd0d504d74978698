import type { MealItem, SavedMeal } from '@cairnwell/core/entities';
import { subtractItems } from '@cairnwell/core/food';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '@/design';
import { foodText } from '@/i18n/food';
import { formatItemsSummary } from '../formatting';
import type { MealItemListProps } from '../portion/MealItemList';
import { SavedMealPortionSheet } from './SavedMealPortionSheet';
import { SuggestionRow } from './SuggestionRow';

export function SavedMealRows({
  savedMeals,
  items,
  onChange,
}: MealItemListProps & { savedMeals: readonly SavedMeal[] }): ReactElement {
  // By saved meal id, because two meals can hold the same foods.
  const [addedItemsById, setAddedItemsById] = useState<Partial<Record<string, MealItem[]>>>({});
  const [openMeal, setOpenMeal] = useState<SavedMeal | null>(null);

  /** Returns what the meal added, provided that `items` still holds all of it. */
  function findAddedItems(id: string): MealItem[] | undefined {
    const addedItems = addedItemsById[id];
    const remainingCount = subtractItems(items, addedItems ?? []).length;
    return items.length - remainingCount === addedItems?.length ? addedItems : undefined;
  }

  function replaceAddedItems(id: string, nextItems: MealItem[] | undefined): void {
    setAddedItemsById({ ...addedItemsById, [id]: nextItems });
    setOpenMeal(null);
    onChange([...subtractItems(items, findAddedItems(id) ?? []), ...(nextItems ?? [])]);
  }

  return (
    <>
      <RowGroup title={foodText.library.savedMeals}>
        {savedMeals.map((savedMeal) => {
          const addedItems = findAddedItems(savedMeal.id);
          return (
            <SuggestionRow
              key={savedMeal.id}
              name={savedMeal.name}
              details={formatItemsSummary(addedItems ?? savedMeal.items)}
              isAdded={addedItems !== undefined}
              onPress={() => setOpenMeal(savedMeal)}
              onToggle={() =>
                replaceAddedItems(savedMeal.id, addedItems ? undefined : savedMeal.items)
              }
            />
          );
        })}
      </RowGroup>
      {openMeal && (
        <SavedMealPortionSheet
          savedMeal={openMeal}
          onSubmit={(nextItems) => replaceAddedItems(openMeal.id, nextItems)}
          onClose={() => setOpenMeal(null)}
        />
      )}
    </>
  );
}
