import { readRecords, reportTaskError } from '@/data';
import type { BackgroundTask } from '@/features/common';

/** Lets the other tasks' launch work reach the store first. */
const PRELOAD_DELAY_MS = 150;

/** Reads every weight and dose after launch, because reading them costs more than drawing them. */
export const timelinePreloadTask: BackgroundTask = {
  startTask({ store }, { crashReporter }) {
    const timer = setTimeout(() => {
      readRecords(store, 'weightReading')
        .then(() => readRecords(store, 'doseEntry'))
        .catch((error: unknown) => reportTaskError(crashReporter, error));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  },
};
