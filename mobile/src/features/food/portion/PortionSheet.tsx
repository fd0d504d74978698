import {
  buildMealItem,
  type Food,
  type Portion,
  type PortionSelection,
} from '@cairnwell/core/catalogue';
import type { MealItem } from '@cairnwell/core/entities';
import { isMetricPortion, restoreSelection, type WeighedMealItem } from '@cairnwell/core/food';
import type { ReactElement } from 'react';
import { OptionGroup } from '@/design';
import { foodText } from '@/i18n/food';
import { formatMetricAmount } from '../formatting';
import { FormSheet } from '@/features/common';
import { AmountStepper } from './AmountStepper';
import type { ItemSheetProps } from './itemSheetProps';
import { NutritionPanel } from './NutritionPanel';
import { usePortionForm } from './usePortionForm';

interface PortionSheetProps extends ItemSheetProps {
  item: WeighedMealItem;
  food: Food;
}

/** Returns "slice (36 g)" or "g". */
function formatMeasure(food: Food, portion: Portion): string {
  if (isMetricPortion(portion)) return portion.label;
  return `${portion.label} (${formatMetricAmount(food, portion.grams)})`;
}

export function PortionSheet({
  item,
  food,
  hasUnsavedInput,
  onSubmit,
  children,
  ...sheetProps
}: PortionSheetProps): ReactElement {
  const initialSelection = restoreSelection(food, item);
  const form = usePortionForm(food, initialSelection);

  /** An unchanged portion keeps the figures with which it was logged. */
  function buildItem(selection: PortionSelection): MealItem {
    const isUnchanged =
      selection.count === initialSelection.count &&
      selection.portion.label === initialSelection.portion.label;
    return isUnchanged ? item : buildMealItem(food, selection);
  }

  return (
    <FormSheet
      {...sheetProps}
      title={item.name}
      hasUnsavedInput={form.isDirty || hasUnsavedInput}
      onSubmit={() => form.submitSelection((selection) => onSubmit(buildItem(selection)))}
    >
      <NutritionPanel item={form.validSelection && buildItem(form.validSelection)} />
      <AmountStepper form={form} />
      <OptionGroup
        label={foodText.portion.measure}
        options={form.portions.map((portion) => ({
          value: portion,
          label: formatMeasure(food, portion),
        }))}
        value={form.typedSelection.portion}
        onChange={form.selectPortion}
      />
      {children}
    </FormSheet>
  );
}
