import { readRecords, reportTaskError } from '@/data';
import type { BackgroundTask } from '@/features/common';
import { getAppLock } from './useAppLock';

/** Notes an account without a plan, so that `LockOfferCard` follows its first, wherever that is made. */
export const lockOfferTask: BackgroundTask = {
  startTask({ store }, services) {
    readRecords(store, 'medicationPlan')
      .then((plans) => (plans.length === 0 ? getAppLock(services).scheduleOffer() : undefined))
      .catch((error: unknown) => reportTaskError(services.crashReporter, error));
    return () => undefined;
  },
};
