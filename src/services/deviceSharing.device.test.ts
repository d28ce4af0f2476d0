import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { deviceSharing } from './deviceSharing';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function setRegion(regionCode: string | null) {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);
}

async function readLastShare() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return { name, content: await new File(uri).text(), ...options };
}

beforeEach(() => {
  setRegion('US');
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await deviceSharing.shareText('Ruby Punch');
  expect(share).toHaveBeenCalledWith({ message: 'Ruby Punch' });
});

it('shares the latest PDF of a name under that name', async () => {
  await deviceSharing.sharePdf({ html: 'first', fileName: 'Party - Menu.pdf' });
  await deviceSharing.sharePdf({ html: 'second', fileName: 'Party - Menu.pdf' });
  expect(await readLastShare()).toEqual({
    name: 'Party - Menu.pdf',
    content: 'PDF of second',
    mimeType: 'application/pdf',
  });
});

it.each([
  ['US', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('prints on the paper of region %s', async (regionCode, width, height) => {
  setRegion(regionCode);
  await deviceSharing.sharePdf({ html: '', fileName: 'Menu.pdf' });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width, height }));
});

it.each([
  ['Jorum backup 2027-01-10.json', 'Jorum backup 2027-01-10.json'],
  ['../../Fête: 24/12 [100%]?.json', 'Fête 24 12 100.json'],
  ['🎉🎉.json', 'Jorum.json'],
  [`${'宴'.repeat(100)}.json`, `${'宴'.repeat(60)}.json`],
])('shares a file named %j as %j', async (fileName, name) => {
  await deviceSharing.shareFile({ content: '{}', fileName, mimeType: 'application/json' });
  expect(await readLastShare()).toEqual({ name, content: '{}', mimeType: 'application/json' });
});
