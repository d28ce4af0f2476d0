import type { FilePicker } from '../../src/services/filePicker';

export interface FakeFilePicker extends FilePicker {
  /** The file that the user picks, or null for a cancellation. */
  nextFile: { text: string; name?: string; sizeBytes?: number } | null;
  readCount: number;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    nextFile: null,
    readCount: 0,
    async pickFile() {
      if (!filePicker.nextFile) return null;
      const { text, name = 'backup.json', sizeBytes } = filePicker.nextFile;
      return {
        name,
        sizeBytes: sizeBytes ?? Buffer.byteLength(text),
        async readText() {
          filePicker.readCount += 1;
          return text;
        },
      };
    },
  };
  return filePicker;
}
