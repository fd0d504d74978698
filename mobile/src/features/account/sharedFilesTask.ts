import type { BackgroundTask } from '@/features/common';

/** Erases exported files with the rest of the user's data. */
export const sharedFilesTask: BackgroundTask = {
  startTask: () => () => undefined,
  clearUserData: ({ fileSharing }) => fileSharing.deleteSharedFiles(),
};
