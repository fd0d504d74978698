import type { MedicineForm } from '@cairnwell/core/entities';
import { formatMedicine } from '@cairnwell/core/medication';
import { useNow } from '@/data';
import type { LabelledAction } from '@/design';
import { commonText, joinDetails } from '@/i18n/common';
import { medicationText } from '@/i18n/medication';
import { describeSchedule } from './describeSchedule';
import { logDoseAction, setUpPlanAction } from './medicationActions';
import { useDoseSchedule } from './useDoseSchedule';

interface NextDoseSummary {
  headline: string;
  detail?: string;
  note?: string;
  form?: MedicineForm;
  action: LabelledAction;
}

export function useNextDoseSummary(): NextDoseSummary {
  const { schedule, isLoading } = useDoseSchedule();
  const now = useNow();
  if (isLoading) return { headline: commonText.loading, action: logDoseAction };
  if (!schedule) {
    const { title, summary } = medicationText.noPlan;
    return { headline: title, detail: summary, action: setUpPlanAction };
  }
  const { headline, countdown, note } = describeSchedule(schedule, now);
  return {
    headline,
    detail: joinDetails(formatMedicine(schedule.plan), countdown),
    note,
    form: schedule.plan.form,
    action: logDoseAction,
  };
}
