import type { MealItem } from '@cairnwell/core/entities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ScreenLayout, Typography, useIsStackedLayout } from '@/design';
import { foodText } from '@/i18n/food';
import { useServices } from '@/services';
import { MealDraftNotice } from '../MealDraftNotice';
import { MealTargetPicker } from '../MealTargetPicker';
import { useMealForm } from '../useMealForm';
import { BasketBar } from './BasketBar';
import { FoodSearchList } from './FoodSearchList';

const EMPTY_BASKET: MealItem[] = [];

export function FoodSearchScreen(): ReactElement {
  const { system } = useServices();
  const { input, target, isRestored, setInput, setTarget, discardDraft, saveItems } =
    useMealForm<MealItem[]>('basketDraft');
  const items = input ?? EMPTY_BASKET;
  // A header of one line leaves room for results above the keyboard.
  const title = useIsStackedLayout() ? foodText.add : foodText.search.title;

  function changeItems(nextItems: MealItem[]): void {
    system.playHaptic('selection');
    setInput(nextItems.length > 0 ? nextItems : undefined);
  }

  function openScanner(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/food/scan', params: { ...target } });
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
            onSave={() => saveItems(items)}
          />
        )
      }
    >
      {isRestored && <MealDraftNotice target={target} onDiscard={discardDraft} />}
      <FoodSearchList
        items={items}
        onChange={changeItems}
        meal={target.meal}
        autoFocus={!isRestored}
        onScan={openScanner}
      />
      <Typography variant="caption" isCentered>
        {foodText.dataCredit}
      </Typography>
    </ScreenLayout>
  );
}
