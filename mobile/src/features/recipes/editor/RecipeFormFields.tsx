import {
  buildDefaultItem,
  recipeYieldSchema,
  toPrivateRecipeFood,
  type RecipeFormValues,
} from '@cairnwell/core/recipes';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { AdaptiveRow, FieldFrame, FormTextField, SurfaceCard } from '@/design';
import { foodText } from '@/i18n/food';
import { recipesText } from '@/i18n/recipes';
import { ServingCard } from '../ServingCard';
import { IngredientsField } from './IngredientsField';

interface RecipeFormFieldsProps<Output> {
  control: Control<RecipeFormValues, unknown, Output>;
  isPrivate?: boolean;
}

/** The editor of both private and shared recipes, with a preview of the figures. */
export function RecipeFormFields<Output>({
  control,
  isPrivate = false,
}: RecipeFormFieldsProps<Output>): ReactElement {
  const text = recipesText.form;
  const {
    field: { ref, value: ingredients, onChange: setIngredients },
    fieldState,
  } = useController({ control, name: 'ingredients' });
  const [servingCount, cookedGrams] = useWatch({ control, name: ['servingCount', 'cookedGrams'] });
  const recipeYield = recipeYieldSchema.safeParse({ servingCount, cookedGrams, ingredients }).data;
  const food = recipeYield && toPrivateRecipeFood({ id: '', title: '', ...recipeYield }, []);
  return (
    <>
      <SurfaceCard>
        <FormTextField control={control} name="title" label={text.title} />
        <FieldFrame hint={isPrivate ? text.yieldHint : undefined}>
          <AdaptiveRow>
            <FormTextField
              control={control}
              name="servingCount"
              label={text.servingCount}
              inputMode="numeric"
              selectTextOnFocus
            />
            {isPrivate && (
              <FormTextField
                control={control}
                name="cookedGrams"
                label={text.cookedWeight}
                unit="g"
                placeholder={foodText.optional}
                inputMode="decimal"
              />
            )}
          </AdaptiveRow>
        </FieldFrame>
        <IngredientsField
          ref={ref}
          items={ingredients}
          error={fieldState.error?.message}
          onChange={setIngredients}
        />
      </SurfaceCard>
      {food && <ServingCard serving={buildDefaultItem(food)} />}
      <SurfaceCard>
        <FormTextField
          control={control}
          name="textIngredients"
          label={text.textIngredients}
          placeholder={foodText.optional}
          hint={text.textIngredientsHint}
          multiline
        />
        <FormTextField
          control={control}
          name="steps"
          label={recipesText.details.method}
          placeholder={isPrivate ? foodText.optional : undefined}
          hint={text.stepsHint}
          multiline
        />
      </SurfaceCard>
    </>
  );
}
