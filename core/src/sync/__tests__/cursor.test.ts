import { expect, it } from 'vitest';
import { formatCursor, parseCursor } from '..';

const epoch = '340e7411-55b9-45c3-9053-d8fa88b88a85';

it('parses a formatted cursor', () => {
  expect(parseCursor(formatCursor({ epoch, revision: 42 }))).toEqual({ epoch, revision: 42 });
});

it.each(['', epoch, `${epoch}:-1`, `${epoch}:1.5`, `${epoch}:9007199254740993`])(
  'refuses cursor=%j',
  (cursor) => {
    expect(() => parseCursor(cursor)).toThrow(SyntaxError);
  },
);
