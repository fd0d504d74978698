import type { MedicineDose, MedicineSchedule } from '../../entities';
import { buildMedicineDoseFields, listDueMedicineDoses } from '..';

export function createSchedule(fields: Partial<MedicineSchedule> = {}): MedicineSchedule {
  return {
    id: `${fields.medicineId ?? 'metformin'}-${fields.startDate ?? '2027-03-01'}`,
    updatedAt: 0,
    createdAt: 0,
    medicineId: 'metformin',
    name: 'Metformin',
    amount: 500,
    unit: 'mg',
    frequency: 'weekdays',
    times: ['08:00', '20:00'],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    intervalDays: null,
    anchorDate: null,
    startDate: '2027-03-01',
    endDate: null,
    remindersOn: true,
    ...fields,
  };
}

/** Returns a record of every dose that `schedule` has on `date`, each logged on time. */
export function createDoses(
  schedule: MedicineSchedule,
  date: string,
  status: MedicineDose['status'] = 'taken',
): MedicineDose[] {
  return listDueMedicineDoses([schedule], date).map((due) => ({
    id: due.id,
    updatedAt: 0,
    ...buildMedicineDoseFields(due, status, due.dueAt),
  }));
}
