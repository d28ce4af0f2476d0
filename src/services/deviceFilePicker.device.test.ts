import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { deviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('gives the size and the text of a file whose provider reports no size', async () => {
  const file = new File(Paths.cache, 'copy.json');
  file.write('"é"');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: file.uri, lastModified: 0 }],
  });

  const pickedFile = await deviceFilePicker.pickFile();

  expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 4 });
  expect(await pickedFile?.readText()).toBe('"é"');
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFilePicker.pickFile()).toBeNull();
});
