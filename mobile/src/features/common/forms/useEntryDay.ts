import { localDateSchema } from '@cairnwell/core/entities';
import { createEntryTime, toTimestamp, type EntryTime, type LocalDate } from '@cairnwell/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '@/data';

interface EntryDay {
  /** The route's `date` parameter, if it is a valid date before today. */
  earlierDate: LocalDate | undefined;
  /** Noon on `earlierDate`. Null, which means "now", without one. */
  initialEntryTime: EntryTime | null;
}

/** Returns the day for which the screen was opened. */
export function useEntryDay(): EntryDay {
  const params = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  const date = params.date ? localDateSchema.safeParse(params.date).data : undefined;
  return date && date < today
    ? { earlierDate: date, initialEntryTime: createEntryTime(toTimestamp(date, '12:00')) }
    : { earlierDate: undefined, initialEntryTime: null };
}
