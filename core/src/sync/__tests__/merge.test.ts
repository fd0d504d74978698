import { expect, it } from 'vitest';
import { shouldReplaceVersion } from '..';

const RECORDS = { live: {}, deleted: null, undone: { status: 'undone' } };

it.each([
  ['waterEntry', 'live', 1, 'live', 2, true],
  ['waterEntry', 'live', 2, 'live', 2, false],
  ['waterEntry', 'live', 2, 'live', 1, false],
  ['waterEntry', 'live', 2, 'deleted', 1, true],
  ['waterEntry', 'deleted', 1, 'live', 2, false],
  ['waterEntry', 'deleted', 1, 'deleted', 2, false],
  ['wellbeingCheckin', 'live', 2, 'deleted', 1, false],
  ['wellbeingCheckin', 'deleted', 1, 'live', 2, true],
  ['importBatch', 'live', 2, 'undone', 1, true],
  ['importBatch', 'deleted', 2, 'undone', 1, true],
  ['importBatch', 'undone', 1, 'live', 2, false],
  ['importBatch', 'undone', 1, 'deleted', 2, false],
])(
  '%s: %s at %d is replaced by %s at %d: %s',
  (entity, stored, storedAt, incoming, incomingAt, expected) => {
    const createVersion = (state, updatedAt) => ({
      entity,
      id: 'id',
      updatedAt,
      record: RECORDS[state],
    });
    expect(
      shouldReplaceVersion(createVersion(stored, storedAt), createVersion(incoming, incomingAt)),
    ).toBe(expected);
  },
);
