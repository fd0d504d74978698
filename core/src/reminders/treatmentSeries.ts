import { formatMedicine, listUpcomingDoses } from '../medication';
import { addDays, toTimestamp, type Timestamp } from '../time';
import type { ReminderSeries } from './allocation';
import { buildDoseOccurrence, getFollowUpStartDate } from './followUps';
import type { Reminder, ReminderSources } from './reminder';
import { getReorderTime } from './reorder';

/** Six weeks of a daily plan. */
const MAX_DOSE_COUNT = 42;
const DOSE_HORIZON_DAYS = 182;
/** A late dose's follow-up, and the seven doses that the watch bridge may schedule by itself. */
const RESERVED_DOSE_COUNT = 8;
const RESERVED_EVENT_COUNT = 3;

function listDoseSeries(sources: ReminderSources, now: Timestamp): ReminderSeries[] {
  const { doseSchedule } = sources;
  if (!doseSchedule) return [];
  const { intervalDays } = doseSchedule.plan;
  const count = Math.min(MAX_DOSE_COUNT, Math.ceil(DOSE_HORIZON_DAYS / intervalDays));
  const startAt = toTimestamp(getFollowUpStartDate(now), '00:00');
  const lateDoses = listUpcomingDoses(doseSchedule, startAt, RESERVED_DOSE_COUNT).filter(
    ({ timestamp }) => timestamp <= now,
  );
  const upcomingDoses = listUpcomingDoses(doseSchedule, now, count + 1);
  const occurrences = [...lateDoses, ...upcomingDoses.slice(0, count)]
    .filter(({ plan }) => plan.remindersOn)
    .map(({ plan, timestamp: dueAt }) =>
      buildDoseOccurrence({ topic: 'dose', dueAt }, [formatMedicine(plan)], sources, now),
    )
    .filter((occurrence) => occurrence.length > 0);
  const isTruncated = upcomingDoses[count]?.plan.remindersOn;
  return [{ occurrences, reservedCount: RESERVED_DOSE_COUNT, isTruncated }];
}

function buildEventSeries(
  subject: Pick<Reminder, 'topic' | 'medicines'>,
  timestamps: readonly Timestamp[],
  now: Timestamp,
): ReminderSeries {
  const occurrences = [...new Set(timestamps)]
    .filter((timestamp) => timestamp > now)
    .sort((first, second) => first - second)
    .map((timestamp): Reminder[] => [
      { ...subject, id: `${subject.topic}-${timestamp}`, trigger: { type: 'date', timestamp } },
    ]);
  return { occurrences, reservedCount: RESERVED_EVENT_COUNT };
}

/** Returns the GLP-1 doses, the reorder date and the appointments, in that order. */
export function listTreatmentSeries(sources: ReminderSources, now: Timestamp): ReminderSeries[] {
  const { profile, doseSchedule, reorderDate, appointments = [] } = sources;
  if (!profile.enabledFeatures.includes('medication')) return [];
  const reorderTimes = doseSchedule && reorderDate ? [getReorderTime(reorderDate)] : [];
  const medicines = doseSchedule && [doseSchedule.plan.drugName];
  const appointmentTimes = appointments.flatMap(({ date, reminderLeadDays }) =>
    reminderLeadDays === null ? [] : getReorderTime(addDays(date, -reminderLeadDays)),
  );
  return [
    ...listDoseSeries(sources, now),
    buildEventSeries({ topic: 'reorder', medicines }, reorderTimes, now),
    buildEventSeries({ topic: 'appointment' }, appointmentTimes, now),
  ];
}
