import type { BackgroundTask } from '@/features/common';

/** Erases shared files that an earlier launch left, and erases them with the user's other data. */
export const sharedFilesTask: BackgroundTask = {
  startsBeforeFirstPull: true,
  startTask(_session, { fileSharing, crashReporter }) {
    fileSharing.deleteSharedFiles().catch((error: unknown) => crashReporter.reportError(error));
    return () => undefined;
  },
  clearUserData: ({ fileSharing }) => fileSharing.deleteSharedFiles(),
};
