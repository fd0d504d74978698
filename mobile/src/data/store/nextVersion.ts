import { entityRegistry, getFieldDefaults } from '@cairnwell/core/entities';
import {
  applyFieldEdit,
  getFieldStamps,
  getNextStamp,
  hasSeenStamps,
  isFinalTombstone,
  mergeVersions,
  restampLatestEdit,
  restoreUnknownValues,
  stampChangedFields,
  toKnownRecord,
  type FieldStamps,
  type FieldValues,
  type RecordVersion,
} from '@cairnwell/core/sync';
import type { RecordChange } from './recordChanges';

type RecordWrite = Exclude<RecordChange, { type: 'delete' }>;

/** The record was deleted, usually on another device, before this edit was committed. */
export class RecordDeletedError extends Error {
  override readonly name = 'RecordDeletedError';
}

/** Returns the fields after `change`, with only the enum values that this release knows. */
function buildFields(
  change: RecordWrite,
  current: RecordVersion | undefined,
  updatedAt: number,
): FieldValues {
  const { entity } = change;
  const defaults = getFieldDefaults(entity);
  const readFields = (record: FieldValues | null | undefined): FieldValues =>
    toKnownRecord(entity, { ...defaults, ...record });

  switch (change.type) {
    case 'create':
    case 'put':
    case 'insert':
      return { ...defaults, ...change.fields };
    case 'patch':
      return { ...readFields(current?.record), ...change.fields };
    case 'edit': {
      const before = { ...defaults, ...change.initialFields };
      return applyFieldEdit(entity, readFields(current?.record ?? before), before, {
        ...change.fields,
      });
    }
    case 'revert': {
      const [before, after] = [readFields(change.next.record), readFields(change.previous?.record)];
      return applyFieldEdit(entity, readFields(current?.record), before, after);
    }
    case 'restore':
      return readFields(change.version.record);
    case 'retry':
      return readFields(
        mergeVersions(current, restampLatestEdit(change.version, updatedAt)).record,
      );
  }
}

export function getInheritedStamps(current: RecordVersion | undefined): FieldStamps {
  if (!current) return {};
  return current.record ? getFieldStamps(current) : { deletedAt: current.updatedAt };
}

/** True when `change` undoes the creation of a record that nothing else has changed since. */
function isCreationUndo(change: RecordWrite, current: RecordVersion): boolean {
  if (change.type !== 'revert' || change.previous?.record) return false;
  return hasSeenStamps(getFieldStamps(change.next), getFieldStamps(current));
}

/** Returns the version that `change` makes of `current`, or null when it has no effect. */
export function buildNextVersion(
  change: RecordChange,
  current: RecordVersion | undefined,
  { id, now, createId }: { id: string; now: number; createId: () => string },
): RecordVersion | null {
  const { entity } = change;
  if (change.type === 'insert' && current) return null;
  // An inserted record has the lowest `updatedAt`, so that it loses to any edit on the server.
  const updatedAt = change.type === 'insert' ? 0 : getNextStamp(current?.updatedAt ?? 0, now);
  const envelope = { entity, id, updatedAt };
  if (change.type === 'delete') return { ...envelope, record: null };
  const needsRecord = change.type === 'patch' || change.type === 'revert';
  if (needsRecord ? !current?.record : current && isFinalTombstone(current)) {
    throw new RecordDeletedError(`entity=${entity} id=${id} does not exist`);
  }
  if (current && isCreationUndo(change, current))
    return { ...envelope, record: null, fieldStamps: getFieldStamps(current) };

  const { getSchema, fieldMerge } = entityRegistry[entity];
  const knownRecord = getSchema().parse({
    ...buildFields(change, current, updatedAt),
    id,
    updatedAt,
  });
  const original = ('version' in change ? change.version : current)?.record;
  const record = original ? restoreUnknownValues(entity, original, knownRecord) : knownRecord;
  if (!fieldMerge) return { ...envelope, record };

  const initialFields = change.type === 'edit' ? change.initialFields : {};
  const before = current?.record ?? { ...getFieldDefaults(entity), ...initialFields };
  const newStamps = stampChangedFields(entity, before, record, {
    stamp: updatedAt,
    editId: createId(),
  });
  return { ...envelope, record, fieldStamps: { ...getInheritedStamps(current), ...newStamps } };
}
