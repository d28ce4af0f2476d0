/** The journal's JPEG files on this device, by `photoId`. A file is complete or absent. */
export interface PhotoFiles {
  /** Copies the prepared JPEG at `sourceUri`. */
  copyPhoto(photoId: string, sourceUri: string): Promise<void>;
  saveDownload(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A URI that an image component can display, or null when the file is absent. */
  getUri(photoId: string): Promise<string | null>;
  /** The file as a multipart form part, or null when it is absent. */
  getUploadPart(photoId: string): Promise<Blob | null>;
  deletePhoto(photoId: string): Promise<void>;
  listPhotoIds(): Promise<string[]>;
}
