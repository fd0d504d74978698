/** Position in one user's change feed. `epoch` changes when the database is restored. */
export interface Cursor {
  epoch: string;
  revision: number;
}

export const CURSOR_PATTERN = /^([0-9a-f-]{36}):(\d{1,15})$/;

export function formatCursor({ epoch, revision }: Cursor): string {
  return `${epoch}:${revision}`;
}

export function parseCursor(cursor: string): Cursor {
  const [, epoch, revision] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!epoch) throw new SyntaxError(`cursor=${cursor} does not match <epoch>:<revision>`);
  return { epoch, revision: Number(revision) };
}
