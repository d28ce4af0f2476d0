/** The margin of every side of a PDF page. */
export const PDF_MARGIN_PT = 42;

export interface SharedPdf {
  html: string;
  /** Ends in ".pdf". Characters that a file system refuses are replaced. */
  fileName: string;
}

export interface SharedFile {
  content: string;
  /** Includes the extension. Characters that a file system refuses are replaced. */
  fileName: string;
  mimeType: string;
}

/** The system's share sheet. Each call resolves also when the user cancels, and rejects on failure. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  sharePdf(pdf: SharedPdf): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
