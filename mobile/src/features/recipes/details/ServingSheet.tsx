import { calculateServing, createRecipeFood, type Recipe } from '@cairnwell/core/recipes';
import type { ReactElement } from 'react';
import { useSaveChanges } from '@/features/common';
import { logMealItems, MealTargetFields, PortionSheet, useMealTarget } from '@/features/food';
import { recipesText } from '@/i18n/recipes';

export function ServingSheet({
  recipe,
  onClose,
}: {
  recipe: Recipe;
  onClose: () => void;
}): ReactElement {
  const [target, setTarget] = useMealTarget();
  const saveAndClose = useSaveChanges({ onSaved: onClose });

  return (
    <PortionSheet
      item={calculateServing(recipe)}
      food={createRecipeFood(recipe)}
      submitLabel={recipesText.details.log}
      onSubmit={(item) => logMealItems(saveAndClose, [item], target)}
      onClose={onClose}
    >
      <MealTargetFields target={target} onChange={setTarget} />
    </PortionSheet>
  );
}
