import { SECOND_MS, type Timestamp } from '@cairnwell/core/time';
import { useSyncExternalStore } from 'react';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns the end of the current second, so that nothing already logged is in its future. */
export function useDeviceTime(): Timestamp {
  return useSyncExternalStore(
    subscribeToSeconds,
    () => Math.ceil(Date.now() / SECOND_MS) * SECOND_MS,
  );
}
