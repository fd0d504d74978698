import type { FoodEntry, MealItem } from '@cairnwell/core/entities';
import { createMealTimeFormSchema, toMealItem } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { deleteRecord, patchRecord, useToday } from '@/data';
import { FormEntryTimeField, FormOptionField } from '@/design';
import { useSaveChanges } from '@/features/common';
import { foodText } from '@/i18n/food';
import { MEAL_OPTIONS } from '../mealOptions';
import { MealItemSheet } from '../portion/MealItemSheet';

interface EntrySheetProps {
  entry: FoodEntry;
  onClose: () => void;
}

export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const today = useToday();
  const saveAndClose = useSaveChanges({ onSaved: onClose });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMealTimeFormSchema(Date.now)),
    defaultValues: {
      meal: entry.meal,
      entryTime: { timestamp: entry.at, utcOffsetMinutes: entry.utcOffsetMinutes },
    },
  });

  function saveEntry(item: MealItem): Promise<unknown> {
    const submitForm = handleSubmit(({ meal, entryTime: { timestamp, utcOffsetMinutes } }) =>
      saveAndClose(
        [
          patchRecord('foodEntry', entry.id, {
            fluidMl: null,
            ...item,
            meal,
            at: timestamp,
            utcOffsetMinutes,
          }),
        ],
        { message: foodText.formatSaved(item.name) },
      ),
    );
    return submitForm();
  }

  return (
    <MealItemSheet
      item={toMealItem(entry)}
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
    </MealItemSheet>
  );
}
