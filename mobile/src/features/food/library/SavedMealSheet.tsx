import type { MealItem } from '@cairnwell/core/entities';
import { createSavedMealFormSchema } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { createRecord, deleteRecord, patchRecord } from '@/data';
import { FieldFrame, FormTextField } from '@/design';
import { useSaveChanges, FormSheet } from '@/features/common';
import { foodText } from '@/i18n/food';
import { formatItemsSummary } from '../formatting';
import { MealItemList } from '../portion/MealItemList';

interface SavedMealSheetProps {
  /** Without an `id` the form creates a saved meal. */
  savedMeal: { id?: string; name: string; items: MealItem[] };
  onClose: () => void;
}

export function SavedMealSheet({
  savedMeal: { id, name, items },
  onClose,
}: SavedMealSheetProps): ReactElement {
  const saveAndClose = useSaveChanges({ onSaved: onClose });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSavedMealFormSchema()),
    defaultValues: { name, items },
  });
  const {
    field: { ref, value: editedItems, onChange: setEditedItems },
    fieldState,
  } = useController({ control, name: 'items' });

  const saveMeal = handleSubmit((fields) =>
    saveAndClose([id ? patchRecord('savedMeal', id, fields) : createRecord('savedMeal', fields)], {
      message: foodText.formatSaved(fields.name),
    }),
  );

  function removeMeal(mealId: string): Promise<boolean> {
    const message = foodText.formatRemoved(name);
    return saveAndClose([deleteRecord('savedMeal', mealId)], { message });
  }

  return (
    <FormSheet
      title={foodText.library.savedMeal}
      hasUnsavedInput={formState.isDirty}
      onSubmit={saveMeal}
      onRemove={id ? () => removeMeal(id) : undefined}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={foodText.name}
        placeholder={foodText.library.namePlaceholder}
      />
      <FieldFrame
        ref={ref}
        label={formatItemsSummary(editedItems)}
        error={fieldState.error?.message}
      >
        <MealItemList items={editedItems} onChange={setEditedItems} />
      </FieldFrame>
    </FormSheet>
  );
}
