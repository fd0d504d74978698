import { getDoseDate } from '@cairnwell/core/medication';
import type { RecordVersion } from '@cairnwell/core/sync';
import { addDays } from '@cairnwell/core/time';
import { createVersion, type SeedContext } from './context';
import { listTakenDoses } from './takenDoses';

const USED_DOSE_COUNT = 2;
const IN_USE_DAY_COUNT = 30;

/** A four-dose pen whose third dose is due today. */
export function generateSupply(context: SeedContext): RecordVersion[] {
  const firstDose = listTakenDoses(context).at(-USED_DOSE_COUNT);
  if (!firstDose) return [];
  const openedDate = getDoseDate(firstDose);
  return [
    createVersion('supplyPack', {
      id: context.createId(),
      updatedAt: firstDose.takenAt,
      createdAt: firstDose.takenAt,
      drugName: firstDose.drugName,
      doseCount: 4,
      openedDate,
      useByDate: addDays(openedDate, IN_USE_DAY_COUNT),
      reorderLeadDays: 7,
    }),
  ];
}
