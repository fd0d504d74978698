import type { FoodEntry, FoodItem } from '@cairnwell/core/entities';
import { createMealTimeFormSchema, toFoodItem } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { deleteRecord, patchRecord, useToday } from '@/data';
import { FormEntryTimeField, FormOptionField } from '@/design';
import { useSaveOnce } from '@/features/common';
import { foodText } from '@/i18n/food';
import { MEAL_OPTIONS } from '../mealOptions';
import { FoodItemSheet } from '../portion/FoodItemSheet';

interface EntrySheetProps {
  entry: FoodEntry;
  onClose: () => void;
}

export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const today = useToday();
  const saveAndClose = useSaveOnce(onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMealTimeFormSchema(Date.now)),
    defaultValues: {
      meal: entry.meal,
      entryTime: { timestamp: entry.at, utcOffsetMinutes: entry.utcOffsetMinutes },
    },
  });

  function saveEntry(item: FoodItem): Promise<unknown> {
    const submitForm = handleSubmit(({ meal, entryTime: { timestamp, utcOffsetMinutes } }) =>
      saveAndClose(
        [patchRecord('foodEntry', entry.id, { ...item, meal, at: timestamp, utcOffsetMinutes })],
        { message: foodText.formatSaved(item.name) },
      ),
    );
    return submitForm();
  }

  return (
    <FoodItemSheet
      item={toFoodItem(entry)}
      hasUnsavedInput={formState.isDirty}
      onSubmit={saveEntry}
      onRemove={() =>
        saveAndClose([deleteRecord('foodEntry', entry.id)], {
          message: foodText.formatRemoved(entry.name),
        })
      }
      onClose={onClose}
    >
      <FormOptionField
        control={control}
        name="meal"
        label={foodText.target.meal}
        appearance="segments"
        options={MEAL_OPTIONS}
      />
      <FormEntryTimeField control={control} name="entryTime" today={today} />
    </FoodItemSheet>
  );
}
