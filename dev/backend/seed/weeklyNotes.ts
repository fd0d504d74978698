import { deriveRecordId } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import { addDays, toLocalDate, toTimestamp } from '@cairnwell/core/time';
import { createVersion, type SeedContext } from './context';

/** Newest first. */
const WINS = ['Walked to the top of the park without stopping.', 'My winter coat does up again.'];

export function generateWeeklyNotes({ dayCount, now }: SeedContext): RecordVersion[] {
  return WINS.slice(0, Math.floor(dayCount / 7)).map((text, index) => {
    const date = addDays(toLocalDate(now), -4 - 7 * index);
    return createVersion('weeklyNote', {
      id: deriveRecordId('weeklyNote', date),
      updatedAt: toTimestamp(date),
      date,
      text,
    });
  });
}
