import { MINUTE_MS, toLocalDate, type LocalDate, type Timestamp } from '@cairnwell/core/time';
import { useSyncExternalStore } from 'react';
import { subscribeToResume } from '../appLifecycle';

/** Calls `listener` at the start of each minute and on resume. */
export function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const unsubscribeFromResume = subscribeToResume(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromResume();
  };
}

function getCurrentMinute(): Timestamp {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function getToday(): LocalDate {
  return toLocalDate(Date.now());
}

/** Returns the start of the current minute, for display. Event handlers call `Date.now()`. */
export function useNow(): Timestamp {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** Returns today's date, which rolls over at midnight and on resume. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
