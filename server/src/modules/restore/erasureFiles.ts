import { mkdir, open, readdir } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';
import * as z from 'zod';

const FILE_EXTENSION = '.jsonl';

/** A stored format: a restore reads the files of earlier releases. */
const erasureEventSchema = z.object({
  id: z.uuid(),
  type: z.string(),
  subjectHash: z.hash('sha256'),
  occurredAt: z.number(),
});
export type ErasureEvent = z.infer<typeof erasureEventSchema>;

/** Resolves once `events` are on disk. Each host has its own file for each month. */
export async function appendEvents(
  directory: string,
  events: readonly ErasureEvent[],
): Promise<void> {
  const month = new Date().toISOString().slice(0, 'YYYY-MM'.length);
  await mkdir(directory, { recursive: true });
  const file = await open(path.join(directory, `${month}-${hostname()}${FILE_EXTENSION}`), 'a');
  try {
    // The line break comes first, so that it also ends a line that a crash left incomplete.
    await file.appendFile(events.map((event) => `\n${JSON.stringify(event)}`).join('') + '\n');
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Returns none when `directory` does not exist. */
export async function listEventFiles(directory: string): Promise<string[]> {
  const names = await readdir(directory, { recursive: true }).catch((error: unknown) => {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return [];
    throw error;
  });
  return names
    .filter((name) => path.basename(name).includes(FILE_EXTENSION))
    .map((name) => path.join(directory, name));
}

/**
 * Returns the distinct events of `lines`, oldest first. An incomplete line is only counted, because
 * an interrupted append is repeated.
 */
export async function parseEvents(
  lines: AsyncIterable<string>,
): Promise<{ events: ErasureEvent[]; incompleteLineCount: number }> {
  const eventsById = new Map<string, ErasureEvent>();
  let incompleteLineCount = 0;
  for await (const line of lines) {
    if (line === '') continue;
    try {
      const event = erasureEventSchema.parse(JSON.parse(line));
      eventsById.set(event.id, event);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      incompleteLineCount += 1;
    }
  }
  const events = [...eventsById.values()];
  events.sort((first, second) => first.occurredAt - second.occurredAt);
  return { events, incompleteLineCount };
}
