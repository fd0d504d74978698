import { deriveRecordId, type EntityFields } from '../entities';
import {
  buildDoseFields,
  calculateSchedule,
  findNearbyDose,
  getCountedDate,
  listUpcomingDoses,
  type TreatmentRecords,
} from '../medication';
import {
  buildMedicineDoseFields,
  listDueMedicineDoses,
  MAX_OVERNIGHT_DELAY_MS,
} from '../otherMedicines/dueDoses';
import { createEntryTime, toLocalDate, toTimestamp, type Timestamp } from '../time';
import { listCoveredDoses } from './medicineSeries';
import type { OtherMedicineRecords } from './reminder';
import type { DoseNotification } from './reminderId';

export interface TakenResolution<Entity extends 'doseEntry' | 'medicineDose'> {
  /** The app cannot know which dose was taken, or when, so the user confirms it in the form. */
  needsReview: boolean;
  /** Empty with `needsReview`, and for a reminder that is already logged. */
  records: { id: string; fields: EntityFields<Entity> }[];
}

function isStale({ dueAt }: DoseNotification, now: Timestamp): boolean {
  if (toLocalDate(dueAt) === toLocalDate(now)) return false;
  return now < dueAt || now - dueAt > MAX_OVERNIGHT_DELAY_MS;
}

/** Decides what Taken does on a GLP-1 reminder. A dose close to another is left to the form's check. */
export function resolveTakenDose(
  notification: DoseNotification,
  records: TreatmentRecords,
  now: Timestamp,
): TakenResolution<'doseEntry'> {
  const { plans, doses } = records;
  const date = toLocalDate(notification.dueAt);
  const schedule = calculateSchedule(plans, doses, date);
  const [planned] = schedule ? listUpcomingDoses(schedule, toTimestamp(date, '00:00') - 1, 1) : [];
  if (planned?.date !== date) {
    const isLogged = doses.some((dose) => getCountedDate(dose) === date);
    return { needsReview: !isLogged, records: [] };
  }
  if (isStale(notification, now) || findNearbyDose(plans, doses, now))
    return { needsReview: true, records: [] };
  const { id: planId, drugName, doseMg } = planned.plan;
  const fields = buildDoseFields(
    records,
    { drugName, doseMg, entryTime: createEntryTime(now) },
    now,
  );
  // Two phones that answer the same notification write the same record.
  const id = deriveRecordId('doseEntry', planId, notification.id);
  return { needsReview: false, records: [{ id, fields }] };
}

/** Decides what Taken does on a reminder of other medicines. It covers only the unlogged ones. */
export function resolveTakenMedicines(
  notification: DoseNotification,
  records: OtherMedicineRecords,
  now: Timestamp,
): TakenResolution<'medicineDose'> {
  const { dueAt, triggerAt } = notification;
  const coveredDoses = listCoveredDoses(records, dueAt);
  if (coveredDoses.length === 0) {
    const isScheduled = listDueMedicineDoses(records.schedules, toLocalDate(dueAt)).some(
      (due) => due.dueAt === dueAt && due.schedule.remindersOn,
    );
    return { needsReview: !isScheduled, records: [] };
  }
  const dueAgainIds = [...new Set([toLocalDate(dueAt), toLocalDate(now)])]
    .flatMap((date) => listDueMedicineDoses(records.schedules, date))
    .filter((due) => due.dueAt > dueAt && due.dueAt <= now)
    .map(({ schedule }) => schedule.medicineId);
  const isSuperseded = coveredDoses.some(
    ({ schedule }) => schedule.createdAt > triggerAt || dueAgainIds.includes(schedule.medicineId),
  );
  if (isSuperseded || isStale(notification, now)) return { needsReview: true, records: [] };
  return {
    needsReview: false,
    records: coveredDoses.map((due) => ({
      id: due.id,
      fields: buildMedicineDoseFields(due, 'taken', now),
    })),
  };
}
