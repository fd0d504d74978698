import type { MedicineDose, MedicineSchedule } from '../entities';
import { toLocalDate, toLocalTime, type LocalDate, type LocalTime } from '../time';
import { listUnloggedMedicineDoses, type DueMedicineDose } from './dueDoses';

/** The fields that a schedule and a dose share. */
export type MedicineDetails = Pick<MedicineSchedule, 'medicineId' | 'name' | 'amount' | 'unit'>;

/** `id` does not change when the dose is logged. */
export type ChecklistItem = { id: string; time: LocalTime; medicine: MedicineDetails } & (
  { due: DueMedicineDose; dose?: undefined } | { dose: MedicineDose; due?: undefined }
);

/** A scheduled dose counts on its scheduled date, also when it was taken after midnight. */
export function getMedicineDoseDate(dose: MedicineDose): LocalDate {
  return dose.scheduledDate ?? toLocalDate(dose.at, dose.utcOffsetMinutes);
}

/**
 * Returns the logged and unlogged doses of `date`, in an order that logging one does not change.
 * `doses` must cover one day on either side of `date`.
 */
export function listChecklistItems(
  schedules: readonly MedicineSchedule[],
  doses: readonly MedicineDose[],
  date: LocalDate,
): ChecklistItem[] {
  const loggedItems = doses
    .filter((dose) => getMedicineDoseDate(dose) === date)
    .map((dose): ChecklistItem => {
      const time = dose.scheduledTime ?? toLocalTime(dose.at, dose.utcOffsetMinutes);
      return { id: dose.id, time, medicine: dose, dose };
    });
  const unloggedItems = listUnloggedMedicineDoses(schedules, doses, date).map(
    (due): ChecklistItem => ({ id: due.id, time: due.time, medicine: due.schedule, due }),
  );
  const getSortKey = ({ time, medicine, id }: ChecklistItem): string =>
    `${time} ${medicine.name.toLowerCase()} ${id}`;
  return [...loggedItems, ...unloggedItems].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
}
