import { difference } from 'es-toolkit/array/difference';
import { xor } from 'es-toolkit/array/xor';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { EntityName } from '../entities';
import { getFieldStamps, getMergePolicy, listFieldNames, listMembers } from './fieldStamps';
import type { FieldStamps, FieldValues, RecordVersion } from './recordVersion';

function listChangedFields(before: FieldValues, after: FieldValues): string[] {
  return listFieldNames(after).filter((field) => !isEqual(before[field], after[field]));
}

function listLines(text: unknown): string[] {
  return typeof text === 'string' ? text.split('\n') : [];
}

function editList([current = [], before = [], after = []]: string[][]): string[] {
  const keptItems = difference(current, difference(before, after));
  return [...keptItems, ...difference(after, [...before, ...current])];
}

/** Applies the difference between `before` and `after` to `current`, which may have moved on. */
export function applyFieldEdit(
  entity: EntityName,
  current: FieldValues,
  before: FieldValues,
  after: FieldValues,
): FieldValues {
  const { sets, texts } = getMergePolicy(entity);

  function editField(field: string): unknown {
    if (isEqual(current[field], before[field])) return after[field];
    const values = [current[field], before[field], after[field]];
    if (texts?.includes(field)) return editList(values.map(listLines)).join('\n').trim() || null;
    return sets?.includes(field) ? editList(values.map(listMembers)) : after[field];
  }

  const entries = listChangedFields(before, after).map(
    (field) => [field, editField(field)] as const,
  );
  return { ...current, ...Object.fromEntries(entries) };
}

/** Returns the stamps of one edit from `before` to `after`. `editId` is unique to that edit. */
export function stampChangedFields(
  entity: EntityName,
  before: FieldValues,
  after: FieldValues,
  { stamp, editId }: { stamp: number; editId: string },
): FieldStamps {
  const { groups, sets, texts } = getMergePolicy(entity);
  const keys = listChangedFields(before, after).flatMap((field) => {
    if (texts?.includes(field)) return `${field}.${editId}`;
    if (!sets?.includes(field)) return groups?.find((group) => group.includes(field)) ?? field;
    const changedMembers = xor(listMembers(before[field]), listMembers(after[field]));
    return changedMembers.map((member) => `${field}.${member}`);
  });
  return Object.fromEntries(keys.map((key) => [key, stamp]));
}

/** Returns `version` with its latest edit, and no earlier one, moved to `updatedAt`. */
export function restampLatestEdit(version: RecordVersion, updatedAt: number): RecordVersion {
  const fieldStamps = mapValues(getFieldStamps(version), (stamp) =>
    stamp === version.updatedAt ? updatedAt : stamp,
  );
  return { ...version, updatedAt, fieldStamps };
}
