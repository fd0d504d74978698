import type { MealItem } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { ScreenLayout, Typography, useIsStackedLayout } from '@/design';
import { useSaveAndClose } from '@/features/common';
import { foodText } from '@/i18n/food';
import { useServices } from '@/services';
import { logMealItems } from '../logMealItems';
import { MealTargetPicker } from '../MealTargetPicker';
import { useMealTarget } from '../useMealTarget';
import { BasketBar } from './BasketBar';
import { FoodSearchList } from './FoodSearchList';

export function FoodSearchScreen(): ReactElement {
  const { system } = useServices();
  const [target, setTarget] = useMealTarget();
  const [items, setItems] = useState<MealItem[]>([]);
  // A header of one line leaves room for results above the keyboard.
  const title = useIsStackedLayout() ? foodText.add : foodText.search.title;
  const saveAndClose = useSaveAndClose(items.length > 0);

  function changeItems(nextItems: MealItem[]): void {
    system.playHaptic('selection');
    setItems(nextItems);
  }

  return (
    <ScreenLayout
      title={title}
      headerTrailing={<MealTargetPicker target={target} onChange={setTarget} />}
      footer={
        items.length > 0 && (
          <BasketBar
            items={items}
            meal={target.meal}
            onChange={changeItems}
            onSave={() => logMealItems(saveAndClose, items, target)}
          />
        )
      }
    >
      <FoodSearchList items={items} onChange={changeItems} meal={target.meal} autoFocus />
      <Typography variant="caption" isCentered>
        {foodText.dataCredit}
      </Typography>
    </ScreenLayout>
  );
}
