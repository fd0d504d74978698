import type { MealItem } from '@cairnwell/core/entities';
import { createQuickAddFormSchema, QUICK_ADD_FOOD_REF } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AdaptiveRow, FormTextField } from '@/design';
import { foodText } from '@/i18n/food';
import { formatAmountInput } from '../formatting';
import { FormNutrientField } from '../FormNutrientField';
import { FormSheet } from '@/features/common';
import type { ItemSheetProps } from './itemSheetProps';

const NEW_ITEM_FIELDS = {
  foodRef: QUICK_ADD_FOOD_REF,
  grams: null,
  portionLabel: null,
  carbohydrateG: null,
  fatG: null,
  isEstimate: false,
};

interface QuickAddSheetProps extends ItemSheetProps {
  /** The item to edit. Without it the form creates one. */
  item?: MealItem;
  initialName?: string;
}

export function QuickAddSheet({
  item,
  initialName = '',
  hasUnsavedInput,
  onSubmit,
  children,
  ...sheetProps
}: QuickAddSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createQuickAddFormSchema()),
    defaultValues: {
      name: item?.name ?? initialName,
      kcal: formatAmountInput(item?.kcal),
      proteinG: formatAmountInput(item?.proteinG),
      fibreG: formatAmountInput(item?.fibreG),
    },
  });
  const submitItem = handleSubmit(({ name, ...nutrients }) =>
    onSubmit({ ...NEW_ITEM_FIELDS, ...item, ...nutrients, name: name ?? foodText.quickAdd.title }),
  );
  return (
    <FormSheet
      {...sheetProps}
      title={item?.name ?? foodText.quickAdd.title}
      hasUnsavedInput={formState.isDirty || hasUnsavedInput}
      onSubmit={submitItem}
    >
      <FormNutrientField control={control} name="kcal" nutrient="kcal" isRequired />
      <AdaptiveRow>
        <FormNutrientField control={control} name="proteinG" nutrient="proteinG" />
        <FormNutrientField control={control} name="fibreG" nutrient="fibreG" />
      </AdaptiveRow>
      <FormTextField
        control={control}
        name="name"
        label={foodText.name}
        placeholder={foodText.optional}
      />
      {children}
    </FormSheet>
  );
}
