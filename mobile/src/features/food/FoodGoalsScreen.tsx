import { PROFILE_ID } from '@cairnwell/core/entities';
import { createFoodGoalsFormSchema } from '@cairnwell/core/food';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { editRecord, useProfile } from '@/data';
import { ActionButton, NoticeBanner, ScreenLayout, SurfaceCard } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { formatAmountInput } from './formatting';
import { FormNutrientField } from './FormNutrientField';

export function FoodGoalsScreen(): ReactElement {
  const [initialProfile] = useState(useProfile());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFoodGoalsFormSchema(initialProfile.kcalGoal)),
    defaultValues: {
      kcalGoal: formatAmountInput(initialProfile.kcalGoal),
      proteinGoalG: formatAmountInput(initialProfile.proteinGoalG),
      fibreGoalG: formatAmountInput(initialProfile.fibreGoalG),
    },
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const saveGoals = handleSubmit((goals) =>
    saveAndClose([editRecord('profile', PROFILE_ID, initialProfile, goals)], {
      message: foodText.goals.updated,
    }),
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
