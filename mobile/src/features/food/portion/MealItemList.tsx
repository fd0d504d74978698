import type { MealItem } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { commonText } from '@/i18n/common';
import { MealItemRows } from '../MealItemRows';
import { MealItemSheet } from './MealItemSheet';

export interface MealItemListProps {
  items: readonly MealItem[];
  onChange: (items: MealItem[]) => void;
}

/** Unsaved items. A row opens the portion picker, which can also remove it. */
export function MealItemList({ items, onChange }: MealItemListProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedItem = editedIndex === null ? undefined : items[editedIndex];

  function replaceEditedItem(replacements: MealItem[]): void {
    onChange(items.flatMap((item, index) => (index === editedIndex ? replacements : item)));
    setEditedIndex(null);
  }

  return (
    <>
      <MealItemRows items={items} onPress={(_item, index) => setEditedIndex(index)} />
      {editedItem && (
        <MealItemSheet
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
