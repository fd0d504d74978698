import type { WeightUnit } from '@cairnwell/core/entities';
import { convertProfileDetailsInput, convertWeightInput } from '@cairnwell/core/profile';
import { useEffect, type ReactElement } from 'react';
import { useToday } from '@/data';
import { OptionGroup, SurfaceCard } from '@/design';
import { FormDateField, FormWeightField } from '@/features/common';
import { onboardingText } from '@/i18n/onboarding';
import { bodyUnitOptions, profileText } from '@/i18n/profile';
import { SetupStepLayout } from './SetupStepLayout';
import { useAnswersForm } from './useAnswersForm';
import type { SetupFlow } from './useSetupFlow';

const text = onboardingText.weight;

export function WeightStep({ flow }: { flow: SetupFlow }): ReactElement {
  const today = useToday();
  const { details } = flow.draft;
  const { weightUnit } = details;
  const { control, setFocus, ...form } = useAnswersForm('weight', flow);
  useEffect(() => setFocus('weight'), [setFocus, weightUnit]);

  function changeUnit(nextUnit: WeightUnit): void {
    for (const name of ['weight', 'startingWeight'] as const)
      form.setValue(name, convertWeightInput(form.getValues(name), weightUnit, nextUnit));
    form.clearErrors();
    flow.updateDraft({ details: convertProfileDetailsInput(details, nextUnit) });
  }

  return (
    <SetupStepLayout
      flow={flow}
      title={text.title}
      introduction={text.introduction}
      onSubmit={form.handleSubmit(flow.openNextStep)}
    >
      <SurfaceCard>
        <OptionGroup
          label={profileText.units}
          appearance="segments"
          options={bodyUnitOptions}
          value={weightUnit}
          onChange={changeUnit}
        />
        <FormWeightField control={control} name="weight" label={text.today} unit={weightUnit} />
      </SurfaceCard>
      <SurfaceCard>
        <FormWeightField
          control={control}
          name="startingWeight"
          label={text.starting}
          hint={text.startingHint}
          unit={weightUnit}
        />
        <FormDateField
          control={control}
          name="progressStartDate"
          label={onboardingText.startDate}
          today={today}
          maximumDate={today}
        />
      </SurfaceCard>
    </SetupStepLayout>
  );
}
