import { setImmediate } from 'node:timers/promises';
import { doseEntrySchema, getFieldDefaults, type DoseEntry } from '@cairnwell/core/entities';
import { proposeDoseLinks } from '@cairnwell/core/medication';
import type { Write } from '../sync/mergeWrite';
import type { WriteScope, WriteSnapshot } from '../sync/writeQueries';
import { readTreatmentRecords } from './readTreatmentRecords';

/** Covers the largest pack, and bounds the work of one request. */
const MAX_RECORD_COUNTS = { plans: 50, doses: 500, packs: 50 };

/** Returns the dose if `record` is a valid one that omits the link which its status needs. */
function parseUnlinkedDose(record: unknown): DoseEntry | undefined {
  if (typeof record !== 'object' || record === null || !('status' in record)) return undefined;
  if ((record.status === 'skipped' ? 'plannedDate' : 'packId') in record) return undefined;
  return doseEntrySchema.safeParse({ ...getFieldDefaults('doseEntry'), ...record }).data;
}

/** Gives each new dose that omits its `plannedDate` or `packId` the one that the app would propose. */
export async function addDoseLinks(
  scope: WriteScope,
  snapshot: WriteSnapshot,
  writes: readonly Write[],
): Promise<readonly Write[]> {
  if (scope.entity !== 'doseEntry') return writes;
  const knownIds = new Set(snapshot.versions.map(({ id }) => id));
  const unlinkedDoses = writes.map(({ id, record }) => {
    const dose = knownIds.has(id) ? undefined : parseUnlinkedDose(record);
    knownIds.add(id);
    return dose;
  });
  if (!unlinkedDoses.some(Boolean)) return writes;

  const records = await readTreatmentRecords(scope, MAX_RECORD_COUNTS);
  const doses = [...records.doses];
  const linkedWrites = [...writes];
  for (const [index, write] of writes.entries()) {
    const dose = unlinkedDoses[index];
    if (!dose) continue;
    const { plannedDate, packId } = proposeDoseLinks({ ...records, doses }, dose);
    const record = { ...dose, plannedDate, packId };
    doses.push(record);
    linkedWrites[index] = { ...write, record };
    // A full batch would otherwise block every other request for hundreds of milliseconds.
    await setImmediate();
  }
  return linkedWrites;
}
