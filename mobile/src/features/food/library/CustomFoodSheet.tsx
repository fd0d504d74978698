import { toFood, type Food } from '@cairnwell/core/catalogue';
import type { CustomFood } from '@cairnwell/core/entities';
import { createCustomFoodFormSchema } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { deleteRecord, putRecord } from '@/data';
import { AdaptiveRow, Divider, FormTextField, Typography } from '@/design';
import { useSaveChanges } from '@/features/common';
import { foodText } from '@/i18n/food';
import { useServices } from '@/services';
import { formatAmountInput } from '../formatting';
import { FormNutrientField } from '../FormNutrientField';
import { FormSheet } from '../FormSheet';

interface CustomFoodSheetProps {
  /** The food to edit. Without it the form creates one. */
  customFood?: CustomFood;
  initialName?: string;
  onSaved?: (food: Food) => void;
  onClose: () => void;
}

export function CustomFoodSheet({
  customFood,
  initialName = '',
  onSaved,
  onClose,
}: CustomFoodSheetProps): ReactElement {
  const { system } = useServices();
  const saveAndClose = useSaveChanges({ onSaved: onClose });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCustomFoodFormSchema()),
    defaultValues: {
      name: customFood?.name ?? initialName,
      servingGrams: formatAmountInput(customFood?.servingGrams),
      kcalPer100g: formatAmountInput(customFood?.kcalPer100g),
      fatPer100g: formatAmountInput(customFood?.fatPer100g),
      carbohydratePer100g: formatAmountInput(customFood?.carbohydratePer100g),
      fibrePer100g: formatAmountInput(customFood?.fibrePer100g),
      proteinPer100g: formatAmountInput(customFood?.proteinPer100g),
    },
  });

  const saveFood = handleSubmit(async (fields) => {
    const id = customFood?.id ?? system.createId();
    const message = foodText.formatSaved(fields.name);
    if (await saveAndClose([putRecord('customFood', id, fields)], { message }))
      onSaved?.(toFood({ ...fields, id }));
  });

  function removeFood({ id, name }: CustomFood): Promise<boolean> {
    const message = foodText.formatRemoved(name);
    return saveAndClose([deleteRecord('customFood', id)], { message });
  }

  const text = foodText.customFood;
  return (
    <FormSheet
      title={customFood ? text.editTitle : text.createTitle}
      hasUnsavedInput={formState.isDirty}
      onSubmit={saveFood}
      onRemove={customFood && (() => removeFood(customFood))}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={foodText.name} />
      <FormTextField
        control={control}
        name="servingGrams"
        label={text.serving}
        unit={text.servingUnit}
        inputMode="decimal"
      />
      <Divider />
      <View>
        <Typography variant="label" role="heading" color="textSecondary">
          {text.labelHeading}
        </Typography>
        <Typography variant="caption">{text.labelHint}</Typography>
      </View>
      {/* In the order of a UK nutrition label. */}
      <FormNutrientField control={control} name="kcalPer100g" nutrient="kcal" isRequired />
      <AdaptiveRow>
        <FormNutrientField control={control} name="fatPer100g" nutrient="fatG" />
        <FormNutrientField control={control} name="carbohydratePer100g" nutrient="carbohydrateG" />
      </AdaptiveRow>
      <AdaptiveRow>
        <FormNutrientField control={control} name="fibrePer100g" nutrient="fibreG" />
        <FormNutrientField control={control} name="proteinPer100g" nutrient="proteinG" />
      </AdaptiveRow>
    </FormSheet>
  );
}
