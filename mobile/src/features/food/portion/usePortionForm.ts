import type { Food, Portion, PortionSelection } from '@cairnwell/core/catalogue';
import {
  convertCount,
  createPortionFormSchema,
  listPortions,
  stepCount,
  type PortionFormValues,
} from '@cairnwell/core/food';
import { parseTypedNumber } from '@cairnwell/core/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

export interface PortionForm {
  control: Control<PortionFormValues, unknown, PortionSelection>;
  portions: Portion[];
  /** Its count is 0 while the typed text is not a number. */
  typedSelection: PortionSelection;
  validSelection: PortionSelection | undefined;
  countError: string | undefined;
  isDirty: boolean;
  /** The count has been typed or stepped since the portion was chosen. */
  isCountEdited: boolean;
  changeCount: (direction: 1 | -1) => void;
  /** Without `count`, the current amount is converted to `portion`. */
  selectPortion: (portion: Portion, count?: number) => void;
  submitSelection: (onValid: (selection: PortionSelection) => unknown) => Promise<unknown>;
}

export function usePortionForm(food: Food, initialSelection: PortionSelection): PortionForm {
  const portions = listPortions(food);
  const schema = createPortionFormSchema(portions);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      count: String(initialSelection.count),
      portionLabel: initialSelection.portion.label,
    },
  });
  const [count, portionLabel] = useWatch({ control, name: ['count', 'portionLabel'] });
  // The last count that did not come from the keyboard.
  const [assignment, setAssignment] = useState({ count, isStepped: false });
  const validSelection = schema.safeParse({ count, portionLabel }).data;
  const typedSelection = {
    portion: portions.find(({ label }) => label === portionLabel) ?? initialSelection.portion,
    count: parseTypedNumber(count) ?? 0,
  };

  function setCount(nextCount: number, isStepped: boolean): void {
    setAssignment({ count: String(nextCount), isStepped });
    setValue('count', String(nextCount), { shouldDirty: true, shouldValidate: true });
  }

  function selectPortion(portion: Portion, fixedCount?: number): void {
    setValue('portionLabel', portion.label, { shouldDirty: true });
    // A count that was just typed is meant for the measure being chosen: 30, then "g".
    const shouldConvert = validSelection && count === assignment.count;
    const convertedCount = shouldConvert
      ? convertCount(validSelection, portion)
      : typedSelection.count || 1;
    setCount(fixedCount ?? convertedCount, false);
  }

  return {
    control,
    portions,
    typedSelection,
    validSelection,
    countError: formState.errors.count?.message,
    isDirty: formState.isDirty,
    isCountEdited: assignment.isStepped || count !== assignment.count,
    changeCount: (direction) => setCount(stepCount(typedSelection, direction), true),
    selectPortion,
    submitSelection: (onValid) => handleSubmit(onValid)(),
  };
}
