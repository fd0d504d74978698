import { MEDICINE_FORMS } from '@cairnwell/core/entities';
import { UK_MEDICINES } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { ActionButton, FormOptionField, NoticeBanner, ScreenLayout, SurfaceCard } from '@/design';
import { medicationText, medicineFormNames } from '@/i18n/medication';
import { ShortcutTextField } from '../ShortcutTextField';
import { StrengthField } from '../StrengthField';
import { PlanScheduleFields } from './PlanScheduleFields';
import { usePlanForm } from './usePlanForm';

const text = medicationText.plan;

export function PlanEditorScreen(): ReactElement {
  const today = useToday();
  const { control, drugName, isReplacingPlan, applyMedicineDefaults, submitForm } =
    usePlanForm(today);
  return (
    <ScreenLayout
      title={text.title}
      footer={<ActionButton label={text.save} onPress={submitForm} />}
    >
      <NoticeBanner message={medicationText.clinicianBanner} />
      <SurfaceCard>
        <ShortcutTextField
          control={control}
          name="drugName"
          label={text.medicineName}
          placeholder={text.medicinePlaceholder}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={applyMedicineDefaults}
          shortcutsLabel={text.medicineShortcuts}
          shortcuts={UK_MEDICINES.map(({ brand }) => ({ value: brand, label: brand }))}
        />
        {isReplacingPlan && <NoticeBanner message={text.newPlanHint} />}
      </SurfaceCard>
      <SurfaceCard>
        <StrengthField control={control} name="doseMg" drugName={drugName} />
        <FormOptionField
          control={control}
          name="form"
          label={text.form}
          appearance="segments"
          options={MEDICINE_FORMS.map((form) => ({ value: form, label: medicineFormNames[form] }))}
        />
      </SurfaceCard>
      <PlanScheduleFields control={control} today={today} />
    </ScreenLayout>
  );
}
