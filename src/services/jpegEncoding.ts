import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Writes `source` to the cache as a JPEG whose longer side is at most `maxSizePx`. Both platforms
 * apply the EXIF orientation when they decode, and encode only pixels, so no metadata survives.
 */
export async function encodeJpeg(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  { maxSizePx, base64 = false }: { maxSizePx: number; base64?: boolean },
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  // Only the decoded image has reliable dimensions: a picker may report 0, or ignore rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSizePx) {
    context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
  }
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    // A decoded camera photo holds about 50 MB of native memory.
    [resized, original, context].forEach((sharedObject) => sharedObject.release());
  }
}
