import type { FoodItem } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { commonText } from '@/i18n/common';
import { FoodItemRows } from '../FoodItemRows';
import { FoodItemSheet } from './FoodItemSheet';

export interface FoodItemListProps {
  items: readonly FoodItem[];
  onChange: (items: FoodItem[]) => void;
}

/** Unsaved items. A row opens the portion picker, which can also remove it. */
export function FoodItemList({ items, onChange }: FoodItemListProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedItem = editedIndex === null ? undefined : items[editedIndex];

  function replaceEditedItem(replacements: FoodItem[]): void {
    onChange(items.flatMap((item, index) => (index === editedIndex ? replacements : item)));
    setEditedIndex(null);
  }

  return (
    <>
      <FoodItemRows items={items} onPress={(_item, index) => setEditedIndex(index)} />
      {editedItem && (
        <FoodItemSheet
          item={editedItem}
          submitLabel={commonText.done}
          onSubmit={(item) => replaceEditedItem([item])}
          onRemove={() => replaceEditedItem([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
