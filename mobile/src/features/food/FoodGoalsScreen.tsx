import { PROFILE_ID } from '@cairnwell/core/entities';
import { createFoodGoalsFormSchema } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { patchRecord, useProfile } from '@/data';
import { ActionButton, NoticeBanner, ScreenLayout, SurfaceCard } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { formatAmountInput } from './formatting';
import { FormNutrientField } from './FormNutrientField';

export function FoodGoalsScreen(): ReactElement {
  const profile = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFoodGoalsFormSchema()),
    defaultValues: {
      kcalGoal: formatAmountInput(profile.kcalGoal),
      proteinGoalG: formatAmountInput(profile.proteinGoalG),
      fibreGoalG: formatAmountInput(profile.fibreGoalG),
    },
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const saveGoals = handleSubmit((goals) =>
    saveAndClose([patchRecord('profile', PROFILE_ID, goals)], { message: foodText.goals.updated }),
  );
  return (
    <ScreenLayout
      title={foodText.goals.title}
      footer={<ActionButton label={commonText.save} onPress={saveGoals} />}
    >
      <NoticeBanner message={foodText.goals.hint} />
      <SurfaceCard>
        <FormNutrientField control={control} name="kcalGoal" nutrient="kcal" />
        <FormNutrientField control={control} name="proteinGoalG" nutrient="proteinG" />
        <FormNutrientField control={control} name="fibreGoalG" nutrient="fibreG" />
      </SurfaceCard>
    </ScreenLayout>
  );
}
