import type { EntityFields } from '@cairnwell/core/entities';
import { createRecord, type RecordChange } from '@/data';

/** Sets `createdAt`, by which "Undo last" finds the drink even when it is backdated. */
export function createWaterRecord(fields: EntityFields<'waterEntry'>): RecordChange {
  return createRecord('waterEntry', { ...fields, createdAt: Date.now() });
}
