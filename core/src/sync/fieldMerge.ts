import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import {
  getFieldStamps,
  getMergePolicy,
  getStamp,
  hasSeenStamps,
  isLaterStamp,
  listFieldNames,
  listMembers,
} from './fieldStamps';
import type { UnvalidatedVersion } from './recordVersion';

/** Appends the lines of `second` that `first` lacks, so that a repeated join adds nothing. */
function joinTexts(first: unknown, second: unknown): unknown {
  if (typeof first !== 'string' || typeof second !== 'string') return first ?? second;
  return [first, ...difference(second.split('\n'), first.split('\n'))].join('\n');
}

/**
 * Merges two live versions of one record. Each field and each set member takes its later change.
 * A text replaces one whose every edit it has seen, and is otherwise joined to it.
 *
 * Invariant: merging a version again, or any earlier version of the same device, changes nothing.
 */
export function mergeFields(
  stored: UnvalidatedVersion,
  incoming: UnvalidatedVersion,
): UnvalidatedVersion {
  const { entity, id } = stored;
  const { sets, texts } = getMergePolicy(entity);
  const storedStamps = getFieldStamps(stored);
  const incomingStamps = getFieldStamps(incoming);
  const isIncomingLater = (key: string): boolean =>
    isLaterStamp(getStamp(incomingStamps, key), getStamp(storedStamps, key));

  function mergeField(field: string): unknown {
    const storedValue = stored.record?.[field];
    const incomingValue = incoming.record?.[field];
    if (sets?.includes(field)) {
      return union(listMembers(storedValue), listMembers(incomingValue)).filter((member) =>
        listMembers(isIncomingLater(`${field}.${member}`) ? incomingValue : storedValue).includes(
          member,
        ),
      );
    }
    if (texts?.includes(field) && !hasSeenStamps(storedStamps, incomingStamps, field)) {
      const isSuccessor = hasSeenStamps(incomingStamps, storedStamps, field);
      return isSuccessor ? incomingValue : joinTexts(storedValue, incomingValue);
    }
    return isIncomingLater(field) ? incomingValue : storedValue;
  }

  const updatedAt = Math.max(stored.updatedAt, incoming.updatedAt);
  const record: Record<string, unknown> = { ...stored.record, updatedAt };
  for (const field of listFieldNames(incoming.record)) record[field] = mergeField(field);
  const fieldStamps = Object.fromEntries(
    Object.keys({ ...storedStamps, ...incomingStamps }).map((key) => [
      key,
      Math.max(storedStamps[key] ?? 0, incomingStamps[key] ?? 0),
    ]),
  );
  return { entity, id, updatedAt, record, fieldStamps };
}
