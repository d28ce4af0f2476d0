import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { PDF_MARGIN_PT, type Sharing } from './sharing';

const LETTER_SIZE_PT = { width: 612, height: 792 };
const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'BZ',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'SV',
  'VE',
];

/** At four bytes a code point, this leaves room for the extension within 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Jorum';

function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const words = fileName.slice(0, extensionIndex).replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ');
  const baseName = [...words].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return (baseName || FALLBACK_BASE_NAME) + fileName.slice(extensionIndex);
}

/**
 * The recipient sees the file's own name. The file stays in the cache after sharing, because an
 * Android app may read it after `shareAsync` has resolved.
 */
function getSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return new File(directory, sanitizeFileName(fileName));
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf({ html, fileName }) {
    const isLetter = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
    const { uri } = await printToFileAsync({
      html,
      ...(isLetter ? LETTER_SIZE_PT : A4_SIZE_PT),
      // iOS only. Android takes its margins from the document's @page rule.
      margins: {
        top: PDF_MARGIN_PT,
        right: PDF_MARGIN_PT,
        bottom: PDF_MARGIN_PT,
        left: PDF_MARGIN_PT,
      },
      // Android only. Its web view would otherwise apply the system's font scale to the page.
      textZoom: 100,
    });
    const file = getSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async shareFile({ content, fileName, mimeType }) {
    const file = getSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
