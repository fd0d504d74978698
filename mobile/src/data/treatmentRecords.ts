import type { TreatmentRecords } from '@cairnwell/core/medication';
import type { LocalStore } from './store/localStore';
import { readRecords } from './store/queries';

/** Reads what `proposeDoseLinks` needs. It loads every dose, so it is not for the launch path. */
export async function readTreatmentRecords(store: LocalStore): Promise<TreatmentRecords> {
  return {
    plans: await readRecords(store, 'medicationPlan'),
    doses: await readRecords(store, 'doseEntry'),
    packs: await readRecords(store, 'supplyPack'),
  };
}
