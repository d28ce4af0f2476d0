import type { SharedFile, SharedPdf, Sharing } from '../../src/services/sharing';

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedPdfs: SharedPdf[];
  sharedFiles: SharedFile[];
  shouldFail: boolean;
}

export function createFakeSharing(): FakeSharing {
  async function recordShare<Item>(items: Item[], item: Item): Promise<void> {
    if (sharing.shouldFail) throw new Error('The share sheet is unavailable');
    items.push(item);
  }

  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedPdfs: [],
    sharedFiles: [],
    shouldFail: false,
    shareText: (text) => recordShare(sharing.sharedTexts, text),
    sharePdf: (pdf) => recordShare(sharing.sharedPdfs, pdf),
    shareFile: (file) => recordShare(sharing.sharedFiles, file),
  };
  return sharing;
}
