import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/services/filePicker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
