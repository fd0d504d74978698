import type { MealItem, SavedMeal } from '@cairnwell/core/entities';
import { rebuildItems } from '@cairnwell/core/food';
import { useState, type ReactElement } from 'react';
import { FieldFrame, OptionGroup } from '@/design';
import { FormSheet } from '@/features/common';
import { foodText } from '@/i18n/food';
import { formatItemsSummary } from '../formatting';
import { MealItemRows } from '../MealItemRows';
import { useFoodLibrary } from '../useFoodLibrary';

const { fractions } = foodText.library;
const FRACTION_OPTIONS = [
  { value: 0.25, label: fractions.quarter },
  { value: 0.5, label: fractions.half },
  { value: 0.75, label: fractions.threeQuarters },
  { value: 1, label: fractions.all },
];

interface SavedMealPortionSheetProps {
  savedMeal: SavedMeal;
  onSubmit: (items: MealItem[]) => void;
  onClose: () => void;
}

export function SavedMealPortionSheet({
  savedMeal,
  onSubmit,
  onClose,
}: SavedMealPortionSheetProps): ReactElement {
  const [fraction, setFraction] = useState(1);
  const items = rebuildItems(savedMeal.items, useFoodLibrary(), fraction);
  return (
    <FormSheet
      title={savedMeal.name}
      submitLabel={foodText.add}
      onSubmit={() => onSubmit(items)}
      onClose={onClose}
    >
      <OptionGroup
        label={foodText.portion.amount}
        options={FRACTION_OPTIONS}
        value={fraction}
        onChange={setFraction}
      />
      <FieldFrame label={formatItemsSummary(items)}>
        <MealItemRows items={items} />
      </FieldFrame>
    </FormSheet>
  );
}
