import {
  buildMealItem,
  createMetricSelection,
  formatSelection,
  type Food,
  type Portion,
  type PortionSelection,
} from '@cairnwell/core/catalogue';
import type { MealItem } from '@cairnwell/core/entities';
import {
  convertCount,
  createPortionFormSchema,
  isMetricPortion,
  listPortions,
  restoreSelection,
  stepCount,
  type WeighedMealItem,
} from '@cairnwell/core/food';
import { parseTypedNumber } from '@cairnwell/core/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, fontFamilies, FormTextField, IconButton, OptionGroup, spaces } from '@/design';
import { foodText } from '@/i18n/food';
import { FormSheet } from '../FormSheet';
import type { ItemSheetProps } from './itemSheetProps';
import { NutritionPanel } from './NutritionPanel';

interface PortionSheetProps extends ItemSheetProps {
  item: WeighedMealItem;
  food: Food;
}

/** Returns "slice (36 g)" or "g". */
function formatMeasure(food: Food, portion: Portion): string {
  if (isMetricPortion(portion)) return portion.label;
  return `${portion.label} (${formatSelection(createMetricSelection(food, portion.grams))})`;
}

export function PortionSheet({
  item,
  food,
  hasUnsavedInput,
  onSubmit,
  children,
  ...sheetProps
}: PortionSheetProps): ReactElement {
  const portions = listPortions(food);
  const initialSelection = restoreSelection(food, item);
  const schema = createPortionFormSchema(portions);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      count: String(initialSelection.count),
      portionLabel: initialSelection.portion.label,
    },
  });
  const { isDirty, errors } = formState;
  const [count, portionLabel] = useWatch({ control, name: ['count', 'portionLabel'] });
  // The last count that did not come from the keyboard.
  const [assignedCount, setAssignedCount] = useState(count);
  const validSelection = schema.safeParse({ count, portionLabel }).data;
  const typedSelection = {
    portion: portions.find(({ label }) => label === portionLabel) ?? initialSelection.portion,
    count: parseTypedNumber(count) ?? 0,
  };

  /** An unchanged portion keeps the figures with which it was logged. */
  function buildItem(selection: PortionSelection): MealItem {
    const isUnchanged =
      selection.count === initialSelection.count &&
      selection.portion.label === initialSelection.portion.label;
    return isUnchanged ? item : buildMealItem(food, selection);
  }

  function setCount(nextCount: number): void {
    setAssignedCount(String(nextCount));
    setValue('count', String(nextCount), { shouldDirty: true, shouldValidate: true });
  }

  function selectPortion(portion: Portion): void {
    setValue('portionLabel', portion.label, { shouldDirty: true });
    // A count that was just typed is meant for the measure being chosen: 30, then "g".
    const shouldConvert = validSelection && count === assignedCount;
    setCount(shouldConvert ? convertCount(validSelection, portion) : typedSelection.count || 1);
  }

  return (
    <FormSheet
      {...sheetProps}
      title={item.name}
      hasUnsavedInput={isDirty || hasUnsavedInput}
      onSubmit={handleSubmit((selection) => onSubmit(buildItem(selection)))}
    >
      <NutritionPanel item={validSelection && buildItem(validSelection)} />
      <FieldFrame label={foodText.portion.amount} error={errors.count?.message}>
        <View style={styles.stepper}>
          <IconButton
            label={foodText.portion.decrease}
            icon={Minus}
            isRepeatable
            isTonal
            onPress={() => setCount(stepCount(typedSelection, -1))}
          />
          <View style={styles.field}>
            <FormTextField
              control={control}
              name="count"
              label={foodText.portion.amount}
              isLabelHidden
              error={undefined}
              isInvalid={Boolean(errors.count)}
              inputMode="decimal"
              selectTextOnFocus
              style={styles.input}
            />
          </View>
          <IconButton
            label={foodText.portion.increase}
            icon={Plus}
            isRepeatable
            isTonal
            onPress={() => setCount(stepCount(typedSelection, 1))}
          />
        </View>
      </FieldFrame>
      <OptionGroup
        label={foodText.portion.measure}
        options={portions.map((portion) => ({
          value: portion,
          label: formatMeasure(food, portion),
        }))}
        value={typedSelection.portion}
        onChange={selectPortion}
      />
      {children}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spaces.md },
  field: { flex: 1 },
  input: { textAlign: 'center', fontFamily: fontFamilies.bold },
});
