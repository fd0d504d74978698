import {
  formatMedicine,
  getDoseDate,
  getDoseForm,
  getScheduleStatus,
  isStartDateUnconfirmed,
  listTreatmentBreaks,
} from '@cairnwell/core/medication';
import { formatFullDate, toLocalDate, toLocalTime } from '@cairnwell/core/time';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { LucideIcon } from 'lucide-react-native';
import { useFutureRecords, useNow, useProfile, useRecords } from '@/data';
import { discreetDoseIcon, type LabelledAction } from '@/design';
import { commonText, joinDetails } from '@/i18n/common';
import { medicationText } from '@/i18n/medication';
import { treatmentText } from '@/i18n/treatment';
import { describeNextDose, describeSchedule } from './describeSchedule';
import { describeLastDose, describeStop } from './describeTreatment';
import {
  checkDoseAction,
  createCheckStartAction,
  logDoseAction,
  resumeAction,
  setUpPlanAction,
} from './medicationActions';
import { medicineFormIcons } from './medicineFormIcons';
import { useDoseSchedule } from './useDoseSchedule';

const text = medicationText.schedule;

interface NextDoseSummary {
  title: string;
  headline: string;
  detail?: string;
  note?: string;
  /** Replaces `detail` in discreet mode. No other field names the medicine. */
  discreetDetail?: string;
  icon?: LucideIcon;
  isTakenToday?: true;
  isLastDoseDouble?: boolean;
  /** Absent when there is nothing to do. */
  action?: LabelledAction;
}

export function useNextDoseSummary(): NextDoseSummary {
  const { schedule, lastDose, isLastDoseDouble, isLoading } = useDoseSchedule();
  const plans = useRecords('medicationPlan').records;
  const now = useNow();
  const today = toLocalDate(now);
  const hasFutureDose = useFutureRecords('doseEntry').length > 0;
  if (isLoading) return { title: text.title, headline: commonText.loading, action: logDoseAction };

  const startCheck = schedule &&
    isStartDateUnconfirmed(schedule, lastDose) && {
      note: text.checkStartNote,
      action: createCheckStartAction(schedule.plan.id),
    };
  const prompts = {
    isLastDoseDouble,
    ...(hasFutureDose && { note: text.futureDoseNote }),
    ...startCheck,
  };
  const lastBreak = listTreatmentBreaks(plans).at(-1);
  const stopHeadline = lastBreak && describeStop(lastBreak, today);
  const lastIcon = lastDose && medicineFormIcons[getDoseForm(lastDose, plans)];
  if (lastDose && getDoseDate(lastDose) === today && (schedule || lastBreak)) {
    const time = lastDose.hasTime ? toLocalTime(lastDose.takenAt, lastDose.utcOffsetMinutes) : null;
    const nextDetail = schedule ? describeNextDose(schedule, today) : stopHeadline;
    return {
      title: text.doseTitle,
      headline: text.formatTakenToday(time),
      detail: joinDetails(formatMedicine(lastDose), nextDetail),
      discreetDetail: nextDetail,
      icon: lastIcon,
      isTakenToday: true,
      ...prompts,
    };
  }
  if (schedule) {
    const { headline, countdown, note } = describeSchedule(schedule, now);
    // The future-dated dose may be the one that seems to be missing.
    const isOverdueDoubtful = hasFutureDose && getScheduleStatus(schedule, now) === 'overdue';
    return {
      title: text.title,
      headline: isOverdueDoubtful ? text.futureDoseHeadline : headline,
      detail: joinDetails(formatMedicine(schedule.plan), countdown),
      note,
      discreetDetail: countdown,
      icon: medicineFormIcons[schedule.plan.form],
      action: isOverdueDoubtful ? checkDoseAction : logDoseAction,
      ...prompts,
    };
  }
  if (stopHeadline) {
    return {
      title: text.doseTitle,
      headline: stopHeadline,
      detail: lastDose && describeLastDose(lastDose, today),
      discreetDetail:
        lastDose && treatmentText.formatLastDoseDate(formatFullDate(getDoseDate(lastDose), today)),
      icon: lastIcon,
      action:
        lastBreak.reason === 'paused' && lastBreak.startDate <= today ? resumeAction : undefined,
    };
  }
  const { title, summary } = medicationText.noPlan;
  return { title: text.title, headline: title, detail: summary, action: setUpPlanAction };
}

/** The summary for Home, which has no dose log to flag a double dose, and follows discreet mode. */
export function useHomeDoseSummary(): NextDoseSummary {
  const { isLastDoseDouble, ...baseSummary } = useNextDoseSummary();
  const summary = {
    ...baseSummary,
    note: baseSummary.note ?? (isLastDoseDouble ? text.doubleDoseNote : undefined),
  };
  if (!useProfile().discreetMode) return summary;
  const detail = summary.discreetDetail && upperFirst(summary.discreetDetail);
  return { ...summary, detail, icon: discreetDoseIcon };
}
