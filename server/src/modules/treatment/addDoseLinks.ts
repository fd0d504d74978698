import { doseEntrySchema, getFieldDefaults, type DoseEntry } from '@cairnwell/core/entities';
import { proposeDoseLinks } from '@cairnwell/core/medication';
import type { Write } from '../sync/mergeWrite';
import type { WriteScope, WriteSnapshot } from '../sync/writeQueries';
import { readTreatmentRecords } from './readTreatmentRecords';

/** Covers the largest pack, and bounds the work of one request. */
const MAX_RECORD_COUNT = 500;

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

  const records = await readTreatmentRecords(scope, MAX_RECORD_COUNT);
  const doses = [...records.doses];
  return writes.map((write, index) => {
    const dose = unlinkedDoses[index];
    if (!dose) return write;
    const { plannedDate, packId } = proposeDoseLinks({ ...records, doses }, dose);
    const record = { ...dose, plannedDate, packId };
    doses.push(record);
    return { ...write, record };
  });
}
