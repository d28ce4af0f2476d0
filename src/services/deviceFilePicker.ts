import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './filePicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: mail and cloud apps on Android label a JSON file with various MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // `asset.size` is absent when the document provider does not report one.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
