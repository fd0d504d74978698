import type { EntityFields } from '@cairnwell/core/entities';
import { createManualReading } from '@cairnwell/core/measurements';
import { createEntryTime, toTimestamp } from '@cairnwell/core/time';

/** Returns a manual weight in kg, measured at 07:30 on `date`. */
export function createReading(
  date: string,
  value: number,
  fields: Partial<EntityFields<'weightReading'>> = {},
) {
  const entryTime = createEntryTime(toTimestamp(date, '07:30'));
  return {
    originalMeasuredAt: null,
    ...createManualReading('weight', { value, entryTime }),
    ...fields,
  };
}
