import type { SharedFile, Sharing } from '../../src/services/sharing';

async function downloadFile({ content, fileName, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A PDF arrives as the HTML that a phone would print. */
export const browserSharing: Sharing = {
  shareText: (content) => downloadFile({ content, fileName: 'Jorum.txt', mimeType: 'text/plain' }),
  sharePdf: ({ html, fileName }) =>
    downloadFile({ content: html, fileName: `${fileName}.html`, mimeType: 'text/html' }),
  shareFile: downloadFile,
};
