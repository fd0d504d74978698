import { createManualReading } from '../../measurements';
import { createEntryTime, toTimestamp } from '../../time';

export function createWeight(date: string, value: number) {
  const entryTime = createEntryTime(toTimestamp(date, '07:30'));
  return { ...createManualReading('weight', { value, entryTime }), id: date, updatedAt: 1 };
}
