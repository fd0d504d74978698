import { MEDICINE_FORMS } from '@cairnwell/core/entities';
import { findMedicineByBrand } from '@cairnwell/core/medication';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormOptionField, FormTextField, SurfaceCard, Typography } from '@/design';
import { MedicineField, StrengthField } from '@/features/medication';
import { formatInterval, medicationText, medicineFormNames } from '@/i18n/medication';
import { onboardingText } from '@/i18n/onboarding';
import { DoseDateFields } from './DoseDateFields';
import { SetupStepLayout } from './SetupStepLayout';
import { useAnswersForm } from './useAnswersForm';
import type { SetupFlow } from './useSetupFlow';

const text = onboardingText.medication;

export function MedicationStep({ flow }: { flow: SetupFlow }): ReactElement {
  const form = useAnswersForm('medication', flow);
  const { control, setValue } = form;
  const drugName = useWatch({ control, name: 'drugName' });
  const medicine = findMedicineByBrand(drugName);
  // The last recognised name, because a half-typed one matches no medicine.
  const [previousMedicine, setPreviousMedicine] = useState(medicine);

  function applyMedicineDefaults(nextDrugName: string): void {
    const nextMedicine = findMedicineByBrand(nextDrugName);
    if (!nextMedicine) return;
    setValue('form', nextMedicine.form);
    setValue('intervalDays', String(nextMedicine.intervalDays));
    // Strengths are not comparable between medicines.
    if (previousMedicine && previousMedicine !== nextMedicine) setValue('doseMg', '');
    setPreviousMedicine(nextMedicine);
  }

  return (
    <SetupStepLayout
      flow={flow}
      title={text.title}
      introduction={text.introduction}
      onSubmit={form.handleSubmit(flow.openNextStep)}
    >
      <SurfaceCard>
        <MedicineField control={control} name="drugName" onChangeText={applyMedicineDefaults} />
        {drugName !== '' && <StrengthField control={control} name="doseMg" drugName={drugName} />}
        {medicine && (
          <Typography variant="caption">
            {text.formatRoutine(formatInterval(medicine.intervalDays))}
          </Typography>
        )}
        {drugName !== '' && !medicine && (
          <>
            <FormOptionField
              control={control}
              name="form"
              label={medicationText.plan.form}
              appearance="segments"
              options={MEDICINE_FORMS.map((value) => ({ value, label: medicineFormNames[value] }))}
            />
            <FormTextField
              control={control}
              name="intervalDays"
              label={medicationText.plan.interval}
              inputMode="numeric"
            />
          </>
        )}
      </SurfaceCard>
      {drugName !== '' && <DoseDateFields form={form} />}
    </SetupStepLayout>
  );
}
