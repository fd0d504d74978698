import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharingService } from '@/services';

/** The cache is private to the app and excluded from backups. */
function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const fileSharing: FileSharingService = {
  // The file outlives the call, because an Android app may read it after the sheet has closed.
  async shareFile({ fileName, mimeType, content }) {
    const directory = getSharingDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    if (file.exists) file.delete();
    if (typeof content === 'string') await file.write(content);
    else await new File(content.uri).move(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async deleteSharedFiles() {
    const directory = getSharingDirectory();
    if (directory.exists) directory.delete();
  },
};
