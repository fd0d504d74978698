import type { FileSharingService, SharedFile } from '@/services';

export interface FakeFileSharing extends FileSharingService {
  /** Oldest first. */
  sharedFiles: readonly SharedFile[];
}

export function createFakeFileSharing(onShareFile?: (file: SharedFile) => void): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
      onShareFile?.(file);
    },
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
}
