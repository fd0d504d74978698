import { fetchAccountDetails, isRequestError, reportTaskError, subscribeToResume } from '@/data';
import type { BackgroundTask } from '@/features/common';

/** A failed request is repeated on the next resume. */
export const accountDetailsTask: BackgroundTask = {
  startsBeforeFirstPull: true,
  startTask(session, { crashReporter }) {
    function requestDetails(): void {
      fetchAccountDetails(session).catch((error: unknown) => {
        if (!isRequestError(error)) reportTaskError(crashReporter, error);
      });
    }
    requestDetails();
    return subscribeToResume(requestDetails);
  },
};
