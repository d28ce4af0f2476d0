import path from 'node:path';
import sharp from 'sharp';
import type { TestFile } from './device';

const PHOTO_SOURCE = path.join(__dirname, '../../assets/illustrations/fish-house-punch.webp');

/** A JPEG that is larger than the app's limit of 1,600 px. */
export async function buildPhotoFile(): Promise<TestFile> {
  const buffer = await sharp(PHOTO_SOURCE).resize(2000, 1500).jpeg().toBuffer();
  return { name: 'punch.jpg', mimeType: 'image/jpeg', buffer };
}

export function buildBackupFile(text: string): TestFile {
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}
