import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '@/services';

export const filePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    // No type filter: providers disagree on the MIME type of CSV. The result is always one private
    // copy, never the user's file, because the iOS picker makes a copy by itself.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      // Unlike `File.text`, `TextDecoder` does not reject bytes that are not UTF-8.
      const text = copy.size > maxByteCount ? null : new TextDecoder().decode(await copy.bytes());
      return { name: asset.name, text };
    } finally {
      copy.delete();
    }
  },
};
