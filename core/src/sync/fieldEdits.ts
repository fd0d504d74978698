import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { EntityName } from '../entities';
import { joinTexts } from './fieldMerge';
import {
  getFieldStamps,
  getMergePolicy,
  getStampField,
  listFieldNames,
  listMembers,
} from './fieldStamps';
import type { FieldStamps, FieldValues, UnvalidatedVersion } from './recordVersion';

function listChangedFields(before: FieldValues, after: FieldValues): string[] {
  return listFieldNames(after).filter((field) => !isEqual(before[field], after[field]));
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
    if (texts?.includes(field)) return joinTexts(current[field], after[field]);
    if (!sets?.includes(field)) return after[field];
    const [oldMembers, newMembers] = [listMembers(before[field]), listMembers(after[field])];
    return union(
      difference(listMembers(current[field]), difference(oldMembers, newMembers)),
      difference(newMembers, oldMembers),
    );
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

/** Returns the fields that the edit which produced `version` changed. */
export function pickLatestFields(version: UnvalidatedVersion): FieldValues {
  const fields = Object.entries(getFieldStamps(version))
    .filter(([, stamp]) => stamp === version.updatedAt)
    .map(([key]) => getStampField(key));
  return pick(version.record ?? {}, fields);
}
