import { FOOD_KINDS, type CustomFoodFormValues } from '@cairnwell/core/food';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { AdaptiveRow, Divider, FormOptionField, FormTextField, Typography } from '@/design';
import { foodText } from '@/i18n/food';
import { FormNutrientField } from '../FormNutrientField';

const KIND_OPTIONS = FOOD_KINDS.map((value) => ({
  value,
  label: foodText.customFood.kinds[value],
}));

export function LabelFields<Output>({
  control,
}: {
  control: Control<CustomFoodFormValues, unknown, Output>;
}): ReactElement {
  const unit = useWatch({ control, name: 'kind' }) === 'food' ? 'g' : 'ml';
  const amountProps = {
    control,
    unit,
    placeholder: foodText.optional,
    inputMode: 'decimal',
  } as const;
  const text = foodText.customFood;
  return (
    <>
      <FormTextField control={control} name="name" label={foodText.name} />
      <FormTextField
        control={control}
        name="brand"
        label={text.brand}
        placeholder={foodText.optional}
      />
      <FormOptionField
        control={control}
        name="kind"
        label={text.kind}
        appearance="segments"
        options={KIND_OPTIONS}
      />
      <AdaptiveRow>
        <FormTextField {...amountProps} name="servingGrams" label={text.serving} />
        <FormTextField {...amountProps} name="packGrams" label={text.pack} />
      </AdaptiveRow>
      <Divider />
      <View>
        <Typography variant="label" role="heading" color="textSecondary">
          {text.formatLabelHeading(unit)}
        </Typography>
        <Typography variant="caption">{text.labelHint}</Typography>
      </View>
      {/* In the order of a UK nutrition label. */}
      <AdaptiveRow>
        <FormNutrientField control={control} name="kcalPer100g" nutrient="kcal" isRequired />
        <FormTextField
          control={control}
          name="kjPer100g"
          label={text.kilojoules}
          unit="kJ"
          inputMode="decimal"
        />
      </AdaptiveRow>
      <AdaptiveRow>
        <FormNutrientField control={control} name="fatPer100g" nutrient="fatG" />
        <FormNutrientField control={control} name="carbohydratePer100g" nutrient="carbohydrateG" />
      </AdaptiveRow>
      <AdaptiveRow>
        <FormNutrientField control={control} name="fibrePer100g" nutrient="fibreG" />
        <FormNutrientField control={control} name="proteinPer100g" nutrient="proteinG" />
      </AdaptiveRow>
    </>
  );
}
