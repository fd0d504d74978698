// The expected result of a schedule. It imports no product code, so it shares no fault with it.

export type ModelRecord = { id: string; updatedAt: number } & Record<string, unknown>;

/** A write that a device has stored. Null `fields` is a deletion. */
export interface ModelWrite {
  entity: string;
  id: string;
  updatedAt: number;
  fields: Record<string, unknown> | null;
  /** The record that the device held before the write. */
  previous: ModelRecord | null;
}

export const SIMULATED_TABLE_NAMES = {
  profile: 'profiles',
  customFood: 'custom_foods',
  importBatch: 'import_batches',
  weightReading: 'weight_readings',
  waterEntry: 'water_entries',
  wellbeingCheckin: 'wellbeing_checkins',
};

/**
 * Returns the permitted final states of `id`, where null is absence. The result depends only on the
 * set of `writes`, not on their order, and has several entries only when `updatedAt` values tie.
 */
export function listPermittedStates(writes: ModelWrite[], id: string): (ModelRecord | null)[] {
  const undoWrites = writes.filter(({ fields }) => fields?.status === 'undone');
  let candidates = undoWrites.filter((write) => write.id === id);
  if (candidates.length === 0) {
    const history = writes.filter((write) => write.id === id);
    const isDeleted = history.some(
      ({ fields }) =>
        !fields || undoWrites.some((undoWrite) => undoWrite.id === fields.importBatchId),
    );
    if (isDeleted || history.length === 0) return [null];
    const latestUpdatedAt = Math.max(...history.map((write) => write.updatedAt));
    candidates = history.filter((write) => write.updatedAt === latestUpdatedAt);
  }
  return candidates.map(({ fields, updatedAt }) => fields && { ...fields, id, updatedAt });
}
