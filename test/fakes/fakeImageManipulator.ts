/**
 * Replaces the expo-image-manipulator module. A source names its decoded size, as "4000x3000"
 * does, and a saved image's URI and base64 name its size and format.
 */
export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source: string | { width: number; height: number }) {
    let [width, height] =
      typeof source === 'string'
        ? (source.split('x').map(Number) as [number, number])
        : [source.width, source.height];
    return {
      resize(size: { width?: number; height?: number }) {
        const scale = size.width ? size.width / width : size.height! / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      async renderAsync() {
        const size = `${width}x${height}`;
        return {
          width,
          height,
          saveAsync: async ({ format, base64 }: { format: string; base64: boolean }) => ({
            uri: `${size}.${format}`,
            base64: base64 ? btoa(`${size}.${format}`) : null,
          }),
          release() {},
        };
      },
      release() {},
    };
  },
};
