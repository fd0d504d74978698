import { fetchDateOfBirth, isRequestError, reportTaskError, subscribeToResume } from '@/data';
import type { BackgroundTask } from '@/features/common';

/** A failed request is repeated on the next resume. */
export const dateOfBirthTask: BackgroundTask = {
  startsBeforeFirstPull: true,
  startTask(session, { crashReporter }) {
    function requestDate(): void {
      fetchDateOfBirth(session).catch((error: unknown) => {
        if (!isRequestError(error)) reportTaskError(crashReporter, error);
      });
    }
    requestDate();
    return subscribeToResume(requestDate);
  },
};
