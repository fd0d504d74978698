import { MEDICINE_FORMS, type DoseEntry } from '@cairnwell/core/entities';
import { findPeriodOnDate, listPlanPeriods } from '@cairnwell/core/medication';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  FormOptionField,
  IconButton,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
} from '@/design';
import { FormDateField } from '@/features/common';
import { medicationText, medicineFormNames } from '@/i18n/medication';
import { describeLastDose } from '../describeTreatment';
import { MedicineField } from '../MedicineField';
import { StrengthField } from '../StrengthField';
import { PlanScheduleFields } from './PlanScheduleFields';
import { usePlanForm } from './usePlanForm';

const text = medicationText.plan;

interface PlanFormProps {
  planId: string | undefined;
  doses: readonly DoseEntry[];
}

export function PlanForm({ planId, doses }: PlanFormProps): ReactElement {
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const periods = listPlanPeriods(plans);
  const currentPeriod = findPeriodOnDate(periods, today);
  // A plan that has not started has no past to keep, so it is corrected.
  const [openedPeriod] = useState(() =>
    periods.find(({ plan, startDate }) =>
      planId ? plan.id === planId : !currentPeriod && startDate > today,
    ),
  );
  const [correctedPeriod, setCorrectedPeriod] = useState(openedPeriod);
  const { control, drugName, isReplacingPlan, ...form } = usePlanForm({
    plans,
    doses,
    correctedPeriod,
    today,
  });
  const lastDose = doses.findLast(({ status }) => status === 'taken');
  const isChange = currentPeriod !== undefined && !correctedPeriod && !isReplacingPlan;
  const isLastDoseRelevant = correctedPeriod ? correctedPeriod === periods.at(-1) : !isChange;

  function setIsCorrection(isCorrection: boolean): void {
    const period = isCorrection ? currentPeriod : undefined;
    setCorrectedPeriod(period);
    form.setStartDate(
      period?.startDate ?? (drugName === currentPeriod?.plan.drugName ? today : null),
    );
  }

  return (
    <ScreenLayout
      title={planId ? text.correctionTitle : text.title}
      headerIconButton={
        openedPeriod && (
          <IconButton
            label={text.remove}
            icon={Trash}
            color="error"
            onPress={() => form.removePeriod(openedPeriod.plan.id)}
          />
        )
      }
      footer={<ActionButton label={text.save} onPress={form.submitForm} />}
    >
      <NoticeBanner message={medicationText.clinicianBanner} />
      <SurfaceCard>
        {periods.length === 0 && lastDose && <NoticeBanner message={text.prefilledHint} />}
        <MedicineField
          control={control}
          name="drugName"
          onChangeText={form.applyMedicineDefaults}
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
          options={MEDICINE_FORMS.map((value) => ({ value, label: medicineFormNames[value] }))}
        />
      </SurfaceCard>
      <PlanScheduleFields control={control}>
        {lastDose && isLastDoseRelevant && (
          <NoticeBanner message={describeLastDose(lastDose, today)} />
        )}
        <FormDateField
          control={control}
          name="startDate"
          label={isChange ? text.changeDate : text.startDate}
          hint={isChange ? text.changeHint : undefined}
          today={today}
        />
        {openedPeriod?.plan.active === false && (
          <FormDateField control={control} name="endDate" label={text.endDate} today={today} />
        )}
      </PlanScheduleFields>
      {currentPeriod && !openedPeriod && (
        <RowGroup>
          <SwitchRow
            {...text.correction}
            value={correctedPeriod !== undefined}
            onChange={setIsCorrection}
          />
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
