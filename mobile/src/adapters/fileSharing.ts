import { MINUTE_MS } from '@cairnwell/core/time';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharingService } from '@/services';

/** The receiving app may read a file after the share sheet has closed. */
const RETENTION_MINUTE_COUNT = 5;

const deletionTimersByFileName = new Map<string, ReturnType<typeof setTimeout>>();

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The cache is private to the app and excluded from backups. */
function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const fileSharing: FileSharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const directory = getSharingDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    clearTimeout(deletionTimersByFileName.get(fileName));
    deleteIfPresent(file);
    if (typeof content === 'string') await file.write(content);
    else await new File(content.uri).move(file);
    try {
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    } finally {
      const timer = setTimeout(() => deleteIfPresent(file), RETENTION_MINUTE_COUNT * MINUTE_MS);
      deletionTimersByFileName.set(fileName, timer);
    }
  },

  async deleteSharedFiles() {
    deleteIfPresent(getSharingDirectory());
  },
};
