import type { MedicineForm } from '@cairnwell/core/entities';
import { formatMedicine, getScheduleStatus } from '@cairnwell/core/medication';
import { useFutureRecords, useNow } from '@/data';
import type { LabelledAction } from '@/design';
import { commonText, joinDetails } from '@/i18n/common';
import { medicationText } from '@/i18n/medication';
import { describeSchedule } from './describeSchedule';
import { checkDoseAction, logDoseAction, setUpPlanAction } from './medicationActions';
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
  const hasFutureDose = useFutureRecords('doseEntry').length > 0;
  if (isLoading) return { headline: commonText.loading, action: logDoseAction };
  if (!schedule) {
    const { title, summary } = medicationText.noPlan;
    return { headline: title, detail: summary, action: setUpPlanAction };
  }
  const { headline, countdown, note } = describeSchedule(schedule, now);
  const { futureDoseHeadline, futureDoseNote } = medicationText.schedule;
  // The future-dated dose may be the one that seems to be missing.
  const isOverdueDoubtful = hasFutureDose && getScheduleStatus(schedule, now) === 'overdue';
  return {
    headline: isOverdueDoubtful ? futureDoseHeadline : headline,
    detail: joinDetails(formatMedicine(schedule.plan), countdown),
    note: hasFutureDose ? futureDoseNote : note,
    form: schedule.plan.form,
    action: isOverdueDoubtful ? checkDoseAction : logDoseAction,
  };
}
