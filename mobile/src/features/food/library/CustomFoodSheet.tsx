import type { CustomFood } from '@cairnwell/core/entities';
import { createCustomFoodFormSchema, getFoodKind } from '@cairnwell/core/food';
import { findLabelProblem } from '@cairnwell/core/products';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { deleteRecord, putRecord } from '@/data';
import { NoticeBanner, requestConfirmation, Typography } from '@/design';
import { useSaveChanges, FormSheet } from '@/features/common';
import { commonText } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { useServices } from '@/services';
import { formatAmountInput } from '../formatting';
import { ProductCredit } from '../product/ProductCredit';
import { LabelFields } from './LabelFields';

interface CustomFoodSheetProps {
  /** What is known of the food. With an `id`, saving replaces that record. */
  initialFields?: Partial<CustomFood>;
  /** Says why the form has opened. */
  notice?: string;
  /** Offered with `notice` until the user types. */
  onRetry?: () => unknown;
  /** For a caller that goes on to use the food, which therefore cannot be removed or undone here. */
  onSaved?: (food: CustomFood) => void;
  onClose: () => void;
}

export function CustomFoodSheet({
  initialFields = {},
  notice,
  onRetry,
  onSaved,
  onClose,
}: CustomFoodSheetProps): ReactElement {
  const { system } = useServices();
  const saveChanges = useSaveChanges({ once: true });
  const { id, name = '', barcode = null, origin } = initialFields;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCustomFoodFormSchema()),
    defaultValues: {
      name,
      brand: initialFields.brand ?? '',
      kind: getFoodKind(initialFields),
      servingGrams: initialFields.hasServing ? formatAmountInput(initialFields.servingGrams) : '',
      packGrams: formatAmountInput(initialFields.packGrams),
      kcalPer100g: formatAmountInput(initialFields.kcalPer100g),
      kjPer100g: '',
      fatPer100g: formatAmountInput(initialFields.fatPer100g),
      carbohydratePer100g: formatAmountInput(initialFields.carbohydratePer100g),
      fibrePer100g: formatAmountInput(initialFields.fibrePer100g),
      proteinPer100g: formatAmountInput(initialFields.proteinPer100g),
    },
  });
  const text = foodText.customFood;

  const saveFood = handleSubmit(async (fields) => {
    const problem = findLabelProblem(fields, { alcoholGrams: fields.isAlcoholic ? null : 0 });
    if (
      problem &&
      !(await requestConfirmation({
        ...text.labelQuestion,
        message: text.formatLabelProblem(problem),
      }))
    )
      return;
    const food = { ...fields, barcode, id: id ?? system.createId(), updatedAt: 0 };
    const message = onSaved ? undefined : foodText.formatSaved(food.name);
    if (!(await saveChanges([putRecord('customFood', food.id, food)], { message }))) return;
    onClose();
    onSaved?.(food);
  });

  async function removeFood(foodId: string): Promise<void> {
    const message = foodText.formatRemoved(name);
    if (await saveChanges([deleteRecord('customFood', foodId)], { message })) onClose();
  }

  const retryAction = onRetry && { label: commonText.retry, onPress: onRetry };
  return (
    <FormSheet
      title={id && (origin === 'user' || !onSaved) ? text.editTitle : text.createTitle}
      hasUnsavedInput={formState.isDirty}
      onSubmit={saveFood}
      onRemove={id && !onSaved ? () => removeFood(id) : undefined}
      onClose={onClose}
    >
      {notice && (
        <NoticeBanner message={notice} action={formState.isDirty ? undefined : retryAction} />
      )}
      <LabelFields control={control} />
      {barcode && <Typography variant="caption">{text.formatBarcode(barcode)}</Typography>}
      {origin === 'openFoodFacts' && <ProductCredit />}
    </FormSheet>
  );
}
