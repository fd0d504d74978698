import type { MedicineSchedule } from '@cairnwell/core/entities';
import {
  buildMedicineDoseFields,
  buildUnscheduledDoseFields,
  ISO_WEEKDAYS,
  listDueMedicineDoses,
} from '@cairnwell/core/otherMedicines';
import type { RecordVersion } from '@cairnwell/core/sync';
import {
  addDays,
  createEntryTime,
  MINUTE_MS,
  toLocalDate,
  toTimestamp,
} from '@cairnwell/core/time';
import { createVersion, listSeedDates, type SeedContext } from './context';

const SKIP_PROBABILITY = 0.03;
const AS_NEEDED_PROBABILITY = 0.06;

function createSchedule(
  { dayCount, now, createId }: SeedContext,
  fields: Pick<MedicineSchedule, 'name' | 'amount' | 'times'> & Partial<MedicineSchedule>,
): MedicineSchedule {
  const startDate = fields.startDate ?? addDays(toLocalDate(now), -dayCount);
  return {
    id: createId(),
    medicineId: createId(),
    unit: 'mg',
    frequency: 'weekdays',
    weekdays: ISO_WEEKDAYS,
    intervalDays: null,
    anchorDate: null,
    startDate,
    endDate: null,
    remindersOn: fields.times.length > 0,
    createdAt: toTimestamp(startDate),
    updatedAt: toTimestamp(startDate),
    ...fields,
  };
}

export function generateOtherMedicines(context: SeedContext): RecordVersion[] {
  const { dayCount, now, createId, getRandom } = context;
  const metformin = createSchedule(context, { name: 'Metformin', amount: 1000, times: ['18:30'] });
  const paracetamol = createSchedule(context, {
    name: 'Paracetamol',
    amount: 500,
    frequency: 'asNeeded',
    times: [],
    weekdays: [],
  });
  const schedules = [
    metformin,
    createSchedule(context, {
      medicineId: metformin.medicineId,
      name: metformin.name,
      times: metformin.times,
      amount: 500,
      startDate: addDays(toLocalDate(now), -Math.floor(dayCount / 3)),
    }),
    createSchedule(context, { name: 'Levothyroxine', amount: 75, unit: 'mcg', times: ['07:00'] }),
    createSchedule(context, {
      name: 'Evorel Conti',
      amount: 1,
      unit: 'patches',
      times: ['21:00'],
      weekdays: [1, 4],
    }),
    paracetamol,
  ];

  const doses = listSeedDates(context).flatMap((date) => {
    const scheduledDoses = listDueMedicineDoses(schedules, date).map((due) => {
      const loggedAt = due.dueAt + Math.floor(getRandom() * 25) * MINUTE_MS;
      const status =
        getRandom() < SKIP_PROBABILITY && date < toLocalDate(now) ? 'skipped' : 'taken';
      return { id: due.id, ...buildMedicineDoseFields(due, status, loggedAt) };
    });
    if (getRandom() >= AS_NEEDED_PROBABILITY) return scheduledDoses;
    const entryTime = createEntryTime(toTimestamp(date, '15:10'));
    return [
      ...scheduledDoses,
      { id: createId(), ...buildUnscheduledDoseFields(paracetamol, entryTime) },
    ];
  });
  return [
    ...schedules.map((schedule) => createVersion('medicineSchedule', schedule)),
    ...doses
      .filter(({ at }) => at <= now)
      .map((dose) => createVersion('medicineDose', { ...dose, updatedAt: dose.at })),
  ];
}
