import type { Food } from '@cairnwell/core/catalogue';
import { buildDefaultItem } from '@cairnwell/core/recipes';
import type { ReactElement } from 'react';
import { useSaveChanges } from '@/features/common';
import { logMealItems, MealTargetFields, PortionSheet, useMealTarget } from '@/features/food';
import { recipesText } from '@/i18n/recipes';

export function ServingSheet({ food, onClose }: { food: Food; onClose: () => void }): ReactElement {
  const [target, setTarget] = useMealTarget();
  const saveAndClose = useSaveChanges({ onSaved: onClose });

  return (
    <PortionSheet
      item={buildDefaultItem(food)}
      food={food}
      submitLabel={recipesText.details.log}
      onSubmit={(item) => logMealItems(saveAndClose, [item], target)}
      onClose={onClose}
    >
      <MealTargetFields target={target} onChange={setTarget} />
    </PortionSheet>
  );
}
